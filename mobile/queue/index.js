/** The queue's core. This folder imports nothing of React Native, so the simulation runs it in Node as it is. */
import { isPending, uploadsAfter } from "./changes.js";
import { openJournal } from "./journal.js";
import { createLane } from "./lane.js";

/** Changes keep their order, unless the server has failed on one this often: then later ones may pass it. */
const FAULTS_BEFORE_PASSING = 3;

const RETRIED_STATUSES = [401, 408, 429];

/** Whether our own server said no, or the photo is gone. After any other failure the same call may yet work. */
const isRefusal = ({ code, status }) =>
	code === "photo_missing" ||
	(code !== "wrong_server" && status >= 400 && status < 500 && !RETRIED_STATUSES.includes(status));

/**
 * Opens one owner's queue. A change (see changes.js) is stored before it is first sent, and stays until the server
 * has saved it or, if it was refused, until it is dismissed.
 *
 * `send(change)` makes the call. `onChanges(changes)` gets the list whenever it differs, and `onSaved(change, record)`
 * and `onRefused(change)` each answer.
 */
export function openQueue({ storage, owner, send, onChanges, onSaved, onRefused }) {
	const journal = openJournal(storage, owner);
	const waiters = new Map();
	const faults = new Map();
	let changes = [];
	let editing = Promise.resolve();
	let closed = false;

	const find = (id) => changes.find((change) => change.id === id);

	async function reload() {
		const stored = await journal.read();
		if (closed || (stored.length === changes.length && stored.every((change, at) => change === changes[at]))) return;
		changes = stored;
		onChanges(changes);
	}

	/** Edits run one at a time, each on what is stored now, since another tab may have changed that. */
	function edit(work) {
		const done = editing.then(async () => {
			await reload();
			if (closed) throw new Error("The queue is closed");
			await work();
			await reload();
		});
		editing = done.catch(() => {});
		return done;
	}

	function answer(id, outcome) {
		waiters.get(id)?.resolve(outcome);
		clearTimeout(waiters.get(id)?.timer);
		waiters.delete(id);
	}

	const stopWaiting = () => [...waiters.keys()].forEach((id) => answer(id, {}));

	async function save(change, record) {
		// Another tab may have been answered first, and have sent the photos too.
		if (find(change.id)) for (const upload of uploadsAfter(change, record)) await journal.write(upload);
		await journal.remove(change);
		if (!closed) onSaved(change, record);
		answer(change.id, { record });
	}

	/** Followers go first: were one left behind by a crash, its version could match someone else's move. */
	async function refuse(change, error) {
		for (const follower of changes.filter(({ after }) => after === change.id)) await refuse(follower, error);
		const waiter = waiters.get(change.id);
		clearTimeout(waiter?.timer);
		await (waiter?.takeBack ? journal.remove(change) : journal.write({ ...change, error }));
		if (!closed) onRefused(change);
		answer(change.id, { error });
	}

	/** Sends one change, and gives the failure if it has to be sent again. */
	async function attempt(change) {
		const { record, failure } = await send(change).then(
			(record) => ({ record }),
			(failure) => ({ failure }),
		);
		// A captive portal can answer 200 too, but not with a record.
		if (failure ? !isRefusal(failure) : !record?.id) return failure ?? { code: "wrong_server" };
		await edit(() => {
			if (record) return save(change, record);
			if (find(change.id)) return refuse(change, { code: failure.code, fields: failure.fields });
		});
	}

	/** Sends a lane's pending changes in order, and gives whether none has to be sent again. */
	async function sendAll(isInLane) {
		const passed = new Set();
		const isDue = (change) => isInLane(change) && isPending(change) && !find(change.after) && !passed.has(change.id);
		await edit(() => {});
		for (let change; !closed && (change = changes.find(isDue));) {
			const failure = await attempt(change);
			if (!failure) continue;
			if (failure.status === 500) faults.set(change.id, (faults.get(change.id) ?? 0) + 1);
			if (failure.status !== 500 || faults.get(change.id) < FAULTS_BEFORE_PASSING) return false;
			passed.add(change.id);
		}
		return passed.size === 0;
	}

	// Photos have a lane of their own, so that a slow upload never delays a room or an order.
	const uploads = createLane(() => sendAll(({ photo }) => photo));
	const records = createLane(async () => {
		const finished = await sendAll(({ photo }) => !photo);
		if (!finished) stopWaiting();
		uploads.flush();
		return finished;
	});

	/** Sends what is pending now, without waiting for the next retry. It never rejects. */
	async function flush() {
		await records.flush();
		await uploads.flush();
	}

	/**
	 * Stores a change and starts to send it. Resolves once it is stored, to `{ outcome }`: a promise of `{ record }`
	 * or `{ error }` if the server answers within `waitMs`, and otherwise of `{}`. With `takeBack`, a change refused
	 * in that time leaves the queue, for a form that still holds what was typed.
	 */
	async function add(change, { waitMs = 0, takeBack } = {}) {
		await edit(() => {
			// Later than all the others, even if the device's clock was set back.
			const queuedAt = Math.max(Date.now(), (changes.at(-1)?.queuedAt ?? 0) + 1);
			return journal.write({ ...change, queuedAt, error: find(change.after)?.error });
		});
		const outcome = new Promise((resolve) => {
			waiters.set(change.id, { resolve, takeBack, timer: setTimeout(() => answer(change.id, {}), waitMs) });
		});
		flush();
		return { outcome };
	}

	function close() {
		closed = true;
		[records, uploads].forEach((lane) => lane.stop());
		stopWaiting();
	}

	return {
		add,
		flush,
		close,
		/** Whether a key of the storage is this queue's. */
		holds: journal.holds,
		/** Forgets a refused change, or a photo that is no longer wanted. */
		dismiss: (change) => edit(() => journal.remove(change)),
		/** Takes in what another tab has stored. */
		refresh: () => edit(() => {}),
	};
}
