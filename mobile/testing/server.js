/**
 * A stand-in for the API, behind `fetch`. It shows that the phone's screens handle success, refusal and failure;
 * the browser tests in e2e/ show that the calls suit the real server.
 */
export const ADDRESS = "https://ops.example.com";

export const PROPERTY = { id: "harbour", org_id: "group", name: "Harbour Inn" };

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

const assetById = (id) => server.assets.find((asset) => asset.id === id);

const withPhotos = (asset) => ({
	...asset,
	photo_ids: server.photos.filter((photo) => photo.asset_id === asset.id).map(({ id }) => id),
});

const ROUTES = {
	"GET /health": () => ({ app: "hotel-ops" }),
	"POST /auth/login": ({ body }) =>
		body.password === "right password" ? { token: body.email } : refusal(401, "wrong_password"),
	"POST /auth/logout": () => ({}),
	"GET /me": ({ token }) => ({
		id: token,
		email: token,
		name: "Sam",
		members: [{ org_id: "group", organisation_name: "Harbour Group", role: server.role, push_enabled: true }],
	}),
	"GET /properties": () => ({ items: [PROPERTY], next_cursor: null }),
	"GET /rooms": () => ({ items: [], next_cursor: null }),
	"GET /room-transitions": () => ({ items: [], next_cursor: null }),
	"GET /alerts/unread": () => ({ count: 0 }),
	"POST /device-tokens": () => ({}),
	"GET /work-orders": () => ({ items: [], next_cursor: null }),
	"POST /assets/scan": () => READING,
	"GET /assets": ({ query }) => ({
		items: server.assets.filter(({ serial }) => !query.serial || serial === query.serial).map(withPhotos),
		next_cursor: null,
	}),
	"POST /assets": ({ key, body }) => withPhotos(createOnce(server.assets, key, body)),
	"GET /assets/:id": ({ id }) => withPhotos(assetById(id)),
	"PATCH /assets/:id": ({ id, body }) => withPhotos(Object.assign(assetById(id), body)),
	"GET /assets/:id/readings": () => ({ items: [], next_cursor: null }),
	"GET /pm-schedules": () => ({ items: [], next_cursor: null }),
	"POST /photos": ({ key, body }) => createOnce(server.photos, key, { asset_id: body.getAll("asset_id")[0] }),
};

async function answer(url, { method, headers, body, signal }) {
	const { pathname, searchParams } = new URL(url);
	const id = pathname.match(/id-\w+/)?.[0];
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
	Object.assign(server, { routes: { ...ROUTES }, calls: [], assets: [], photos: [], role: "technician", down: false });
	global.fetch = answer;
}
