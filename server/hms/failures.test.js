import sql from "sql-template-tag";
import { describe, expect, test } from "vitest";
import { PROVIDER_IDS } from "../../rules/integrations.js";
import { isWrite, only, OUTAGE, startDirty, useMockedServer } from "../testing/hms/use-mock.js";
import { createEngine } from "./engine.js";

const { server, connect } = await useMockedServer();

const minutesUntil = (time) => Math.round((Date.parse(time) - Date.now()) / 60_000);
const isLaterPage = ({ query, body }) => query.offset > 0 || query.pageNumber > 1 || body?.Limitation?.Cursor;

describe.concurrent.each(PROVIDER_IDS)("%s", (provider) => {
	test("several pages are all read, and a poll that fails part-way is dropped", async () => {
		const prepare = (hotel) => hotel.checkIn("1110");
		const { hotel, poll, statusOf, integration } = await connect(provider, { rooms: 1010, prepare });
		const before = await integration();
		expect([before.mapped_count, await statusOf("1110")]).toEqual([1010, "occupied"]);

		hotel.checkIn("101");
		hotel.intercept = only(isLaterPage, OUTAGE);
		await poll();
		expect([await statusOf("101"), await statusOf("1110")]).toEqual(["ready", "occupied"]);
		expect(await integration()).toMatchObject({ last_error: "hms_unreachable", last_sync_at: before.last_sync_at });

		hotel.intercept = null;
		await poll();
		expect([await statusOf("101"), (await integration()).last_error]).toEqual(["occupied", null]);
	});

	test("an empty or garbled reply is no check-out, and loses no mapping", async () => {
		const { hotel, poll, statusOf, integration } = await connect(provider, {
			prepare: (hotel) => hotel.checkIn("101"),
		});
		hotel.rooms.length = 0;
		await poll();
		expect(await integration()).toMatchObject({ last_error: "hms_no_rooms", room_count: 3, mapped_count: 3 });

		hotel.intercept = () => ({ body: "<html>Down for maintenance</html>" });
		await poll();
		expect([(await integration()).last_error, await statusOf("101")]).toEqual(["hms_bad_reply", "occupied"]);
	});

	test("an expired token is renewed, or where there is only a key, the Admin is asked for a new one", async () => {
		const { hotel, admin, path, poll, settle, statusOf, integration } = await connect(provider);
		const { signIns } = hotel;
		hotel.expireTokens();
		hotel.checkIn("101");
		if (signIns === 0) {
			const name = provider === "mews" ? "access_token" : "api_key";
			hotel.credentials[name] += "-renewed";
			await poll();
			expect(await integration()).toMatchObject({ status: "error", last_error: "hms_credentials_refused" });
			await admin.patch(path, { credentials: hotel.credentials });
			await settle();
		} else {
			await poll();
			await poll();
			expect(hotel.signIns).toBe(signIns + 1);
		}
		expect([await statusOf("101"), (await integration()).status]).toEqual(["occupied", "connected"]);
	});

	test("refused credentials stop all calls", async () => {
		const { hotel, poll, move, integration } = await connect(provider, { prepare: startDirty });
		hotel.intercept = () => ({ status: 401 });
		await poll();
		const calls = hotel.calls.length;
		await move("101", "inspection");
		await poll();
		expect([hotel.calls.length, (await integration()).needs_credentials]).toEqual([calls, true]);
	});

	test("a 429 pauses all calls for as long as it asks, and costs no attempt", async () => {
		const { hotel, move, poll, letPass, waiting } = await connect(provider, { prepare: startDirty });
		hotel.intercept = only(isWrite, () => ({ status: 429, headers: { "retry-after": "600" } }));
		await move("101", "inspection");
		hotel.intercept = null;
		const calls = hotel.calls.length;
		await letPass("5 minutes");
		await poll();
		expect([hotel.calls.length, (await waiting())[0].attempts]).toEqual([calls, 0]);

		await letPass("5 minutes");
		expect(hotel.writes).toEqual([["101", "cleaned"]]);
	});

	test("an outage is retried after 1, 5 and 15 minutes, then is an error until Retry", async () => {
		const { hotel, admin, path, move, poll, letPass, settle, waiting, integration } = await connect(provider, {
			prepare: startDirty,
		});
		hotel.intercept = OUTAGE;
		await move("101", "inspection");
		for (const minutes of [1, 5, 15]) {
			expect(minutesUntil((await waiting())[0].next_attempt_at)).toBe(minutes);
			expect(await integration()).toMatchObject({ status: "connected", last_error: "hms_unreachable" });
			await letPass(`${minutes} minutes`);
		}
		expect(await waiting()).toMatchObject([{ attempts: 4, next_attempt_at: null }]);

		hotel.intercept = null;
		await poll();
		expect(await integration()).toMatchObject({ status: "error", failed_count: 1 });
		await admin.post(`${path}/retry`);
		await settle();
		expect(hotel.writes).toEqual([["101", "cleaned"]]);
		expect(await integration()).toMatchObject({ status: "connected", last_error: null, failed_count: 0 });
	});

	test("a refused write is not taken for done, even when it arrives as a 200", async () => {
		const { hotel, move, letPass, waiting } = await connect(provider, { prepare: startDirty });
		hotel.refusesWrites = true;
		await move("101", "inspection");
		expect(await waiting()).toMatchObject([
			{ error: "hms_refused", error_detail: expect.stringContaining("Not allowed") },
		]);

		hotel.refusesWrites = false;
		await letPass("1 minute");
		expect([hotel.writes, await waiting()]).toEqual([[["101", "cleaned"]], []]);
	});
});

