/** The queue's rules that a random shift rarely meets, against scripted answers. */
import { expect, onTestFinished, test } from "vitest";
import { moveChange, recordChange, withMoves } from "../../mobile/queue/changes.js";
import { openQueue } from "../../mobile/queue/index.js";
import { storageOver } from "./device.js";

const ROOM = { id: "101", status: "occupied", version: 4 };

const order = (id, photos) => recordChange(id, "order", { title: id }, { photos });
const fail = (status, code) => Promise.reject({ status, code });
const offline = () => fail(undefined, "unreachable");

/** A queue whose calls get `answer(change)`, or succeed if that gives nothing. */
function open(answer, { disk = new Map(), owner = "sam", guard } = {}) {
	const state = { answer, changes: [], saved: [] };
	const queue = openQueue({
		storage: storageOver(disk, guard),
		owner,
		send: async (change) => (await state.answer?.(change)) ?? { id: `saved ${change.id}` },
		onChanges: (changes) => (state.changes = changes),
		onSaved: ({ id }) => state.saved.push(id),
		onRefused() {},
	});
	onTestFinished(queue.close);
	return Object.assign(state, queue);
}

test("changes replay in order, and a refused one holds up no other", async () => {
	const queue = open(offline);
	for (const id of ["c", "b", "a"]) await queue.add(order(id));
	await queue.flush();
	queue.answer = ({ id }) => (id === "b" ? fail(403, "not_allowed") : null);
	await queue.flush();
	expect(queue.saved).toEqual(["c", "a"]);
	expect(queue.changes).toMatchObject([{ body: { title: "b" }, error: { code: "not_allowed" } }]);
});

test("a move that follows a refused one is refused unsent, though its version would now match", async () => {
	const queue = open(offline);
	await queue.add(moveChange("first", ROOM, { to: "turning" }));
	await queue.add(moveChange("second", withMoves([ROOM], queue.changes)[0], { to: "inspection" }));
	expect(withMoves([ROOM], queue.changes)).toMatchObject([{ status: "inspection", version: 6, pending: true }]);

	queue.answer = ({ body }) => (body.version === 5 ? null : fail(409, "stale_version"));
	await queue.flush();
	expect(queue.saved).toEqual([]);
	expect(queue.changes.map(({ error }) => error.code)).toEqual(["stale_version", "stale_version"]);
	expect(withMoves([ROOM], queue.changes)).toEqual([ROOM]);
});

test("a change on which the server keeps failing is kept, and in the end lets others pass", async () => {
	const queue = open(({ id }) => (id === "poison" ? fail(500, "server_error") : null));
	await queue.add(order("poison"));
	await queue.add(order("sound"));
	for (let tries = 0; tries < 3; tries += 1) await queue.flush();
	expect(queue.saved).toEqual(["sound"]);
	expect(queue.changes.map(({ id, error }) => [id, error])).toEqual([["poison", undefined]]);
});

test("a photo that hangs delays no order", async () => {
	const queue = open(({ photo }) => photo && new Promise(() => {}));
	for (const change of [order("first", [{ id: "photo" }]), order("second")]) {
		const { outcome } = await queue.add(change, { waitMs: 60_000 });
		expect(await outcome).toEqual({ record: { id: `saved ${change.id}` } });
	}
	await expect.poll(() => queue.changes).toMatchObject([{ id: "photo", body: { work_order_id: "saved first" } }]);
});

test("a prompt refusal goes back to the form that waits for it", async () => {
	const queue = open(() => fail(403, "not_allowed"));
	const { outcome } = await queue.add(order("leak"), { waitMs: 60_000, takeBack: true });
	expect(await outcome).toEqual({ error: { code: "not_allowed" } });
	await queue.flush();
	expect(queue.changes).toEqual([]);
});

test("a change that cannot be stored is not sent, and its caller is told", async () => {
	const queue = open(null, {
		guard() {
			throw new Error("The disk is full");
		},
	});
	await expect(queue.add(order("leak"))).rejects.toThrow("full");
	await queue.flush();
	expect(queue.saved).toEqual([]);
});

test("another owner's changes, and those of another format, are neither sent nor touched", async () => {
	const disk = new Map([["kim/queue/v2/later", "another shape"]]);
	await open(offline, { disk }).add(order("leak"));
	const next = open(null, { disk, owner: "kim" });
	await next.flush();
	expect([next.changes, next.saved]).toEqual([[], []]);
	expect([...disk.keys()]).toEqual(["kim/queue/v2/later", "sam/queue/v1/leak"]);
});
