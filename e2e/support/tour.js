/** A walk through every screen and the main dialogs of the sample hotel, in any language, theme and text size. */
import sql from "sql-template-tag";
import en from "../../mobile/locales/en/index.js";
import es from "../../mobile/locales/es/index.js";
import fr from "../../mobile/locales/fr/index.js";
import { addSampleHotel } from "../../server/demo/sample.js";
import { PASSWORD } from "../../server/testing/client.js";
import { connectHotel } from "../../server/testing/hms/connected.js";
import { boiler } from "./scan.js";

const translator = (language) => (key) =>
	({ en, es, fr })[language].map((area) => key.split(".").reduce((part, name) => part?.[name], area)).find(Boolean);

const SIGNED_OUT = ["/sign-up", "/magic-link", "/link", "/invite", "/no-such-page", "/sign-in"];

/** Each role's stops. A stop is a path, or a path and the key of a button to tap there. */
const stopsIn = ({ room, order, asset, schedule, member }) => ({
	admin: [
		...["/board", "/inspection", "/orders", "/equipment", "/scan", "/schedules", "/reports", "/settings"],
		...["/alerts", "/account", "/notifications", "/notification-rules", "/organisations/new"],
		...["/properties", "/properties/new", "/properties/edit", "/team", "/team/invite", `/team/${member}`],
		...["/rooms", "/rooms/new", `/rooms/${room}`, `/rooms/${room}/edit`],
		...["/orders/new", `/orders/${order}`, `/orders/${order}/edit`, "/schedules/new", `/schedules/${schedule}`],
		...["/equipment/new", `/equipment/${asset}`, `/equipment/${asset}/edit`],
		...["/integrations", "/integrations/connect?provider=opera"],
		["/inspection", "rooms.moves.fail"],
		[`/orders/${order}`, "orders.complete"],
		["/orders/new", "orders.fields.room"],
		[`/equipment/${asset}`, "meter.add"],
		["/account", "account.delete"],
	],
	housekeeper: ["/board", "/tasks"],
	technician: ["/tasks"],
});

/** Fills the server with the sample hotel, and gives what the stops need of it. */
export async function prepareTour(server) {
	await addSampleHotel(server.db);
	const { owner } = server.db;
	const ids = await owner.one(sql`
		select (select id from rooms where number = '103') as room,
			(select id from work_orders where title = 'Shower drains slowly') as order,
			(select id from assets where name = 'Pool pump') as asset,
			(select id from pm_schedules where title = 'Check flue and burner') as schedule,
			(select id from members where role = 'inspector') as member`);
	const property = await owner.one(sql`select id, org_id, name from properties`);
	return { property, stops: stopsIn(ids), manager: await server.hire(property, "manager") };
}

/** A new member with work of their own, so that their tasks and alerts are not empty. */
async function hireWithWork(server, { property, manager }, role, language) {
	const user = await server.hire(property, role, { language });
	const { members } = await user.get("/me");
	await manager.post("/work-orders", { property_id: property.id, title: "Torn curtain", assignee_id: members[0].id });
	if (role === "housekeeper") {
		await server.db.owner.query(
			sql`update rooms set assigned_to = ${members[0].id} where property_id = ${property.id} and floor = 1`,
		);
	}
	return user;
}

/** Moves within the loaded app, as the browser's own buttons do. Loading the page for each stop is far slower. */
function moveTo(page, path) {
	return page.evaluate((address) => {
		globalThis.history.pushState(null, "", address);
		globalThis.dispatchEvent(new Event("popstate"));
	}, path);
}

/** Opens the app with these preferences. `stopAt` shows a stop, waits until it has loaded, and calls `visit(name, page)`. */
async function openTourist(browser, { viewport, ...preferences }, visit) {
	const app = await browser.open({ viewport });
	const { page } = app;
	const t = translator(preferences.language);
	await page.evaluate(
		(state) => localStorage.setItem("preferences", JSON.stringify({ state, version: 0 })),
		preferences,
	);
	await page.reload();
	await app.button(t("auth.signIn")).waitFor();

	async function look(name) {
		await page.evaluate(() => new Promise((drawn) => globalThis.requestAnimationFrame(() => setTimeout(drawn, 50))));
		await page.getByRole("progressbar").filter({ visible: true }).first().waitFor({ state: "hidden" });
		await page.mouse.move(0, 0);
		await visit(name, page);
	}

	async function stopAt(stop) {
		const [path, button] = [stop].flat();
		await moveTo(page, path);
		if (button) await app.button(t(button)).first().click();
		await look([path, button].join(" "));
		if (button) await app.tap(t("common.cancel"));
	}

	async function signIn({ email }, property) {
		await app.fill({ [t("auth.email")]: email, [t("auth.password")]: PASSWORD });
		await app.tap(t("auth.signIn"));
		await page.getByRole("button", { name: property.name }).click();
		await page.getByRole("tablist").first().waitFor();
	}

	return { ...app, t, look, stopAt, signIn };
}

/** Calls `visit(name, page)` at every stop. `look` is `{ viewport, language, mode, textSize }`. */
export async function takeTour({ server, browser, mock, hotel }, look, visit) {
	for (const [role, stops] of Object.entries(hotel.stops)) {
		const app = await openTourist(browser, look, (name, page) => visit(`${role} ${name}`, page));
		if (role === "admin") for (const path of SIGNED_OUT) await app.stopAt(path);
		await app.signIn(await hireWithWork(server, hotel, role, look.language), hotel.property);
		for (const stop of stops) await app.stopAt(stop);
		if (role === "technician") {
			await moveTo(app.page, "/scan");
			await app.choosePhoto(app.t("scan.library"), boiler.photo);
			await app.button(app.t("scan.saveAndNext")).waitFor();
			await app.look("scanned label");
		}
		await app.page.close();
	}

	const { admin, property } = await server.openHotel();
	await connectHotel({ admin, property, mock }, "mews");
	await admin.patch("/me", { language: look.language });
	const app = await openTourist(browser, look, (name, page) => visit(`connected ${name}`, page));
	await app.signIn(admin, property);
	for (const path of ["/integrations", "/integrations/rooms", "/orders", "/reports"]) await app.stopAt(path);
}
