import { expect, test } from "vitest";
import { addRooms } from "../server/testing/hms/connected.js";
import { OUTAGE, startDirty, useMockedServer } from "../server/testing/hms/use-mock.js";
import { useBrowser } from "./support/browser.js";

const { server, mock, connect } = await useMockedServer();
const browser = useBrowser(server);

test("an Admin connects a provider and maps its rooms, and a check-out reaches the Board", async () => {
	const { admin, property } = await server.openHotel();
	await addRooms(admin, property, ["101", "102", "103"]);
	const hotel = mock.addHotel("apaleo", { numbers: ["101", "102", "Garden Suite", "900"] });
	hotel.checkIn("101");
	const { hotel_id, client_id, client_secret } = hotel.credentials;

	const app = await browser.openAs(admin, property);
	app.allowError(/422/);
	await app.goTo("Integrations");
	await app.tap("apaleo");
	await app.fill({ "Property ID": hotel_id, "Client ID": client_id, "Client secret": "wrong" });
	await app.tap("Test connection");
	await expect(app.text("The hotel system refused the credentials")).toBeVisible();
	await app.fill({ "Client secret": client_secret });
	await app.tap("Test connection");
	await expect(app.text("The connection works: 4 rooms found")).toBeVisible();
	await app.tap("Connect");

	await expect(app.button("101 in apaleo: Room 101")).toBeVisible();
	await app.tap("Garden Suite in apaleo: Not mapped");
	await app.page.getByRole("radio", { name: "Room 103" }).click();
	await app.tap("Review changes");
	await expect(app.text("1 room will change to match apaleo:")).toBeVisible();
	await expect(app.text("Ready → Occupied")).toBeVisible();
	await app.tap("Save and sync");
	await expect(app.button("Disconnect")).toBeVisible();
	await expect(app.text("3 of 4 mapped")).toBeVisible();

	await app.tap("Back");
	await app.goTo("Board");
	const room = (status) =>
		app.page.getByRole("button", { name: new RegExp(`101.*${status}`) }).filter({ visible: true });
	await expect(room("Occupied")).toBeVisible();
	hotel.checkOut("101");
	await server.db.owner.query("select enqueue('hms-poll')");
	await expect(room("Turning")).toBeVisible();
});

test("an Admin sees a conflict and a failed change, retries it, and disconnects", async () => {
	const prepare = (hotel) => [startDirty(hotel), hotel.change("102", { condition: "cleaned" })];
	const { admin, property, hotel, move, letPass } = await connect("opera", { prepare });
	hotel.checkIn("102");
	await move("102", "ready");
	hotel.intercept = OUTAGE;
	await move("101", "inspection");
	for (const minutes of [1, 5, 15]) await letPass(`${minutes} minutes`);

	const app = await browser.openAs(admin, property);
	await app.goTo("Integrations");
	await expect(app.text("“Occupied” from Oracle OPERA Cloud replaced “Ready”, set here.")).toBeVisible();
	await expect(app.text("Not sent. The hotel system could not be reached")).toBeVisible();
	hotel.intercept = null;
	await app.tap("Retry");
	await expect(app.text("Nothing is waiting.")).toBeVisible();
	expect(hotel.writes).toEqual([["101", "cleaned"]]);

	await app.tap("Disconnect");
	await app.tap("Disconnect");
	await expect(app.text("Choose your system")).toBeVisible();
});
