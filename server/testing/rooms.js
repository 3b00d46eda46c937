import sql from "sql-template-tag";
import { insertRow } from "../platform/database/statements.js";

let rooms = 0;

/** Stores a room as it is described, in any status, and gives it as the API would. */
export async function storeRoom({ db }, property, fields = {}) {
	const row = { property_id: property.id, number: `R${(rooms += 1)}`, floor: 1, type: "Double", ...fields };
	const id = await insertRow(db.owner, "rooms", row);
	return db.owner.one(sql`select * from room_records where id = ${id}`);
}
