import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { PROVIDER_IDS } from "../../../rules/integrations.js";
import { startDirty, useMockedServer } from "../../testing/hms/use-mock.js";
import { NO_TRACES, tracesOf } from "../../testing/traces.js";
import { suggestRooms } from "./suggestions.js";

const { server, mock, connect } = await useMockedServer();

async function unconnected(provider) {
	const { admin, property } = await server.openHotel();
	const hotel = mock.addHotel(provider, { numbers: ["101", "102"] });
	const bodyWith = (changes) => ({
		property_id: property.id,
		provider,
		credentials: { ...hotel.credentials, ...changes },
	});
	return { admin, property, hotel, bodyWith };
}

test.each(PROVIDER_IDS)("%s's credentials and tokens are in no reply, table or file", async (provider) => {
	const { admin, property, hotel, path, poll } = await connect(provider);
	hotel.intercept = ({ headers, body }) => {
		const quote = JSON.stringify([body, headers.authorization, headers.authtoken, headers["x-api-key"]]);
		return { status: 500, body: { detail: quote, Message: quote, message: quote, messages: [quote] } };
	};
	await poll();

	const replies = await Promise.all([
		...["/integrations", path, `${path}/rooms`, `${path}/writes`, `${path}/conflicts`].map((url) => admin.get(url)),
		admin.call("POST", "/integrations/test", { property_id: property.id, provider, credentials: hotel.credentials }),
	]);
	expect(replies[1].last_error_detail).toContain("•••");
	expect(JSON.stringify(replies)).not.toContain(hotel.key);
	expect(await tracesOf(server, hotel.key)).toEqual(NO_TRACES);
	await expect(server.sqlAs(admin, "select credentials from integrations")).rejects.toMatchObject({
		code: "not_allowed",
	});
});

test("a test of the connection saves nothing, and takes credentials as people paste them", async () => {
	const { admin, hotel, bodyWith } = await unconnected("opera");
	const pasted = {
		hotel_id: " harbour ",
		app_key: `${hotel.key.toUpperCase()}\n`,
		gateway_url: "https://gateway.opera.test/",
	};
	expect(await admin.post("/integrations/test", bodyWith({ ...pasted, username: "" }))).toEqual({ room_count: 2 });
	expect((await admin.get("/integrations")).items).toEqual([]);
});

test.each([
	[{ client_secret: "wrong" }, 422, { code: "hms_credentials_refused" }],
	[{ gateway_url: "https://10.0.0.5" }, 422, { code: "hms_address_not_public" }],
	[
		{ gateway_url: "http://gateway.opera.test" },
		400,
		{ fields: [{ field: "credentials.gateway_url", code: "not_https" }] },
	],
	[{ scope: " " }, 400, { fields: [{ field: "credentials.scope", code: "required" }] }],
])("credentials with %o are refused, and not saved", async (changes, status, body) => {
	const { admin, bodyWith } = await unconnected("opera");
	expect(await admin.call("POST", "/integrations", bodyWith(changes))).toMatchObject({ status, body });
	expect((await admin.get("/integrations")).items).toEqual([]);
});

test("only the property's Admins reach an integration, or make the server call a provider", async () => {
	const { property, hotel, path } = await connect("apaleo");
	const body = { property_id: property.id, provider: "apaleo", credentials: hotel.credentials, rooms: {} };
	const calls = [
		...[`/integrations?property_id=${property.id}`, path].map((url) => ["GET", url]),
		...["rooms", "writes", "conflicts"].map((part) => ["GET", `${path}/${part}`]),
		...["sync", "retry", "preview"].map((part) => ["POST", `${path}/${part}`, body]),
		...["/integrations", "/integrations/test"].map((url) => ["POST", url, body]),
		...[path, `${path}/rooms`].map((url) => ["PATCH", url, body]),
		["DELETE", path],
	];
	const manager = await server.hire(property, "manager");
	const before = hotel.calls.length;
	for (const [user, status] of [
		[manager, 403],
		[await server.signUp(), 404],
	]) {
		for (const call of calls) expect([call, (await user.call(...call)).status]).toEqual([call, status]);
	}
	expect(hotel.calls).toHaveLength(before);
	expect((await manager.call("GET", "/integrations")).status).toBe(403);
	for (const table of ["integrations", "hms_rooms", "hms_writes", "hms_conflicts"]) {
		expect(await server.sqlAs(manager, `select property_id from ${table}`)).toEqual([]);
	}
});

