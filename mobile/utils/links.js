import { parseServerAddress } from "./serverAddress";

/** What an e-mailed link carries. A web page has its token in the fragment, and trusts only its own origin. */
export function readLink(params, pageOrigin) {
	if (pageOrigin) return { server: pageOrigin, token: new URLSearchParams(params["#"]).get("token") };
	return { server: typeof params.server === "string" ? parseServerAddress(params.server) : null, token: params.token };
}

/** The same link for the phone app, under the scheme in app.json. */
export const appLink = (screen, link) => `hotelops://${screen}?${new URLSearchParams(link)}`;
