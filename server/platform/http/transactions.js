import sql from "sql-template-tag";
import { LIMITS } from "../../../rules/limits.js";
import { AppError, invalidInput } from "../errors.js";

function idempotencyKeyOf({ headers }) {
	const key = headers["idempotency-key"];
	if (key?.length > LIMITS.idempotencyKey) {
		throw invalidInput([{ field: "Idempotency-Key", code: "too_long", limit: LIMITS.idempotencyKey }]);
	}
	return key;
}

/** Runs `change` unless this user has sent the key before, and gives the id of the record that it made or changed. */
async function changeOnce(tx, { key, call }, change) {
	// A simultaneous repeat waits here for the first to commit or roll back.
	const claim = await tx.query(
		sql`insert into idempotency_keys (key, call) values (${key}, ${call}) on conflict do nothing`,
	);
	if (claim.rowCount === 0) {
		const earlier = await tx.one(sql`select call, record_id from idempotency_keys where key = ${key}`);
		if (earlier.call !== call) throw new AppError("idempotency_key_reused");
		return earlier.record_id;
	}
	const id = await change(tx);
	await tx.query(sql`update idempotency_keys set record_id = ${id} where key = ${key}`);
	return id;
}

/** Gives each request its ways into the database, all as the signed-in user. */
export function addTransactions(app) {
	app.decorateRequest("read", function (work) {
		return app.db.asUser(this.userId, work);
	});

	/** `change(tx)` gives a record's id, and `load(tx, id)` the reply. A repeated Idempotency-Key only loads. */
	app.decorateRequest("write", function (change, load = () => {}) {
		const key = idempotencyKeyOf(this);
		const call = `${this.method} ${this.url.split("?")[0]}`;
		return app.db.asUser(this.userId, async (tx) =>
			load(tx, await (key ? changeOnce(tx, { key, call }, change) : change(tx))),
		);
	});

	/** A write with a slow first step, which runs before the transaction and not for a repeat. `change` gets its result. */
	app.decorateRequest("writeAfter", async function (prepare, change, load) {
		const key = idempotencyKeyOf(this);
		const isRepeat = key && (await this.read((tx) => tx.first(sql`select from idempotency_keys where key = ${key}`)));
		const prepared = isRepeat ? undefined : await prepare();
		return this.write((tx) => change(tx, prepared), load);
	});
}
