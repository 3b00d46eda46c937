/**
 * Stateful stand-ins for the five hotel management systems, on loopback. They are written from the providers'
 * documents, and `npm run check:hms` holds them to the providers' OpenAPI files.
 */
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { apaleo } from "./apaleo.js";
import { cloudbeds } from "./cloudbeds.js";
import { createHotel } from "./hotel.js";
import { mews } from "./mews.js";
import { opera } from "./opera.js";
import { rms } from "./rms.js";

const PROTOCOLS = { opera, mews, cloudbeds, apaleo, rms };

export const roomNumbers = (count) => Array.from({ length: count }, (_, index) => String(101 + index));

async function readCall(request) {
	const { method, headers } = request;
	const { pathname, searchParams } = new URL(request.url, "http://mock");
	const raw = await text(request);
	const isJson = headers["content-type"]?.startsWith("application/json");
	const basic = /^Basic (.*)/.exec(headers.authorization ?? "")?.[1];
	return {
		method,
		host: headers["x-forwarded-host"],
		path: pathname,
		query: Object.fromEntries(searchParams),
		headers,
		body: raw ? (isJson ? JSON.parse(raw) : Object.fromEntries(new URLSearchParams(raw))) : undefined,
		login: basic && atob(basic),
	};
}

/** Routes are keyed as "GET /areas/:id". Gives the handler and the path's parameters. */
function findRoute(routes = {}, { method, path }) {
	for (const [pattern, handler] of Object.entries(routes)) {
		const match = new RegExp(`^${pattern.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(`${method} ${path}`);
		if (match) return { handler, params: match.groups };
	}
}

/** `open` routes need no sign-in. Any other is served only if the protocol's `admits` passes the call. */
function answer(protocol, call, hotel) {
	const open = findRoute(protocol.open, call);
	const route = open ?? findRoute(protocol.routes, call);
	if (!route) return { status: 404 };
	if (!open && !(hotel && protocol.admits(call, hotel))) return protocol.refusal ?? { status: 401 };
	return route.handler({ ...call, params: route.params }, hotel);
}

/** One server for all five, told apart by the host that a call was meant for. Give its `url` as HMS_MOCK_URL. */
export async function startMock({ onExchange } = {}) {
	const hotels = [];

	async function serve(request, response) {
		const call = await readCall(request);
		const provider = Object.keys(PROTOCOLS).find((name) => PROTOCOLS[name].hosts.includes(call.host));
		const written = JSON.stringify(call);
		const hotel = hotels.find(({ key }) => written.includes(key));
		hotel?.calls.push(call);

		const normal = () => (provider ? answer(PROTOCOLS[provider], call, hotel) : { status: 502 });
		const reply = { status: 200, ...(await (hotel?.intercept?.(call, normal) ?? normal())) };
		onExchange?.({ provider, call, reply });
		if (reply.hangUp) return response.destroy();
		response.writeHead(reply.status, { "content-type": "application/json", ...reply.headers });
		response.end(JSON.stringify(reply.body));
	}

	const server = createServer(serve).listen(0, "127.0.0.1");
	await once(server, "listening");

	return {
		url: `http://127.0.0.1:${server.address().port}`,
		/** `settings` replaces some of the hotel's credentials. */
		addHotel(provider, options) {
			hotels.unshift(createHotel(PROTOCOLS[provider], options));
			return hotels[0];
		},
		close() {
			server.closeAllConnections();
			return once(server.close(), "close");
		},
	};
}
