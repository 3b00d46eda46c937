import sql from "sql-template-tag";
import { expandRange } from "../../../rules/rooms.js";
import { insertRow, selectPage, updateRow, where } from "../../platform/database/statements.js";
import { requireRole } from "../properties/access.js";

const SETTERS_UP = ["manager"];

export const loadRoom = (tx, id) => tx.one(sql`select * from room_records where id = ${id}`);

/** Rooms as the text of a JSON array, or null if there are none. The database writes it faster than JavaScript can. */
async function selectRoomsJson(tx, { property_id, status, floor, assigned_to }) {
	const filters = where(
		property_id && sql`property_id = ${property_id}`,
		status && sql`status = ${status}`,
		floor !== undefined && sql`floor = ${floor}`,
		assigned_to && sql`assigned_to = ${assigned_to}`,
	);
	return (await tx.one(sql`select json_agg(room)::text as rooms from room_records room ${filters}`)).rooms;
}

/** The whole reply, as text. */
export async function listRooms(tx, query) {
	const rooms = await selectRoomsJson(tx, query);
	// Row security has done the guarding. Only an empty list can stand for a property that the user cannot see.
	if (!rooms && query.property_id) await requireRole(tx, query.property_id);
	return `{"items":${rooms ?? "[]"},"next_cursor":null}`;
}

export async function createRoom(tx, fields) {
	await requireRole(tx, fields.property_id, SETTERS_UP);
	return insertRow(tx, "rooms", fields);
}

/** Adds the numbers of a range that the property lacks, and gives the id of one room added, if any was. */
export async function createRange(tx, { property_id, from, to, floor, type }) {
	await requireRole(tx, property_id, SETTERS_UP);
	const added = await tx.first(sql`
		insert into rooms (property_id, number, floor, type)
		select ${property_id}, number, ${floor}, ${type} from unnest(${expandRange(from, to).numbers}::text[]) number
		on conflict do nothing
		returning id`);
	return added?.id;
}

/** What a range gave, as `{ items, skipped }`. The rooms that it added share their creation time with `addedId`. */
export async function loadRange(tx, addedId, { property_id, from, to }) {
	const items = await tx.rows(sql`
		select * from room_records where id = any (array(
			select id from rooms
			where property_id = ${property_id} and deleted_at is null
				and created_at = (select created_at from rooms where id = ${addedId})
		))`);
	const { numbers } = expandRange(from, to);
	const asked = new Set(numbers);
	const added = new Set(items.map((room) => room.number));
	return {
		items: items.filter((room) => asked.has(room.number)),
		skipped: numbers.filter((number) => !added.has(number)),
		next_cursor: null,
	};
}

export async function updateRoom(tx, id, changes) {
	await loadRoom(tx, id);
	return updateRow(tx, "rooms", id, changes);
}

export const deleteRoom = (tx, id) => updateRoom(tx, id, { deleted_at: new Date() });

export async function moveRoom(tx, id, { to, version, note }) {
	await tx.query(sql`select move_room(${id}, ${to}, ${version}, ${note})`);
	return id;
}

export const listTransitions = (tx) =>
	tx.rows(sql`
		select from_status as "from", to_status as "to", roles::text[], needs_note
		from room_transitions order by from_status, to_status`);

/** A room's history, newest first. It can be read after the room is deleted. */
export async function listEvents(tx, roomId, page) {
	await tx.one(sql`select from rooms where id = ${roomId}`);
	const columns = sql`
		id, room_id, from_status as "from", to_status as "to", actor_id, member_name(actor_id) as actor_name,
		source, note, at`;
	const filters = [sql`room_id = ${roomId}`];
	return selectPage(
		tx,
		{ columns, from: sql`room_status_events`, filters, order: ["at", "id"], descending: true },
		page,
	);
}
