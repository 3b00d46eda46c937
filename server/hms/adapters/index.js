/**
 * An adapter speaks one provider's protocol and decides nothing. It has:
 *
 * - `rateLimit`, and `reasonIn(errorBody)`, for the client.
 * - `open(client, credentials, { timeZone })`, which gives `readRooms()`, `write(room, status)` and, where the provider
 *   lets us subscribe, `webhooks` with `list()`, `add(url)` and `remove(id)`.
 * - `readDelivery(body)`, where a webhook names a room and a time (`{ roomId, at }`) or a hotel (`{ hotel }`).
 *
 * A room is `{ id, name, hotel, occupied, blocked, condition, status, writes, changedAt }`. `condition` is its
 * cleanliness in the provider's terms, `status` what that means here (null if nothing), `writes` the condition that each
 * of our statuses would leave it in, and `changedAt` the provider's time for its last change, in ms, if it gives one.
 */
import { PROVIDERS } from "../../../rules/integrations.js";
import { createClient } from "../client.js";
import { HmsError } from "../errors.js";
import { apaleo } from "./apaleo.js";
import { cloudbeds } from "./cloudbeds.js";
import { mews } from "./mews.js";
import { opera } from "./opera.js";
import { rms } from "./rms.js";

export const ADAPTERS = { opera, mews, cloudbeds, apaleo, rms };

/** One hotel's account with its provider. It holds the sign-in and the rate limit, so keep it between syncs. */
export function openAccount(transport, { provider, credentials, timeZone, secrets = [] }) {
	const typedSecrets = Object.entries(credentials)
		.filter(([name, value]) => value && PROVIDERS[provider].fields[name].kind === "secret")
		.map(([, value]) => value);
	const client = createClient(transport, ADAPTERS[provider], [...typedSecrets, ...secrets]);
	const account = ADAPTERS[provider].open(client, credentials, { timeZone });

	return {
		...account,
		async readRooms() {
			const rooms = await account.readRooms();
			if (rooms.length === 0) throw new HmsError("hms_no_rooms");
			return rooms;
		},
	};
}
