import { z } from "zod";
import { requiredText } from "@rules/fields";

const LOCAL_HOST = /^(localhost|[^/:]+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:|\/|$)/i;

/**
 * The server's base URL from what a person typed or pasted, or null. An address copied from the web app works too.
 * With no scheme, only a host on the local network gets plain HTTP.
 */
export function parseServerAddress(typed) {
	const text = typed.trim();
	const withScheme = text.includes("://") ? text : `${LOCAL_HOST.test(text) ? "http" : "https"}://${text}`;
	try {
		const url = new URL(withScheme);
		if (!/^https?:$/.test(url.protocol) || url.username || /\s/.test(text)) return null;
		return url.origin + url.pathname.replace(/\/app(\/.*)?$|\/+$/, "");
	} catch {
		return null;
	}
}

export const serverAddress = requiredText(300).transform(parseServerAddress).pipe(z.string("invalid_server"));
