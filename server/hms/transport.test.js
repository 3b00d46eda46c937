import { once } from "node:events";
import { createServer } from "node:net";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { startMock } from "../testing/hms/index.js";
import { openAccount } from "./adapters/index.js";
import { isPublicHttps, publicOnly } from "./address-guard.js";
import { createTransport } from "./transport.js";

const PRIVATE = [
	...["127.0.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1", "224.0.0.1"],
	...["::1", "::", "fd00::1", "fe80::1", "::ffff:10.0.0.1", "::a00:1", "64:ff9b::a00:1", "2002:a00:1::1"],
];
const PUBLIC = ["93.184.216.34", "2606:2800:220:1::1"];

/** A name lookup that gives these addresses, and asks nobody. */
const lookupOf =
	(...addresses) =>
	(_name, _options, done) =>
		done(
			null,
			addresses.map((address) => ({ address, family: address.includes(":") ? 6 : 4 })),
		);

const guarded = (...addresses) =>
	new Promise((resolve) =>
		publicOnly(lookupOf(...addresses))("gateway.test", { all: true }, (error, answers) =>
			resolve(error?.code ?? answers),
		),
	);

test.each(PRIVATE)("%s is refused, typed or as any answer of a name lookup", async (address) => {
	expect(isPublicHttps(`https://${address.includes(":") ? `[${address}]` : address}/`)).toBe(false);
	expect(await guarded(address)).toBe("hms_address_not_public");
	expect(await guarded(...PUBLIC, address)).toBe("hms_address_not_public");
});

test("public addresses pass", async () => {
	expect(await guarded(...PUBLIC)).toHaveLength(2);
	expect(isPublicHttps("https://gateway.example.com:8443")).toBe(true);
});

test.each([
	"http://gateway.example.com",
	"https://user:password@gateway.example.com",
	"https://localhost",
	"https://pms.local",
	"https://2130706433",
	"https://0x7f.1",
])("%s is not public HTTPS", (url) => expect(isPublicHttps(url)).toBe(false));

test("a name that leads to this machine gets no connection", async () => {
	let connections = 0;
	const listener = createServer((socket) => (connections++, socket.destroy())).listen(0, "127.0.0.1");
	onTestFinished(() => listener.close());
	await once(listener, "listening");

	const transport = createTransport({ lookup: lookupOf("127.0.0.1") });
	const url = new URL(`https://gateway.test:${listener.address().port}/`);
	await expect(transport.send({ method: "GET", url })).rejects.toMatchObject({ code: "hms_address_not_public" });
	expect(connections).toBe(0);
});

const mock = await startMock();
afterAll(mock.close);

function readWith(provider, intercept, options) {
	const hotel = Object.assign(mock.addHotel(provider, { numbers: ["101"] }), { intercept });
	const transport = createTransport({ mockUrl: mock.url, ...options });
	onTestFinished(transport.close);
	return { hotel, read: openAccount(transport, { provider, credentials: hotel.credentials }).readRooms() };
}

test("a redirect is not followed", async () => {
	const { hotel, read } = readWith("mews", () => ({ status: 307, headers: { location: `${mock.url}/elsewhere` } }));
	await expect(read).rejects.toMatchObject({ code: "hms_refused" });
	expect(hotel.calls).toHaveLength(1);
});

test("a provider that never answers times out", async () => {
	const { read } = readWith("mews", () => new Promise(() => {}), { timeoutMs: 50 });
	await expect(read).rejects.toMatchObject({ code: "hms_unreachable", details: { detail: "ETIMEDOUT" } });
});

test("RMS passwords go to no address outside RMS", async () => {
	const { credentials } = mock.addHotel("rms", { numbers: ["101"] });
	const paths = [];
	const send = ({ url }) => (paths.push(url.pathname), { status: 200, text: '"https://rmscloud.com.elsewhere.test"' });
	await expect(openAccount({ send }, { provider: "rms", credentials }).readRooms()).rejects.toMatchObject({
		code: "hms_bad_reply",
	});
	expect(paths).toEqual([`/clienturl/${credentials.client_id}`]);
});
