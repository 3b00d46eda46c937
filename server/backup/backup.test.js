import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gunzipSync, gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { readConfig } from "../platform/config.js";
import { openDatabase } from "../platform/database/index.js";
import { openPhotoStore } from "../platform/photo-store.js";
import { apiClient } from "../testing/client.js";
import { newInstall, runCommand, scratchFolder } from "../testing/process.js";
import { OWNER, recordWorkingDay } from "../testing/working-day.js";

const FIXTURES = fileURLToPath(new URL("../testing/backups", import.meta.url));
const FIRST_RELEASE = join(FIXTURES, "0.1.0.tar.gz");

async function run(install, ...args) {
	const command = runCommand(install, args);
	return { code: await command.exited, output: command.output() };
}

/** Every row and photo of an install that is not running. Engines spell a row's text alike once the zone is set. */
async function contentsOf(install) {
	const db = await openDatabase(readConfig(install));
	const contents = {};
	await db.asOwner(async (tx) => {
		await tx.query("set local time zone 'UTC'");
		const tables = await tx.rows(
			"select tablename from pg_tables where schemaname = 'public' and tablename <> 'schemaversion'",
		);
		for (const { tablename } of tables) {
			contents[tablename] = (await tx.rows(`select t::text from "${tablename}" t`)).map(({ t }) => t).sort();
		}
		const keys = await tx.rows("select storage_path from photos order by id");
		contents.files = await Promise.all(keys.map((key) => openPhotoStore(install.DATA_DIR).get(key.storage_path)));
	});
	await db.close();
	return contents;
}

// On PostgreSQL the two cases move an embedded install to the server, and back.
test.each([
	["an embedded install", async () => [{ DATA_DIR: await scratchFolder() }, await newInstall()]],
	["a stopped install", async () => [await newInstall(), { DATA_DIR: await scratchFolder() }]],
])(
	"a backup of %s restores to the same rows and photos",
	async (name, makeInstalls) => {
		const [source, target] = await makeInstalls();
		const file = join(await scratchFolder(), "backup.tar.gz");
		const server = runCommand(source);
		await recordWorkingDay(await server.ready);
		await server.stop(name.includes("stopped") ? "SIGTERM" : "SIGKILL");

		expect(await run(source, "backup", file)).toEqual({ code: 0, output: `Backed up to ${file}, with 2 photos.\n` });
		expect((await run(target, "restore", file)).code).toBe(0);
		const original = await contentsOf(source);
		expect(original.work_orders).toHaveLength(1);
		expect(await contentsOf(target)).toEqual(original);
	},
	300_000,
);

test("a backup taken while the server is busy holds all that was saved before it", async () => {
	const [source, target] = [await newInstall(), await newInstall()];
	const file = join(await scratchFolder(), "backup.tar.gz");
	const { admin, property_id } = await recordWorkingDay(await runCommand(source).ready);
	let finished;
	const backup = run(source, "backup", file).then((result) => (finished = result));
	for (let count = 0; !finished && count < 2000; count += 1)
		await admin.post("/work-orders", { property_id, title: "Busy" });
	expect((await backup).code).toBe(0);
	expect((await run(source, "backup", file)).output).toContain("exists");

	expect((await run(target, "restore", file)).code).toBe(0);
	const restored = apiClient(await runCommand(target).ready, admin.token);
	expect(await restored.get(`/assets?property_id=${property_id}`)).toEqual(
		await admin.get(`/assets?property_id=${property_id}`),
	);
}, 300_000);

test.each(await readdir(FIXTURES))(
	"the backup %s opens whole, and its rules work",
	async (name) => {
		const install = await newInstall();
		expect((await run(install, "restore", join(FIXTURES, name))).code).toBe(0);
		expect(await run(install, "restore", FIRST_RELEASE)).toEqual({
			code: 1,
			output: expect.stringContaining("not overwrite"),
		});

		const url = await runCommand(install).ready;
		const admin = apiClient(url, (await apiClient(url).post("/auth/login", OWNER)).token);
		const [property] = (await admin.get("/properties")).items;
		const list = async (path) => (await admin.get(`${path}?property_id=${property.id}`)).items;
		const [[room], [asset], [order]] = await Promise.all(["/rooms", "/assets", "/work-orders"].map(list));
		expect(room).toMatchObject({ number: "007", status: "occupied", version: 2 });
		expect(asset).toMatchObject({ name: 'Boiler "A"\\1', hour_meter: 1000.5, specs: { btu: "285000" } });
		expect(order).toMatchObject({ title: "Fuite d’eau 💧", priority: "high", priority_auto_raised: true });
		expect(await list(`/work-orders/${order.id}/comments`)).toMatchObject([{ body: "Two\nlines" }]);
		for (const id of [...asset.photo_ids, ...order.photo_ids])
			expect((await admin.get(`/photos/${id}`)).length).toBeGreaterThan(0);

		await admin.post(`/assets/${asset.id}/readings`, { hours: 1510 });
		expect(await list("/work-orders")).toHaveLength(2);
	},
	300_000,
);

describe("restore changes nothing when the file", () => {
	const flipByte = (bytes) =>
		Buffer.from(bytes).fill(~bytes[bytes.length >> 1], bytes.length >> 1, (bytes.length >> 1) + 1);
	const edit = (from, to) => (bytes) =>
		gzipSync(Buffer.from(gunzipSync(bytes).toString("latin1").replace(from, to), "latin1"));

	test.each([
		["has a changed byte", flipByte, "is damaged"],
		["is cut short", (bytes) => bytes.subarray(0, -20), "is damaged"],
		["lacks its last entries", (bytes) => gzipSync(gunzipSync(bytes).subarray(0, 1024)), "is damaged"],
		["is empty", () => "", "is damaged"],
		["is something else", () => "a note", "not a Hotel Ops backup"],
		["is from a newer release", edit('"format":1', '"format":9'), "newer release"],
	])("%s", async (_name, spoil, message) => {
		const folder = await scratchFolder();
		const file = join(folder, "backup.tar.gz");
		await writeFile(file, spoil(await readFile(FIRST_RELEASE)));
		expect(await run({ DATA_DIR: join(folder, "data") }, "restore", file)).toEqual({
			code: 1,
			output: expect.stringContaining(message),
		});
		expect(await readdir(folder)).toEqual(["backup.tar.gz"]);
	});
});

test("a backup of a folder with no data is refused", async () => {
	const folder = await scratchFolder();
	expect((await run({ DATA_DIR: folder }, "backup", join(folder, "backup.tar.gz"))).output).toContain(
		"no Hotel Ops data",
	);
});
