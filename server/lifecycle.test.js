import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { describe, expect, test } from "vitest";
import { openDatabase } from "./platform/database/index.js";
import { apiClient, openHotel, photoForm } from "./testing/client.js";
import { ON_POSTGRES } from "./testing/database.js";
import { smallJpeg } from "./testing/images.js";
import { newInstall, runCommand, scratchFolder } from "./testing/process.js";

test("a saved asset, its photo and its Idempotency-Key survive kill -9", async () => {
	const install = await newInstall();
	const first = runCommand(install);
	const { admin, property } = await openHotel(await first.ready);
	const save = ["/assets", { property_id: property.id, name: "Boiler" }, { "idempotency-key": "once" }];
	const asset = await admin.post(...save);
	const photo = await admin.post("/photos", photoForm(smallJpeg, { asset_id: asset.id }));
	await first.stop("SIGKILL");

	const afterwards = apiClient(await runCommand(install).ready, admin.token);
	await afterwards.post(...save);
	expect((await afterwards.get("/assets")).items).toEqual([{ ...asset, photo_ids: [photo.id] }]);
	expect((await afterwards.get(`/photos/${photo.id}`)).length).toBeGreaterThan(0);
});

test("SIGTERM ends the server cleanly, with a connection still open", async () => {
	const server = runCommand({ ...(await newInstall()), LABEL_READER: "" });
	await apiClient(await server.ready).get("/health");
	expect(await server.stop("SIGTERM")).toBe(0);
});

test("data from a newer release is refused", async () => {
	const install = await newInstall();
	const first = runCommand(install);
	await first.ready;
	await first.stop("SIGTERM");
	const db = await openDatabase({ dataDir: install.DATA_DIR, databaseUrl: install.DATABASE_URL });
	await db.owner.query("insert into schemaversion (version) values (9999)").finally(db.close);

	const second = runCommand(install);
	expect(await second.exited).toBe(1);
	expect(second.output()).toContain("newer release");
});

test("a bad setting is named", async () => {
	const server = runCommand({ DATA_DIR: "memory", PORT: "eighty" });
	expect(await server.exited).toBe(1);
	expect(server.output()).toMatch(/^PORT: /);
});

describe.skipIf(ON_POSTGRES)("the embedded database", () => {
	test("syncs its log to disk before a save is answered", async () => {
		const log = join(await scratchFolder(), "fsync.log");
		const preload = fileURLToPath(new URL("./testing/log-fsync.cjs", import.meta.url));
		const server = runCommand({ ...(await newInstall()), FSYNC_LOG: log, NODE_OPTIONS: `--require "${preload}"` });
		const { admin, property } = await openHotel(await server.ready);

		await writeFile(log, "");
		await admin.post("/assets", { property_id: property.id, name: "Boiler" });
		expect(await readFile(log, "utf8")).toMatch(/pg_wal.[0-9A-F]{24}/);
	});

	test("refuses a second server, and the first goes on", async () => {
		const install = await newInstall();
		const url = await runCommand(install).ready;
		const second = runCommand(install);
		expect(await second.exited).toBe(1);
		expect(second.output()).toContain(`Another Hotel Ops server is using ${install.DATA_DIR}`);
		expect((await apiClient(url).call("GET", "/health")).status).toBe(200);
	});
});
