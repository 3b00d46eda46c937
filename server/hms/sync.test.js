import { describe, expect, test } from "vitest";
import { PROVIDER_IDS } from "../../rules/integrations.js";
import { isWrite, only, OUTAGE, startDirty, useMockedServer } from "../testing/hms/use-mock.js";

const { connect } = await useMockedServer();

describe.concurrent.each(PROVIDER_IDS)("%s", (provider) => {
	test("a check-out turns the room, whether or not the desk marks it dirty", async () => {
		const prepare = (hotel) => ["101", "102"].forEach(hotel.checkIn);
		const { hotel, admin, poll, rooms, room } = await connect(provider, { prepare });
		hotel.checkOut("101");
		// RMS has one field for both, which a check-out always sets to dirty.
		hotel.change("102", { occupied: false, ...(provider === "rms" && { condition: "dirty" }) });
		await poll();

		expect((await rooms()).map(({ status }) => status)).toEqual(["turning", "turning", "ready"]);
		const { items } = await admin.get(`/rooms/${(await room("101")).id}/events`);
		expect(items).toContainEqual(expect.objectContaining({ from: "occupied", to: "turning", source: "hms" }));
		expect(hotel.writes).toEqual([]);
	});

	test("a check-in makes a room Occupied from each status", async () => {
		const prepare = (hotel) => [startDirty(hotel), hotel.change("102", { condition: "cleaned" })];
		const { hotel, poll, rooms } = await connect(provider, { prepare });
		expect((await rooms()).map(({ status }) => status)).toEqual(["turning", "inspection", "ready"]);

		["101", "102", "103"].forEach(hotel.checkIn);
		await poll();
		expect((await rooms()).map(({ status }) => status)).toEqual(["occupied", "occupied", "occupied"]);
	});

	test("a dirty stay-over stays Occupied", async () => {
		const { hotel, poll, room } = await connect(provider, { prepare: (hotel) => hotel.checkIn("101") });
		const before = await room("101");
		hotel.change("101", { condition: "dirty" });
		await poll();
		expect(await room("101")).toEqual({ ...before, status: "occupied" });
	});

	test("a full turnover reaches the provider, and its echo changes nothing", async () => {
		const { hotel, move, poll, room, conflicts, waiting } = await connect(provider);
		await move("101", "occupied", "turning", "inspection", "ready");
		expect(hotel.writes.map(([, condition]) => condition)).toEqual(["dirty", "cleaned", "ready"]);

		const before = await room("101");
		await poll();
		expect(await room("101")).toEqual(before);
		expect([await conflicts(), await waiting(), hotel.writes.length]).toEqual([[], [], 3]);
	});

	test("the echo of a write whose reply was lost does not beat a newer change", async () => {
		const { hotel, move, moveOnly, settle, statusOf, conflicts } = await connect(provider, { prepare: startDirty });
		hotel.intercept = only(isWrite, (_call, answer) => ({ ...answer(), hangUp: true }));
		await move("101", "inspection");
		hotel.intercept = null;
		await moveOnly("101", "ready").then(settle);

		expect([await statusOf("101"), hotel.room("101").condition, await conflicts()]).toEqual(["ready", "ready", []]);
	});

	test("in a conflict, the provider's later change wins and ours is logged", async () => {
		const { hotel, move, poll, statusOf, conflicts, waiting } = await connect(provider, { prepare: startDirty });
		hotel.intercept = OUTAGE;
		await move("101", "inspection");
		// RMS counts whole seconds.
		hotel.change("101", { condition: "ready" }, Date.now() + 1000);
		hotel.intercept = null;
		await poll();

		expect([await statusOf("101"), await waiting(), hotel.writes]).toEqual(["ready", [], []]);
		expect(await conflicts()).toMatchObject([
			{ room_number: "101", winner: "hms", reason: "later", app_status: "inspection", hms_status: "ready" },
		]);
	});

	test("in a conflict, our later change wins and the provider's is logged", async () => {
		const { hotel, holdRead, moveOnly, statusOf, conflicts } = await connect(provider, { prepare: startDirty });
		hotel.change("101", { condition: "ready" });
		const release = await holdRead();
		await moveOnly("101", "inspection");
		await release();

		expect([await statusOf("101"), hotel.room("101").condition]).toEqual(["inspection", "cleaned"]);
		expect(await conflicts()).toMatchObject([{ winner: "app", app_status: "inspection", hms_status: "ready" }]);
	});

	test("a pass just after an unseen check-in gives Occupied, and is not sent after that guest leaves", async () => {
		const prepare = (hotel) => hotel.change("101", { condition: "cleaned" });
		const { hotel, move, poll, statusOf, conflicts } = await connect(provider, { prepare });
		hotel.checkIn("101");
		await move("101", "ready");
		expect(await statusOf("101")).toBe("occupied");
		expect(await conflicts()).toMatchObject([{ winner: "hms", reason: "check_in", app_status: "ready" }]);

		hotel.checkOut("101");
		await poll();
		expect([await statusOf("101"), hotel.writes]).toEqual(["turning", []]);
	});

	test("a write is held while the room has a guest or is out of order", async () => {
		const prepare = (hotel) => [startDirty(hotel), hotel.checkIn("102")];
		const { hotel, move, poll, waiting, statusOf } = await connect(provider, { prepare });
		hotel.change("101", { blocked: true });
		await poll();
		await move("101", "inspection");
		await move("102", "turning");
		expect(await waiting()).toMatchObject([{ held: true }, { held: true }]);
		expect([await statusOf("101"), await statusOf("102"), hotel.writes]).toEqual(["inspection", "turning", []]);

		hotel.change("101", { blocked: false, condition: "cleaned" });
		hotel.checkOut("102");
		await poll();
		expect([await statusOf("101"), await statusOf("102"), await waiting()]).toEqual(["inspection", "turning", []]);
	});

	test("only a room's latest status is sent", async () => {
		const { hotel, holdRead, moveOnly } = await connect(provider, { prepare: startDirty });
		const release = await holdRead();
		await moveOnly("101", "inspection", "turning", "inspection", "ready");
		await release();
		expect(hotel.writes).toEqual([["101", "ready"]]);
	});

	test("what is not a bedroom is not offered, and an unmapped room is listed but never created", async () => {
		const prepare = (hotel) => [hotel.change("102", { notABedroom: true }), hotel.change("103", { number: "Annex" })];
		const { admin, path, rooms } = await connect(provider, { prepare });
		const { items } = await admin.get(`${path}/rooms`);
		// OPERA's id is the room number, so the room cannot have another name.
		expect(items.map(({ room_id }) => Boolean(room_id))).toEqual([true, provider === "opera"]);
		expect(await rooms()).toHaveLength(3);
	});
});

