import { once } from "node:events";
import { Worker } from "node:worker_threads";

/** Each thread holds its next job too, so that it never waits for this one. Any more would delay a cancel. */
const JOBS_IN_HAND = 2;

/**
 * Threads that each run the models on one core. A line of text is too small a job to share out, so two lines side by
 * side finish much sooner than the same two in turn on two cores. An error in a thread ends the process.
 */
export class ModelPool {
	#lanes;
	#waiting = [];

	/** `models` maps a name to `{ bytes, black, white }`: an ONNX file, and the input values of its darkest and lightest levels. */
	static async start(models, size) {
		// onnxruntime sends telemetry unless the process has this before it loads, which it does only in the workers.
		process.env.ORT_DISABLE_TELEMETRY = "1";
		const workers = [];
		while (workers.length < size) {
			const worker = new Worker(new URL("./model-worker.js", import.meta.url), { workerData: models, execArgv: [] });
			await once(worker, "message");
			workers.push(worker);
		}
		return new ModelPool(workers);
	}

	constructor(workers) {
		this.#lanes = workers.map((worker) => ({ worker, jobs: [] }));
		for (const { worker, jobs } of this.#lanes) {
			worker.on("message", (output) => {
				jobs.shift().resolve(output);
				if (jobs.length === 0) worker.unref();
				this.#handOut();
			});
			worker.unref();
		}
	}

	/** Runs a model on `{ pixels, width, height }`, unless `signal` has been aborted by the time that its turn comes. */
	run(model, input, signal) {
		return new Promise((resolve, reject) => {
			this.#waiting.push({ message: { model, ...input }, signal, resolve, reject });
			this.#handOut();
		});
	}

	#handOut() {
		while (this.#waiting.length > 0) {
			const { worker, jobs } = this.#lanes.reduce((a, b) => (b.jobs.length < a.jobs.length ? b : a));
			if (jobs.length >= JOBS_IN_HAND) return;
			const job = this.#waiting.shift();
			if (job.signal?.aborted) {
				job.reject(job.signal.reason);
			} else {
				jobs.push(job);
				worker.ref();
				worker.postMessage(job.message);
			}
		}
	}
}
