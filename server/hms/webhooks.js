/** No provider signs its webhooks, so each address holds a secret, and a delivery is only a reason to read again. */
import { timingSafeEqual } from "node:crypto";
import sql from "sql-template-tag";
import { requiredText } from "../../rules/fields.js";
import { hashToken } from "../platform/tokens.js";
import { ADAPTERS } from "./adapters/index.js";
import { isPublicHttps } from "./address-guard.js";
import { HmsError } from "./errors.js";
import { underLease } from "./lease.js";

const RESUBSCRIBE_AFTER_MS = 3_600_000;

export const WEBHOOK_PATH = "/webhooks/hms";

/** A webhook is addressed to its integration, or to the provider's name where all hotels share one. */
const addresseeOf = ({ id, provider }) => (ADAPTERS[provider].sharesWebhook ? provider : id);

export function createWebhooks({ db, config, secrets, log }) {
	const secretOf = (addressee) => secrets.sign(`webhook:${addressee}`);

	/** Null unless a provider could reach it. */
	function urlOf(integration) {
		if (!config.publicUrl || !isPublicHttps(config.publicUrl)) return null;
		const addressee = addresseeOf(integration);
		return `${config.publicUrl}${WEBHOOK_PATH}/${addressee}/${secretOf(addressee)}`;
	}

	/** Removes this integration's subscriptions, whichever address and secret they were made with. */
	async function unsubscribe({ id }, { webhooks }) {
		const ours = (await webhooks.list()).filter(({ url }) => url.includes(`${WEBHOOK_PATH}/${id}/`));
		for (const subscription of ours) await webhooks.remove(subscription.id);
	}

	return {
		urlOf,
		unsubscribe,
		secretFor: (integration) => secretOf(addresseeOf(integration)),

		isSecret: (addressee, secret) =>
			timingSafeEqual(Buffer.from(hashToken(secret)), Buffer.from(hashToken(secretOf(addressee)))),

		/** Subscribes if the address is new. A failure does not fail the sync, since polling does the same job. */
		async keepSubscribed(integration, account) {
			const url = account.webhooks && urlOf(integration);
			if (!url || hashToken(url) === integration.subscribed_to) return;
			if (Date.now() - Date.parse(integration.subscription_failed_at) < RESUBSCRIBE_AFTER_MS) return;

			let outcome = sql`subscribed_to = ${hashToken(url)}, subscription_failed_at = null`;
			try {
				await unsubscribe(integration, account);
				await account.webhooks.add(url);
			} catch (error) {
				if (!(error instanceof HmsError)) throw error;
				log.warn({ integration: integration.id }, `Could not subscribe to webhooks: ${error.message}`);
				outcome = sql`subscription_failed_at = now()`;
			}
			await underLease(db, integration, (tx) =>
				tx.query(sql`update integrations set ${outcome} where id = ${integration.id}`),
			);
		},

		/** Asks for a read, and keeps the time that the delivery gives for a change, which may settle a conflict. */
		async receive(addressee, body) {
			const isAddressed = Object.hasOwn(ADAPTERS, addressee)
				? sql`provider = ${addressee} and hotel_code = ${ADAPTERS[addressee].readDelivery(body).hotel ?? null}`
				: sql`id = ${addressee}`;
			const integrations = await db.owner.rows(
				sql`select id, provider from integrations where ${isAddressed} and status <> 'disconnected'`,
			);
			for (const { id, provider } of integrations) {
				const { roomId, at } = ADAPTERS[provider].readDelivery?.(body) ?? {};
				if (at > 0 && requiredText().safeParse(roomId).success) {
					await db.owner.query(sql`
						update hms_rooms set reported_at = greatest(reported_at, to_timestamp(${Math.min(at, Date.now()) / 1000}))
						where integration_id = ${id} and external_id = ${roomId}`);
				}
				await db.owner.query(sql`select request_read(${id})`);
			}
		},
	};
}