test("the preview shows what the first sync then changes", async () => {
	const prepare = (hotel) => [startDirty(hotel), hotel.checkIn("102")];
	const { admin, path, rooms, settle } = await connect("mews", { map: false, prepare });
	const { items } = await admin.get(`${path}/rooms`);
	const mapping = { rooms: Object.fromEntries(items.map((room) => [room.external_id, room.suggested_room_id])) };

	expect((await admin.post(`${path}/preview`, mapping)).items).toMatchObject([
		{ room_number: "101", from: "ready", to: "turning" },
		{ room_number: "102", from: "ready", to: "occupied" },
	]);
	expect((await rooms()).map(({ status }) => status)).toEqual(["ready", "ready", "ready"]);
	await admin.patch(`${path}/rooms`, mapping);
	await settle();
	expect((await rooms()).map(({ status }) => status)).toEqual(["turning", "occupied", "ready"]);
});

test("a mapping can swap rooms, but not use one twice or take another property's", async () => {
	const { admin, path, rooms, settle } = await connect("opera", { prepare: startDirty });
	const [first, second] = await rooms();
	const [foreign] = await (await connect("opera")).rooms();
	const codeFor = async (mapping) => (await admin.call("PATCH", `${path}/rooms`, { rooms: mapping })).body.code;
	expect(await codeFor({ 102: first.id })).toBe("room_mapped_twice");
	expect(await codeFor({ 101: second.id, 102: second.id })).toBe("room_mapped_twice");
	expect(await codeFor({ 101: foreign.id })).toBe("not_found");
	expect(await codeFor({ 101: null, 999: first.id })).toBe("not_found");

	await admin.patch(`${path}/rooms`, { rooms: { 101: second.id, 102: first.id } });
	await settle();
	expect((await rooms()).slice(0, 2)).toMatchObject([
		{ external_id: "102", status: "ready" },
		{ external_id: "101", status: "turning" },
	]);
});

test("a deleted room leaves the sync, with its waiting write", async () => {
	const { admin, hotel, room, move, poll, waiting, integration } = await connect("apaleo", { prepare: startDirty });
	hotel.refusesWrites = true;
	await move("101", "inspection");
	await admin.delete(`/rooms/${(await room("101")).id}`);
	await poll();
	expect(await waiting()).toEqual([]);
	expect(await integration()).toMatchObject({ mapped_count: 2, last_error: null });
});

test("new credentials must be for the same hotel", async () => {
	const { admin, hotel, path } = await connect("apaleo");
	hotel.credentials.hotel_id = "OTHER";
	expect((await admin.call("PATCH", path, { credentials: hotel.credentials })).body.code).toBe("hms_other_hotel");
});

test("disconnecting forgets the credentials and mapping, and makes way for another system", async () => {
	const { id, admin, property, hotel, path, rooms, move, integration } = await connect("apaleo", {
		prepare: startDirty,
	});
	const again = { property_id: property.id, provider: "apaleo", credentials: hotel.credentials };
	expect((await admin.call("POST", "/integrations", again)).body.code).toBe("already_connected");
	expect(hotel.webhooks).toEqual([]);

	await admin.delete(path);
	await move("101", "inspection");
	expect([(await integration()).status, hotel.writes]).toEqual(["disconnected", []]);
	expect((await rooms()).map((room) => room.external_id)).toEqual([null, null, null]);
	expect(await server.db.owner.one(sql`select credentials from integrations where id = ${id}`)).toEqual({
		credentials: null,
	});
	expect((await admin.call("POST", `${path}/sync`)).status).toBe(409);
	expect((await admin.post("/integrations", again)).status).toBe("connected");
});

test("rooms are suggested by number, however it is written, unless it could mean two", () => {
	const theirs = ["Room 101", "12a", "7", "007", "8", "A-9", "9"].map((name) => ({ external_id: name, name }));
	const ours = ["101", "12A", "007", "08", "008", "A9"].map((number) => ({ id: number, number, external_id: null }));
	expect(Object.fromEntries(suggestRooms(theirs, ours))).toEqual({
		"Room 101": "101",
		"12a": "12A",
		"007": "007",
		"A-9": "A9",
	});
});
