/** Sends waiting writes, and puts off those that fail. */
import sql, { empty } from "sql-template-tag";
import { underLease } from "./lease.js";

const RETRY_AFTER_MINUTES = [1, 5, 15];

/** A guest may check in at any moment, so a read is trusted only this long. What is left waits for the next one. */
const READ_IS_FRESH_MS = 3000;

/** Failures that are about one room, and need not hold up the others. */
const ONE_ROOM_ERRORS = ["hms_refused", "hms_bad_reply"];

const isWrite = (room) => sql`room_id = ${room.id} and version = ${room.version}`;

/** Counts a failed attempt against one room's write, or with no `room` against all that were due. */
export const postponeWrites = (tx, integration, failure, room) =>
	tx.query(sql`
		update hms_writes set
			attempts = attempts + 1, error = ${failure.code}, error_detail = ${failure.details.detail ?? null},
			next_attempt_at = now() + make_interval(mins => (${RETRY_AFTER_MINUTES}::int[])[attempts + 1])
		where integration_id = ${integration.id} and not held and next_attempt_at <= now()
		${room ? sql`and ${isWrite(room)}` : empty}`);

async function send(db, integration, account, { room, remote }) {
	const condition = remote.writes[room.status];
	const isRemote = sql`integration_id = ${integration.id} and external_id = ${remote.id}`;

	const { rowCount: isLatest } = await underLease(db, integration, (tx) =>
		tx.query(sql`
			update hms_rooms set sent_condition = ${condition}
			where ${isRemote} and exists (select from hms_writes where ${isWrite(room)})`),
	);
	if (!isLatest) return;

	await account.write(remote, room.status);

	await underLease(db, integration, async (tx) => {
		await tx.query(sql`delete from hms_writes where ${isWrite(room)}`);
		await tx.query(sql`
			update hms_rooms set seen_condition = sent_condition, sent_condition = null
			where ${isRemote} and sent_condition is not null`);
	});
}

/** Sends the writes that a read has just cleared. A failure that is not about one room is thrown. */
export async function sendWrites(db, integration, account, due) {
	const staleAt = performance.now() + READ_IS_FRESH_MS;
	for (const write of due) {
		try {
			await send(db, integration, account, write);
		} catch (error) {
			if (!ONE_ROOM_ERRORS.includes(error.code)) throw error;
			await underLease(db, integration, (tx) => postponeWrites(tx, integration, error, write.room));
		}
		if (performance.now() > staleAt) return;
	}
}
