import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";
import { smallJpeg } from "../server/testing/images.js";
import { storeRoom } from "../server/testing/rooms.js";
import { useServer } from "../server/testing/server.js";
import { appPage } from "./support/app-page.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);
let admin, property, manager, room;
beforeEach(async () => {
	({ admin, property } = await server.openHotel());
	manager = await server.hire(property, "manager");
	room = await storeRoom(server, property, { number: "101", status: "turning" });
});

const historyOf = async ({ id }) => (await admin.get(`/rooms/${id}/events`)).items.reverse();
const statusesOf = async (room) => (await historyOf(room)).map(({ to }) => to);
const savedOrders = async () => (await admin.get("/work-orders")).items;

/** A tile's name, whether it shows the room's type or its housekeeper. */
const tile = (number, status) => new RegExp(`^Room ${number}, (?!Pending).*, ${status}$`);

async function openBoard(user = manager) {
	const app = await browser.openAs(user, property);
	await expect(app.button(tile("101", "Turning"))).toBeVisible();
	return app;
}

/** Wi-Fi with no way to the API. Unlike a browser that is offline, it still loads the page. */
async function cutOff(app) {
	const isApi = ({ pathname }) => !pathname.startsWith("/app");
	app.allowError(/ERR_CONNECTION_REFUSED/);
	await app.page.context().route(isApi, (route) => route.abort("connectionrefused"));
	return () => app.page.context().unroute(isApi);
}

/** From the Board, makes moves on a room that is turning, and goes back. */
async function move(app, buttons, number = "101") {
	await app.tap(tile(number, "Turning"));
	for (const name of buttons) await app.tap(name);
	await expect(app.button(buttons.at(-1))).toBeHidden();
	await app.tap("Back");
}

async function fillOrder(app, title) {
	await app.goTo("Orders");
	await app.tap("Create work order");
	await app.fill({ Title: title, Description: "Behind the bath" });
}

test("check 11, Offline queue: a room marked Inspection offline is pending until it syncs on reconnect", async () => {
	const housekeeper = await server.hire(property, "housekeeper");
	await admin.patch(`/rooms/${room.id}`, { assigned_to: housekeeper.memberId });
	const app = await openBoard(housekeeper);
	await app.setOffline(true);
	await move(app, ["Send to inspection"]);
	await expect(app.text(/^Offline.*1 change is waiting/)).toBeVisible();
	await expect(app.button("Room 101, Pending, Inspection")).toBeVisible();
	await expect(app.text(/^Pending$/)).toBeVisible();
	expect(await statusesOf(room)).toEqual([]);

	await app.setOffline(false);
	await expect(app.button(tile("101", "Inspection"))).toBeVisible();
	await expect(app.text(/Pending|^Offline/)).toBeHidden();
	expect(await statusesOf(room)).toEqual(["inspection"]);
});

test("a reload with work queued keeps it, and several moves of a room chain", async () => {
	const app = await openBoard();
	const reconnect = await cutOff(app);
	await move(app, ["Send to inspection", "Pass", "Check in"]);
	await app.page.reload();
	await expect(app.text(/^Offline/)).toBeVisible();
	await expect(app.button("Room 101, Pending, Occupied")).toBeVisible();

	await reconnect();
	await expect(app.button("Room 101, Double, Occupied")).toBeVisible();
	expect(await statusesOf(room)).toEqual(["inspection", "ready", "occupied"]);
});

test("a reply lost after the save makes no duplicate and no refusal", async () => {
	const app = await openBoard();
	await app.loseNextReply("POST", `/rooms/${room.id}/transition`);
	await app.loseNextReply("POST", "/work-orders");
	await move(app, ["Send to inspection"]);
	await fillOrder(app, "Leak");
	await app.tap("Save");

	await expect(app.button("Start")).toBeVisible();
	await expect(app.button("Dismiss")).toBeHidden();
	expect(await statusesOf(room)).toEqual(["inspection"]);
	expect(await savedOrders()).toMatchObject([{ title: "Leak" }]);
});

