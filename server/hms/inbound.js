/** Applies one complete read of the provider: its list of rooms, and what `decide` says of each mapped one. */
import sql, { empty } from "sql-template-tag";
import { decide, timeOfChange } from "./decide.js";

const milliseconds = (timestamp) => (timestamp === null ? null : Date.parse(timestamp));

function flagOf(remote) {
	if (remote.blocked) return "blocked";
	return remote.status === null && !remote.occupied ? "unknown" : null;
}

/** Keeps our list of the provider's rooms. A mapped room that has gone stays, flagged. Gives the rooms that changed. */
async function saveRoomList(tx, { id, property_id }, remotes) {
	const rows = await tx.rows(sql`select external_id, name, flag from hms_rooms where integration_id = ${id}`);
	const known = new Map(rows.map((row) => [row.external_id, row]));
	const changed = [...remotes.values()]
		.filter((remote) => known.get(remote.id)?.name !== remote.name || known.get(remote.id).flag !== flagOf(remote))
		.map((remote) => ({
			external_id: remote.id,
			name: remote.name,
			flag: flagOf(remote),
			condition: remote.condition,
		}));
	const gone = rows.filter((row) => !remotes.has(row.external_id)).map((row) => row.external_id);

	if (changed.length > 0) {
		await tx.query(sql`
			insert into hms_rooms (integration_id, property_id, external_id, name, flag)
			select ${id}, ${property_id}, external_id, name, flag
			from json_to_recordset(${JSON.stringify(changed)}) as given (external_id text, name text, flag text)
			on conflict (integration_id, external_id) do update set name = excluded.name, flag = excluded.flag`);
	}
	if (gone.length > 0) {
		const isGone = sql`integration_id = ${id} and external_id = any (${gone})`;
		await tx.query(sql`
			delete from hms_rooms h where ${isGone} and not exists (
				select from rooms where property_id = h.property_id and external_id = h.external_id and deleted_at is null
			)`);
		await tx.query(sql`update hms_rooms set flag = 'missing' where ${isGone} and flag is distinct from 'missing'`);
	}
	return changed;
}

/**
 * The mapped rooms, with all that is known of them. The three lists are joined here, since a new hotel's tables have
 * no statistics yet, and the database would then compare every room with every other.
 */
async function loadMapped(tx, { id, property_id }, roomIds) {
	const rooms = await tx.rows(sql`
		select id, external_id, status, version from rooms
		where property_id = ${property_id} and external_id is not null and deleted_at is null
		${roomIds ? sql`and id = any (${roomIds}) order by id for no key update` : empty}`);
	const states = await tx.rows(sql`
		select external_id, seen_occupied, seen_condition, sent_condition, reported_at from hms_rooms
		where integration_id = ${id} ${roomIds ? sql`and external_id = any (${rooms.map((room) => room.external_id)})` : empty}`);
	const writes = await tx.rows(sql`
		select room_id, held, next_attempt_at <= now() as due, (select status_changed_at from rooms where id = room_id)
		from hms_writes where integration_id = ${id}`);

	const stateOf = new Map(states.map((state) => [state.external_id, state]));
	const writeOf = new Map(writes.map((write) => [write.room_id, write]));
	return rooms.map((room) => ({ room, state: stateOf.get(room.external_id) ?? {}, write: writeOf.get(room.id) }));
}

function planFor({ room, state, write }, remote, { last_sync_at, read_at }) {
	const seen = state.seen_condition ? { occupied: state.seen_occupied, condition: state.seen_condition } : null;
	const sent = state.sent_condition ?? null;
	const waiting = write ? milliseconds(write.status_changed_at) : null;
	const changedAt = () =>
		timeOfChange(remote.changedAt ?? milliseconds(state.reported_at), {
			lastReadAt: milliseconds(last_sync_at),
			readAt: milliseconds(read_at),
		});
	const decision = decide({ status: room.status, seen, sent, waiting }, remote, changedAt);
	const sawChange =
		sent !== null || decision.seen?.occupied !== seen?.occupied || decision.seen?.condition !== seen?.condition;
	return { ...decision, room, remote, sawChange, isDue: write?.due };
}

async function carryOut(tx, { id, property_id }, plans) {
	const sightings = plans.filter((plan) => plan.sawChange).map(({ room, seen }) => ({ id: room.external_id, ...seen }));
	await tx.query(sql`
		update hms_rooms set seen_occupied = seen.occupied, seen_condition = seen.condition, sent_condition = null
		from json_to_recordset(${JSON.stringify(sightings)}) as seen (id text, occupied boolean, condition text)
		where integration_id = ${id} and external_id = seen.id`);

	for (const { room, moveTo, conflict } of plans) {
		if (moveTo) await tx.query(sql`select apply_room_move(${room.id}, ${moveTo}, 'hms')`);
		if (!conflict) continue;
		await tx.query(sql`
			insert into hms_conflicts (property_id, integration_id, room_id, winner, reason, app_status, hms_status)
			values (${property_id}, ${id}, ${room.id}, ${conflict.winner}, ${conflict.reason}, ${room.status}, ${conflict.status})`);
	}

	const roomsWhere = (fate) => plans.filter(({ write }) => write === fate).map(({ room }) => room.id);
	await tx.query(sql`delete from hms_writes where room_id = any (${roomsWhere("drop")})`);
	await tx.query(sql`update hms_writes set held = true where room_id = any (${roomsWhere("hold")}) and not held`);
	await tx.query(sql`update hms_writes set held = false where room_id = any (${roomsWhere("send")}) and held`);
}

/** Gives the writes that are now `due`, as `{ room, remote }`, and the rooms newly in an `unknown` state. */
export async function applyRead(tx, integration, remoteRooms) {
	const remotes = new Map(remoteRooms.map((remote) => [remote.id, remote]));
	const listed = await saveRoomList(tx, integration, remotes);
	const plan = async (roomIds) =>
		(await loadMapped(tx, integration, roomIds)).map((mapped) =>
			planFor(mapped, remotes.get(mapped.room.external_id), integration),
		);

	// Most rooms have no news. Only the others are locked, and decided again now that nobody can move them.
	const withNews = (await plan()).filter(({ sawChange, write }) => sawChange || write).map(({ room }) => room.id);
	const plans = withNews.length > 0 ? await plan(withNews) : [];
	if (plans.length > 0) await carryOut(tx, integration, plans);
	await tx.query(sql`update integrations set last_sync_at = ${integration.read_at} where id = ${integration.id}`);

	return {
		due: plans.filter(({ write, isDue }) => write === "send" && isDue),
		unknown: listed.filter(({ flag }) => flag === "unknown"),
	};
}

/** The status that a room's first sync would move it to, or null. */
export const firstMove = (status, remote) => decide({ status, seen: null, sent: null, waiting: null }, remote).moveTo;
