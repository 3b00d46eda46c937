/** Writes this release's small backup, which the tests of every later release must open. Run it once, at release. */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { backUp } from "../server/backup/index.js";
import { startServer } from "../server/index.js";
import { readConfig } from "../server/platform/config.js";
import { VERSION } from "../server/platform/version.js";
import { recordWorkingDay } from "../server/testing/working-day.js";

const folder = await mkdtemp(join(tmpdir(), "hotel-ops-fixture-"));
const config = readConfig({ DATA_DIR: folder, PORT: "0", LABEL_READER: "stand-in", LOG_LEVEL: "error" });
const server = await startServer(config);
try {
	await recordWorkingDay(server.url);
	await backUp(config, fileURLToPath(new URL(`../server/testing/backups/${VERSION}.tar.gz`, import.meta.url)));
} finally {
	await server.close();
	await rm(folder, { recursive: true });
}
