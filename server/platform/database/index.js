import pg from "pg";
import { AppError } from "../errors.js";
import { openEmbeddedEngine } from "./embedded.js";
import { openPostgresEngine } from "./postgres.js";
import { explainRefusal } from "./refusals.js";

const { INT8, NUMERIC, TIMESTAMPTZ, DATE } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows come back ready for JSON: numbers as numbers, times as ISO 8601 in UTC, dates as YYYY-MM-DD.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, String);

/** Ways to run a statement, which is a `sql` template or plain text. */
function queriesOn(query) {
	const rows = async (statement) => (await query(statement)).rows;
	const first = async (statement) => (await rows(statement))[0];
	return {
		query,
		rows,
		first,
		async one(statement) {
			const row = await first(statement);
			if (!row) throw new AppError("not_found");
			return row;
		},
	};
}

/**
 * The database, on either engine.
 *
 * `asUser` is how requests reach it: one transaction under the restricted role, where row security applies.
 * `asOwner` and `owner` skip row security, and are for sign-in and jobs. Inside a transaction use only its `tx`:
 * the embedded engine has one connection, so a second transaction would wait for ever.
 */
export async function openDatabase({ databaseUrl, dataDir }) {
	const { pool, isPipelined, listen, takingTurns, close } = await (databaseUrl
		? openPostgresEngine(databaseUrl, { types })
		: openEmbeddedEngine(dataDir, { types }));

	async function withConnection(work) {
		const client = await pool.connect().catch(() => {
			throw new AppError("unavailable");
		});
		const query = (statement, values) =>
			client.query(statement.text ?? statement, statement.values ?? values).catch((error) => {
				throw explainRefusal(error);
			});
		try {
			return await work(query);
		} finally {
			client.release();
		}
	}

	/** Never hands a connection back to the pool inside a failed transaction. */
	const withRollback = (work) =>
		withConnection((query) =>
			work(query).catch(async (error) => {
				// If this fails too the connection is gone, and the first error is the one to report.
				await query("rollback").catch(() => {});
				throw error;
			}),
		);

	/**
	 * Sends a statement, and gives the promise of its `answer`. A pipelined engine runs statements in the order sent, so
	 * the next need not wait for this one, and the engine does not stand idle between them.
	 */
	async function send(query, statement) {
		const answer = query(statement);
		if (isPipelined) answer.catch(() => {});
		else await answer;
		return { answer };
	}

	async function transaction(opening, work) {
		const { result, commit } = await withRollback(async (query) => {
			const opened = await send(query, opening);
			const inside = async (...statement) => (await Promise.all([opened.answer, query(...statement)]))[1];
			return { result: await work(queriesOn(inside)), commit: await send(inside, "commit") };
		});
		const { command } = await commit.answer;
		if (command !== "COMMIT") throw new Error("The transaction was rolled back: a failed statement was ignored");
		return result;
	}

	return {
		asUser: (userId, work) =>
			transaction(`begin; set local role hotel_ops_user; set local app.user_id = ${pg.escapeLiteral(userId)}`, work),
		asOwner: (work) => transaction("begin", work),
		owner: {
			...queriesOn((statement, values) => withConnection((query) => query(statement, values))),
			/** For text that has its own BEGIN and COMMIT. */
			script: (text, values) => withRollback((query) => query(text, values)),
		},
		listen,
		takingTurns,
		close,
	};
}
