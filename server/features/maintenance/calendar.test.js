import sql from "sql-template-tag";
import { beforeAll, beforeEach, expect, test } from "vitest";
import { addMachine, setClock, stopHourlyJob } from "../../testing/maintenance.js";
import { useServer } from "../../testing/server.js";

const server = useServer({ LOG_LEVEL: "silent" });
beforeAll(() => stopHourlyJob(server));
let hotel, machine;
beforeEach(async () => {
	hotel = await server.openHotel({ time_zone: "Europe/Paris" });
	machine = await addMachine(server, hotel);
	await setClock(server, "2026-06-15T12:00Z");
});

const nextDue = async (schedule) => (await machine.reload(schedule)).next_due_at;

test("a run raises one order and advances by exactly one interval; a second run creates nothing", async () => {
	const schedule = await machine.everyDays(30, "2026-04-01T07:00:00Z");
	const later = await machine.everyDays(30, "2026-06-15T12:00:01Z");
	expect(await machine.run()).toEqual({ created: 1, failed: 0 });
	expect(await machine.run()).toEqual({ created: 0, failed: 0 });

	expect(await nextDue(schedule)).toBe("2026-05-01T07:00:00.000Z");
	expect(await machine.orders(schedule)).toMatchObject([
		{ title: "Service", asset_id: machine.asset.id, status: "open", due_at: "2026-04-01T21:59:00.000Z" },
	]);
	expect(await machine.orders(later)).toEqual([]);
});

test.each([
	["09:00 stays 09:00 in spring", "2026-03-28T08:00:00Z", ["2026-03-29T07:00", "2026-03-30T07:00"]],
	["09:00 stays 09:00 in autumn", "2026-10-24T07:00:00Z", ["2026-10-25T08:00", "2026-10-26T08:00"]],
	["02:30 comes back after the night without one", "2026-03-28T01:30:00Z", ["2026-03-29T01:30", "2026-03-30T00:30"]],
])("%s", async (_title, first, following) => {
	const schedule = await machine.everyDays(1, first);
	for (const expected of following) {
		await setClock(server, await nextDue(schedule));
		await machine.run();
		await machine.moveOrder(schedule, "completed");
		expect(await nextDue(schedule)).toBe(`${expected}:00.000Z`);
	}
});

test.each(["completed", "cancelled"])("a late schedule catches up with one order once its last is %s", async (end) => {
	const schedule = await machine.everyDays(7, "2026-01-05T08:00:00Z");
	await machine.run();
	await machine.moveOrder(schedule, end);
	expect(await nextDue(schedule)).toBe("2026-06-15T07:00:00.000Z");

	await machine.run();
	await machine.moveOrder(schedule, end);
	await machine.run();
	expect(await machine.orders(schedule)).toHaveLength(2);
	expect(await nextDue(schedule)).toBe("2026-06-22T07:00:00.000Z");
});

test("a paused schedule raises nothing until it is resumed", async () => {
	const schedule = await machine.everyDays(7, "2026-06-14T08:00:00Z", { active: false });
	expect((await machine.run()).created).toBe(0);
	await hotel.admin.patch(`/pm-schedules/${schedule.id}`, { active: true });
	expect((await machine.run()).created).toBe(1);
});

test("simultaneous runs make one order, and the database refuses a second", async () => {
	const schedule = await machine.everyDays(1, "2026-01-01T08:00:00Z");
	const job = () => server.db.owner.query("select run_schedules()");
	await Promise.all([job(), ...Array.from({ length: 6 }, machine.run), job()]);
	expect(await machine.orders(schedule)).toHaveLength(1);
	expect(await nextDue(schedule)).toBe("2026-01-02T08:00:00.000Z");

	const second = sql`
		insert into work_orders (property_id, pm_schedule_id, title) values (${hotel.property.id}, ${schedule.id}, 'Again')`;
	await expect(server.db.owner.query(second)).rejects.toThrow("already has an open work order");
});

test("a generated order goes to the default assignee, has no author, and needs a resolution", async () => {
	const technician = await server.hire(hotel.property, "technician");
	const schedule = await machine.everyDays(7, "2026-06-14T08:00:00Z", { default_assignee: technician.memberId });
	await machine.run();
	const [order] = await machine.orders(schedule);
	expect(order).toMatchObject({ assignee_id: technician.memberId, created_by: null });
	await expect(technician.patch(`/work-orders/${order.id}`, { status: "completed" })).rejects.toThrow("resolution");
	await technician.patch(`/work-orders/${order.id}`, { status: "completed", resolution: "Serviced" });
	expect(await machine.openOrders(schedule)).toEqual([]);
});

test("one schedule that fails does not stop the others", async () => {
	const sound = await machine.everyDays(7, "2026-06-14T08:00:00Z");
	const broken = await machine.everyDays(7, "2026-06-14T08:00:00Z", { title: "Broken" });
	await server.db.owner.query("alter table work_orders add constraint fault check (title <> 'Broken')");
	expect(await machine.run()).toEqual({ created: 1, failed: 1 });
	expect(await machine.orders(sound)).toHaveLength(1);

	await server.db.owner.query("alter table work_orders drop constraint fault");
	await machine.run();
	expect(await machine.orders(broken)).toHaveLength(1);
});

test("the database knows every time zone that is offered, and sets its clocks as the app does", async () => {
	const { items: zones } = await hotel.admin.get("/time-zones");
	const noon = new Date("2022-07-01T12:00:00Z");
	const rows = await server.db.owner.rows(sql`
		select zone, to_char(${noon.toISOString()}::timestamptz at time zone zone, 'HH24:MI') as time
		from unnest(${zones}::text[]) as zone`);
	const timeIn = (timeZone) => noon.toLocaleTimeString("en-GB", { timeZone, timeStyle: "short" });
	expect(rows).toEqual(zones.map((zone) => ({ zone, time: timeIn(zone) })));
});
