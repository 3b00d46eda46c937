import { subscribe } from "node:diagnostics_channel";
import { expect, test } from "vitest";
import { ROLES } from "../rules/accounts.js";
import { useMockedServer } from "./testing/hms/use-mock.js";
import { operationsOf, SAMPLE_CALLS, sendCall } from "./testing/sample-calls.js";
import { sampleHotel } from "./testing/sample-hotel.js";

const OK = "ok";
const each = (names, outcome) => Object.fromEntries(names.map((name) => [name, outcome]));

/**
 * What each caller gets. The `neighbour` manages another property of the organisation, and the `stranger` is an Admin
 * of another organisation. A role that is refused gets 403, or 404 if the record is hidden from it.
 */
const only = (roles, { hiddenFrom = [] } = {}) => ({
	...each(ROLES, 403),
	...each(hiddenFrom, 404),
	...each(["admin", ...roles], OK),
	neighbour: 404,
	stranger: 404,
	anonymous: 401,
});

const FLOOR_STAFF = ["inspector", "housekeeper"];
const STAFF = only(ROLES);
const SIGNED_IN = { ...STAFF, neighbour: OK, stranger: OK };
const ANYONE = { ...SIGNED_IN, anonymous: OK };
const MAINTAINERS = only(["manager", "technician"]);
const ORGANISATION_ADMINS = { ...only([]), neighbour: 403 };

const ABOUT_AN_ORDER = [
	"GET /work-orders/{id}",
	"PATCH /work-orders/{id}",
	"GET /work-orders/{id}/comments",
	"POST /work-orders/{id}/comments",
	"POST /photos",
	"GET /photos/{id}",
];

/** Who may call what. Where a work order or an alert is involved, it is the caller's own. */
const PERMISSIONS = {
	...each(["GET /health", "POST /auth/signup", "POST /auth/login", "POST /auth/magic-link"], ANYONE),
	...each(["POST /auth/magic-link/preview", "POST /auth/magic-link/accept"], ANYONE),
	...each(["POST /auth/invite/preview", "POST /auth/invite/accept"], ANYONE),

	// One's own account, and what is the same for everyone
	...each(["GET /me", "PATCH /me", "DELETE /me", "PUT /me/password", "POST /auth/logout"], SIGNED_IN),
	...each(["GET /alerts", "GET /alerts/unread", "POST /alerts/read", "GET /sms-messages"], SIGNED_IN),
	...each(["POST /device-tokens", "DELETE /device-tokens", "POST /organisations", "GET /properties"], SIGNED_IN),
	...each(["GET /time-zones", "GET /room-transitions", "POST /photos/preview"], SIGNED_IN),
	"POST /alerts/{id}/read": STAFF,

	// Properties, the team and notification rules
	"GET /colleagues": STAFF,
	"POST /properties": ORGANISATION_ADMINS,
	"PATCH /properties/{id}": only([]),
	...each(["GET /members", "PATCH /members/{id}", "DELETE /members/{id}"], ORGANISATION_ADMINS),
	...each(["GET /invites", "POST /invites"], ORGANISATION_ADMINS),
	"DELETE /invites/{id}": only([], { hiddenFrom: ROLES }),
	...each(
		["GET /notification-rules", "POST /notification-rules", "PATCH /notification-rules/{id}"],
		ORGANISATION_ADMINS,
	),

	// Rooms. The move is from Turning to Inspection; features/rooms/moves.test.js has the others.
	...each(["GET /rooms", "GET /rooms/{id}", "GET /rooms/{id}/events"], STAFF),
	...each(["POST /rooms", "POST /rooms/range", "PATCH /rooms/{id}", "DELETE /rooms/{id}"], only(["manager"])),
	"POST /rooms/{id}/transition": only(["manager", "housekeeper"]),
	"GET /rooms/{id}/open-orders": only(["manager", ...FLOOR_STAFF]),

	// Work orders
	...each(["GET /work-orders", "POST /work-orders", ...ABOUT_AN_ORDER], STAFF),

	// Assets and readings. A scan needs no property.
	"GET /assets": STAFF,
	"POST /assets/scan": { ...MAINTAINERS, neighbour: OK, stranger: OK },
	...each(["POST /assets", "GET /assets/{id}/readings", "POST /assets/{id}/readings"], MAINTAINERS),
	...each(["GET /assets/{id}", "PATCH /assets/{id}"], only(["manager", "technician"], { hiddenFrom: FLOOR_STAFF })),
	"POST /assets/{id}/readings/{reading_id}/void": only(["manager"]),

	// PM schedules and reports
	"GET /pm-schedules": MAINTAINERS,
	"GET /pm-schedules/{id}": only(["manager", "technician"], { hiddenFrom: FLOOR_STAFF }),
	"PATCH /pm-schedules/{id}": only(["manager"], { hiddenFrom: FLOOR_STAFF }),
	...each(["POST /pm-schedules", "POST /pm-schedules/run", "GET /reports"], only(["manager"])),

	// Integrations. No sign-in stands in for a webhook's secret.
	...each(["GET /integrations", "POST /integrations", "POST /integrations/test"], only([])),
	...each(["GET /integrations/{id}", "PATCH /integrations/{id}", "DELETE /integrations/{id}"], only([])),
	...each(["POST /integrations/{id}/sync", "POST /integrations/{id}/retry"], only([])),
	...each(["GET /integrations/{id}/writes", "GET /integrations/{id}/conflicts"], only([])),
	...each(["GET /integrations/{id}/rooms", "PATCH /integrations/{id}/rooms"], only([])),
	"POST /integrations/{id}/preview": only([]),
	"POST /webhooks/hms/{addressee}/{secret}": each(Object.keys(ANYONE), 404),
};

