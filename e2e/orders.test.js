import { beforeEach, expect, test } from "vitest";
import { photoForm } from "../server/testing/client.js";
import { plainImage, smallJpeg } from "../server/testing/images.js";
import { storeRoom } from "../server/testing/rooms.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);
let admin, property;
beforeEach(async () => ({ admin, property } = await server.openHotel()));

const report = (fields) => admin.post("/work-orders", { property_id: property.id, title: "Leak", ...fields });
const savedOrders = async () => (await admin.get("/work-orders")).items;
const startingWith = (app, text) =>
	app.page.getByRole("button", { name: new RegExp(`^${text}`) }).filter({ visible: true });
const choose = (app, name) => app.page.getByRole("radio", { name, exact: true }).filter({ visible: true }).click();

async function pick(app, label, option) {
	await app.page
		.getByRole("button", { name: new RegExp(`^${label}(:|$)`) })
		.filter({ visible: true })
		.click();
	await choose(app, option);
}

async function openOrders(user, options) {
	const app = await browser.openAs(user, property, options);
	await app.goTo("Orders");
	return app;
}

async function openForm(user, options) {
	const app = await openOrders(user, options);
	await app.tap("Create work order");
	return app;
}

test("check 5, Auto-escalation: a low-priority order for an occupied room saves as high, with the flag", async () => {
	await storeRoom(server, property, { number: "103", status: "occupied" });
	const app = await openOrders(await server.hire(property, "housekeeper"));
	await expect(app.text("Create your first work order")).toBeVisible();
	await app.tap("Create work order");
	await app.fill({ Title: "Dripping tap" });
	await pick(app, "Room", "103");
	await app.field("Priority").selectOption("Low");
	await app.tap("Save");

	await expect(app.text("Priority auto-raised")).toBeVisible();
	await expect(app.text(/^High$/)).toBeVisible();
	expect(await savedOrders()).toMatchObject([{ priority: "high", priority_auto_raised: true }]);
	await app.tap("Back");
	await expect(startingWith(app, "Dripping tap, High, Open, Room 103")).toBeVisible();
});

test("check 6, Photo limit: a sixth photo is refused with a message, and one on its way counts", async () => {
	const { id } = await report();
	for (let count = 0; count < 4; count += 1) await admin.post("/photos", photoForm(smallJpeg, { work_order_id: id }));
	const app = await openOrders(admin);
	await startingWith(app, "Leak").click();
	const release = await app.holdCalls("/photos");
	await app.choosePhoto("Add photo", smallJpeg);
	await expect(app.text("Pending")).toBeVisible();

	await app.tap("Add photo");
	await expect(app.text("The limit is 5 photos")).toBeVisible();
	release();
	await expect(app.text("Pending")).toBeHidden();
	expect((await savedOrders())[0].photo_ids).toHaveLength(5);
});

test("lost replies to a save and to its photo leave one order with one photo", async () => {
	const app = await openForm(admin);
	await app.fill({ Title: "Cracked mirror" });
	await app.choosePhoto("Add photo", await plainImage(3200, 2400).jpeg().toBuffer());
	await expect(app.text("Photos (1 of 5)")).toBeVisible();
	await app.loseNextReply("POST", "/work-orders");
	await app.loseNextReply("POST", "/photos");
	await app.tap("Save");
	await expect(app.button("Start")).toBeVisible();
	await expect(app.text("Pending")).toBeHidden();
	expect(await savedOrders()).toMatchObject([{ photo_ids: [expect.any(String)] }]);
});

test("a title of 121 characters and another property's room get a message, and the form keeps its text", async () => {
	const annex = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
	const room = await storeRoom(server, annex);
	const app = await openOrders(admin);
	app.allowError(/status of 400/);
	await app.page.goto(`${server.url}/app/orders/new?room_id=${room.id}`);
	await app.fill({ Title: "x".repeat(121), Description: "Behind the bath" });
	await app.tap("Save");
	await expect(app.text("Use at most 120 characters")).toBeVisible();
	await expect(app.field("Title")).toHaveValue("x".repeat(121));

	await app.fill({ Title: "Leak" });
	await app.tap("Save");
	await expect(app.text("This is not a room of this property")).toBeVisible();
	await expect(app.field("Description")).toHaveValue("Behind the bath");
	expect(await savedOrders()).toEqual([]);
});

