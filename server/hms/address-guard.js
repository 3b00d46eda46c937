/** Keeps an address that an Admin typed from reaching the server's own network. */
import ipaddr from "ipaddr.js";
import { HmsError } from "./errors.js";

const LOCAL_NAME = /^[^.]*\.?$|\.(localhost|local|internal|lan|home\.arpa)\.?$/;
const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

function isPublicAddress(text) {
	const address = ipaddr.process(text);
	return address.range() === "unicast" && (address.kind() === "ipv4" || address.match(GLOBAL_IPV6));
}

/** What can be told without a name lookup. */
export function isPublicHttps(address) {
	const { protocol, hostname, username, password } = new URL(address);
	const host = hostname.replace(/^\[|\]$/g, "");
	if (protocol !== "https:" || username || password) return false;
	return ipaddr.isValid(host) ? isPublicAddress(host) : !LOCAL_NAME.test(host);
}

/**
 * Wraps `dns.lookup` to refuse a name that has any private address. The socket connects to the very answer that was
 * checked, so a name cannot change between the check and the connection.
 */
export const publicOnly = (lookup) => (hostname, options, done) =>
	lookup(hostname, { ...options, all: true }, (error, answers) => {
		if (error) return done(error);
		if (!answers.every(({ address }) => isPublicAddress(address))) return done(new HmsError("hms_address_not_public"));
		return options.all ? done(null, answers) : done(null, answers[0].address, answers[0].family);
	});
