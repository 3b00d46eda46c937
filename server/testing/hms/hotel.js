import { randomUUID } from "node:crypto";

/**
 * One hotel as its management system holds it, whichever system that is. Each protocol beside this file serves it in a
 * provider's own form. A room's `condition` is "dirty", "cleaned" (awaiting inspection) or "ready".
 */
export function createHotel(protocol, { numbers, timeZone = "Europe/Paris", settings }) {
	const key = randomUUID();
	const rooms = numbers.map((number, index) => ({
		id: protocol.roomId(number, index),
		number,
		condition: "ready",
		occupied: false,
		blocked: false,
		changedAt: Date.parse("2020-01-01T00:00:00Z"),
	}));
	const room = (number) => rooms.find((each) => each.number === number);
	const change = (number, fields, at = Date.now()) => Object.assign(room(number), fields, { changedAt: at });
	const tokens = new Set();
	let lastWebhookId = 0;

	const hotel = {
		/** Stands in every secret and token of this hotel, which is how the mock tells its hotels apart. */
		key,
		id: randomUUID(),
		timeZone,
		credentials: { ...protocol.credentials(key), ...settings },
		rooms,
		room,
		webhooks: [],
		/** Each status written by the app, as `[room number, condition]`. */
		writes: [],
		calls: [],
		signIns: 0,
		/** Set to have writes refused in the provider's own way. */
		refusesWrites: false,
		/** Set to `(call, answer) => reply` to break or delay calls. `answer()` gives the normal reply. */
		intercept: null,

		change,
		checkIn: (number) => change(number, { occupied: true }),
		checkOut: (number) => change(number, { occupied: false, condition: "dirty" }),
		expireTokens: () => tokens.clear(),
		/** The body of the webhook that tells of a room's last change. */
		delivery: (number) => protocol.delivery?.(room(number), hotel) ?? {},

		issueToken() {
			const token = `token-${++hotel.signIns}-${key}`;
			tokens.add(token);
			return token;
		},
		accepts: (token) => tokens.has(token),
		roomWithId: (id) => rooms.find((each) => String(each.id) === String(id)),
		write({ number }, condition) {
			hotel.writes.push([number, condition]);
			change(number, { condition });
		},
		addWebhook(fields) {
			hotel.webhooks.push({ ...fields, id: ++lastWebhookId });
			return lastWebhookId;
		},
		removeWebhook(id) {
			hotel.webhooks = hotel.webhooks.filter((webhook) => webhook.id !== Number(id));
		},
	};
	return hotel;
}

/** The condition that a provider's word stands for, from a table of its words. */
export const conditionNamed = (words, word) => Object.keys(words).findLast((condition) => words[condition] === word);

export const pageOf = (records, { pageNumber = 1, pageSize }) =>
	records.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);

export const bearerOf = ({ headers }) => headers.authorization?.replace(/^Bearer /, "");

/** Answers an OAuth token request that carries the hotel's client id and secret. */
export function grantToken({ login }, hotel) {
	const { client_id, client_secret } = hotel.credentials;
	if (login !== `${client_id}:${client_secret}`) return { status: 401 };
	return { body: { access_token: hotel.issueToken(), token_type: "Bearer", expires_in: 3600 } };
}
