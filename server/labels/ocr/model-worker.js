// A thread that runs the models on one core. It answers `{ model, pixels, width, height }` with `{ data, dims }`.
import { parentPort, workerData } from "node:worker_threads";
import { InferenceSession, Tensor } from "onnxruntime-node";

const models = {};
for (const [name, { bytes, black, white }] of Object.entries(workerData)) {
	const session = await InferenceSession.create(bytes, {
		intraOpNumThreads: 1,
		logSeverityLevel: 3,
		// Memory plans are kept for each input size, and hardly any two inputs have the same.
		enableMemPattern: false,
	});
	const levels = Float32Array.from({ length: 256 }, (_, level) => black + ((white - black) * level) / 255);
	models[name] = { session, levels };
}

/** The models take a plane each of blue, green and red. */
function toPlanes(pixels, levels) {
	const size = pixels.length;
	const planes = new Float32Array(3 * size);
	for (let i = 0; i < size; i++) {
		planes[i] = levels[(pixels[i] >> 16) & 255];
		planes[size + i] = levels[(pixels[i] >> 8) & 255];
		planes[2 * size + i] = levels[pixels[i] & 255];
	}
	return planes;
}

parentPort.on("message", async ({ model, pixels, width, height }) => {
	const { session, levels } = models[model];
	const input = new Tensor("float32", toPlanes(pixels, levels), [1, 3, height, width]);
	const { data, dims } = (await session.run({ [session.inputNames[0]]: input }))[session.outputNames[0]];
	parentPort.postMessage({ data, dims });
});
parentPort.postMessage("loaded");
