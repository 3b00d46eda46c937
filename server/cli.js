#!/usr/bin/env node
import { backUp, restore } from "./backup/index.js";
import { startServer } from "./index.js";
import { readConfig } from "./platform/config.js";
import { SetupError } from "./platform/errors.js";
import { VERSION } from "./platform/version.js";

const USAGE = `Usage:
  hotel-ops               serve the API and the web app
  hotel-ops backup FILE   write the data and photos to FILE; the server may be running
  hotel-ops restore FILE  load FILE into an empty install
  hotel-ops --version

Settings are environment variables, such as PORT, HOST, DATA_DIR and DATABASE_URL.`;

async function serve(config) {
	const server = await startServer(config);
	// Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm.
	let closing;
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (closing ??= server.close()));

	console.log(`Hotel Ops is ready at ${server.url}`);
	console.log(
		config.dataDir ? `Its data folder is ${config.dataDir}` : "DATA_DIR=memory: nothing is kept after it stops",
	);
	if (!config.smtpUrl) console.log(`SMTP_URL is not set: mail goes to the outbox ${server.app.mailer.outbox}`);
	if (config.labelReader) console.log(`LABEL_READER=${config.labelReader}: scans use a stand-in, not the real model`);
}

function report(done, { photos, lostPhotos }) {
	console.log(`${done}, with ${photos} ${photos === 1 ? "photo" : "photos"}.`);
	if (lostPhotos === 0) return;
	console.error(`It lacks ${lostPhotos} that the photo store did not have. Check the backup's DATA_DIR or S3_URL.`);
	process.exitCode = 1;
}

async function run([command, file, ...extra]) {
	if (["--help", "-h", "help"].includes(command)) return console.log(USAGE);
	if (command === "--version") return console.log(VERSION);

	const config = readConfig(process.env);
	if (!command) return serve(config);
	if (!file || extra.length > 0) throw new SetupError(USAGE);
	if (command === "backup") return report(`Backed up to ${file}`, await backUp(config, file));
	if (command === "restore") return report(`Restored from ${file}`, await restore(config, file));
	throw new SetupError(USAGE);
}

try {
	await run(process.argv.slice(2));
} catch (error) {
	// The system's own refusals, such as a folder that cannot be written to, name their cause too.
	if (!(error instanceof SetupError || error.syscall)) throw error;
	console.error(error.message);
	process.exitCode = 1;
}
