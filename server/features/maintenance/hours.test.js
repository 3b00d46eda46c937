import { beforeEach, describe, expect, test } from "vitest";
import { addMachine } from "../../testing/maintenance.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
let hotel, machine, schedule;
beforeEach(async () => {
	hotel = await server.openHotel();
	machine = await addMachine(server, hotel);
	await machine.read(1000);
	schedule = await machine.everyHours(500);
});

const statuses = async () => (await machine.orders(schedule)).map((order) => order.status);
const countsFrom = async (which = schedule) => (await machine.reload(which)).last_generated_hours;

test("a schedule starts from the current reading, and a reading past its interval raises an order", async () => {
	expect(schedule.last_generated_hours).toBe(1000);
	await machine.read(1499.9);
	expect(await statuses()).toEqual([]);
	expect(await machine.read(1510)).toMatchObject({ id: machine.asset.id, hour_meter: 1510 });
	expect([await statuses(), await countsFrom()]).toEqual([["open"], 1510]);
});

test("on an asset that was never read, it starts from the first reading", async () => {
	const used = await addMachine(server, hotel);
	const waiting = await used.everyHours(500);
	await used.read(12_000);
	expect([await used.orders(waiting), await countsFrom(waiting)]).toEqual([[], 12_000]);
	expect(await used.voidLatest()).toMatchObject({ hour_meter: null, hour_meter_at: null });
	expect(await countsFrom(waiting)).toBeNull();
});

test("an hour_meter sent with an asset is a reading like any other", async () => {
	const { admin, property } = hotel;
	const added = await admin.post("/assets", { property_id: property.id, name: "Pump", hour_meter: 80 });
	expect(added.hour_meter).toBe(80);

	const path = `/assets/${machine.asset.id}`;
	await admin.patch(path, { name: "Boiler 2", hour_meter: 1000 });
	expect(await admin.patch(path, { hour_meter: 1510 })).toMatchObject({ name: "Boiler 2", hour_meter: 1510 });
	expect((await admin.call("PATCH", path, { hour_meter: 900 })).body.fields[0].code).toBe("reading_lower");
	expect((await admin.get(`${path}/readings`)).items.map(({ hours }) => hours)).toEqual([1510, 1000]);
	expect(await statuses()).toEqual(["open"]);
});

test.each(["completed", "cancelled"])("the next order waits until the last is %s", async (end) => {
	await machine.read(1500);
	await machine.read(3200);
	await machine.run();
	expect(await statuses()).toEqual(["open"]);
	await machine.moveOrder(schedule, end);
	expect([await statuses(), await countsFrom()]).toEqual([[end, "open"], 3200]);
});

test("a lower reading is refused by name, and changes nothing", async () => {
	const { status, body } = await hotel.admin.call("POST", `${machine.path}/readings`, { hours: 999 });
	expect([status, body.fields]).toEqual([400, [{ field: "hours", code: "reading_lower" }]]);
	expect(await machine.readings()).toMatchObject([{ hours: 1000 }]);
});

test("a new meter carries the hours already run", async () => {
	await machine.read(1400);
	await machine.replaceMeter(0);
	await machine.read(99);
	expect(await statuses()).toEqual([]);
	await machine.read(100);
	expect(await statuses()).toEqual(["open"]);
});

test("readings are logged, latest first, and a repeated save is logged once", async () => {
	const technician = await server.hire(hotel.property, "technician", { name: "Sam" });
	const save = () =>
		technician.post(`${machine.path}/readings`, { hours: 5, meter_replaced: true }, { "idempotency-key": "one" });
	await Promise.all([save(), save()]);
	expect(await machine.readings()).toMatchObject([
		{ hours: 5, meter_replaced: true, read_by_name: "Sam" },
		{ hours: 1000, meter_replaced: false },
	]);
	expect(await countsFrom()).toBe(0);
});

test("simultaneous readings and runs make one order", async () => {
	await Promise.all([machine.read(1510), machine.run(), machine.read(1510), machine.run(), machine.read(1510)]);
	expect(await statuses()).toEqual(["open"]);
});

test("entering a reading does not show a technician the order that it raises", async () => {
	const technician = await server.hire(hotel.property, "technician");
	await technician.post(`${machine.path}/readings`, { hours: 1510 });
	expect((await machine.reload(schedule)).open_order_id).toEqual(expect.any(String));
	expect((await technician.get(`/pm-schedules/${schedule.id}`)).open_order_id).toBeNull();
	expect((await technician.get(`/work-orders?property_id=${hotel.property.id}`)).items).toEqual([]);
});

describe("voiding the latest reading", () => {
	test("restores the meter and the schedule, and cancels the order that it raised", async () => {
		await machine.read(15_100);
		expect((await machine.voidLatest()).hour_meter).toBe(1000);
		expect([await statuses(), await countsFrom()]).toEqual([["cancelled"], 1000]);
		expect((await machine.readings())[0]).toMatchObject({ hours: 15_100, voided_at: expect.any(String) });
		await machine.read(1510);
		expect(await statuses()).toEqual(["cancelled", "open"]);
	});

	test("leaves an order that has been started", async () => {
		await machine.read(15_100);
		await machine.moveOrder(schedule, "in_progress");
		await machine.voidLatest();
		expect([await statuses(), await countsFrom()]).toEqual([["in_progress"], 1000]);
	});

	test("cancels an order that it raised later, when the one before closed", async () => {
		await machine.read(1500);
		await machine.read(16_000);
		await machine.moveOrder(schedule, "completed");
		await machine.voidLatest();
		expect([await statuses(), await countsFrom()]).toEqual([["completed", "cancelled"], 1500]);
	});

	test("undoes a change of meter", async () => {
		await machine.read(1400);
		await machine.replaceMeter(150);
		await machine.voidLatest();
		expect([await statuses(), await countsFrom()]).toEqual([["cancelled"], 1000]);
	});

	test("does not silence a schedule that started from it", async () => {
		await machine.read(15_100);
		const newer = await machine.everyHours(500);
		await machine.voidLatest();
		expect(await countsFrom(newer)).toBe(1000);
	});

	test("is refused for any other reading, so a second tap voids nothing more", async () => {
		await machine.read(1100);
		const [latest, earlier] = await machine.readings();
		const voiding = async ({ id }) => (await hotel.admin.call("POST", `${machine.path}/readings/${id}/void`)).status;
		expect([await voiding(earlier), await voiding(latest), await voiding(latest)]).toEqual([409, 200, 409]);
	});
});
