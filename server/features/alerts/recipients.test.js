import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";
import { ROLES } from "../../../rules/accounts.js";
import { alertsOf, staffedHotel } from "../../testing/alerts.js";
import { useServer } from "../../testing/server.js";
import { pruneAlerts } from "./index.js";

const server = useServer();
let hotel, admin, manager, inspector, housekeeper, technician;
beforeEach(async () => {
	hotel = await staffedHotel(server);
	({ admin, manager, inspector, housekeeper, technician } = hotel);
});

const assignRoom = () => manager.patch(`/rooms/${hotel.room.id}`, { assigned_to: housekeeper.memberId });

test("by default a move to Inspection gives one alert each: a request to those who inspect, a status to the Admin", async () => {
	await hotel.move(housekeeper, "inspection");
	for (const member of [inspector, manager]) {
		expect(await alertsOf(member)).toEqual(["inspection_requested: Room 101 is waiting for inspection"]);
	}
	expect((await admin.get("/alerts")).items).toMatchObject([
		{ event: "room_status_changed", body: "Turning → Inspection · Harbour Inn", room_id: hotel.room.id, unread: true },
	]);
	for (const member of [housekeeper, technician]) expect(await alertsOf(member)).toEqual([]);
});

test("a room's housekeeper is told whatever the rules say, except of their own move", async () => {
	for (const event of ["wo_assigned", "room_status_changed"]) await hotel.setRule(event, [], []);
	await assignRoom();
	await hotel.move(housekeeper, "inspection");
	await hotel.move(inspector, "turning", "mirror smudged");
	expect(await alertsOf(housekeeper)).toEqual([
		"wo_assigned: Room 101 is assigned to you",
		"room_status_changed: Room 101 failed inspection",
	]);
	expect((await housekeeper.get("/alerts")).items[0].body).toBe("mirror smudged · Harbour Inn");
	expect(await alertsOf(admin)).toEqual([]);
});

test("an order's assignee and reporter follow it, with one alert for each change", async () => {
	const order = await hotel.report(housekeeper, { room_id: hotel.room.id });
	const path = `/work-orders/${order.id}`;
	await manager.patch(path, { priority: "urgent", assignee_id: technician.memberId });
	await technician.patch(path, { status: "in_progress" });
	await housekeeper.post(`${path}/comments`, { body: "Under the sink" });
	await technician.patch(path, { status: "in_progress" });

	expect(await alertsOf(technician)).toEqual([
		"wo_assigned: Work order assigned to you",
		"wo_updated: New comment on a work order",
	]);
	expect((await technician.get("/alerts")).items[1].body).toBe("Leak · Room 101 · Urgent · Harbour Inn");
	expect(await alertsOf(housekeeper)).toEqual([
		"wo_updated: Work order assigned",
		"wo_updated: Work order in progress",
	]);
	expect(await alertsOf(manager)).toEqual([
		"wo_created: New work order",
		"wo_updated: Work order in progress",
		"wo_updated: New comment on a work order",
	]);
});

test("a manager who is given a new order hears of it once, and one who takes it hears nothing", async () => {
	await hotel.report(admin, { assignee_id: manager.memberId });
	await hotel.report(manager, { assignee_id: manager.memberId });
	expect(await alertsOf(manager)).toEqual(["wo_assigned: Work order assigned to you"]);
});

test("a generated order alerts its assignee, and even the manager who ran the scheduler", async () => {
	const property_id = hotel.property.id;
	const asset = await manager.post("/assets", { property_id, name: "Boiler" });
	await manager.post("/pm-schedules", {
		asset_id: asset.id,
		title: "Descale",
		trigger: "calendar",
		interval_days: 30,
		next_due_at: new Date(Date.now() - 60_000).toISOString(),
		default_assignee: technician.memberId,
	});
	await manager.post("/pm-schedules/run", { property_id });
	expect(await alertsOf(manager)).toEqual(["wo_created: New work order"]);
	expect(await alertsOf(technician)).toEqual(["wo_assigned: Work order assigned to you"]);
});

