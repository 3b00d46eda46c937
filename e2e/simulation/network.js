const apiError = (status, code) => Response.json({ code, message: code }, { status });

function lose() {
	throw new TypeError("Network request failed");
}

/** What can happen to a call, given the function that delivers it. */
const FAULTS = {
	droppedRequest: lose,
	droppedReply: (deliver) => deliver().then(lose),
	gatewayTimeout: (deliver) => deliver().then(() => new Response("<h1>Timeout</h1>", { status: 504 })),
	serverError: () => apiError(500, "server_error"),
	rateLimit: () => apiError(429, "too_many_requests"),
	portalPage: () => new Response("<h1>Accept the terms</h1>"),
	portalRefusal: () => new Response("<h1>Sign in to the Wi-Fi</h1>", { status: 403 }),
	portalBlank: () => new Response(""),
};

const LIKELY = [...Object.keys(FAULTS), "droppedRequest", "droppedReply", "droppedReply"];

/**
 * Bad Wi-Fi between one token's holder and the server, as a `fetch`. `faultShare` of its calls go wrong, and all do
 * while it is `down`. `count(name)` hears of each fault.
 */
export function createNetwork({ token, random, count, realFetch }) {
	const underWay = new Set();
	const network = {
		down: false,
		faultShare: 0.4,
		/** Resolves when the server has answered every call that reached it. */
		quiet: () => Promise.allSettled(underWay),
		async fetch(url, options) {
			if (options.headers.Authorization !== `Bearer ${token}`) return realFetch(url, options);
			if (network.down) lose();
			function deliver() {
				const reply = realFetch(url, options);
				underWay.add(reply);
				return reply;
			}
			if (!random.chance(network.faultShare)) return deliver();
			const fault = random.pick(LIKELY);
			count(fault);
			return FAULTS[fault](deliver);
		},
	};
	return network;
}
