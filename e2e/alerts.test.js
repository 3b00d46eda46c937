import { expect, test } from "vitest";
import { allDelivered, staffedHotel } from "../server/testing/alerts.js";
import { useServer } from "../server/testing/server.js";
import { DESKTOP, useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);

const PATIENCE = { timeout: 30_000 };
const REQUEST = "Room 101 is waiting for inspection";

/** Signs in, and waits until the stream is open. `shown()` gives what the browser has since been asked to notify. */
async function openListening(user, property, options) {
	const app = await browser.open(options);
	await app.page.evaluate(() => {
		globalThis.shown = [];
		globalThis.Notification = class extends globalThis.Notification {
			constructor(...values) {
				super(...values);
				globalThis.shown.push(this);
			}
		};
	});
	const streaming = app.page
		.waitForEvent("websocket")
		.then((socket) => socket.waitForEvent("framereceived", ({ payload }) => payload.startsWith("40")));
	await Promise.all([streaming, app.signIn(user, property)]);
	return { ...app, shown: () => app.page.evaluate(() => globalThis.shown.map(({ title, body }) => ({ title, body }))) };
}

test("check 2, Turnover path: Send to inspection moves the room, and the inspector gets a push notification", async () => {
	const { admin, property, room, inspector, housekeeper } = await staffedHotel(server);
	await admin.patch(`/rooms/${room.id}`, { assigned_to: housekeeper.memberId });
	const inspecting = await openListening(inspector, property, { permissions: ["notifications"] });
	const cleaning = await browser.openAs(housekeeper, property);

	await cleaning.page.goto(`${server.url}/app/rooms/${room.id}`);
	await cleaning.tap("Send to inspection");
	await expect.poll(inspecting.shown, PATIENCE).toEqual([{ title: REQUEST, body: "Harbour Inn" }]);
	expect((await admin.get(`/rooms/${room.id}`)).status).toBe("inspection");
	await expect(inspecting.button("Alerts, 1 unread")).toBeVisible();

	await inspecting.page.evaluate(() => globalThis.shown[0].dispatchEvent(new Event("click")));
	await expect(inspecting.page.getByRole("heading", { name: "Room 101" })).toBeVisible();
	await inspecting.tap("Back");
	await expect(inspecting.button("Alerts")).toBeVisible();
});

test("with notifications denied, the list fills, opens each alert's order at its property, and is marked as read", async () => {
	const hotel = await staffedHotel(server);
	const { admin, property, manager, housekeeper } = hotel;
	const annex = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
	await admin.patch(`/members/${manager.memberId}`, { property_ids: [property.id, annex.id] });
	const app = await openListening(manager, annex, { viewport: DESKTOP });
	await app.tap("Alerts");
	await expect(app.text("No alerts yet")).toBeVisible();

	await hotel.report(housekeeper, { title: "<b>Leak</b>" });
	await hotel.move(housekeeper, "inspection");
	await expect(app.page.getByRole("status").filter({ hasText: REQUEST })).toBeVisible();
	await app.page.getByRole("button", { name: "<b>Leak</b>" }).click();
	await expect(app.page.getByRole("heading", { name: "<b>Leak</b>" })).toBeVisible();
	await app.tap("Back");

	await app.page.getByRole("radio", { name: "Unread" }).click();
	await expect(app.page.getByRole("button", { name: REQUEST })).toBeVisible();
	await expect(app.text("<b>Leak</b>")).toBeHidden();
	await app.tap("Mark all as read");
	await expect(app.text("You're up to date")).toBeVisible();
	await app.tap("Back");
	await expect(app.button("Switch property: Harbour Inn")).toBeVisible();
	expect(await app.shown()).toEqual([]);
});

test("a member gives a number and agrees to SMS, must agree again for another number, and switches push off", async () => {
	const hotel = await staffedHotel(server);
	const { technician } = hotel;
	const app = await browser.openAs(technician, hotel.property);
	const consent = app.page.getByRole("checkbox", { name: "I agree to receive alerts by SMS" });
	await app.goTo("Notifications");
	expect(await consent.isChecked()).toBe(false);

	app.allowError(/status of 400/);
	await app.fill({ "Phone number": "06 12" });
	await app.tap("Save");
	await expect(app.text("This is not a valid phone number")).toBeVisible();
	await app.fill({ "Phone number": "06 12 34 56 78" });
	await consent.click();
	await app.tap("Save");
	await expect(app.text("You agreed to SMS at +33612345678")).toBeVisible();
	await hotel.report(hotel.manager, { assignee_id: technician.memberId });
	await allDelivered(server);
	expect((await technician.get("/sms-messages")).items).toHaveLength(1);

	await app.fill({ "Phone number": "06 87 65 43 21" });
	expect(await consent.isChecked()).toBe(false);
	await app.tap("Save");
	await expect(app.text("You agreed to SMS")).toBeHidden();
	await app.page.getByRole("switch", { name: "Push notifications" }).click();
	await expect
		.poll(async () => (await technician.get("/me")).members, PATIENCE)
		.toMatchObject([{ phone: "+33687654321", sms_consent: false, push_enabled: false }]);
	await expect.poll(() => server.sqlAs(technician, "select from device_tokens"), PATIENCE).toEqual([]);
});

test("an Admin's quick ticks on a rule are all saved, and one made offline is taken back with the reason", async () => {
	const { admin, property } = await server.openHotel();
	const app = await browser.openAs(admin, property);
	await app.goTo("Notification rules");
	const box = (name) =>
		app.page.getByRole("group", { name: "Inspection requested" }).getByRole("checkbox", { name, exact: true });
	for (const name of ["Admin", "Technician", "SMS"]) await box(name).click();
	await expect
		.poll(async () => (await admin.get("/notification-rules")).items[3], PATIENCE)
		.toMatchObject({ roles: ["admin", "manager", "inspector", "technician"], channels: ["push", "sms"] });

	await app.setOffline(true);
	await box("SMS").click();
	await expect(app.text("Couldn't save")).toBeVisible();
	await expect.poll(() => box("SMS").isChecked(), PATIENCE).toBe(true);
});
