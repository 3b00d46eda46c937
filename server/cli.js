#!/usr/bin/env node
import { startServer } from "./index.js";
import { readConfig } from "./platform/config.js";
import { SetupError } from "./platform/errors.js";

async function serve(config) {
	const server = await startServer(config);
	// Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm.
	let closing;
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (closing ??= server.close()));

	console.log(`Hotel Ops is ready at ${server.url}`);
	console.log(
		config.dataDir ? `Its data folder is ${config.dataDir}` : "DATA_DIR=memory: nothing is kept after it stops",
	);
	if (config.labelReader) console.log(`LABEL_READER=${config.labelReader}: scans use a stand-in, not the real model`);
}

try {
	await serve(readConfig(process.env));
} catch (error) {
	if (!(error instanceof SetupError)) throw error;
	console.error(error.message);
	process.exitCode = 1;
}
