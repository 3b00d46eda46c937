/** A walk through every screen, the main dialogs and the offline states of the sample hotel, in any language, theme and text size. */
import sql from "sql-template-tag";
import { addSampleHotel } from "../../server/demo/sample.js";
import { connectHotel } from "../../server/testing/hms/connected.js";
import { smallJpeg } from "../../server/testing/images.js";
import { storeRoom } from "../../server/testing/rooms.js";
import { boiler } from "./scan.js";
import { openTourist } from "./tourist.js";

const SIGNED_OUT = ["/sign-up", "/magic-link", "/link", "/invite", "/no-such-page", "/sign-in"];

/** The stops of a new hotel, which has empty lists and a hotel system. */
const CONNECTED = [
	"/orders",
	"/reports",
	"/integrations",
	"/integrations/rooms",
	["/integrations/rooms", "integrations.review"],
];

/** Each role's stops. A stop is a path, or a path and the keys of the buttons to tap there, each of which opens a dialog. */
const stopsIn = ({ room, order, asset, schedule, member }) => ({
	admin: [
		...["/settings", "/account", "/notifications", "/notification-rules", "/organisations/new"],
		...["/properties", "/properties/new", "/properties/edit", "/team", "/team/invite", `/team/${member}`],
		...["/integrations", "/integrations/connect?provider=opera"],
		["/account", "account.delete"],
	],
	manager: [
		...["/board", "/orders", "/equipment", "/scan", "/schedules", "/reports", "/alerts"],
		...["/rooms", "/rooms/new", `/rooms/${room}/edit`, `/rooms/${room}`],
		[`/rooms/${room}`, "rooms.assign"],
		...[`/orders/${order}/edit`, `/orders/${order}`],
		[`/orders/${order}`, "orders.complete"],
		[`/orders/${order}`, "orders.reassign", "orders.fields.assignee"],
		...["/orders/new", ["/orders/new", "orders.fields.room"], ["/orders/new", "orders.fields.asset"]],
		...["/schedules/new", `/schedules/${schedule}`, `/equipment/${asset}/edit`],
		...["/equipment/new", ["/equipment/new", "assets.addSpec"]],
		...[`/equipment/${asset}`, [`/equipment/${asset}`, "meter.add"]],
	],
	inspector: ["/inspection", ["/inspection", "rooms.moves.fail"]],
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

async function scanLabel(app) {
	await app.moveTo("/scan");
	await app.choosePhoto(app.t("scan.library"), boiler.photo);
	await app.button(app.t("scan.saveAndNext")).waitFor();
	await app.look("scanned label");
}

/** Has an order refused, because its room is deleted while it waits, and then passes a room offline. */
async function workOffline(app, server, { property, manager }) {
	const { t } = app;
	const doomed = await storeRoom(server, property);
	// The ground floor is at the top of the Board.
	const room = await storeRoom(server, property, { floor: 0, status: "inspection" });
	app.allowError(/status of 400/);
	await app.moveTo(`/orders/new?room_id=${doomed.id}`);
	await app.fill({ [t("orders.fields.title")]: "Cracked mirror" });
	await app.choosePhoto(t("orders.photos.choose"), smallJpeg);
	await app.button(t("common.enlarge")).waitFor();
	await app.setOffline(true);
	// From the save on, a toast lies over the banner.
	await app.text(t("common.offline")).waitFor();
	await app.look("offline banner");
	await app.tap(t("common.save"));
	await app.text(t("offline.waiting")).waitFor();
	await app.look("pending order");
	await app.lookAtDialogs("pending order", ["common.enlarge"]);

	await manager.delete(`/rooms/${doomed.id}`);
	await app.setOffline(false);
	await app.button(t("offline.resend")).waitFor();
	await app.look("refused order");
	await app.tap(t("offline.resend"));
	await app.button(t("common.save")).waitFor();
	await app.look("refused order's form");

	await app.moveTo(`/rooms/${room.id}`);
	await app.button(t("rooms.moves.pass")).waitFor();
	await app.setOffline(true);
	await app.tap(t("rooms.moves.pass"));
	await app.text(t("offline.pending")).first().waitFor();
	await app.moveTo("/board");
	await app.button(new RegExp(t("offline.pending"))).waitFor();
	await app.look("offline, with a pending and a refused change");
}

/** Calls `visit(name, page)` at every stop. `look` is `{ viewport, language, mode, textSize }`. */
export async function takeTour({ server, browser, mock, hotel }, look, visit) {
	for (const [role, stops] of Object.entries(hotel.stops)) {
		const app = await openTourist({ server, browser }, look, (name, page) => visit(`${role} ${name}`, page));
		if (role === "admin") for (const path of SIGNED_OUT) await app.stopAt(path);
		await app.signIn(await hireWithWork(server, hotel, role, look.language), hotel.property);
		for (const stop of stops) await app.stopAt(stop);
		if (role === "technician") await scanLabel(app);
		if (role === "inspector") await workOffline(app, server, hotel);
		await app.page.close();
	}

	const { admin, property } = await server.openHotel();
	await connectHotel({ admin, property, mock }, "mews");
	await admin.patch("/me", { language: look.language });
	const app = await openTourist({ server, browser }, look, (name, page) => visit(`connected ${name}`, page));
	await app.signIn(admin, property);
	for (const stop of CONNECTED) await app.stopAt(stop);
}
