import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { useServer } from "../server/testing/server.js";
import { DESKTOP, useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);

test("the dashboard shows a range of dates, for one property or all", async () => {
	const { admin, property } = await server.openHotel();
	const other = await admin.post("/properties", { name: "Quay House", time_zone: "UTC" });
	await admin.post("/work-orders", { property_id: other.id, title: "Leak", priority: "urgent" });
	const room = await admin.post("/rooms", { property_id: property.id, number: "101", floor: 1, type: "Double" });
	for (const [status, time] of Object.entries({ turning: "10:00", inspection: "10:30", ready: "10:42" })) {
		const at = `2024-03-09T${time}Z`;
		await server.db.owner.query(sql`select apply_room_move(${room.id}, ${status}, 'app', null, null, ${at})`);
	}

	const app = await browser.openAs(admin, property, { viewport: DESKTOP });
	const figure = (name, value) => app.page.getByRole("group", { name }).getByText(value, { exact: true });
	const choose = (name) => app.page.getByRole("radio", { name }).click();
	await app.goTo("Reports");
	await expect(figure("Turnover time", "—")).toBeVisible();

	await choose("Dates…");
	await app.fill({ To: "2024-03-31" });
	await expect(app.text("Choose a day on or after the first one")).toBeVisible();
	await app.fill({ From: "2024-03-01" });
	await expect(figure("Turnover time", "42 min")).toBeVisible();
	await expect(figure("Passed first time", "100%")).toBeVisible();
	await expect(app.page.getByRole("img", { name: "Mar 9: 1" })).toBeVisible();

	await expect(figure("Open work orders", "0")).toBeVisible();
	await choose("All properties");
	await expect(figure("Open work orders", "1")).toBeVisible();
});
