import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import sql, { raw } from "sql-template-tag";

async function tablesHolding({ owner }, text) {
	const tables = await owner.rows(`
		select format('%I.%I', schemaname, tablename) as name from pg_tables
		where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
	const found = [];
	for (const { name } of tables) {
		const row = await owner.first(sql`select from ${raw(name)} t where strpos(lower(t::text), ${text}) > 0 limit 1`);
		if (row) found.push(name);
	}
	return found;
}

async function filesHolding(folder, text) {
	const entries = await readdir(folder, { recursive: true, withFileTypes: true });
	const found = [];
	for (const entry of entries.filter((each) => each.isFile())) {
		const path = join(entry.parentPath, entry.name);
		if (`${path} ${await readFile(path, "utf8")}`.toLowerCase().includes(text)) found.push(path);
	}
	return found;
}

/** Where a text is kept, in any case: among all tables of all schemas, and all files of the data folder. */
export async function tracesOf({ db, app }, text) {
	const wanted = text.toLowerCase();
	return { tables: await tablesHolding(db, wanted), files: await filesHolding(app.dataFolder, wanted) };
}

export const NO_TRACES = { tables: [], files: [] };
