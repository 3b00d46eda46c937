/** Two server processes on one PostgreSQL and one S3 store. `.ci/run` provides both; this restarts the database. */
import { exec } from "node:child_process";
import { readdir } from "node:fs/promises";
import { promisify } from "node:util";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { readConfig } from "../platform/config.js";
import { openDatabase } from "../platform/database/index.js";
import { apiClient, openHotel, photoForm } from "../testing/client.js";
import { smallJpeg } from "../testing/images.js";
import { newInstall, runCommand, scratchFolder } from "../testing/process.js";
import { connectSocket } from "../testing/stream.js";

const { TEST_S3_URL, TEST_S3_KEY_ID, TEST_S3_SECRET, TEST_DATABASE_RESTART } = process.env;

describe.runIf(TEST_S3_URL && TEST_DATABASE_RESTART)("two processes", () => {
	let installs, urls, first, second, property_id;

	beforeEach(async () => {
		const shared = {
			...(await newInstall()),
			SECRET_KEY: "the same on every machine, and long enough",
			S3_URL: TEST_S3_URL,
			S3_ACCESS_KEY_ID: TEST_S3_KEY_ID,
			S3_SECRET_ACCESS_KEY: TEST_S3_SECRET,
		};
		installs = [shared, { ...shared, DATA_DIR: await scratchFolder() }];
		// Both start at once, on an empty database.
		urls = await Promise.all(installs.map((install) => runCommand(install).ready));
		const { admin, property } = await openHotel(urls[0]);
		[first, second, property_id] = [admin, apiClient(urls[1], admin.token), property.id];
	});

	async function listenOnSecond() {
		const socket = await connectSocket(urls[1], first.token);
		onTestFinished(() => void socket.disconnect());
		return socket;
	}

	async function expectRoomToCross(number) {
		const socket = await listenOnSecond();
		const room = await first.post("/rooms", { property_id, number, floor: 1 });
		await expect.poll(() => socket.heard).toContainEqual(["room", room]);
	}

	test("a change on one reaches the other's sockets", () => expectRoomToCross("101"));

	test("a photo sent to one is served by the other, and is in the other's backup", async () => {
		const asset = await first.post("/assets", { property_id, name: "Boiler" });
		const { id } = await first.post("/photos", photoForm(smallJpeg, { asset_id: asset.id }));
		expect(await second.get(`/photos/${id}`)).toEqual(await first.get(`/photos/${id}`));
		expect(await readdir(installs[0].DATA_DIR)).not.toContain("photos");

		const backup = runCommand(installs[1], ["backup", `${await scratchFolder()}/backup.tar.gz`]);
		expect(await backup.exited).toBe(0);
		expect(backup.output()).toContain("with 1 photo.");
	});

	test("each PM order is made once when both run the scheduler", async () => {
		const asset = await first.post("/assets", { property_id, name: "Boiler" });
		const due = {
			asset_id: asset.id,
			trigger: "calendar",
			interval_days: 30,
			next_due_at: new Date(Date.now() - 60_000),
		};
		const titles = Array.from({ length: 20 }, (_, index) => `Task ${index}`);
		for (const title of titles) await first.post("/pm-schedules", { ...due, title });

		await Promise.all([first, second, first, second].map((api) => api.post("/pm-schedules/run", { property_id })));
		const { items } = await second.get(`/work-orders?property_id=${property_id}`);
		expect(items.map((order) => order.title).sort()).toEqual(titles.sort());
	});

	test("calls, sockets and jobs recover when the database restarts", async () => {
		const earlier = await listenOnSecond();
		await promisify(exec)(TEST_DATABASE_RESTART);
		// A socket that may have missed something is dropped, so that its app connects again and reloads.
		await expect.poll(() => earlier.connected).toBe(false);
		for (const api of [first, second]) await expect.poll(async () => (await api.call("GET", "/me")).status).toBe(200);
		await expectRoomToCross("102");

		const db = await openDatabase(readConfig(installs[0]));
		onTestFinished(db.close);
		await db.owner.query(`select enqueue('pm-scheduler', '{"after": "restart"}')`);
		await expect
			.poll(() => db.owner.rows("select state from pgboss.job where data ? 'after'"))
			.toEqual([{ state: "completed" }]);
	});
});
