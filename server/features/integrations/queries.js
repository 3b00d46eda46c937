import sql from "sql-template-tag";
import { selectPage } from "../../platform/database/statements.js";
import { requireRole } from "../properties/access.js";

const COLUMNS = sql`
	id, property_id, provider, hotel_code, credentials_ref, status, last_sync_at, last_error, last_error_detail,
	needs_credentials, created_at,
	coalesce(lease_until > now(), false)
		or (read_requested and not needs_credentials and coalesce(paused_until <= now(), true)) as syncing,
	subscribed_to is not null and subscription_failed_at is null as subscribed,
	(select count(*) from hms_rooms where integration_id = i.id) as room_count,
	(
		select count(*) from rooms
		where property_id = i.property_id and external_id is not null and deleted_at is null and i.status <> 'disconnected'
	) as mapped_count,
	(select count(*) from hms_writes where integration_id = i.id and next_attempt_at is null) as failed_count`;

const ROOM_NUMBER = sql`(select number from rooms where rooms.id = room_id) as room_number`;

export const requireAdmin = (tx, propertyId) => requireRole(tx, propertyId, ["admin"]);

const requireIntegration = (tx, id) => tx.query(sql`select require_integration(${id})`);

export async function loadIntegration(tx, id) {
	await requireIntegration(tx, id);
	return tx.one(sql`select ${COLUMNS} from integrations i where id = ${id}`);
}

/** Newest first, so a property's live integration comes before any that it disconnected. */
export async function listIntegrations(tx, { property_id, ...page }) {
	if (property_id) await requireAdmin(tx, property_id);
	else await tx.query("select refuse('not_allowed') where my_organisations('admin') = '{}'");
	const filters = [property_id && sql`property_id = ${property_id}`];
	const order = ["created_at", "id"];
	return selectPage(tx, { columns: COLUMNS, from: sql`integrations i`, filters, order, descending: true }, page);
}

/** Changes that the provider has not had yet, those with the most failed attempts first. */
export async function listWrites(tx, id, page) {
	await requireIntegration(tx, id);
	const columns = sql`
		room_id, ${ROOM_NUMBER}, (select status from rooms where rooms.id = room_id), held, attempts, next_attempt_at,
		error, error_detail`;
	const filters = [sql`integration_id = ${id}`];
	return selectPage(
		tx,
		{ columns, from: sql`hms_writes`, filters, order: ["attempts", "room_id"], descending: true },
		page,
	);
}

export async function listConflicts(tx, id, page) {
	await requireIntegration(tx, id);
	const columns = sql`id, room_id, ${ROOM_NUMBER}, winner, reason, app_status, hms_status, at`;
	const filters = [sql`integration_id = ${id}`];
	return selectPage(tx, { columns, from: sql`hms_conflicts`, filters, order: ["at", "id"], descending: true }, page);
}

/** Both sides of the mapping, in natural order: `ours` and `theirs`. */
export async function loadRoomLists(tx, id) {
	const { property_id } = await loadIntegration(tx, id);
	return {
		ours: await tx.rows(
			sql`select id, number, status, external_id from room_records where property_id = ${property_id}`,
		),
		theirs: await tx.rows(sql`
			select external_id, name, flag from hms_rooms
			where integration_id = ${id} order by natural_order(name) collate "C", external_id`),
	};
}
