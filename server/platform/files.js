import { randomUUID } from "node:crypto";
import { mkdir, open, rename, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

/** Flushes a file, or a folder's list of names, to disk. Windows cannot open a folder, and needs no such flush. */
export async function syncToDisk(path) {
	if (process.platform === "win32") return;
	const handle = await open(path);
	await handle.sync().finally(() => handle.close());
}

/** Writes a file that only its owner can read, so that a power cut leaves all of it or none. */
export async function writeDurably(path, content) {
	const folder = dirname(path);
	const madeFolder = await mkdir(folder, { recursive: true, mode: 0o700 });
	const draft = `${path}.${randomUUID()}.part`;
	await writeFile(draft, content, { mode: 0o600, flush: true });
	await rename(draft, path);
	await syncToDisk(folder);
	if (madeFolder) await syncToDisk(dirname(folder));
}
