import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";
import { storeRoom } from "../server/testing/rooms.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);
let admin, property;
beforeEach(async () => void ({ admin, property } = await server.openHotel()));

const choice = (app, role, name) => app.page.getByRole(role, { name, exact: true });
const statusOf = async (room) => (await admin.get(`/rooms/${room.id}`)).status;

/** Keeps the stream from ever connecting on this device. */
const cutStream = (app) => app.page.routeWebSocket(/stream/, () => {}).then(() => app.page.reload());

test("check 1, New Admin setup: a property and rooms 101–105 give five Ready rooms and no other", async () => {
	const app = await browser.openAs(await server.signUp());
	await app.tap("Create property");
	await app.fill({ Name: "Harbour Inn" });
	await app.tap("Create property");
	await app.tap("Add rooms");
	await app.fill({ "Room numbers": "101–105", Type: "Double" });
	await app.tap("Save");

	for (const count of ["5 Ready", "0 Occupied", "0 Turning", "0 Inspection"]) {
		await expect(choice(app, "checkbox", count)).toBeVisible();
	}
	expect(await app.button(/^Room 10[1-5], Double, Ready$/).count()).toBe(5);
});

test("a housekeeper's move is seen live in the inspector's browser", async () => {
	const housekeeper = await server.hire(property, "housekeeper", { name: "Marta" });
	await storeRoom(server, property, { number: "101", status: "turning", assigned_to: housekeeper.memberId });
	const watching = await browser.openAs(await server.hire(property, "inspector"), property);
	const app = await browser.openAs(housekeeper, property);
	await expect(watching.button("Room 101, Marta, Turning")).toBeVisible();
	// With no way to poll, only the stream can bring the change.
	await watching.holdCalls("/rooms");

	await app.tap("Room 101, Marta, Turning");
	await app.tap("Send to inspection");
	await expect(watching.button("Room 101, Marta, Inspection")).toBeVisible();
	await expect(app.text("Turning → Inspection")).toBeVisible();
});

test("check 3, Failed inspection: Fail needs a note, which the housekeeper then sees", async () => {
	const housekeeper = await server.hire(property, "housekeeper");
	const assigned_to = housekeeper.memberId;
	const room = await storeRoom(server, property, { number: "101", status: "inspection", assigned_to });
	const app = await browser.openAs(await server.hire(property, "inspector"), property);
	await app.goTo("Inspection");
	await app.tap("Fail");
	await app.fill({ Note: "  " });
	await app.tap("Fail");
	await expect(app.page.getByRole("dialog").getByRole("alert")).toBeVisible();
	expect(await statusOf(room)).toBe("inspection");

	await app.fill({ Note: "mirror smudged" });
	await app.tap("Fail");
	await expect(app.text("Nothing to inspect")).toBeVisible();
	await expect.poll(() => statusOf(room)).toBe("turning");
	await expect((await browser.openAs(housekeeper, property)).text("mirror smudged")).toBeVisible();
});

test("check 4, Forbidden transition: a housekeeper sees a Ready room, and cannot send it to inspection", async () => {
	const housekeeper = await server.hire(property, "housekeeper");
	const room = await storeRoom(server, property, { number: "102" });
	const app = await browser.openAs(housekeeper, property);
	await app.tap("Show unassigned rooms");
	await app.tap("Room 102, Double, Ready");
	await expect(app.text("No changes of status yet")).toBeVisible();
	expect(await app.button(/inspection|Check in/i).count()).toBe(0);

	const reply = await housekeeper.call("POST", `/rooms/${room.id}/transition`, { to: "inspection", version: 1 });
	expect(reply.status).toBe(422);
	await expect(server.sqlAs(housekeeper, sql`select move_room(${room.id}, 'inspection', 1)`)).rejects.toThrow(
		/cannot move/,
	);
	expect(await statusOf(room)).toBe("ready");
});

test("check 12, Language: after choosing Spanish, the Board and its menus are in Spanish", async () => {
	await storeRoom(server, property, { number: "101" });
	const app = await browser.openAs(admin, property);
	await app.goTo();
	await choice(app, "radio", "Español").click();
	await app.tab("Tablero").click();
	await expect(app.button("Habitación 101, Double, Lista")).toBeVisible();
	for (const name of ["Órdenes", "Equipos", "Escanear", "Más"]) await expect(app.tab(name)).toBeVisible();
	expect(await app.text(/Board|Ready|Floor|Orders|Assets/).count()).toBe(0);
});

test("with the stream down, a stale move says so and refreshes the room, and the Board polls", async () => {
	const room = await storeRoom(server, property, { number: "101", status: "turning" });
	const app = await browser.openAs(admin, property);
	app.allowError(/409/);
	await expect(app.tab("Board")).toBeVisible();
	await cutStream(app);
	await app.tap("Room 101, Double, Turning");

	// Reloads wait until the move is on its way, so that no poll can refresh the room first.
	const release = await app.holdCalls("/rooms");
	await admin.post(`/rooms/${room.id}/transition`, { to: "inspection", version: 1 });
	await app.tap("Send to inspection");
	release();
	await expect(app.text("Room changed by someone else")).toBeVisible();
	await expect(app.button("Pass")).toBeVisible();

	await app.tap("Back");
	await expect(app.button("Room 101, Double, Inspection")).toBeVisible();
	await admin.post(`/rooms/${room.id}/transition`, { to: "ready", version: 2 });
	await expect(app.button("Room 101, Double, Ready")).toBeVisible();
});

test("a manager filters the Board, assigns a room, renames it and deletes it", async () => {
	await server.hire(property, "housekeeper", { name: "Marta" });
	await storeRoom(server, property, { number: "101", status: "turning" });
	await storeRoom(server, property, { number: "202", floor: 2 });
	const room = await storeRoom(server, property, { number: "201", floor: 2, status: "turning" });
	const app = await browser.openAs(await server.hire(property, "manager"), property);
	await choice(app, "radio", "Floor 2").click();
	await choice(app, "checkbox", "1 Turning").click();
	await expect.poll(() => app.button(/^Room \d+,/).count()).toBe(1);

	await app.tap("Room 201, Double, Turning");
	await app.tap("Unassigned, Assign housekeeper");
	await choice(app, "radio", "Marta").click();
	await expect(app.button("Marta, Assign housekeeper")).toBeVisible();

	app.allowError(/409/);
	await app.tap("Edit room");
	await app.fill({ Number: "202" });
	await app.tap("Save");
	await expect(app.text("There is already a room with this number")).toBeVisible();
	await app.fill({ Number: "201A" });
	await app.tap("Save");
	await expect(app.text("Room 201A")).toBeVisible();

	await app.tap("Edit room");
	await app.tap("Delete room");
	await app.tap("Delete room");
	await expect(app.button("Room 202, Floor 2 · Double")).toBeVisible();
	expect((await admin.call("GET", `/rooms/${room.id}`)).status).toBe(404);
});

test("a change of role, and then removal, reach an open app at once", async () => {
	const user = await server.hire(property, "housekeeper");
	const app = await browser.openAs(user, property);
	await expect(app.tab("My tasks")).toBeVisible();
	await server.db.owner.query(sql`update members set role = 'inspector' where id = ${user.memberId}`);
	await expect(app.tab("Inspection")).toBeVisible();

	app.allowError(/40[14]/);
	await server.db.owner.query(sql`delete from sign_ins where user_id = ${user.userId}`);
	await expect(app.button("Sign in")).toBeVisible();
});