test.each([
	["mews", /reservations/],
	["rms", /inHouse/],
])("%s's poll is dropped if its list of guests fails", async (provider, guests) => {
	const prepare = (hotel) => hotel.change("101", { occupied: true, condition: "dirty" });
	const { hotel, poll, statusOf } = await connect(provider, { prepare });
	for (const failure of [OUTAGE, () => ({ body: {} })]) {
		hotel.intercept = only(({ path }) => guests.test(path), failure);
		await poll();
		expect(await statusOf("101")).toBe("occupied");
	}
});

/** The engine of another server process on the same database. */
const secondEngine = (secrets) =>
	createEngine({ db: server.db, config: server.app.config, secrets, log: server.app.log });

test("a second process does not sync an integration that one is syncing", async () => {
	const { id, hotel, holdRead, moveOnly, integration } = await connect("apaleo", { prepare: startDirty });
	const release = await holdRead();
	await moveOnly("101", "inspection");
	const before = [hotel.calls.length, await integration()];
	// With no key, any sync of its own would leave an error.
	await secondEngine({ open: () => null }).sync(id);
	expect([hotel.calls.length, await integration()]).toEqual(before);
	await release();
	expect(hotel.writes).toEqual([["101", "cleaned"]]);
});

test("the poll sends a write that has lost its wake-up, and outlives a dead process's lease", async () => {
	const { id, hotel, moveOnly } = await connect("apaleo", { prepare: startDirty });
	const leaseFor = (interval) =>
		server.db.owner.query(sql`
			update integrations set lease = gen_random_uuid(), lease_until = now() + ${interval}::interval where id = ${id}`);
	await leaseFor("1 hour");
	await moveOnly("101", "inspection");
	await server.db.owner.query(sql`delete from pgboss.job where data ->> 'id' = ${id}`);
	await leaseFor("1 second");

	await server.db.owner.query("select enqueue('hms-poll')");
	await expect.poll(() => hotel.writes, { timeout: 90_000 }).toEqual([["101", "cleaned"]]);
});

test("a poll of 2,000 unchanged rooms writes no room and sends no alert", async () => {
	const { property, admin, poll, integration } = await connect("apaleo", { rooms: 2000, prepare: startDirty });
	// A row's xmin changes with every write to it.
	const snapshot = async () => ({
		alerts: (await admin.get("/alerts")).items,
		...(await server.db.owner.one(sql`
			select
				array(select xmin::text from rooms where property_id = ${property.id} order by id) as rooms,
				array(select xmin::text from hms_rooms where property_id = ${property.id} order by external_id) as states,
				(select count(*) from room_status_events where property_id = ${property.id}) as events`)),
	});
	const [before, { last_sync_at }] = [await snapshot(), await integration()];
	await poll();
	expect((await integration()).last_sync_at > last_sync_at).toBe(true);
	expect(await snapshot()).toEqual(before);
	// Room 101's first sync shows that a move would have been noticed.
	expect([before.events, before.alerts.length]).toEqual([1, 1]);
});
