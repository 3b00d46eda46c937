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

async function openBoard(user = manager) {
	const app = await browser.openAs(user, property);
	await expect(app.button("Room 101, Turning")).toBeVisible();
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
	await app.tap(`Room ${number}, Turning`);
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
	await expect(app.button("Room 101, Inspection, Pending")).toBeVisible();
	await expect(app.text(/^Pending$/)).toBeVisible();
	expect(await statusesOf(room)).toEqual([]);

	await app.setOffline(false);
	await expect(app.button("Room 101, Inspection")).toBeVisible();
	await expect(app.text(/Pending|^Offline/)).toBeHidden();
	expect(await statusesOf(room)).toEqual(["inspection"]);
});

test("a reload with work queued keeps it, and several moves of a room chain", async () => {
	const app = await openBoard();
	const reconnect = await cutOff(app);
	await move(app, ["Send to inspection", "Pass", "Check in"]);
	await app.page.reload();
	await expect(app.text(/^Offline/)).toBeVisible();
	await expect(app.button("Room 101, Occupied, Pending")).toBeVisible();

	await reconnect();
	await expect(app.button("Room 101, Occupied")).toBeVisible();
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

test("a room changed by someone else meanwhile refuses its moves, which stay until dismissed", async () => {
	const other = await storeRoom(server, property, { number: "102", status: "turning" });
	const app = await openBoard();
	app.allowError(/status of 409/);
	await app.setOffline(true);
	await move(app, ["Send to inspection", "Pass"]);
	await move(app, ["Send to inspection"], "102");
	await admin.post(`/rooms/${room.id}/transition`, { to: "inspection", version: room.version });

	await app.setOffline(false);
	await expect(app.button("Room 102, Inspection")).toBeVisible();
	await expect(app.button("Room 101, Inspection")).toBeVisible();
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
	await expect(app.button("Room 101, Inspection")).toBeVisible();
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
	await expect(app.button("Room 101, Turning")).toBeVisible();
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
	await app.tap("Cracked mirror, Medium, Open, Pending");
	await expect(app.page.getByRole("img", { name: "Photo 3" })).toBeVisible();

	await reconnect();
	await expect(app.button("Start")).toBeVisible();
	await expect(app.text("Not saved: Photo of Cracked mirror")).toBeVisible();
	await expect.poll(async () => (await savedOrders()).map(({ photo_ids }) => photo_ids.length)).toEqual([2]);
});

test("an order refused later shows the reason and what was typed", async () => {
	const app = await openBoard();
	app.allowError(/status of 40[04]/);
	await app.tap("Room 101, Turning");
	await app.tap("Create work order");
	await app.fill({ Title: "Leak", Description: "Behind the bath" });
	await app.setOffline(true);
	await app.tap("Save");
	await expect(app.text(/^Pending$/)).toBeVisible();
	await app.tap("Back");
	await admin.delete(`/rooms/${room.id}`);

	await app.setOffline(false);
	await expect(app.text("This is not a room of this property")).toBeVisible();
	await app.tap("Show");
	await expect(app.text("Behind the bath")).toBeVisible();
	await app.tap("Dismiss");
	await app.tap("Discard");
	await expect(app.text("Not saved")).toBeHidden();
});

test("two tabs see each other's queued work, and lose none of it", async () => {
	const other = await storeRoom(server, property, { number: "102", status: "turning" });
	const first = await openBoard();
	const second = appPage(await first.page.context().newPage(), first.allowError);
	await second.page.goto(server.url);
	await expect(second.button("Room 102, Turning")).toBeVisible();
	await first.setOffline(true);
	await move(first, ["Send to inspection"]);
	await move(second, ["Send to inspection"], "102");
	await expect(first.button("Room 102, Inspection, Pending")).toBeVisible();
	await second.page.close();

	await first.setOffline(false);
	await expect(first.text("Pending")).toBeHidden();
	expect([await statusesOf(room), await statusesOf(other)]).toEqual([["inspection"], ["inspection"]]);
});