test.for([
	{ path: "/work-orders", tab: "Orders", add: "Create work order", label: "Title", field: "title" },
	{ path: "/assets", tab: "Assets", add: "Add asset", label: "Name", field: "name" },
])("a record saved at $path whose reply is lost is listed once", async ({ path, tab, add, label, field }) => {
	const app = await openBoard();
	const stopLosing = await app.loseReplies("POST", path);
	await app.goTo(tab);
	const list = app.page.url();
	await app.tap(add);
	await app.fill({ [label]: "Pump" });
	await app.tap("Save");
	await expect(app.text("Pending")).toBeVisible();
	await expect.poll(async () => (await admin.get(path)).items).toHaveLength(1);

	// Once this later record shows, the list is one that the server gave with both.
	await admin.post(path, { property_id: property.id, [field]: "Lift" });
	await app.page.goto(list);
	await expect(app.button(/^Lift/)).toBeVisible();
	await expect(app.button(/^Pump.*Pending/)).toBeVisible();
	expect(await app.button(/^Pump/).count()).toBe(1);

	stopLosing();
	await expect(app.text("Pending")).toBeHidden();
	expect(await app.button(/^Pump/).count()).toBe(1);
	const { items } = await admin.get(path);
	expect(items).toHaveLength(2);

	const twin = await admin.call("POST", path, { property_id: property.id, [field]: "Twin", id: items[0].id });
	expect(twin).toMatchObject({ status: 400, body: { fields: [{ field: "id" }] } });
});

test("a room changed by someone else meanwhile refuses its moves, which stay until dismissed", async () => {
	const other = await storeRoom(server, property, { number: "102", status: "turning" });
	const app = await openBoard();
	app.allowError(/status of 409/);
	await app.setOffline(true);
	await move(app, ["Send to inspection", "Pass"]);
	await move(app, ["Send to inspection"], "102");
	await admin.post(`/rooms/${room.id}/transition`, { to: "inspection", version: room.version });

	await app.setOffline(false);
	await expect(app.button("Room 102, Double, Inspection")).toBeVisible();
	await expect(app.button("Room 101, Double, Inspection")).toBeVisible();
	expect(await historyOf(room)).toMatchObject([{ actor_id: admin.memberId }]);
	expect(await statusesOf(other)).toEqual(["inspection"]);

	await app.page.reload();
	await expect(app.text("Room changed by someone else")).toBeVisible();
	for (const status of ["Ready", "Inspection"]) {
		await expect(app.text(`Not saved: Room 101: ${status}`)).toBeVisible();
		await app.tap("Dismiss");
	}
	await expect(app.text("Room changed by someone else")).toBeHidden();
});

test("a 401 with work queued keeps it for the next sign-in", async () => {
	const app = await openBoard();
	app.allowError(/status of 401/);
	await app.setOffline(true);
	await move(app, ["Send to inspection"]);
	await server.db.owner.query(sql`delete from sign_ins where user_id = ${manager.userId}`);
	await app.setOffline(false);
	await expect(app.button("Sign in")).toBeVisible();
	expect(await statusesOf(room)).toEqual([]);

	await app.signIn(manager);
	await expect(app.button("Room 101, Double, Inspection")).toBeVisible();
	expect(await statusesOf(room)).toEqual(["inspection"]);
});

test("a second user on the same phone neither sees nor sends the first one's work", async () => {
	const app = await openBoard();
	await app.setOffline(true);
	await move(app, ["Send to inspection"]);
	await app.goTo();
	await app.tap("Sign out");
	await expect(app.text("Sign out with unsaved work?")).toBeVisible();
	await app.tap("Sign out");
	await expect(app.button("Sign in")).toBeVisible();

	await app.setOffline(false);
	await app.signIn(admin, property);
	await expect(app.button("Room 101, Double, Turning")).toBeVisible();
	// Whatever was queued before this order would have been sent before it.
	await fillOrder(app, "Leak");
	await app.tap("Save");
	await expect(app.button("Start")).toBeVisible();
	expect(await statusesOf(room)).toEqual([]);

	await app.tap("Back");
	await app.goTo();
	await app.tap("Sign out");
	await app.signIn(manager, property);
	await expect.poll(() => historyOf(room)).toMatchObject([{ to: "inspection", actor_id: manager.memberId }]);
});