test("no rule tells anyone of an order that they may not read, or of another property", async () => {
	const annex = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
	const elsewhere = await server.hire(annex, "manager");
	for (const event of ["wo_created", "room_status_changed"]) await hotel.setRule(event, ROLES, ["push"]);
	await hotel.report(manager);
	await hotel.move(manager, "inspection");

	const stored = ({ memberId }) => server.db.owner.rows(sql`select event from alerts where member_id = ${memberId}`);
	expect(await stored(technician)).toEqual([{ event: "room_status_changed" }]);
	expect(await stored(elsewhere)).toEqual([]);
});

test("an alert leaves the list and the count when its order, room or property goes out of sight", async () => {
	const order = await hotel.report(manager, { assignee_id: technician.memberId });
	await hotel.move(housekeeper, "inspection");
	const [alert] = (await technician.get("/alerts")).items;

	await manager.patch(`/work-orders/${order.id}`, { assignee_id: null });
	expect((await technician.call("POST", `/alerts/${alert.id}/read`)).status).toBe(404);
	await admin.patch(`/members/${inspector.memberId}`, { property_ids: [] });
	expect(await alertsOf(inspector)).toEqual([]);
	await admin.delete(`/rooms/${hotel.room.id}`);
	for (const member of [technician, inspector, manager]) {
		expect(await alertsOf(member)).toEqual([]);
		expect(await member.get("/alerts/unread")).toEqual({ count: 0 });
	}
});

test("alerts are read one at a time or all at once, by their owner alone", async () => {
	for (const title of ["One", "Two", "Three"]) await hotel.report(housekeeper, { title });
	const first = await manager.get("/alerts?limit=2");
	const rest = await manager.get(`/alerts?cursor=${first.next_cursor}`);
	expect([...first.items, ...rest.items].map(({ body }) => body.split(" ")[0])).toEqual(["Three", "Two", "One"]);

	const path = `/alerts/${first.items[0].id}/read`;
	expect((await admin.call("POST", path)).status).toBe(404);
	expect((await manager.post(path)).unread).toBe(false);
	expect((await manager.get("/alerts?unread=true")).items).toHaveLength(2);
	expect(await manager.post("/alerts/read")).toEqual({ count: 0 });
	expect(await admin.get("/alerts/unread")).toEqual({ count: 3 });
	await hotel.report(housekeeper);
	expect((await manager.get("/alerts")).items.map(({ unread }) => unread)).toEqual([true, false, false, false]);
});

test("history that is loaded alerts nobody, but a hotel system's late report does", async () => {
	const { room, property } = hotel;
	await server.db.owner.query(sql`
		insert into work_orders (property_id, title, created_at) values (${property.id}, 'Old', now() - interval '1 hour')`);
	const moveAt = (status, source, ago) =>
		server.db.owner.query(
			sql`select apply_room_move(${room.id}, ${status}, ${source}, at => now() - ${ago}::interval)`,
		);
	await moveAt("inspection", "app", "2 hours");
	expect(await alertsOf(manager)).toEqual([]);
	await moveAt("occupied", "hms", "1 hour");
	expect(await alertsOf(manager)).toEqual(["room_status_changed: Room 101 changed status"]);
});

test("alerts are pruned after 30 days", async () => {
	for (const days of [31, 29]) {
		const { id } = await hotel.report(housekeeper, { title: `Aged ${days}` });
		await server.db.owner.query(
			sql`update alerts set created_at = now() - make_interval(days => ${days}) where work_order_id = ${id}`,
		);
	}
	await pruneAlerts(server.db);
	expect((await manager.get("/alerts")).items).toMatchObject([{ body: "Aged 29 · Harbour Inn" }]);
});

test("only an Admin of the organisation reads or changes its rules", async () => {
	const { items } = await admin.get("/notification-rules");
	expect(items).toHaveLength(5);
	const path = `/notification-rules/${items[0].id}`;
	const statusOf = async (member, ...call) => (await member.call(...call)).status;
	expect(await statusOf(manager, "GET", "/notification-rules")).toBe(403);
	expect(await statusOf(manager, "PATCH", path, { roles: [] })).toBe(403);
	expect(await statusOf(await server.signUp(), "PATCH", path, { roles: [] })).toBe(404);
	expect(await statusOf(admin, "PATCH", path, { channels: ["pigeon"] })).toBe(400);
	expect(await admin.patch(path, { channels: ["sms", "push", "sms"] })).toMatchObject({
		roles: ["admin", "manager"],
		channels: ["push", "sms"],
	});
});