test.each(["opera", "cloudbeds", "rms"])(
	"%s with no inspected status keeps a room dirty until it passes",
	async (provider) => {
		const settings = { uses_inspected: false };
		const { hotel, move, poll, statusOf } = await connect(provider, { prepare: startDirty, settings });
		await move("101", "inspection");
		await poll();
		expect([await statusOf("101"), hotel.writes]).toEqual(["inspection", []]);

		await move("101", "ready");
		await poll();
		expect([await statusOf("101"), hotel.writes]).toEqual(["ready", [["101", "ready"]]]);
	},
);

test.each(["mews", "rms"])("%s's own time for a change decides a conflict", async (provider) => {
	const { hotel, move, poll, letPass, statusOf, conflicts } = await connect(provider, { prepare: startDirty });
	await letPass("4 minutes");
	hotel.change("101", { condition: "ready" }, Date.now() - 60_000);
	await move("101", "inspection");
	await poll();
	expect([await statusOf("101"), hotel.room("101").condition]).toEqual(["inspection", "cleaned"]);
	expect(await conflicts()).toMatchObject([{ winner: "app" }]);
});

test("Cloudbeds's pickup flag turns a room, and does not undo its cleaning", async () => {
	const { hotel, move, poll, statusOf } = await connect("cloudbeds");
	hotel.change("101", { pickup: true });
	await poll();
	expect(await statusOf("101")).toBe("turning");
	await move("101", "inspection", "ready");
	await poll();
	expect(await statusOf("101")).toBe("ready");
});

test("RMS's custom statuses are read and written by id", async () => {
	const settings = { turning_status_id: "11", inspection_status_id: "12", ready_status_id: "13" };
	const { hotel, move } = await connect("rms", { prepare: startDirty, settings });
	await move("101", "inspection");
	expect(hotel.calls.filter(isWrite).map(({ query }) => query)).toEqual([{ customCleanStatusId: "12" }]);
});

test("an RMS status that is not understood changes nothing, and is flagged", async () => {
	const { hotel, admin, path, poll, statusOf } = await connect("rms", { prepare: (hotel) => hotel.checkIn("101") });
	hotel.change("101", { occupied: false, condition: "Deep Clean" });
	await poll();
	expect(await statusOf("101")).toBe("occupied");
	expect((await admin.get(`${path}/rooms`)).items[0].flag).toBe("unknown");
});
