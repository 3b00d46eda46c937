import { LIMITS } from "../../rules/limits.js";
import { AppError } from "../platform/errors.js";
import { ReaderProcess } from "./process/reader-process.js";

/**
 * The label reader. Inference blocks its event loop and can abort its process, so it runs in a child, one scan at a
 * time. `read` rejects with an AppError, or with the signal's reason when it is cancelled.
 */
export function createLabelReader({ modelDir } = {}) {
	const child = new ReaderProcess(modelDir);
	const waiting = new Set();
	let working = false;

	async function work() {
		working = true;
		// A set's iterator also visits what is added while it runs, and skips what is deleted.
		for (const scan of waiting) {
			waiting.delete(scan);
			await child.read(scan.photo, scan.signal).then(scan.resolve, scan.reject);
		}
		working = false;
	}

	async function read(photo, { signal } = {}) {
		signal?.throwIfAborted();
		if (waiting.size >= LIMITS.scansWaiting) throw new AppError("reader_busy");

		const scan = { photo, signal };
		const result = new Promise((resolve, reject) => Object.assign(scan, { resolve, reject }));
		const cancel = () => {
			waiting.delete(scan);
			scan.reject(signal.reason);
		};
		signal?.addEventListener("abort", cancel);
		waiting.add(scan);
		if (!working) work();
		return result.finally(() => signal?.removeEventListener("abort", cancel));
	}

	return {
		read,
		/** Ends the child. Scans that are unfinished fail with `reader_failed`. */
		close: () => child.close(),
		/** The child's process id, for watching its memory. */
		get pid() {
			return child.pid;
		},
	};
}
