import { fork } from "node:child_process";
import { once } from "node:events";
import { AppError } from "../../platform/errors.js";

const ENTRY = new URL("./child.js", import.meta.url);
/** Far longer than a scan takes on a busy machine, so only a hang reaches it. */
const HANG_MS = 60_000;

/** The server's side of the child process that reads labels: one scan at a time, and a new child after a crash or hang. */
export class ReaderProcess {
	#modelDir;
	#child;
	#closed = false;
	/** Ends the scan in hand, given the child's reply. */
	#settle;

	constructor(modelDir) {
		this.#modelDir = modelDir;
		this.#start();
	}

	get pid() {
		return this.#child?.pid;
	}

	/** Settles once the child is free again, which after a cancel is at the end of its current step. */
	async read(photo, signal) {
		if (this.#closed) throw new AppError("reader_failed");
		const child = this.#child ?? this.#start();
		// A failed send means that the child has gone, which its exit reports.
		const send = (message) => child.send(message, () => {});
		const cancel = () => send({ cancel: true });
		const watchdog = setTimeout(() => child.kill("SIGKILL"), HANG_MS);
		signal?.addEventListener("abort", cancel);

		const { label, refusal, fault } = await new Promise((resolve) => {
			this.#settle = resolve;
			send({ photo });
		});
		clearTimeout(watchdog);
		signal?.removeEventListener("abort", cancel);

		if (refusal) throw new AppError(refusal.code, refusal.details);
		if (fault) throw Object.assign(new AppError("reader_failed"), { cause: new Error(fault) });
		return label;
	}

	async close() {
		this.#closed = true;
		const child = this.#child;
		if (child?.kill("SIGKILL")) await once(child, "exit");
	}

	#start() {
		const child = fork(ENTRY, this.#modelDir ? [this.#modelDir] : [], {
			serialization: "advanced",
			execArgv: [],
			// With its default of many arenas, glibc holds on to the freed pixels of past photos.
			env: { MALLOC_ARENA_MAX: "2", ...process.env },
			stdio: ["ignore", "ignore", "inherit", "ipc"],
		});
		let loaded = false;
		const onEnd = (cause) => {
			if (this.#child !== child) return;
			this.#child = undefined;
			this.#settle?.({ fault: `The reader's process ended: ${cause}` });
			// A child that never loaded would fail again at once, so the next try waits for a scan.
			if (loaded && !this.#closed) this.#start();
		};
		child.on("message", (message) => {
			if (message.loaded) loaded = true;
			else if (this.#child === child) this.#settle(message);
		});
		child.on("exit", (code, signal) => onEnd(signal ?? `exit code ${code}`));
		child.on("error", (error) => onEnd(error.message));
		this.#child = child;
		return child;
	}
}
