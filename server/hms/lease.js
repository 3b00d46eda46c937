/** The lease on an integration's row, which keeps its syncs from overlapping, also across server processes. */
import sql from "sql-template-tag";

const LASTS = "60 seconds";
const RENEW_EVERY_MS = 15_000;

/** Reads may fail for this long before the integration shows as in error: as long as a write's retries take. */
const PATIENCE = "21 minutes";

/** Thrown when the integration was disconnected, or taken over, during a sync. */
export class LeaseLost extends Error {}

const isHeld = ({ id, lease }) => sql`id = ${id} and lease = ${lease}`;

/** Takes the lease if it is free and there is work due. Gives the integration, with the time as `read_at`. */
export const takeLease = (db, id) =>
	db.owner.first(sql`
		update integrations i
		set lease = gen_random_uuid(), lease_until = now() + ${LASTS}::interval, read_requested = false
		from properties p
		where i.id = ${id} and p.id = i.property_id and next_sync_at(i) <= now()
		returning i.*, p.time_zone, now() as read_at`);

/** Keeps the lease until the function that this gives is called. */
export function keepLease(db, integration) {
	const renew = sql`update integrations set lease_until = now() + ${LASTS}::interval where ${isHeld(integration)}`;
	// A renewal that fails needs no handling: every step of a sync checks the lease.
	const timer = setInterval(() => db.owner.query(renew).catch(() => {}), RENEW_EVERY_MS);
	return () => clearInterval(timer);
}

/** A transaction that runs only while the lease is ours. No call to a provider may be made inside it. */
export const underLease = (db, integration, work) =>
	db.asOwner(async (tx) => {
		const held = await tx.first(sql`select from integrations where ${isHeld(integration)} for no key update`);
		if (!held) throw new LeaseLost();
		return work(tx);
	});

/** Records how the sync went and gives the lease back. `failure` is what stopped it, if anything did. */
export async function releaseLease(db, integration, { failure, needsCredentials = false }) {
	const pause = failure?.retryAfterSeconds ?? null;
	await underLease(db, integration, async (tx) => {
		const write = await tx.first(sql`
			select error, error_detail, next_attempt_at is null as gave_up from hms_writes
			where integration_id = ${integration.id} and error is not null order by gave_up desc limit 1`);
		const [code, detail] = failure ? [failure.code, failure.details.detail] : [write?.error, write?.error_detail];
		// Credentials entered during the sync have not been tried yet.
		const stopped = sql`(${needsCredentials} and credentials_ref = ${integration.credentials_ref})`;
		const longDown = sql`(${Boolean(failure)} and coalesce(last_sync_at, created_at) < now() - ${PATIENCE}::interval)`;
		await tx.query(sql`
			update integrations set
				lease = null, lease_until = null, last_error = ${code ?? null}, last_error_detail = ${detail ?? null},
				needs_credentials = ${stopped},
				paused_until = now() + make_interval(secs => ${pause}),
				read_requested = read_requested or ${pause !== null},
				status = case when ${stopped} or ${longDown} or ${Boolean(write?.gave_up)} then 'error' else 'connected' end
					::integration_status
			where id = ${integration.id}`);
	});
	// After the commit, so that it sees all work that arrived too late for this sync and found the lease taken.
	await db.owner.query(sql`select wake_integration(${integration.id})`);
}
