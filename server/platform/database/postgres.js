import pg from "pg";
import { SetupError } from "../errors.js";

const RECONNECT_MS = 1000;

/** A PostgreSQL server, which several processes may share. */
export async function openPostgresEngine(connectionString, clientOptions) {
	const options = { ...clientOptions, connectionString, connectionTimeoutMillis: 10_000, keepAlive: true };
	const pool = new pg.Pool(options);
	// A lost connection fails the query that uses it, and the pool replaces it. Unheard, the event would end the process.
	const ignore = () => {};
	pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

	await pool.query("select 1").catch((error) => {
		throw new SetupError(`The database at DATABASE_URL cannot be used: ${error.message || error.code}`);
	});

	const listeners = new Set();
	let closed = false;

	/** Listens on a connection of its own, and on a new one when that is lost. `onGap` tells that messages were missed. */
	async function listen(channel, handlers) {
		const client = new pg.Client(options);
		listeners.add(client);
		client.on("error", ignore).on("notification", ({ payload }) => handlers.onMessage(payload));
		client.once("end", () => {
			listeners.delete(client);
			setTimeout(() => closed || listen(channel, handlers).then(handlers.onGap, ignore), RECONNECT_MS).unref();
		});
		await client.connect();
		await client.query(`listen ${channel}`);
	}

	/** Runs `work` while no other process is doing so. The lock ends with its connection. */
	async function takingTurns(work) {
		const client = await pool.connect();
		try {
			await client.query("select pg_advisory_lock(hashtext('hotel-ops set-up'))");
			return await work();
		} finally {
			client.release(true);
		}
	}

	return {
		pool,
		listen,
		takingTurns,
		async close() {
			closed = true;
			await Promise.all([pool, ...listeners].map((connection) => connection.end()));
		},
	};
}
