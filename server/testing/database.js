import { randomUUID } from "node:crypto";
import pg from "pg";

const SERVER_URL = process.env.TEST_DATABASE_URL;

/** True when the suite runs on the PostgreSQL server at TEST_DATABASE_URL, not on the embedded engine. */
export const ON_POSTGRES = Boolean(SERVER_URL);

async function administer(statement) {
	const client = new pg.Client(SERVER_URL);
	await client.connect();
	await client.query(statement).finally(() => client.end());
}

/** `with (force)` fails when autovacuum is at work there, since only a superuser may end it. A plain drop stops it. */
async function dropDatabase(name) {
	await administer(`
		select pg_terminate_backend(pid, 30000) from pg_stat_activity where datname = '${name}' and usename = current_user`);
	await administer(`drop database ${name}`);
}

/** An empty database on the engine under test: `env` points a server at it, and `drop` removes it. */
export async function createTestDatabase() {
	if (!ON_POSTGRES) return { env: {}, drop() {} };
	const name = `test_${randomUUID().replaceAll("-", "")}`;
	await administer(`create database ${name}`);
	const url = new URL(SERVER_URL);
	url.pathname = name;
	return { env: { DATABASE_URL: url.href }, drop: () => dropDatabase(name) };
}
