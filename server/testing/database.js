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

/** An empty database on the engine under test: `env` points a server at it, and `drop` removes it. */
export async function createTestDatabase() {
	if (!ON_POSTGRES) return { env: {}, drop() {} };
	const name = `test_${randomUUID().replaceAll("-", "")}`;
	await administer(`create database ${name}`);
	const url = new URL(SERVER_URL);
	url.pathname = name;
	return { env: { DATABASE_URL: url.href }, drop: () => administer(`drop database ${name} with (force)`) };
}
