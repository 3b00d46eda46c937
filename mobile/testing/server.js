/**
 * A stand-in for the API, behind `fetch`. It shows that the phone's screens handle success, refusal and failure;
 * the browser tests in e2e/ show that the calls suit the real server.
 */
export const ADDRESS = "https://ops.example.com";

export const PROPERTY = { id: "harbour", org_id: "group", name: "Harbour Inn", time_zone: "Europe/Paris" };

export const READING = {
	manufacturer: "Lochinvar",
	model: "KBN285",
	serial: "H1234567",
	specs: { btu: "285000" },
	confidence: 0.86,
};

/** `routes` maps "METHOD /path" to a handler, which a test may replace. */
export const server = {};

/** For a handler: answers with an error of the API. */
export const refusal = (status, code, more) => new Response(JSON.stringify({ code, ...more }), { status });

/** For a handler: the network fails. */
export function unreachable() {
	throw new TypeError("Network request failed");
}

/** For a handler: no answer ever comes. */
export const silence = () => new Promise(() => {});

/** Lets the next call to a route do its work, and then loses the reply. */
export function loseNextReply(route) {
	const handler = server.routes[route];
	server.routes[route] = (call) => {
		server.routes[route] = handler;
		handler(call);
		unreachable();
	};
}

function createOnce(records, key, fields) {
	if (!records.some((record) => record.key === key)) records.push({ id: `id-${key}`, key, ...fields });
	return records.find((record) => record.key === key);
}

const byId = (records, id) => records.find((record) => record.id === id);
const assetById = (id) => byId(server.assets, id);
const listOf = (items) => ({ items, next_cursor: null });
const emptyList = () => listOf([]);

const withPhotos = (record) => ({
	...record,
	photo_ids: server.photos.filter((photo) => photo.record_id === record.id).map(({ id }) => id),
});

const TRANSITIONS = [
	{ from: "turning", to: "inspection", roles: ["manager", "housekeeper"] },
	{ from: "inspection", to: "ready", roles: ["manager", "inspector"] },
	{ from: "inspection", to: "turning", roles: ["inspector"], needs_note: true },
];

/** Gives the hotel a room, and returns it. */
export function addRoom(number, fields) {
	const status_changed_at = new Date().toISOString();
	const known = { floor: 1, status: "turning", assigned_to: null, version: 1, revision: 1, status_changed_at };
	server.rooms.push({ id: `id-${number}`, property_id: PROPERTY.id, number, ...known, ...fields });
	return server.rooms.at(-1);
}

function moveRoom({ id, key, body }) {
	const room = byId(server.rooms, id);
	if (server.moves.some((move) => move.key === key)) return room;
	if (body.version !== room.version) return refusal(409, "stale_version");
	createOnce(server.moves, key, body);
	return Object.assign(room, { status: body.to, version: room.version + 1, revision: room.revision + 1 });
}

const ROUTES = {
	"GET /health": () => ({ app: "hotel-ops" }),
	"POST /auth/login": ({ body }) =>
		body.password === "right password" ? { token: body.email } : refusal(401, "wrong_password"),
	"POST /auth/logout": () => ({}),
	"GET /me": ({ token }) => ({
		id: token,
		email: token,
		name: "Sam",
		members: [{ id: "me", org_id: "group", organisation_name: "Harbour Group", role: server.role, push_enabled: true }],
	}),
	"GET /properties": () => listOf([PROPERTY]),
	"GET /alerts/unread": () => ({ count: 0 }),
	"POST /device-tokens": () => ({}),
	"GET /colleagues": emptyList,
	"GET /rooms": () => listOf(server.rooms),
	"GET /room-transitions": () => listOf(TRANSITIONS),
	"GET /rooms/:id/events": emptyList,
	"GET /rooms/:id/open-orders": emptyList,
	"POST /rooms/:id/transition": moveRoom,
	"GET /work-orders": () => listOf(server.orders.map(withPhotos)),
	"POST /work-orders": ({ key, body }) =>
		withPhotos(createOnce(server.orders, key, { status: "open", created_at: new Date().toISOString(), ...body })),
	"GET /work-orders/:id": ({ id }) => withPhotos(byId(server.orders, id)),
	"GET /work-orders/:id/comments": emptyList,
	"GET /pm-schedules": emptyList,
	"GET /assets/:id/readings": emptyList,
	"POST /assets/scan": () => READING,
	"GET /assets": ({ query }) =>
		listOf(server.assets.filter(({ serial }) => !query.serial || serial === query.serial).map(withPhotos)),
	"POST /assets": ({ key, body }) => withPhotos(createOnce(server.assets, key, body)),
	"GET /assets/:id": ({ id }) => withPhotos(assetById(id)),
	"PATCH /assets/:id": ({ id, body }) => withPhotos(Object.assign(assetById(id), body)),
	"POST /photos": ({ key, body }) =>
		createOnce(server.photos, key, { record_id: body.getAll("asset_id")[0] ?? body.getAll("work_order_id")[0] }),
};

async function answer(url, { method, headers, body, signal }) {
	const { pathname, searchParams } = new URL(url);
	const id = pathname.match(/id-\w+|[\da-f-]{36}/)?.[0];
	const call = {
		route: `${method} ${pathname.replace(id, ":id")}`,
		id,
		signal,
		query: Object.fromEntries(searchParams),
		token: headers.Authorization?.replace("Bearer ", ""),
		key: headers["Idempotency-Key"],
		body: typeof body === "string" ? JSON.parse(body) : body,
	};
	server.calls.push(call);
	if (server.down) unreachable();

	const aborted = new Promise((_, reject) => signal.addEventListener("abort", () => reject(new Error("Aborted"))));
	const reply = await Promise.race([server.routes[call.route](call), aborted]);
	return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
}

export const callsTo = (route) => server.calls.filter((call) => call.route === route);

export function resetServer() {
	Object.assign(server, { routes: { ...ROUTES }, calls: [], role: "technician", down: false });
	Object.assign(server, { rooms: [], moves: [], orders: [], assets: [], photos: [] });
	global.fetch = answer;
}
