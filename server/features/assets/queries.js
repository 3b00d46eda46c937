import sql from "sql-template-tag";
import { insertRow, selectPage } from "../../platform/database/statements.js";
import { requireRole } from "../properties/access.js";

const MAINTAINERS = ["manager", "technician"];

const COLUMNS = sql`
	id, property_id, name, manufacturer, model, serial, specs, location, hour_meter, hour_meter_at, scan_confidence,
	created_at, array(select p.id from photos p where p.asset_id = assets.id order by p.created_at) as photo_ids`;

export const loadAsset = (tx, id) => tx.one(sql`select ${COLUMNS} from assets where id = ${id}`);

export async function createAsset(tx, fields) {
	await requireRole(tx, fields.property_id, MAINTAINERS);
	return insertRow(tx, "assets", fields);
}

/** Assets by name. Each word of `q` must stand in one of the text fields; `serial` must be the whole serial. */
export async function listAssets(tx, { property_id, q, serial, ...page }) {
	if (property_id) await requireRole(tx, property_id, MAINTAINERS);
	const words = q?.split(/\s+/) ?? [];
	const filters = [
		property_id && sql`property_id = ${property_id}`,
		serial && sql`serial_key = searchable(${serial})`,
		...words.map((word) => sql`strpos(search_text, searchable(${word})) > 0`),
	];
	return selectPage(tx, { columns: COLUMNS, from: sql`assets`, filters, order: ["sort_name", "id"] }, page);
}
