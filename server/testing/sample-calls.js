/** A good call to every route, for the tests that go through all of them. */
import { randomUUID } from "node:crypto";
import { newEmail, PASSWORD, photoForm } from "./client.js";
import { smallJpeg } from "./images.js";

const plain = () => ({});
const inProperty = ({ property_id }) => ({ query: { property_id } });
const inOrganisation = ({ org_id }) => ({ query: { org_id } });
const adding =
	(fields) =>
	({ property_id }) => ({ body: { property_id, ...fields } });
const on = (kind, body) => async (records) => ({ params: { id: (await records[kind]()).id }, body });
const connecting = ({ property_id, credentials }) => ({
	body: { property_id, provider: "apaleo", credentials: credentials() },
});

async function mapping({ integration }) {
	const { id, mapping: rooms } = await integration();
	return { params: { id }, body: { rooms } };
}

/** By route, a function from a sample hotel's records to `{ params, query, body, photo }`. */
export const SAMPLE_CALLS = {
	"GET /health": plain,
	"POST /auth/signup": () => ({ body: { email: newEmail(), password: PASSWORD, name: "A", organisation_name: "B" } }),
	"POST /auth/login": ({ email }) => ({ body: { email, password: PASSWORD } }),
	"POST /auth/logout": plain,
	"POST /auth/magic-link": () => ({ body: { email: newEmail() } }),
	"POST /auth/magic-link/preview": async ({ magicToken }) => ({ body: { token: await magicToken() } }),
	"POST /auth/magic-link/accept": async ({ magicToken }) => ({ body: { token: await magicToken(), name: "A" } }),
	"POST /auth/invite/preview": async ({ invite }) => ({ body: { token: (await invite()).token } }),
	"POST /auth/invite/accept": async ({ invite }) => ({
		body: { token: (await invite()).token, name: "A", password: PASSWORD },
	}),

	"GET /me": plain,
	"PATCH /me": () => ({ body: { name: "New name" } }),
	"DELETE /me": plain,
	"PUT /me/password": () => ({ body: { current_password: PASSWORD, password: "another password" } }),
	"POST /organisations": () => ({ body: { name: "Second" } }),
	"GET /time-zones": plain,

	"GET /properties": plain,
	"POST /properties": ({ org_id }) => ({ body: { org_id, name: "Annex", time_zone: "UTC" } }),
	"PATCH /properties/{id}": ({ property_id }) => ({ params: { id: property_id }, body: { name: "Renamed" } }),
	"GET /colleagues": inProperty,
	"GET /members": inOrganisation,
	"PATCH /members/{id}": async ({ member }) => ({
		params: { id: (await member()).memberId },
		body: { role: "manager" },
	}),
	"DELETE /members/{id}": async ({ member }) => ({ params: { id: (await member()).memberId } }),
	"GET /invites": inOrganisation,
	"POST /invites": ({ org_id }) => ({ body: { org_id, email: newEmail(), role: "manager" } }),
	"DELETE /invites/{id}": on("invite"),

	"GET /rooms": inProperty,
	"POST /rooms": ({ property_id }) => ({ body: { property_id, number: randomUUID().slice(0, 8), floor: 1 } }),
	"POST /rooms/range": adding({ from: "201", to: "203", floor: 2 }),
	"GET /rooms/{id}": on("room"),
	"PATCH /rooms/{id}": on("room", { type: "Suite" }),
	"DELETE /rooms/{id}": on("room"),
	"POST /rooms/{id}/transition": on("room", { to: "inspection", version: 1 }),
	"GET /rooms/{id}/events": on("room"),
	"GET /rooms/{id}/open-orders": on("room"),
	"GET /room-transitions": plain,

	"GET /work-orders": inProperty,
	"POST /work-orders": adding({ title: "Leak" }),
	"GET /work-orders/{id}": on("order"),
	"PATCH /work-orders/{id}": on("order", { status: "in_progress" }),
	"GET /work-orders/{id}/comments": on("order"),
	"POST /work-orders/{id}/comments": on("order", { body: "On my way" }),
	"POST /photos": async ({ order }) => ({ body: { work_order_id: (await order()).id }, photo: smallJpeg }),
	"POST /photos/preview": () => ({ photo: smallJpeg }),
	"GET /photos/{id}": on("photo"),

	"GET /assets": inProperty,
	"POST /assets": adding({ name: "Pump", specs: { hp: "2" } }),
	"POST /assets/scan": () => ({ photo: smallJpeg }),
	"GET /assets/{id}": on("asset"),
	"PATCH /assets/{id}": on("asset", { location: "Roof" }),
	"GET /assets/{id}/readings": on("asset"),
	"POST /assets/{id}/readings": async ({ schedule }) => ({
		params: { id: (await schedule()).asset_id },
		body: { hours: 10 },
	}),
	async "POST /assets/{id}/readings/{reading_id}/void"({ reading }) {
		const { id, asset_id } = await reading();
		return { params: { id: asset_id, reading_id: id } };
	},

	"GET /pm-schedules": inProperty,
	async "POST /pm-schedules"({ asset }) {
		const timing = { trigger: "calendar", interval_days: 30, next_due_at: "2020-01-01T09:00:00Z" };
		return { body: { asset_id: (await asset()).id, title: "Service", ...timing } };
	},
	"GET /pm-schedules/{id}": on("schedule"),
	"PATCH /pm-schedules/{id}": on("schedule", { active: false }),
	"POST /pm-schedules/run": adding(),
	"GET /reports": inProperty,

	"GET /alerts": plain,
	"GET /alerts/unread": plain,
	"POST /alerts/read": plain,
	"POST /alerts/{id}/read": on("alert"),
	"GET /sms-messages": plain,
	"POST /device-tokens": () => ({ body: { token: randomUUID(), platform: "ios" } }),
	"DELETE /device-tokens": plain,
	"GET /notification-rules": inOrganisation,
	"POST /notification-rules": ({ org_id }) => ({ body: { org_id, event: "wo_created", roles: [], channels: ["sms"] } }),
	"PATCH /notification-rules/{id}": on("rule", { roles: ["manager"] }),

	"GET /integrations": inProperty,
	"POST /integrations": connecting,
	"POST /integrations/test": connecting,
	"GET /integrations/{id}": on("integration"),
	async "PATCH /integrations/{id}"({ integration }) {
		const { id, hotel } = await integration();
		return { params: { id }, body: { credentials: hotel.credentials } };
	},
	"DELETE /integrations/{id}": on("integration"),
	"POST /integrations/{id}/sync": on("integration"),
	"POST /integrations/{id}/retry": on("integration"),
	"GET /integrations/{id}/writes": on("integration"),
	"GET /integrations/{id}/conflicts": on("integration"),
	"GET /integrations/{id}/rooms": on("integration"),
	"PATCH /integrations/{id}/rooms": mapping,
	"POST /integrations/{id}/preview": mapping,
	"POST /webhooks/hms/{addressee}/{secret}": async ({ integration }) => ({
		params: { addressee: (await integration()).id, secret: "a-guess" },
		body: {},
	}),
};

/** Each operation of a server's OpenAPI document, by its route as "GET /rooms/{id}". */
export async function operationsOf({ anonymous }) {
	const { paths } = await anonymous.get("/openapi.json");
	const entries = Object.entries(paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
	);
	return Object.fromEntries(entries);
}

/** The method and the address of a call. */
export function addressOf(route, { params, query }) {
	const [method, pattern] = route.split(" ");
	const path = pattern.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(String(params[name]).toWellFormed()));
	return [method, `${path}?${new URLSearchParams(query)}`];
}

/** Makes a call as this client, and gives `{ status, headers, body }`. */
export function sendCall(client, route, call, headers) {
	const body = call.photo ? photoForm(call.photo, call.body) : call.body;
	return client.call(...addressOf(route, call), body, headers);
}