test("an offline order keeps its photos through a reload, and a refused photo does not lose it", async () => {
	const app = await openBoard();
	app.allowError(/status of 415|photos\/preview/);
	const reconnect = await cutOff(app);
	await fillOrder(app, "Cracked mirror");
	for (const [index, bytes] of [smallJpeg, Buffer.from("not an image"), smallJpeg].entries()) {
		await app.choosePhoto("Add photo", bytes);
		await expect(app.text(`Photos (${index + 1} of 5)`)).toBeVisible();
	}
	await app.tap("Save");
	await expect(app.text(/^Pending$/)).toBeVisible();
	await app.tap("Back");
	await app.page.reload();
	await app.tap("Cracked mirror, Medium, Open, Pending, Unassigned");
	await expect(app.page.getByRole("img", { name: "Photo 3" })).toBeVisible();

	await reconnect();
	await expect(app.button("Start")).toBeVisible();
	await expect(app.text("Not saved: Photo of Cracked mirror")).toBeVisible();
	await expect.poll(async () => (await savedOrders()).map(({ photo_ids }) => photo_ids.length)).toEqual([2]);
});

/** Saves an order for room 101 offline, with this many photos, and deletes the room before it can be sent. */
async function haveOrderRefused(photoCount) {
	const app = await openBoard();
	app.allowError(/status of 40[04]/);
	await app.tap("Room 101, Double, Turning");
	await app.tap("Create work order");
	await app.fill({ Title: "Leak", Description: "Behind the bath" });
	for (let count = 1; count <= photoCount; count += 1) {
		await app.choosePhoto("Add photo", smallJpeg);
		await expect(app.text(`Photos (${count} of 5)`)).toBeVisible();
	}
	await app.setOffline(true);
	await app.tap("Save");
	await expect(app.text(/^Pending$/)).toBeVisible();
	await app.tap("Back");
	await admin.delete(`/rooms/${room.id}`);

	await app.setOffline(false);
	await expect(app.text("This is not a room of this property")).toBeVisible();
	return app;
}

test("an order refused later shows the reason and what was typed", async () => {
	const app = await haveOrderRefused(0);
	await app.tap("Show");
	await expect(app.text("Behind the bath")).toBeVisible();
	await app.tap("Dismiss");
	await app.tap("Discard");
	await expect(app.text("Not saved")).toBeHidden();
});

test("an order refused later is corrected and sent again with its photos, and outlasts a second refusal", async () => {
	const app = await haveOrderRefused(2);
	await app.tap("Show");
	await app.tap("Edit and send again");
	await expect(app.field("Description")).toHaveValue("Behind the bath");
	await app.fill({ Title: "Bad leak" });
	await app.tap("Save");
	// The note at the top gives way to the field's own error.
	await expect(app.page.getByRole("alert").and(app.text(/not a room/))).toBeVisible();

	app.page.once("dialog", (warning) => warning.accept());
	await app.page.reload();
	await expect(app.field("Title")).toHaveValue("Bad leak");
	await expect(app.text("Photos (2 of 5)")).toBeVisible();
	await app.tap("Room: 101");
	await app.page.getByRole("radio", { name: "No room" }).click();
	await app.tap("Save");

	await expect(app.button("Start")).toBeVisible();
	await expect(app.text("Not saved")).toBeHidden();
	await expect.poll(savedOrders).toMatchObject([
		{
			title: "Bad leak",
			description: "Behind the bath",
			room_id: null,
			photo_ids: [expect.any(String), expect.any(String)],
		},
	]);
});

test("two tabs see each other's queued work, and lose none of it", async () => {
	const other = await storeRoom(server, property, { number: "102", status: "turning" });
	const first = await openBoard();
	const second = appPage(await first.page.context().newPage(), first.allowError);
	await second.page.goto(server.url);
	await expect(second.button("Room 102, Double, Turning")).toBeVisible();
	await first.setOffline(true);
	await move(first, ["Send to inspection"]);
	await move(second, ["Send to inspection"], "102");
	await expect(first.button("Room 102, Pending, Inspection")).toBeVisible();
	await second.page.close();

	await first.setOffline(false);
	await expect(first.text("Pending")).toBeHidden();
	expect([await statusesOf(room), await statusesOf(other)]).toEqual([["inspection"], ["inspection"]]);
});
