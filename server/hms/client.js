import { setTimeout as sleep } from "node:timers/promises";
import { HmsError } from "./errors.js";

const DEFAULT_PAUSE_SECONDS = 60;
const LONGEST_PAUSE_SECONDS = 3600;

const CODE_OF_STATUS = {
	401: "hms_credentials_refused",
	403: "hms_credentials_refused",
	408: "hms_unreachable",
	429: "hms_rate_limited",
};

/** Gives a function that waits until one more call fits in the sliding window. */
function createPacer({ calls, perMs }) {
	const starts = [];
	return async () => {
		const now = performance.now();
		const start = starts.length < calls ? now : Math.max(now, starts.shift() + perMs);
		starts.push(start);
		if (start > now) await sleep(start - now);
	};
}

/** Retry-After holds either seconds or a date. */
function pauseAskedBy(header) {
	const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
	return Number.isNaN(seconds) ? DEFAULT_PAUSE_SECONDS : Math.min(Math.max(seconds, 1), LONGEST_PAUSE_SECONDS);
}

/** The JSON in a text, or the text itself if it holds none. */
export function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch {
		return text;
	}
}

function encodeBody({ json, form }) {
	if (json) return { body: JSON.stringify(json), type: { "content-type": "application/json" } };
	if (form) {
		return { body: String(new URLSearchParams(form)), type: { "content-type": "application/x-www-form-urlencoded" } };
	}
	return {};
}

/**
 * JSON calls for one hotel's account, within its provider's rate limit. Every failure is an HmsError, with `secrets`
 * blanked out, since a provider's error may quote the request.
 */
export function createClient(transport, { rateLimit, reasonIn = () => undefined }, secrets) {
	const waitForTurn = createPacer(rateLimit);
	const hidden = new Set();

	function hide(secret) {
		hidden.add(secret).add(encodeURIComponent(secret));
		return secret;
	}
	secrets.forEach(hide);

	function failure(code, detail, options) {
		const shown = [...hidden].reduce((text, secret) => text.replaceAll(secret, "•••"), String(detail ?? ""));
		return new HmsError(code, shown, options);
	}

	/** Gives the reply's body, checked by the zod schema `reply`. `codes` gives a status another meaning. */
	async function call({ method = "GET", url, query = {}, headers, reply, codes, ...content }) {
		const { body, type } = encodeBody(content);
		const target = new URL(url);
		target.search = new URLSearchParams(query);
		await waitForTurn();
		const answer = await transport.send({
			method,
			url: target,
			headers: { accept: "application/json", ...type, ...headers },
			body,
		});

		const { status } = answer;
		const data = answer.text ? parseJson(answer.text) : undefined;
		if (status >= 300) {
			const code = codes?.[status] ?? CODE_OF_STATUS[status] ?? (status >= 500 ? "hms_unreachable" : "hms_refused");
			const retryAfterSeconds = status === 429 ? pauseAskedBy(answer.headers["retry-after"]) : undefined;
			throw failure(code, [`HTTP ${status}`, reasonIn(data ?? {})].filter(Boolean).join(": "), { retryAfterSeconds });
		}
		return reply ? check(reply, data) : data;
	}

	function check(schema, data) {
		const result = schema.safeParse(data);
		if (!result.success) throw failure("hms_bad_reply", result.error.issues[0].path.join("."));
		return result.data;
	}

	return { call, check, failure, hide };
}
