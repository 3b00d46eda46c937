import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";
import { addMachine } from "../../testing/maintenance.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
let admin, property, machine;
beforeEach(async () => {
	({ admin, property } = await server.openHotel());
	machine = await addMachine(server, { admin, property });
});

const DUE = "2999-01-01T09:00:00.000Z";

test.each([
	[{ trigger: "calendar", interval_days: 0, next_due_at: DUE }, "interval_days must be greater than zero"],
	[{ trigger: "calendar", interval_days: 1.5, next_due_at: DUE }, "interval_days must be a whole number"],
	[{ trigger: "calendar", interval_days: 1e9, next_due_at: DUE }, "interval_days must be at most 3660"],
	[{ trigger: "calendar", next_due_at: DUE }, "interval_days is required"],
	[{ trigger: "calendar", interval_days: 7 }, "next_due_at is required"],
	[{ trigger: "hours", interval_hours: 0 }, "interval_hours must be greater than zero"],
	[{ trigger: "hours" }, "interval_hours is required"],
])("%j is refused: %s", async (fields, message) => {
	const schedule = { asset_id: machine.asset.id, title: "Service", ...fields };
	const { status, body } = await admin.call("POST", "/pm-schedules", schedule);
	expect([status, body.message]).toEqual([400, message]);
});

test("a schedule can change its trigger, and is listed with its asset", async () => {
	const { id } = await machine.everyDays(7, DUE);
	await (await addMachine(server, { admin, property })).everyHours(100);
	await machine.read(40);
	await admin.patch(`/pm-schedules/${id}`, { trigger: "hours", interval_hours: 250.5 });
	expect((await admin.get(`/pm-schedules?asset_id=${machine.asset.id}`)).items).toMatchObject([
		{
			id,
			asset_name: "Boiler",
			interval_days: null,
			next_due_at: null,
			interval_hours: 250.5,
			last_generated_hours: 40,
		},
	]);
});

test("the default assignee must work at the property, and is freed on leaving it", async () => {
	const stranger = await server.signUp();
	await expect(machine.everyHours(5, { default_assignee: stranger.memberId })).rejects.toThrow("does not work");

	for (const leave of ["update members set property_ids = '{}'", "delete from members"]) {
		const { memberId } = await server.hire(property, "technician");
		const schedule = await machine.everyHours(5, { default_assignee: memberId });
		await server.db.owner.query(`${leave} where id = $1`, [memberId]);
		expect((await machine.reload(schedule)).default_assignee).toBeNull();
	}
});

test.each([
	["manager", { list: 200, one: 200, add: 201, edit: 200, run: 200, log: 200, void: 200, read: 201, report: 200 }],
	["technician", { list: 200, one: 200, add: 403, edit: 403, run: 403, log: 200, void: 403, read: 201, report: 403 }],
	["inspector", { list: 403, one: 404, add: 403, edit: 404, run: 403, log: 403, void: 403, read: 403, report: 403 }],
	["housekeeper", { list: 403, one: 404, add: 403, edit: 404, run: 403, log: 403, void: 403, read: 403, report: 403 }],
	["stranger", { list: 404, one: 404, add: 404, edit: 404, run: 404, log: 404, void: 404, read: 404, report: 404 }],
])("what a %s may do", async (role, expected) => {
	const user = role === "stranger" ? (await server.openHotel()).admin : await server.hire(property, role);
	const schedule = await machine.everyHours(500);
	await machine.read(10);
	const [reading] = await machine.readings();
	const calls = {
		list: ["GET", `/pm-schedules?property_id=${property.id}`],
		one: ["GET", `/pm-schedules/${schedule.id}`],
		add: ["POST", "/pm-schedules", { asset_id: machine.asset.id, title: "X", trigger: "hours", interval_hours: 1 }],
		edit: ["PATCH", `/pm-schedules/${schedule.id}`, { title: "Y" }],
		run: ["POST", "/pm-schedules/run", { property_id: property.id }],
		log: ["GET", `${machine.path}/readings`],
		void: ["POST", `${machine.path}/readings/${reading.id}/void`],
		read: ["POST", `${machine.path}/readings`, { hours: 20 }],
		report: ["GET", `/reports?property_id=${property.id}`],
	};
	const statuses = {};
	for (const [name, call] of Object.entries(calls)) statuses[name] = (await user.call(...call)).status;
	expect(statuses).toEqual(expected);
});

test("the database holds the same limits with no route in between", async () => {
	await machine.everyHours(500);
	await machine.read(10);
	const [housekeeper, technician] = [
		await server.hire(property, "housekeeper"),
		await server.hire(property, "technician"),
	];
	expect(await server.sqlAs(housekeeper, "select id from pm_schedules union select id from meter_readings")).toEqual(
		[],
	);
	expect(await server.sqlAs(technician, "update pm_schedules set active = false returning id")).toEqual([]);
	for (const statement of [
		"update assets set hour_meter = 0",
		"update pm_schedules set last_generated_hours = 0",
		"delete from meter_readings",
		sql`select run_schedules(${property.id})`,
	]) {
		await expect(server.sqlAs(admin, statement)).rejects.toThrow("Not allowed");
	}
});

test.each(["housekeeper", "inspector"])("a %s gets and searches only the names of assets", async (role) => {
	await admin.patch(machine.path, { serial: "H1234567" });
	const user = await server.hire(property, role);
	const name = { id: machine.asset.id, property_id: property.id, name: "Boiler" };
	expect((await user.get("/assets")).items).toEqual([name]);
	expect((await user.get(`/assets?property_id=${property.id}&q=boil`)).items).toEqual([name]);
	expect((await user.get("/assets?q=H1234567")).items).toEqual([]);
	await expect(user.get("/assets?serial=H1234567")).rejects.toThrow("403");
	await expect(user.get(machine.path)).rejects.toThrow("404");
});
