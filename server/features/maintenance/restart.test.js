import { expect, onTestFinished, test } from "vitest";
import { apiClient, openHotel } from "../../testing/client.js";
import { createTestDatabase } from "../../testing/database.js";
import { runCommand, scratchFolder } from "../../testing/process.js";

test("a server that was off catches up when it starts, and a later start raises nothing twice", async () => {
	const database = await createTestDatabase();
	onTestFinished(database.drop);
	const install = { DATA_DIR: await scratchFolder(), ...database.env };

	let server = runCommand(install);
	const { admin, property } = await openHotel(await server.ready);
	const asset = await admin.post("/assets", { property_id: property.id, name: "Boiler" });
	const overdue = { asset_id: asset.id, trigger: "calendar", interval_days: 1, next_due_at: "2024-01-01T09:00:00Z" };
	const titles = [];
	let client = admin;

	// Each start has a new schedule to catch up, which shows that its run has ended.
	for (const title of ["First", "Second"]) {
		titles.push(title);
		await client.post("/pm-schedules", { ...overdue, title });
		await server.stop("SIGTERM");
		server = runCommand(install);
		client = apiClient(await server.ready, admin.token);
		const raised = async () => (await client.get("/work-orders")).items.map((order) => order.title).sort();
		await expect.poll(raised).toEqual(titles);
	}
});
