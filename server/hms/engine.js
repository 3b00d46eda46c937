/** The sync engine. A sync is one complete read, applied in one transaction, and then the writes that it cleared. */
import sql from "sql-template-tag";
import { AppError } from "../platform/errors.js";
import { openAccount } from "./adapters/index.js";
import { HmsError } from "./errors.js";
import { applyRead } from "./inbound.js";
import { keepLease, LeaseLost, releaseLease, takeLease, underLease } from "./lease.js";
import { postponeWrites, sendWrites } from "./outbound.js";
import { createTransport } from "./transport.js";
import { createWebhooks } from "./webhooks.js";

const CREDENTIAL_ERRORS = ["hms_credentials_refused", "hms_credentials_lost"];
const CONFLICTS_KEPT = "90 days";

export function createEngine({ db, config, secrets, log }) {
	const transport = createTransport({ mockUrl: config.hmsMockUrl });
	const webhooks = createWebhooks({ db, config, secrets, log });
	const accounts = new Map();
	const running = new Set();
	let isClosed = false;

	function accountOf(integration) {
		const { id, provider, property_id, credentials_ref, time_zone: timeZone } = integration;
		const stamp = `${credentials_ref} ${timeZone}`;
		if (accounts.get(id)?.stamp !== stamp) {
			const credentials = secrets.open(integration.credentials, property_id);
			if (!credentials) throw new HmsError("hms_credentials_lost");
			const account = openAccount(transport, {
				provider,
				credentials,
				timeZone,
				secrets: [webhooks.secretFor(integration)],
			});
			accounts.set(id, { stamp, account });
		}
		return accounts.get(id).account;
	}

	async function findConnected(id) {
		const integration = await db.owner.first(sql`
			select i.*, p.time_zone from integrations i join properties p on p.id = i.property_id
			where i.id = ${id} and i.status <> 'disconnected'`);
		if (!integration) throw new AppError("hms_disconnected");
		return integration;
	}

	/** Gives the outcome of a sync that this error stopped. */
	async function stoppedBy(error, integration, { hasRead }) {
		if (error instanceof LeaseLost) throw error;
		// Our own shutdown is no failure of the provider's, and the next start reads again.
		if (isClosed) return {};
		const isOurs = !(error instanceof HmsError);
		log[isOurs ? "error" : "warn"](
			{ integration: integration.id, stack: isOurs ? error.stack : undefined },
			error.message,
		);

		const failure = isOurs ? new AppError("server_error") : error;
		// A refusal that comes after a good read is about the right to write, and must not stop the reading.
		const needsCredentials = !hasRead && CREDENTIAL_ERRORS.includes(failure.code);
		if (!needsCredentials && !failure.retryAfterSeconds) {
			await underLease(db, integration, (tx) => postponeWrites(tx, integration, failure));
		}
		return { failure, needsCredentials };
	}

	async function exchange(integration) {
		let hasRead = false;
		try {
			const account = accountOf(integration);
			const rooms = await account.readRooms();
			hasRead = true;
			const { due, unknown } = await underLease(db, integration, (tx) => applyRead(tx, integration, rooms));
			if (unknown.length > 0) log.warn({ integration: integration.id, rooms: unknown }, "Room statuses not understood");
			await sendWrites(db, integration, account, due);
			await webhooks.keepSubscribed(integration, account);
			return {};
		} catch (error) {
			return stoppedBy(error, integration, { hasRead });
		}
	}

	async function syncUnderLease(id) {
		const integration = await takeLease(db, id);
		if (!integration) return;
		const stopKeeping = keepLease(db, integration);
		try {
			await releaseLease(db, integration, await exchange(integration));
		} catch (error) {
			if (!(error instanceof LeaseLost)) throw error;
		} finally {
			stopKeeping();
		}
	}

	return {
		webhooks,

		/** Does what is due for one integration, unless nothing is or another worker is at it. */
		async sync(id) {
			if (isClosed) return;
			const run = syncUnderLease(id).finally(() => running.delete(run));
			running.add(run);
			await run;
		},

		/** Has every integration read. That also finds waiting writes whose wake-up was lost, as in a restore. */
		async poll() {
			await db.owner.query("update integrations set read_requested = true where status <> 'disconnected'");
			await db.owner.query("select wake_integration(id) from integrations where status <> 'disconnected'");
			await db.owner.query(sql`delete from hms_conflicts where at < now() - ${CONFLICTS_KEPT}::interval`);
		},

		/** Tries credentials by reading the hotel's rooms. Gives their `count`, the `hotel`, and the `sealed` credentials. */
		async tryCredentials({ property_id, provider, credentials }) {
			const rooms = await openAccount(transport, { provider, credentials }).readRooms();
			return { count: rooms.length, hotel: rooms[0].hotel, sealed: secrets.seal(credentials, property_id) };
		},

		readRooms: async (id) => accountOf(await findConnected(id)).readRooms(),

		/** Runs `disconnect`, and then asks the provider to stop its webhooks. Any that still come are ignored. */
		async disconnect(id, disconnect) {
			const integration = await findConnected(id).catch(() => null);
			await disconnect();
			try {
				if (integration?.subscribed_to) await webhooks.unsubscribe(integration, accountOf(integration));
			} catch (error) {
				log.warn({ integration: id }, `Could not remove the webhooks: ${error.message}`);
			}
			accounts.delete(id);
		},

		/** Cuts off the syncs under way, and waits for them to give their leases back. */
		async close() {
			isClosed = true;
			await transport.close();
			await Promise.allSettled(running);
		},
	};
}
