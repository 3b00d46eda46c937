import sql from "sql-template-tag";
import { urgencyOf } from "../../../rules/work-orders.js";
import { insertRow, selectPage, updateRow } from "../../platform/database/statements.js";
import { requireRole } from "../properties/access.js";

const COLUMNS = sql`
	id, property_id, room_id, area, asset_id, pm_schedule_id, title, description, priority, priority_auto_raised, status,
	assignee_id, due_at, created_by, resolution, created_at, completed_at, closed_at,
	member_name(assignee_id) as assignee_name, member_name(created_by) as created_by_name,
	(select number from rooms r where r.id = room_id) as room_number, asset_name(asset_id) as asset_name,
	array(select p.id from photos p where p.work_order_id = work_orders.id order by p.created_at) as photo_ids`;

/** Each `state` of a list has its own order, which an index serves. */
const LISTS = {
	open: { filter: sql`closed_at is null`, order: ["urgency", "deadline", "created_at", "id"] },
	closed: { filter: sql`closed_at is not null`, order: ["closed_at", "id"], descending: true },
	any: { order: ["created_at", "id"], descending: true },
};

export const loadOrder = (tx, id) => tx.one(sql`select ${COLUMNS} from work_orders where id = ${id}`);

export async function createOrder(tx, fields) {
	await requireRole(tx, fields.property_id);
	return insertRow(tx, "work_orders", fields);
}

/** Saves the changes and gives the order as it now stands, even to a user who has just handed it to someone else. */
export async function changeOrder(tx, id, { assignee_id, ...changes }) {
	if (assignee_id === undefined) return loadOrder(tx, await updateRow(tx, "work_orders", id, changes));

	if (Object.keys(changes).length > 0) await updateRow(tx, "work_orders", id, changes);
	const order = await loadOrder(tx, id);
	// Last, since it may end the user's access.
	await tx.query(sql`select reassign_work_order(${id}, ${assignee_id})`);
	return { ...order, assignee_id, ...(await tx.one(sql`select member_name(${assignee_id}) as assignee_name`)) };
}

/**
 * Repeats what row security holds a user to, with their id spelled out. The planner can then start from the orders of
 * someone who has few, where it would otherwise look for them through the property's whole history.
 */
async function ownOrdersHint(tx, propertyId) {
	await requireRole(tx, propertyId);
	const { me, manages } = await tx.one(sql`
		select my_member(${propertyId}) as me, ${propertyId} = any (my_properties('manager')) as manages`);
	return !manages && sql`assignee_id = ${me} or created_by = ${me}`;
}

export async function listOrders(tx, query) {
	const { property_id, state = "any", status, priority, room_id, asset_id, assignee_id, ...page } = query;
	const { filter, ...sorting } = LISTS[state];
	const filters = [
		filter,
		property_id && sql`property_id = ${property_id}`,
		property_id && (await ownOrdersHint(tx, property_id)),
		status && sql`status = ${status}`,
		priority && sql`urgency = ${urgencyOf(priority)}`,
		room_id && sql`room_id = ${room_id}`,
		asset_id && sql`asset_id = ${asset_id}`,
		assignee_id && sql`assignee_id = ${assignee_id}`,
	];
	return selectPage(tx, { columns: COLUMNS, from: sql`work_orders`, filters, ...sorting }, page);
}

export const openTitles = (tx, roomId) => tx.rows(sql`select id, title from open_order_titles(${roomId})`);
