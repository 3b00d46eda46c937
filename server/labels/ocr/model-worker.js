// A thread that runs the models on one core. It answers `{ model, planes, width, height }` with `{ data, dims }`.
import { parentPort, workerData } from "node:worker_threads";
import { InferenceSession, Tensor } from "onnxruntime-node";

const sessions = {};
for (const [name, bytes] of Object.entries(workerData)) {
	sessions[name] = await InferenceSession.create(bytes, {
		intraOpNumThreads: 1,
		logSeverityLevel: 3,
		// Memory plans are kept for each input size, and hardly any two inputs have the same.
		enableMemPattern: false,
	});
}

parentPort.on("message", async ({ model, planes, width, height }) => {
	const session = sessions[model];
	const outputs = await session.run({ [session.inputNames[0]]: new Tensor("float32", planes, [1, 3, height, width]) });
	const { data, dims } = outputs[session.outputNames[0]];
	parentPort.postMessage({ data, dims });
});
parentPort.postMessage("loaded");