/** These serve the web app, the document itself and browsers' preflight requests, and hold no hotel's data. */
const OUTSIDE_THE_API = ["GET /", "GET /app/*", "GET /openapi.json", "OPTIONS *"];

const registered = new Set();
subscribe("fastify.initialization", ({ fastify }) =>
	fastify.addHook("onRoute", ({ method, url }) => {
		const methods = [method].flat().filter((name) => name !== "HEAD");
		for (const name of methods) registered.add(`${name} ${url.replace(/:(\w+)/g, "{$1}")}`);
	}),
);

const { server, mock } = await useMockedServer();

async function outsidersOf({ admin }) {
	const annex = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
	const elsewhere = (await server.openHotel()).property;
	return { neighbour: await server.hire(annex, "manager"), stranger: await server.hire(elsewhere, "admin") };
}

/** What each caller gets from a route at a new hotel. `ownerFor(member)` is whose order or alert a member asks about. */
async function outcomesOf(route, ownerFor) {
	const hotel = await sampleHotel(server, mock);
	const outcomes = {};
	async function attempt(name, caller, owner) {
		const { status } = await sendCall(caller, route, await SAMPLE_CALLS[route](hotel.recordsFor(owner)));
		outcomes[name] = status < 300 ? OK : status;
	}
	const outsiders = { ...(await outsidersOf(hotel)), anonymous: server.anonymous };
	for (const [name, caller] of Object.entries(outsiders)) await attempt(name, caller);
	for (const role of ROLES) {
		const member = await server.hire(hotel.property, role);
		await attempt(role, member, ownerFor(member));
	}
	return outcomes;
}

test("every route is in the OpenAPI document, in the table and among the sample calls", async () => {
	const documented = Object.keys(await operationsOf(server)).sort();
	expect([...registered].sort()).toEqual([...documented, ...OUTSIDE_THE_API].sort());
	expect(Object.keys(PERMISSIONS).sort()).toEqual(documented);
	expect(Object.keys(SAMPLE_CALLS).sort()).toEqual(documented);
});

test.each(Object.keys(PERMISSIONS))("%s", async (route) => {
	expect(await outcomesOf(route, (member) => member)).toEqual(PERMISSIONS[route]);
});

test.each(ABOUT_AN_ORDER)("%s, about someone else's work order", async (route) => {
	expect(await outcomesOf(route, () => undefined)).toEqual(only(["manager"], { hiddenFrom: ROLES }));
});

test("nobody can mark someone else's alert", async () => {
	expect(await outcomesOf("POST /alerts/{id}/read", () => undefined)).toEqual({ ...STAFF, ...each(ROLES, 404) });
});

test("a list that names no property shows each caller only what they may see", async () => {
	const hotel = await sampleHotel(server, mock);
	const callers = await outsidersOf(hotel);
	for (const role of ROLES) callers[role] = await server.hire(hotel.property, role);
	const records = hotel.recordsFor();
	const secrets = { property: records.property_id, "colleague's address": records.email };
	for (const kind of ["room", "asset", "order", "schedule", "invite", "integration"]) {
		secrets[kind] = (await records[kind]()).id;
	}

	const lists = Object.keys(PERMISSIONS).filter((route) => /^GET [^{]+$/.test(route));
	const seen = {};
	for (const [name, caller] of Object.entries(callers)) {
		const replies = JSON.stringify(await Promise.all(lists.map((route) => sendCall(caller, route, {}))));
		seen[name] = Object.keys(secrets).filter((kind) => replies.includes(secrets[kind]));
	}

	const everyones = ["property", "room", "asset"];
	expect(seen).toEqual({
		admin: Object.keys(secrets),
		manager: [...everyones, "order", "schedule"],
		technician: [...everyones, "schedule"],
		...each(FLOOR_STAFF, everyones),
		neighbour: [],
		stranger: [],
	});
});
