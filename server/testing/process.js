import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { createTestDatabase } from "./database.js";

const CLI = fileURLToPath(new URL("../cli.js", import.meta.url));

/** An empty folder that lasts for one test. */
export async function scratchFolder() {
	const folder = await mkdtemp(join(tmpdir(), "hotel-ops-test-"));
	onTestFinished(() => rm(folder, { recursive: true, force: true }));
	return folder;
}

/**
 * Runs the `hotel-ops` command in a process that ends with the test. `ready` gives the address that it prints,
 * `exited` its exit code, and `output()` all that it has printed.
 */
export function runCommand(env, args = []) {
	const child = spawn(process.execPath, [CLI, ...args], {
		env: { PATH: process.env.PATH, PORT: "0", LABEL_READER: "stand-in", ...env },
	});
	let output = "";
	const exited = once(child, "close").then(([code]) => code);
	const ready = new Promise((resolve, reject) => {
		const hear = (text) => {
			output += text;
			const address = /ready at (\S+)\s/.exec(output)?.[1];
			if (address) resolve(address);
		};
		child.stdout.on("data", hear);
		child.stderr.on("data", hear);
		exited.then(() => reject(new Error(`The server ended before it was ready:\n${output}`)));
	});
	// A test of a refusal never waits for `ready`.
	ready.catch(() => {});

	const stop = (signal) => (child.kill(signal), exited);
	onTestFinished(() => stop("SIGKILL"));
	return { pid: child.pid, ready, exited, stop, output: () => output };
}

/** The settings of a new, empty install on the engine under test, which lasts for one test. */
export async function newInstall() {
	const database = await createTestDatabase();
	onTestFinished(database.drop);
	return { DATA_DIR: await scratchFolder(), ...database.env };
}