test("a due date is picked on the hotel's clock from any zone, and survives an edit", async () => {
	const app = await openForm(admin, { timezoneId: "Pacific/Auckland" });
	await app.fill({ Title: "Repaint", "Due date": "2031-07-01", Time: "00:30" });
	await app.tap("Save");
	await expect(app.text(/Jul 1, 2031.*12:30\sAM/)).toBeVisible();
	await app.tap("Edit");
	await expect(app.field("Due date")).toHaveValue("2031-07-01");
	await app.fill({ Title: "Repaint the door" });
	await app.tap("Save");
	await expect(app.text("Repaint the door")).toBeVisible();
	expect(await savedOrders()).toMatchObject([{ due_at: "2031-06-30T22:30:00.000Z" }]);
});

test("a technician works through My tasks, most pressing first, and hands one order over", async () => {
	const technician = await server.hire(property, "technician");
	await server.hire(property, "technician", { name: "Night shift" });
	const app = await browser.openAs(technician, property);
	await expect(app.text("Nothing to do right now")).toBeVisible();
	await report({ title: "Fix lamp", priority: "low", assignee_id: technician.memberId });
	const lift = await report({ title: "Fix lift", priority: "urgent", assignee_id: technician.memberId });
	await expect(startingWith(app, "Fix lamp")).toBeVisible();
	await expect(startingWith(app, "Fix lift")).toBeVisible();
	await startingWith(app, "Fix").first().click();

	for (const step of ["Start", "On hold", "Resume"]) await app.tap(step);
	await app.fill({ "Add a comment": "<b>Door</b> sensor" });
	await app.tap("Send");
	await expect(app.field("Add a comment")).toHaveValue("");
	await admin.post(`/work-orders/${lift.id}/comments`, { body: "Spares are in the store" });
	await expect(app.text("Spares are in the store")).toBeVisible();
	await expect(app.text("<b>Door</b> sensor")).toBeVisible();

	await app.tap("Complete");
	await app.fill({ Resolution: "   " });
	await app.tap("Complete");
	await expect(app.text("Write a resolution note")).toBeVisible();
	await app.fill({ Resolution: "Sensor replaced" });
	await app.tap("Complete");
	await expect(app.text(/^Completed$/)).toBeVisible();
	await app.tap("Back");
	await expect(startingWith(app, "Fix lift")).toBeHidden();

	await startingWith(app, "Fix lamp").click();
	await app.tap("Reassign");
	await pick(app, "Assignee", "Night shift, Technician");
	await app.tap("Save");
	await expect(app.text("now with someone else")).toBeVisible();
	await app.tap("Back");
	await expect(app.text("Nothing to do right now")).toBeVisible();
});

test("a manager narrows the list by tab and filter, and cancels an order", async () => {
	const asset = await admin.post("/assets", { property_id: property.id, name: "Boiler" });
	await report({ title: "No hot water", asset_id: asset.id, priority: "urgent" });
	await report({ title: "Squeaky door", assignee_id: admin.memberId });
	const app = await openOrders(admin);
	await choose(app, "Mine");
	await expect(startingWith(app, "Squeaky door")).toBeVisible();
	await expect(startingWith(app, "No hot water")).toBeHidden();

	await choose(app, "Open");
	await app.tap("Filters");
	await pick(app, "Asset", "Boiler");
	await expect(startingWith(app, "Squeaky door")).toBeHidden();
	await app.field("Priority").selectOption("Low");
	await app.tap("Clear filters");

	await startingWith(app, "Squeaky door").click();
	await app.tap("Cancel work order");
	await expect(app.text("Cancel this work order?")).toBeVisible();
	await app.tap("Cancel work order");
	await expect(app.text(/^Cancelled$/)).toBeVisible();
	await app.tap("Back");
	await choose(app, "Closed");
	await expect(startingWith(app, "Squeaky door")).toBeVisible();
});

test("a housekeeper opens their room from My tasks, sees what is reported, and adds a fault", async () => {
	const housekeeper = await server.hire(property, "housekeeper");
	const room = await storeRoom(server, property, { number: "204", status: "turning" });
	await admin.patch(`/rooms/${room.id}`, { assigned_to: housekeeper.memberId });
	await report({ title: "Loose socket", room_id: room.id });
	const app = await browser.openAs(housekeeper, property);
	await app.goTo("My tasks");
	await app.page.getByRole("button", { name: /204/ }).filter({ visible: true }).first().click();
	await expect(app.text("Loose socket")).toBeVisible();

	await app.tap("Create work order");
	await app.fill({ Title: "Torn curtain" });
	await app.tap("Save");
	await expect(app.button("Start")).toBeVisible();
	await app.tap("Back");
	await expect(startingWith(app, "Torn curtain, Medium, Open, Room 204")).toBeVisible();
});
