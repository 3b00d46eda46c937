/** What the app knows of work orders apart from screens and calls. */
import { urgencyOf } from "@rules/work-orders";

export const PRIORITY_TONES = { low: "muted", medium: "info", high: "warning", urgent: "danger" };

export const ORDER_STATUS_TONES = {
	open: "muted",
	in_progress: "info",
	on_hold: "review",
	completed: "success",
	cancelled: "muted",
};

/** The step that an open order offers beside Complete, as its label's key and the status that it leads to. */
export const NEXT_STEPS = {
	open: { label: "orders.start", icon: "play", status: "in_progress" },
	in_progress: { label: "orders.hold", icon: "pause", status: "on_hold" },
	on_hold: { label: "orders.resume", icon: "play", status: "in_progress" },
};

const FILTERS = ["property_id", "priority", "room_id", "asset_id", "assignee_id"];

/** The server's filter of a list. */
export const matchesQuery = (order, query) =>
	(!query.state || Boolean(order.closed_at) === (query.state === "closed")) &&
	FILTERS.every((name) => !query[name] || query[name] === order[name]);

const ascending = (a, b) => Number(a > b) - Number(a < b);
const deadline = ({ due_at }) => (due_at ? Date.parse(due_at) : Infinity);

/** The server's order of a list: open orders most pressing first, and others latest first. */
export function compareOrders(a, b, { state }) {
	if (state === "closed") return ascending(b.closed_at, a.closed_at);
	if (state !== "open") return ascending(b.created_at, a.created_at);
	return (
		urgencyOf(a.priority) - urgencyOf(b.priority) ||
		ascending(deadline(a), deadline(b)) ||
		ascending(a.created_at, b.created_at)
	);
}

/** "Room 101 · Balcony", or whichever of the two the order has. */
export const placeOf = (t, { room_number, area }) =>
	[room_number && t("rooms.one", { number: room_number }), area].filter(Boolean).join(" · ");

export const toOrderForm = (order) => ({
	title: order.title ?? "",
	description: order.description ?? "",
	room_id: order.room_id ?? null,
	area: order.area ?? "",
	asset_id: order.asset_id ?? null,
	priority: order.priority ?? "medium",
	assignee_id: order.assignee_id ?? null,
	due_at: order.due_at ?? null,
});

/** The fields that differ from the order's. Sending only those leaves a colleague's edits to the others alone. */
export const changesTo = (order, fields) =>
	Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== order[name]));
