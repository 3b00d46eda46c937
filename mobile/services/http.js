const TIMEOUT_MS = 15_000;

/**
 * A failed call. `code` is one of rules/errors.js, or of CLIENT_ERRORS when there was no usable reply.
 * The rest of the server's reply (`fields`, `hint`) and its `status` are properties too.
 */
export class ApiError extends Error {
	constructor(code, details) {
		super(code);
		Object.assign(this, details, { code });
	}
}

export const CLIENT_ERRORS = ["unreachable", "timeout", "wrong_server", "cancelled"];

/** Whether our server gave no answer, so that the same call may work later. */
export const isUnanswered = (error) => CLIENT_ERRORS.includes(error?.code) && error.code !== "cancelled";

/** What a proxy answers when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

function queryString(query = {}) {
	const given = Object.entries(query).filter(([, value]) => ![undefined, null, ""].includes(value));
	return given.length ? `?${new URLSearchParams(given)}` : "";
}

async function readReply(response, as) {
	if (response.ok && as === "blob") return response.blob();
	const text = await response.text();
	if (response.ok && !text) return null;

	let reply;
	try {
		reply = JSON.parse(text);
	} catch {
		// Left undefined: every reply of our server is JSON.
	}
	const { status } = response;
	if (response.ok && reply) return reply;
	if (typeof reply?.code === "string") throw new ApiError(reply.code, { ...reply, status });
	if (status === 413) throw new ApiError("too_large", { status });
	throw new ApiError(GATEWAY_STATUSES.includes(status) ? "unreachable" : "wrong_server", { status });
}

/** One HTTP call to a given server. Apart from signing in, the app calls `request`, which adds the session. */
export async function send(
	{ server, token },
	method,
	path,
	{ query, body, key, signal, timeout = TIMEOUT_MS, as } = {},
) {
	if (signal?.aborted) throw new ApiError("cancelled");
	const controller = new AbortController();
	const abort = () => controller.abort();
	const timer = setTimeout(abort, timeout);
	signal?.addEventListener("abort", abort);

	const json = body !== undefined && !(body instanceof FormData);
	try {
		const response = await fetch(server + path + queryString(query), {
			method,
			headers: {
				...(token && { Authorization: `Bearer ${token}` }),
				...(key && { "Idempotency-Key": key }),
				...(json && { "Content-Type": "application/json" }),
			},
			body: json ? JSON.stringify(body) : body,
			signal: controller.signal,
		});
		return await readReply(response, as);
	} catch (error) {
		if (error instanceof ApiError) throw error;
		if (signal?.aborted) throw new ApiError("cancelled");
		throw new ApiError(controller.signal.aborted ? "timeout" : "unreachable");
	} finally {
		clearTimeout(timer);
		signal?.removeEventListener("abort", abort);
	}
}

/** Resolves if a Hotel Ops server answers at this address, so that no password goes to anything else. */
export async function checkServer(server, timeout) {
	const health = await send({ server }, "GET", "/health", { timeout }).catch((error) => {
		throw error.status < 500 ? new ApiError("wrong_server") : error;
	});
	if (health?.app !== "hotel-ops") throw new ApiError("wrong_server");
}
