import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";
import { storeRoom } from "../../testing/rooms.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
let admin, property;
beforeEach(async () => void ({ admin, property } = await server.openHotel()));

const place = () => ({ property_id: property.id, floor: 1, type: "Double" });
const numbersOf = ({ items }) => items.map((room) => room.number);
const board = (user, filters = "") => user.get(`/rooms?property_id=${property.id}${filters}`);

test("new rooms are Ready, and are listed in natural order", async () => {
	const room = await admin.post("/rooms", { ...place(), number: " 12A " });
	expect(room).toMatchObject({ number: "12A", status: "ready", version: 1, assigned_to: null, external_id: null });
	for (const number of [101, "007", "12", "2"]) await admin.post("/rooms", { ...place(), number });

	const list = await board(admin);
	expect(numbersOf(list)).toEqual(["2", "007", "12", "12A", "101"]);
	expect(list.items[3]).toEqual(room);
	expect(numbersOf(await board(admin, "&status=turning"))).toEqual([]);
});

test("a number is unique in its property whatever its case, until its room is deleted", async () => {
	const room = await admin.post("/rooms", { ...place(), number: "12A" });
	const twin = await admin.call("POST", "/rooms", { ...place(), number: "12a" });
	expect([twin.status, twin.body.code]).toEqual([409, "room_number_taken"]);
	await admin.delete(`/rooms/${room.id}`);
	expect((await admin.call("POST", "/rooms", { ...place(), number: "12a" })).status).toBe(201);
});

test("a range skips and reports the numbers that exist, and a repeat gets the same answer", async () => {
	await admin.post("/rooms", { ...place(), number: "009" });
	const call = ["/rooms/range", { ...place(), from: "008", to: "011" }, { "idempotency-key": "floor 1" }];
	const reply = await admin.post(...call);
	expect([numbersOf(reply), reply.skipped]).toEqual([["008", "010", "011"], ["009"]]);
	expect(await admin.post(...call)).toEqual(reply);
	expect(await admin.post(call[0], call[1])).toMatchObject({ items: [], skipped: ["008", "009", "010", "011"] });
});

test.each([
	[{ from: 1, to: 1001 }, /at most 1,000 rooms/],
	[{ from: 9, to: 1 }, /below its start/],
	[{ from: "one", to: "two" }, /such as 101–130/],
	[{ from: 1 }, /to is required/],
	[{ from: 1, to: 2, floor: 1.5 }, /floor must be a whole number/],
])("the range %j is refused with its cause", async (fields, cause) => {
	const { status, body } = await admin.call("POST", "/rooms/range", { ...place(), ...fields });
	expect([status, body.message]).toEqual([400, expect.stringMatching(cause)]);
});

test("editing and assigning leave the version alone", async () => {
	const { memberId } = await server.hire(property, "housekeeper");
	const room = await storeRoom(server, property);
	const changes = { number: "2B", floor: -1, assigned_to: memberId };
	expect(await admin.patch(`/rooms/${room.id}`, changes)).toEqual({ ...room, ...changes, revision: 2 });
});

test("a room is assigned only to a housekeeper of its property", async () => {
	const room = await storeRoom(server, property);
	const stranger = await server.hire((await server.openHotel()).property, "housekeeper");
	for (const { memberId } of [stranger, await server.hire(property, "technician")]) {
		const { body } = await admin.call("PATCH", `/rooms/${room.id}`, { assigned_to: memberId });
		expect(body.fields).toEqual([{ field: "assigned_to", code: "not_a_housekeeper" }]);
	}
});

test.each(["update members set role = 'inspector'", "update members set property_ids = '{}'", "delete from members"])(
	"'%s' frees that housekeeper's rooms",
	async (statement) => {
		const { memberId } = await server.hire(property, "housekeeper");
		const room = await storeRoom(server, property, { assigned_to: memberId });
		await server.db.owner.query(`${statement} where id = $1`, [memberId]);
		expect(await admin.get(`/rooms/${room.id}`)).toMatchObject({ assigned_to: null, version: 1 });
	},
);

test("a deleted room is gone, and its history is kept", async () => {
	const path = `/rooms/${(await storeRoom(server, property)).id}`;
	await admin.post(`${path}/transition`, { to: "occupied", version: 1 });
	await admin.delete(path);

	expect((await board(admin)).items).toEqual([]);
	expect((await admin.call("GET", path)).status).toBe(404);
	expect((await admin.call("PATCH", path, { floor: 2 })).status).toBe(404);
	expect((await admin.call("POST", `${path}/transition`, { to: "turning", version: 2 })).status).toBe(404);
	expect((await admin.get(`${path}/events`)).items).toMatchObject([{ from: "ready", to: "occupied" }]);
});

test.each(["inspector", "housekeeper", "technician"])("the %s reads rooms, and cannot set them up", async (role) => {
	const user = await server.hire(property, role);
	const room = await storeRoom(server, property);
	expect((await board(user)).items).toEqual([room]);

	const replies = await Promise.all([
		user.call("POST", "/rooms", { ...place(), number: "1" }),
		user.call("POST", "/rooms/range", { ...place(), from: "1", to: "2" }),
		user.call("PATCH", `/rooms/${room.id}`, { floor: 2 }),
		user.call("DELETE", `/rooms/${room.id}`),
	]);
	expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});

test("another hotel's Admin finds nothing, by route or in SQL", async () => {
	const room = await storeRoom(server, property);
	await admin.post(`/rooms/${room.id}/transition`, { to: "occupied", version: 1 });
	const { admin: outsider } = await server.openHotel();

	const replies = await Promise.all([
		outsider.call("GET", `/rooms?property_id=${property.id}`),
		outsider.call("GET", `/rooms/${room.id}`),
		outsider.call("GET", `/rooms/${room.id}/events`),
		outsider.call("POST", `/rooms/${room.id}/transition`, { to: "turning", version: 2 }),
		outsider.call("DELETE", `/rooms/${room.id}`),
	]);
	expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
	expect(await server.sqlAs(outsider, sql`select id from rooms union all select id from room_status_events`)).toEqual(
		[],
	);
});
