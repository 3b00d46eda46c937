import sql from "sql-template-tag";
import { insertRow, selectPage, updateRow } from "../../platform/database/statements.js";
import { AppError } from "../../platform/errors.js";
import { hasRole, requireRole } from "../properties/access.js";

export const MAINTAINERS = ["manager", "technician"];

const COLUMNS = sql`
	id, property_id, name, manufacturer, model, serial, specs, location, hour_meter, hour_meter_at, scan_confidence,
	created_at, array(select p.id from photos p where p.asset_id = assets.id order by p.created_at) as photo_ids`;

export const loadAsset = (tx, id) => tx.one(sql`select ${COLUMNS} from assets where id = ${id}`);

/** Refuses unless the user has one of `roles` where the asset is, and gives its `property_id`. */
export async function requireAssetRole(tx, id, roles) {
	const asset = await tx.one(sql`select property_id from asset_names() where id = ${id}`);
	await requireRole(tx, asset.property_id, roles);
	return asset;
}

/** Logs `hours` as a reading, unless the meter already shows it, as when a client sends back a record that it read. */
async function setMeter(tx, id, hours) {
	await tx.query(sql`
		select record_reading(id, ${hours}, false) from assets where id = ${id} and hour_meter is distinct from ${hours}`);
	return id;
}

export async function createAsset(tx, { hour_meter, ...fields }) {
	await requireRole(tx, fields.property_id, MAINTAINERS);
	const id = await insertRow(tx, "assets", fields);
	return typeof hour_meter === "number" ? setMeter(tx, id, hour_meter) : id;
}

export async function changeAsset(tx, id, { hour_meter, ...changes }) {
	const hasReading = typeof hour_meter === "number";
	if (!hasReading || Object.keys(changes).length > 0) await updateRow(tx, "assets", id, changes);
	return hasReading ? setMeter(tx, id, hour_meter) : id;
}

const WHOLE = { columns: COLUMNS, from: sql`assets` };
const NAMES_ONLY = { columns: sql`id, property_id, name`, from: sql`asset_names()` };

/**
 * Assets by name. Each word of `q` must stand in one of the text fields; `serial` must be the whole serial.
 * Those who only pick an asset for a work order get, and search, its name alone.
 */
export async function listAssets(tx, { property_id, q, serial, ...page }) {
	if (property_id) await requireRole(tx, property_id);
	const maintains = await hasRole(tx, property_id, MAINTAINERS);
	if (serial && !maintains) throw new AppError("not_allowed");
	const words = q?.split(/\s+/) ?? [];
	const filters = [
		property_id && sql`property_id = ${property_id}`,
		serial && sql`serial_key = searchable(${serial})`,
		...words.map((word) => sql`strpos(search_text, searchable(${word})) > 0`),
	];
	return selectPage(tx, { ...(maintains ? WHOLE : NAMES_ONLY), filters, order: ["sort_name", "id"] }, page);
}
