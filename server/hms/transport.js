import dns from "node:dns";
import { Agent, request } from "undici";
import { isPublicHttps, publicOnly } from "./address-guard.js";
import { HmsError } from "./errors.js";

const LARGEST_REPLY_BYTES = 32 * 1024 * 1024;

/**
 * The only way out to hotel systems: public HTTPS, with no redirect followed, since credentials would go with it.
 * With `mockUrl`, every call goes there in place of the provider, and names the host that it was meant for.
 */
export function createTransport({ mockUrl, lookup = dns.lookup, timeoutMs = 20_000 } = {}) {
	const dispatcher = new Agent({
		maxResponseSize: LARGEST_REPLY_BYTES,
		connect: mockUrl ? {} : { lookup: publicOnly(lookup) },
	});

	return {
		/** Gives `{ status, headers, text }` whatever the status. */
		async send({ method, url, headers, body }) {
			if (!isPublicHttps(url)) throw new HmsError("hms_address_not_public");
			const signal = AbortSignal.timeout(timeoutMs);
			try {
				const reply = await request(mockUrl ? mockUrl + url.pathname + url.search : url, {
					method,
					headers: mockUrl ? { ...headers, "x-forwarded-host": url.host } : headers,
					body,
					dispatcher,
					signal,
				});
				return { status: reply.statusCode, headers: reply.headers, text: await reply.body.text() };
			} catch (error) {
				if (error instanceof HmsError) throw error;
				throw new HmsError("hms_unreachable", signal.aborted ? "ETIMEDOUT" : error.code);
			}
		},
		/** Also cuts off the calls under way. */
		close: () => dispatcher.destroy(),
	};
}
