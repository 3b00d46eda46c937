import { beforeEach, expect, test } from "vitest";
import { addMachine } from "../server/testing/maintenance.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);
let admin, property, machine;
beforeEach(async () => {
	({ admin, property } = await server.openHotel({ time_zone: "Europe/Paris" }));
	machine = await addMachine(server, { admin, property });
});

const card = (app, name) => app.page.getByRole("button", { name }).filter({ visible: true });

async function openBoiler(user, tab = "Assets") {
	const app = await browser.openAs(user, property);
	await app.tab(tab).click();
	await card(app, /^Boiler/).click();
	return app;
}

async function enterReading(app, hours) {
	await app.tap("Add reading");
	await app.fill({ "Hours on the meter": hours });
	await app.tap("Save");
}

test("check 9, Calendar PM: a run creates one order and advances 30 days, and a second creates nothing", async () => {
	const app = await browser.openAs(admin, property, { timezoneId: "America/Los_Angeles" });
	await app.goTo("PM schedules");
	await app.tap("Create your first schedule");
	await card(app, /^Asset/).click();
	await app.page.getByRole("radio", { name: "Boiler" }).click();
	await app.fill({ "Task title": "Flush the boiler", "Interval in days": "0", "Next due date": "2024-03-10" });
	await app.tap("Save");
	await expect(app.text("This must be greater than zero")).toBeVisible();
	await expect(app.field("Task title")).toHaveValue("Flush the boiler");
	await app.fill({ "Interval in days": "30" });
	await app.tap("Save");

	await app.tap("Run now");
	await expect(app.text(/Next due.*Apr.*2024.*9:00/)).toBeVisible();
	await app.tap("Run now");
	await expect(app.text("No new work order is due")).toBeVisible();
	const [schedule] = (await admin.get("/pm-schedules")).items;
	expect(schedule.next_due_at).toBe("2024-04-09T07:00:00.000Z");
	expect(await machine.orders(schedule)).toMatchObject([{ title: "Flush the boiler", status: "open" }]);
});

test("check 10, Hours PM: entering 1510 h creates a work order", async () => {
	const technician = await server.hire(property, "technician");
	await machine.read(1000);
	await server.db.owner.query("update assets set hour_meter_at = now() - interval '30 days'");
	const schedule = await machine.everyHours(500, { default_assignee: technician.memberId });

	const app = await openBoiler(technician);
	await expect(app.text("Next due at 1,500 h")).toBeVisible();
	await enterReading(app, "1,510");
	await expect(app.text("Next due at 2,010 h")).toBeVisible();
	await expect(card(app, /^Service/)).toBeVisible();
	await expect(app.button("Void")).toBeHidden();
	expect(await machine.orders(schedule)).toMatchObject([{ status: "open" }]);
});

test("a lower reading is refused with its cause and kept in the form, until the meter is marked replaced", async () => {
	await machine.read(1400);
	const app = await openBoiler(admin);
	app.allowError(/400/);
	await enterReading(app, "0");
	await expect(app.text("lower than the last reading")).toBeVisible();
	await expect(app.field("Hours on the meter")).toHaveValue("0");
	await app.field("Meter replaced").click();
	await app.tap("Save");
	await expect(app.text("Reading saved")).toBeVisible();
	expect((await machine.readings())[0]).toMatchObject({ hours: 0, meter_replaced: true });
});

test("the form asks before a jump larger than the time passed, and a manager can void it", async () => {
	await machine.read(1000);
	const schedule = await machine.everyHours(500);
	const app = await openBoiler(await server.hire(property, "manager"));
	await enterReading(app, "15 100");
	await expect(app.text("It adds 14,100 h")).toBeVisible();
	expect(await machine.readings()).toHaveLength(1);
	await app.tap("Save anyway");
	await expect(app.text("Order open")).toBeVisible();

	await app.tap("Void");
	await app.tap("Void reading");
	await expect(app.text("Next due at 1,500 h")).toBeVisible();
	expect(await machine.orders(schedule)).toMatchObject([{ status: "cancelled" }]);
});

test("a French reading takes a decimal comma, and an ambiguous one gets a message", async () => {
	const app = await openBoiler(await server.hire(property, "technician", { language: "fr" }), "Équipements");
	await app.tap("Ajouter un relevé");
	await app.fill({ "Heures au compteur": "1,510" });
	await app.tap("Enregistrer");
	await expect(app.text("Milliers ou décimales")).toBeVisible();
	await app.fill({ "Heures au compteur": "1510,5" });
	await app.tap("Enregistrer");
	await expect(app.text("Relevé enregistré")).toBeVisible();
	expect((await admin.get(machine.path)).hour_meter).toBe(1510.5);
});

test("editing a schedule leaves a due date that the scheduler moved meanwhile", async () => {
	const schedule = await machine.everyDays(30, "2024-01-01T08:00:00Z");
	const app = await openBoiler(admin);
	await card(app, /^Service/).click();
	await app.fill({ "Task title": "Descale" });
	await app.field("Active: raise work orders when due").click();
	await machine.run();
	await app.tap("Save");
	await expect(app.text("Paused")).toBeVisible();
	expect(await machine.reload(schedule)).toMatchObject({ title: "Descale", next_due_at: "2024-01-31T08:00:00.000Z" });
});
