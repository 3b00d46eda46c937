// The process that reads labels. It takes `{ photo }` and `{ cancel }`, and answers each photo exactly once.
import { AppError } from "../../platform/errors.js";
import { loadOcr } from "../ocr/index.js";
import { readLabel } from "../read-label.js";

const loading = loadOcr({ modelDir: process.argv[2] });
let scan;

async function answer(photo, signal) {
	try {
		const ocr = await loading;
		return { label: await readLabel({ read: (bytes) => ocr.read(bytes, { signal }) }, photo) };
	} catch (error) {
		if (error instanceof AppError) return { refusal: { code: error.code, details: error.details } };
		return { fault: error.stack ?? String(error) };
	}
}

/** A send only fails when the server has gone, and then this process is about to end too. */
const send = (message) => process.send(message, () => {});

process.on("message", async ({ photo, cancel }) => {
	if (cancel) return scan.abort();
	scan = new AbortController();
	send(await answer(photo, scan.signal));
});

// The channel closes however the server ends, even by SIGKILL.
// A normal exit aborts, with a core dump, if a model is running on another thread.
process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));
// Ctrl-C reaches the whole process group, but the server finishes its scans first and then ends this process.
process.on("SIGINT", () => {});

// If the models can't be loaded, the process stays, so that each scan is told why.
loading.then(
	() => send({ loaded: true }),
	(error) => console.error(`The label reader cannot load its models: ${error.message}`),
);
