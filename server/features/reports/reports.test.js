import sql from "sql-template-tag";
import { beforeAll, expect, test } from "vitest";
import { insertRow } from "../../platform/database/statements.js";
import { addMachine } from "../../testing/maintenance.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
let admin, newYork, tokyo;

const reportFor = (query) => admin.get(`/reports?${new URLSearchParams(query)}`);
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

/** A room that was Occupied and then made these `[time, status, source]` moves. */
async function roomWithHistory(property, number, moves) {
	const room = await admin.post("/rooms", { property_id: property.id, number, floor: 1, type: "Double" });
	for (const [at, status, source = "app"] of [["2024-01-01T00:00Z", "occupied"], ...moves]) {
		await server.db.owner.query(sql`select apply_room_move(${room.id}, ${status}, ${source}, null, null, ${at})`);
	}
	return room;
}

const addOrder = (property, fields) =>
	insertRow(server.db.owner, "work_orders", { property_id: property.id, title: "Job", ...fields });

// The report is for 9 and 10 March 2024. New York's clocks went from -05 to -04 on the 10th; Tokyo's are at +09.
const RANGE = { from: "2024-03-09", to: "2024-03-10" };

async function storeRoomHistories() {
	// 29 minutes, ending a minute before the range.
	await roomWithHistory(newYork, "1", [
		["2024-03-08T23:30-05", "turning"],
		["2024-03-08T23:50-05", "inspection"],
		["2024-03-08T23:59-05", "ready"],
	]);
	// 40 minutes across the first midnight, passed first time. Then 100 minutes on the 10th, after a failed inspection.
	await roomWithHistory(newYork, "2", [
		["2024-03-08T23:20-05", "turning"],
		["2024-03-08T23:50-05", "inspection"],
		["2024-03-09T00:00-05", "ready"],
		["2024-03-09T15:00-05", "occupied"],
		["2024-03-10T22:19-04", "turning"],
		["2024-03-10T23:00-04", "inspection"],
		["2024-03-10T23:10-04", "turning"],
		["2024-03-10T23:40-04", "inspection"],
		["2024-03-10T23:59-04", "ready"],
	]);
	// 50 minutes, made ready by the hotel system with no inspection. Then a turnover that a check-in cut short.
	await roomWithHistory(newYork, "3", [
		["2024-03-09T22:00-05", "turning"],
		["2024-03-09T22:50-05", "ready", "hms"],
		["2024-03-10T09:00-04", "turning", "hms"],
		["2024-03-10T10:00-04", "occupied", "hms"],
	]);
	// Ends at the midnight after the range. The room has since been deleted.
	const deleted = await roomWithHistory(newYork, "4", [
		["2024-03-10T23:00-04", "turning"],
		["2024-03-10T23:30-04", "inspection"],
		["2024-03-11T00:00-04", "ready"],
	]);
	await admin.delete(`/rooms/${deleted.id}`);
	// 20 minutes, on Tokyo's 9th, which is still the 8th in New York and in UTC. It is being turned again.
	await roomWithHistory(tokyo, "1", [
		["2024-03-09T00:10+09", "turning"],
		["2024-03-09T00:20+09", "inspection"],
		["2024-03-09T00:30+09", "ready"],
		["2024-03-09T15:00+09", "occupied"],
		["2024-03-10T11:00+09", "turning"],
	]);
}

async function storeOrders() {
	await addOrder(newYork, { priority: "urgent", created_at: daysAgo(0.5) });
	await addOrder(newYork, { priority: "low", status: "on_hold", created_at: daysAgo(6.5) });
	await addOrder(newYork, { priority: "low", status: "cancelled" });
	await addOrder(tokyo, { priority: "high", status: "in_progress", created_at: daysAgo(7.5) });

	const { id } = await (await addMachine(server, { admin, property: newYork })).everyHours(500);
	const generated = (due_at, fields) => addOrder(newYork, { pm_schedule_id: id, due_at, ...fields });
	const done = (completed_at) => ({ status: "completed", resolution: "Done", completed_at });
	await generated("2024-03-08T23:59-05", done("2024-03-08T10:00-05")); // Due before the range.
	await generated("2024-03-09T23:59-05", done("2024-03-09T23:58-05")); // On time.
	await generated("2024-03-09T23:59-05", done("2024-03-10T00:01-05")); // Late.
	await generated("2024-03-10T23:59-04", { status: "cancelled" });
	await generated("2024-03-10T23:59-04", { created_at: "2024-03-10T09:00-04" }); // Still open.
}

beforeAll(async () => {
	({ admin, property: newYork } = await server.openHotel({ time_zone: "America/New_York" }));
	tokyo = await admin.post("/properties", { name: "Tokyo", time_zone: "Asia/Tokyo" });
	await storeRoomHistories();
	await storeOrders();
});

const perDay = (ninth, tenth) => [
	{ date: "2024-03-09", count: ninth },
	{ date: "2024-03-10", count: tenth },
];

test("one property's figures match its history, counted in its own days", async () => {
	expect(await reportFor({ property_id: newYork.id, ...RANGE })).toEqual({
		...RANGE,
		rooms_by_status: { occupied: 1, turning: 0, inspection: 0, ready: 2 },
		turnovers: { count: 3, median_minutes: 50, by_day: perDay(2, 1) },
		inspections: { inspected: 2, passed_first_time: 1 },
		open_orders: {
			count: 3,
			by_priority: { low: 1, medium: 1, high: 0, urgent: 1 },
			by_age: { under_a_day: 1, under_a_week: 1, under_a_month: 0, older: 1 },
		},
		pm: { due: 3, on_time: 1 },
	});
});

test("all properties are added up, each on its own clock", async () => {
	expect(await reportFor(RANGE)).toMatchObject({
		rooms_by_status: { occupied: 1, turning: 1, inspection: 0, ready: 2 },
		turnovers: { count: 4, median_minutes: 45, by_day: perDay(3, 1) },
		inspections: { inspected: 3, passed_first_time: 2 },
		open_orders: { count: 4, by_age: { under_a_month: 1 } },
	});
});

test("'all' is only the properties that the user manages, and other roles get no report", async () => {
	const path = `/reports?${new URLSearchParams(RANGE)}`;
	const manager = await server.hire(tokyo, "manager");
	expect(await manager.get(path)).toEqual(await reportFor({ property_id: tokyo.id, ...RANGE }));
	await expect((await server.hire(tokyo, "technician")).get(path)).rejects.toThrow("403");
});

test("with no dates it covers 30 days, and a quiet time has no median", async () => {
	const { turnovers } = await reportFor({});
	expect(turnovers).toMatchObject({ count: 0, median_minutes: null });
	expect(turnovers.by_day).toHaveLength(30);
});

test.each([
	[{ from: "2024-03-10", to: "2024-03-09" }, "to is before the start"],
	[{ from: "2023-01-01", to: "2024-03-09" }, "to must be within 366 days"],
	[{ to: "2024-02-30" }, "to is not valid"],
])("%j is refused: %s", (range, message) => expect(reportFor(range)).rejects.toThrow(message));
