/** `node scripts/try-installed.js COMMAND…` starts an installed server on its default data folder, and uses it. */
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { createInterface } from "node:readline";
import { drawBoilerPlate } from "../bench/plates/index.js";
import { photoForm, signUp } from "../server/testing/client.js";

const [command, ...args] = process.argv.slice(2);
const server = spawn(command, args, {
	cwd: tmpdir(),
	env: { PATH: process.env.PATH, PORT: "0" },
	stdio: ["ignore", "pipe", "inherit"],
});
const exited = once(server, "exit");

async function address() {
	for await (const line of createInterface(server.stdout)) {
		const url = /ready at (\S+)/.exec(line)?.[1];
		if (url) return url;
	}
	throw new Error("The server ended before it was ready");
}

try {
	const admin = await signUp(await address());
	const script = /src="(\/app\/[^"]+\.js)"/.exec(await admin.get("/"))[1];
	assert.ok((await admin.get(script)).includes("Reading label"), "The web app is served");

	const { photo, truth } = await drawBoilerPlate();
	const { model, serial } = await admin.post("/assets/scan", photoForm(photo));
	assert.deepEqual([model, serial], [truth.model, truth.serial]);
	console.log(`It serves the web app, and read ${model} / ${serial}`);
} finally {
	server.kill();
	await exited;
}
