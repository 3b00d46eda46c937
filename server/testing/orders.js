import { insertRow } from "../platform/database/statements.js";

let nextNumber = 9000;

/** Puts a room in a property in any status, without the moves that lead there. */
export async function addRoom({ db }, property, { status, number = String(nextNumber++) } = {}) {
	const id = await insertRow(db.owner, "rooms", { property_id: property.id, number, floor: 1, type: "Double", status });
	return { id, number };
}
