import { expect, test } from "vitest";
import { OUTAGE, useMockedServer } from "./testing/hms/use-mock.js";
import { SAMPLE_CALLS, sendCall } from "./testing/sample-calls.js";
import { sampleHotel } from "./testing/sample-hotel.js";

const { server, mock, connect } = await useMockedServer();

const KEY = { "idempotency-key": "once" };

const TAKE_NO_KEY = [
	/^GET /,
	// Their replies hold tokens, which are never stored.
	/^POST \/(auth\/|invites)/,
	// These change nothing.
	/\/(scan|preview|test)$|\/webhooks\//,
	// The keys go with the account.
	/^DELETE \/me$/,
];

const WRITES = Object.keys(SAMPLE_CALLS).filter((route) => !TAKE_NO_KEY.some((pattern) => pattern.test(route)));

const gist = ({ status, body }) => ({ status, ids: (body.items ?? [body]).map((record) => record.id) });

test.each(WRITES)("%s answers a repeat with the same record, and keeps its key", async (route) => {
	const hotel = await sampleHotel(server, mock);
	const caller = await server.hire(hotel.property, "admin");
	const call = await SAMPLE_CALLS[route](hotel.recordsFor(caller));

	const first = await sendCall(caller, route, call, KEY);
	expect(first.status).toBeLessThan(300);
	expect(gist(await sendCall(caller, route, call, KEY))).toEqual(gist(first));

	const another = route === "PATCH /me" ? "POST /alerts/read" : "PATCH /me";
	expect((await sendCall(caller, another, SAMPLE_CALLS[another](), KEY)).body.code).toBe("idempotency_key_reused");
});

test("a repeat needs no answer from the hotel system", async () => {
	const { admin, path, hotel, settle } = await connect("apaleo");
	const replace = () => admin.patch(path, { credentials: hotel.credentials }, KEY);
	const { credentials_ref } = await replace();
	await settle();
	hotel.intercept = OUTAGE;
	expect(await replace()).toMatchObject({ credentials_ref });
});
