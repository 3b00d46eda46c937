import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The folder for photos and outboxes. With `DATA_DIR=memory` it is a temporary one, removed on close. */
export async function openDataFolder({ dataDir }) {
	if (dataDir) {
		await mkdir(dataDir, { recursive: true, mode: 0o700 });
		return { path: dataDir, close() {} };
	}
	const path = await mkdtemp(join(tmpdir(), "hotel-ops-"));
	return { path, close: () => rm(path, { recursive: true, force: true }) };
}
