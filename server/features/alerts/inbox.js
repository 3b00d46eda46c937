import sql from "sql-template-tag";
import { z } from "zod";
import { ALERT_EVENTS, MOST_UNREAD } from "../../../rules/alerts.js";
import { id } from "../../../rules/fields.js";
import { selectPage } from "../../platform/database/statements.js";
import { idParams, listOf, propertyPageQuery, timestamp } from "../../platform/http/schemas.js";
import { wordAlert } from "./wording.js";

const Alert = z.object({
	id,
	event: z.enum(ALERT_EVENTS),
	title: z.string(),
	body: z.string(),
	property_id: id,
	room_id: id.nullable(),
	work_order_id: id.nullable(),
	created_at: timestamp,
	unread: z.boolean(),
});

const Unread = z.object({ count: z.number().describe(`Counted no further than ${MOST_UNREAD}`) });

const worded = (alert) => ({ ...alert, ...wordAlert(alert) });

async function listAlerts(tx, { property_id, unread, ...page }) {
	const filters = [property_id && sql`property_id = ${property_id}`, unread && sql`unread`];
	const source = { columns: sql`*`, from: sql`alert_records`, filters, order: ["created_at", "id"], descending: true };
	const list = await selectPage(tx, source, page);
	return { ...list, items: list.items.map(worded) };
}

const loadAlert = async (tx, alertId) => worded(await tx.one(sql`select * from alert_records where id = ${alertId}`));

// The order makes the planner walk the index and stop at the limit.
const countUnread = (tx) =>
	tx.one(sql`
		select count(*) from (select from alert_records where unread order by created_at desc limit ${MOST_UNREAD}) latest`);

async function markRead(tx, alertId) {
	await tx.query(sql`update alerts set read_at = now() where id = ${alertId} and read_at is null`);
	return alertId;
}

async function markAllRead(tx, userId) {
	await tx.query(sql`update users set alerts_read_until = now() where id = ${userId}`);
	return userId;
}

export async function inboxRoutes(app) {
	app.get("/alerts", {
		schema: {
			summary: "The caller's alerts, latest first, in their language",
			querystring: propertyPageQuery.extend({ unread: z.stringbool().optional() }),
			response: { 200: listOf(Alert) },
		},
		handler: (request) => request.read((tx) => listAlerts(tx, request.query)),
	});

	app.get("/alerts/unread", {
		schema: { summary: "How many of the caller's alerts are unread", response: { 200: Unread } },
		handler: (request) => request.read(countUnread),
	});

	app.post("/alerts/read", {
		schema: { summary: "Mark all of the caller's alerts as read", response: { 200: Unread } },
		handler: (request) => request.write((tx) => markAllRead(tx, request.userId), countUnread),
	});

	app.post("/alerts/:id/read", {
		schema: { summary: "Mark an alert as read", params: idParams, response: { 200: Alert } },
		handler: (request) => request.write((tx) => markRead(tx, request.params.id), loadAlert),
	});
}
