import { describe, expect, test } from "vitest";
import { PROVIDER_IDS } from "../../rules/integrations.js";
import { openSecrets } from "../platform/secrets.js";
import { OUTAGE, only, startDirty, useMockedServer } from "../testing/hms/use-mock.js";

const SECRET_KEY = "a key for the webhook tests";
const PUBLIC_URL = "https://hotel-ops.test";
const { server, connect } = await useMockedServer({ PUBLIC_URL, SECRET_KEY });
const secrets = await openSecrets(SECRET_KEY);

/** The address that the provider knows. OPERA has no webhooks, but an address works for it all the same. */
async function webhookPath({ id, hotel, integration }) {
	const url = hotel.webhooks[0]?.url ?? (await integration()).webhook_url;
	return url ? url.replace(PUBLIC_URL, "") : `/webhooks/hms/${id}/${secrets.sign(`webhook:${id}`)}`;
}

describe.concurrent.each(PROVIDER_IDS)("%s", (provider) => {
	test("repeated and out-of-order webhooks leave the room as the provider has it", async () => {
		const synced = await connect(provider);
		const { hotel, settle, room } = synced;
		const path = await webhookPath(synced);
		const { version } = await room("101");
		hotel.change("101", { condition: "dirty" });
		const earlier = hotel.delivery("101");
		hotel.change("101", { condition: "cleaned" });
		const later = hotel.delivery("101");

		for (const delivery of [later, earlier, later]) {
			await server.anonymous.post(path, delivery);
			await settle();
		}
		expect(await room("101")).toMatchObject({ status: "inspection", version: version + 1 });
	});

	test("a webhook with a wrong secret is refused, and causes no call", async () => {
		const synced = await connect(provider);
		const { hotel, settle } = synced;
		const path = await webhookPath(synced);
		const calls = hotel.calls.length;
		for (const wrong of [`${path}x`, path.replace(/[^/]+$/, "guess"), path.replace(/\/[^/]+$/, "")]) {
			expect((await server.anonymous.call("POST", wrong, hotel.delivery("101"))).status).toBe(404);
		}
		await settle();
		expect(hotel.calls).toHaveLength(calls);
	});
});

test.each([
	["cloudbeds", 2],
	["apaleo", 1],
	["rms", 7],
])("%s is subscribed to once, and a disconnection removes only our subscriptions", async (provider, count) => {
	const prepare = (hotel) => hotel.addWebhook({ url: "https://another-product.test/hook" });
	const { hotel, admin, path, poll, integration } = await connect(provider, { prepare });
	await poll();
	expect([hotel.webhooks.length, (await integration()).subscribed]).toEqual([count + 1, true]);

	await admin.delete(path);
	expect(hotel.webhooks).toMatchObject([{ url: "https://another-product.test/hook" }]);
});

test.each(["cloudbeds", "apaleo"])("the time in %s's webhook decides a conflict", async (provider) => {
	const synced = await connect(provider, { prepare: startDirty });
	const { hotel, move, letPass, settle, statusOf, conflicts } = synced;
	await letPass("4 minutes");
	hotel.intercept = OUTAGE;
	hotel.change("101", { condition: "ready" }, Date.now() - 60_000);
	await move("101", "inspection");
	hotel.intercept = null;
	await server.anonymous.post(await webhookPath(synced), hotel.delivery("101"));
	await settle();
	expect([await statusOf("101"), (await conflicts())[0].winner]).toEqual(["inspection", "app"]);
});

test("a Mews webhook wakes only the hotel that it names", async () => {
	const [named, other] = [await connect("mews"), await connect("mews")];
	const calls = other.hotel.calls.length;
	named.hotel.checkIn("101");
	await server.anonymous.post(await webhookPath(named), named.hotel.delivery("101"));
	await Promise.all([named.settle(), other.settle()]);
	expect([await named.statusOf("101"), other.hotel.calls.length]).toEqual(["occupied", calls]);
});

test("a delivery counts whatever its body", async () => {
	const synced = await connect("cloudbeds");
	const url = server.url + (await webhookPath(synced));
	const odd = JSON.stringify({ ...synced.hotel.delivery("101"), roomId: "\0", timestamp: 1e300 });
	for (const body of [undefined, "a=1", "{", "null", odd]) {
		expect((await fetch(url, { method: "POST", body })).status).toBe(200);
	}
});

test("a failed subscription leaves the polling at work", async () => {
	const prepare = (hotel) => {
		startDirty(hotel);
		hotel.intercept = only(({ path }) => path.includes("subscriptions"), OUTAGE);
	};
	const { statusOf, integration } = await connect("apaleo", { prepare });
	expect(await statusOf("101")).toBe("turning");
	expect(await integration()).toMatchObject({ status: "connected", subscribed: false });
});
