/** Copies rows out of and into the app's tables, whichever those are. Rows stay JSON text, so no value is rounded. */
import pg from "pg";

const ROWS_PER_PART = 2000;

const quoted = pg.escapeIdentifier;

/** Each table's name, and the columns that can be written to it. pg-boss's tables are left out: jobs are remade. */
export async function listTables(tx) {
	const tables = await tx.rows(`
		select c.relname::text as name, string_agg(quote_ident(a.attname), ', ' order by a.attnum) as columns
		from pg_class c join pg_attribute a on a.attrelid = c.oid
		where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relname <> 'schemaversion'
			and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
		group by c.relname order by c.relname`);
	return new Map(tables.map(({ name, columns }) => [name, columns]));
}

/** A table's rows, as JSON arrays of a bounded size. */
export async function* readRows(tx, table, columns) {
	await tx.query(
		`declare backup no scroll cursor for select to_json(r)::text as json from (select ${columns} from ${quoted(table)}) r`,
	);
	for (let rows; (rows = await tx.rows(`fetch ${ROWS_PER_PART} from backup`)).length > 0;) {
		yield `[${rows.map((row) => row.json).join(",\n")}]`;
	}
	await tx.query("close backup");
}

/**
 * Empties the tables, and switches off their triggers and foreign keys, so that rows can arrive in any order and cause
 * nothing. `finish` switches them on again, which checks every link.
 */
export async function startLoading(tx) {
	const tables = await listTables(tx);
	const names = [...tables.keys()].map(quoted);
	const links = await tx.rows(`
		select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
		from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace order by oid`);
	const runAll = (statements) => tx.query(statements.join(";\n"));

	await runAll([
		...links.map(({ owner, name }) => `alter table ${owner} drop constraint ${name}`),
		...names.map((table) => `alter table ${table} disable trigger user`),
		// Some tables have rows that a migration put there. The backup has its own copy of those.
		`truncate ${names.join(", ")}`,
	]);

	return {
		addRows: (table, json) =>
			tx.query(
				`insert into ${quoted(table)} (${tables.get(table)}) overriding system value
				select ${tables.get(table)} from json_populate_recordset(null::${quoted(table)}, $1)`,
				[json],
			),
		async finish() {
			const counters = await tx.rows(`
				select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as statement
				from information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) sequence
				where table_schema = 'public' and sequence is not null`);
			await runAll([
				...links.map(({ owner, name, definition }) => `alter table ${owner} add constraint ${name} ${definition}`),
				...names.map((table) => `alter table ${table} enable trigger user`),
				...counters.map(({ statement }) => statement),
			]);
		},
	};
}
