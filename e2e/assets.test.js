import { expect, test } from "vitest";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);

test("an asset is added by hand, edited, and found by a search", async () => {
	const { admin, property } = await server.openHotel();
	await admin.post("/assets", { property_id: property.id, name: "Ice machine" });
	const app = await browser.openAs(await server.hire(property, "technician"), property);
	await app.tab("Assets").click();

	await app.tap("Add asset");
	await app.fill({ Model: "UPS 25-40" });
	await app.tap("Save");
	await expect(app.text(/required/i)).toBeVisible();
	await app.fill({ Name: "<b>Pump</b>" });
	await app.tap("Save");

	await app.page.getByRole("button", { name: "<b>Pump</b>" }).click();
	await app.tap("Edit");
	await app.fill({ Location: "Pool" });
	await app.tap("Save");
	await expect(app.button("Edit")).toBeVisible();
	await app.tap("Back");
	await expect(app.text("Pool")).toBeVisible();

	await app.fill({ "Search assets": "ups2540" });
	await expect(app.text("Ice machine")).toBeHidden();
	await expect(app.text("<b>Pump</b>")).toBeVisible();
});
