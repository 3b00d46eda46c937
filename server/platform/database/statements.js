/** The few statements that every area needs. Table and column names come from code, never from a request. */
import pg from "pg";
import sql, { empty, join, raw } from "sql-template-tag";
import { AppError, invalidInput } from "../errors.js";

const name = (identifier) => raw(pg.escapeIdentifier(identifier));
const definedEntries = (values) => Object.entries(values).filter(([, value]) => value !== undefined);

/** A WHERE clause of the conditions that are present. */
export function where(...conditions) {
	const present = conditions.filter(Boolean).map((condition) => sql`(${condition})`);
	return present.length > 0 ? sql`where ${join(present, " and ")}` : empty;
}

/** Inserts a row and gives its id. The id is made first, since RETURNING would need the row to be readable already. */
export async function insertRow(tx, table, values) {
	const row = { id: crypto.randomUUID(), ...values };
	const entries = definedEntries(row);
	await tx.query(sql`
		insert into ${name(table)} (${join(entries.map(([column]) => name(column)))})
		values (${join(entries.map(([, value]) => sql`${value}`))})`);
	return row.id;
}

/** Row security hides a row from a write in silence: tell a row that may only be read from one that is not there. */
async function refuseWrite(tx, table, id) {
	await tx.one(sql`select from ${name(table)} where id = ${id}`);
	throw new AppError("not_allowed");
}

/** Sets the columns that are given, and gives the id back. */
export async function updateRow(tx, table, id, changes) {
	const settings = definedEntries(changes).map(([column, value]) => sql`${name(column)} = ${value}`);
	if (settings.length === 0) throw new AppError("nothing_to_change");
	const { rowCount } = await tx.query(sql`update ${name(table)} set ${join(settings)} where id = ${id}`);
	return rowCount > 0 ? id : refuseWrite(tx, table, id);
}

export async function deleteRow(tx, table, id) {
	const { rowCount } = await tx.query(sql`delete from ${name(table)} where id = ${id}`);
	return rowCount > 0 ? id : refuseWrite(tx, table, id);
}

function readCursor(cursor, length) {
	const keys = Buffer.from(cursor, "base64url").toString().split("\0");
	if (keys.length !== length) throw invalidInput([{ field: "cursor", code: "invalid" }]);
	return keys;
}

/**
 * One page of a list, as `{ items, next_cursor }`. The cursor holds the last row's sort keys, so a late page costs
 * no more than the first. `order` must end in a unique column, and none of its values may be null.
 */
export async function selectPage(tx, { columns, from, filters, order, descending = false }, { limit, cursor }) {
	const keys = raw(order.join(", "));
	const afterCursor =
		cursor && sql`(${keys}) ${raw(descending ? "<" : ">")} (${join(readCursor(cursor, order.length))})`;
	const rows = await tx.rows(sql`
		select ${columns}, array[${raw(order.map((key) => `(${key})::text`).join(", "))}] as sort_keys
		from ${from} ${where(...filters, afterCursor)}
		order by ${raw(order.map((key) => (descending ? `${key} desc` : key)).join(", "))}
		limit ${limit + 1}`);

	const page = rows.slice(0, limit);
	return {
		items: page.map(({ sort_keys: _keys, ...item }) => item),
		next_cursor: rows.length > limit ? Buffer.from(page.at(-1).sort_keys.join("\0")).toString("base64url") : null,
	};
}
