/**
 * Only one process can open the embedded database, so while a server runs, `hotel-ops backup` asks it for the backup.
 * The server listens for that on loopback, and leaves the port and a secret in a file that only its owner can read.
 */
import { once } from "node:events";
import { readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";
import { writeDurably } from "../platform/files.js";
import { hashToken, newToken } from "../platform/tokens.js";
import { writeBackup } from "./write.js";

// The database's one connection is held while rows are sent, so a reader that stalls is cut off.
const STALL_MS = 20_000;

const addressFile = (dataDir) => join(dataDir, "backup-relay.json");

/** A Fastify plugin, so that the relay opens and closes with the server. */
export async function backupRelay(app) {
	const { dataDir, databaseUrl } = app.config;
	if (!dataDir || databaseUrl) return;

	const secret = newToken();
	const relay = createServer((request, response) => {
		if (hashToken(request.headers.authorization ?? "") !== hashToken(secret)) return response.writeHead(401).end();
		response.setTimeout(STALL_MS);
		writeBackup(app, response).catch((error) => app.log.error(`A backup failed: ${error.message}`));
	});
	await once(relay.listen(0, "127.0.0.1"), "listening");
	app.addHook("onClose", async () => {
		relay.close().closeAllConnections();
		await rm(addressFile(dataDir), { force: true });
	});
	await writeDurably(addressFile(dataDir), JSON.stringify({ port: relay.address().port, secret }));
}

/** A stream of a backup from the server that runs on this folder, or null if none does. */
export async function backupFromRunningServer(dataDir) {
	try {
		const { port, secret } = JSON.parse(await readFile(addressFile(dataDir), "utf8"));
		const response = await fetch(`http://127.0.0.1:${port}`, { headers: { authorization: secret } });
		return response.ok ? response.body : null;
	} catch {
		// There is no file, or a killed server left it behind.
		return null;
	}
}
