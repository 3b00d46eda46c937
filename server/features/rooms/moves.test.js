import sql from "sql-template-tag";
import { beforeAll, expect, test } from "vitest";
import { ROLES } from "../../../rules/accounts.js";
import { ROOM_STATUSES } from "../../../rules/rooms.js";
import { storeRoom } from "../../testing/rooms.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
const staff = {};
let property;
beforeAll(async () => {
	({ property } = await server.openHotel());
	for (const role of ROLES) staff[role] = await server.hire(property, role);
});

const move = (role, room, body, headers) =>
	staff[role].call("POST", `/rooms/${room.id}/transition`, { version: room.version, ...body }, headers);
const eventsOf = async (room) => (await staff.admin.get(`/rooms/${room.id}/events`)).items;
const reload = (room) => staff.admin.get(`/rooms/${room.id}`);

const ALLOWED = {
	admin: ["occupied>turning", "turning>inspection", "inspection>turning", "inspection>ready", "ready>occupied"],
	manager: ["occupied>turning", "turning>inspection", "inspection>ready", "ready>occupied"],
	inspector: ["inspection>turning", "inspection>ready"],
	housekeeper: ["occupied>turning", "turning>inspection"],
	technician: [],
};

test.each(ROLES)("in SQL, the %s can make only their own moves, of every pair of statuses", async (role) => {
	const made = [];
	for (const [from, to] of ROOM_STATUSES.flatMap((from) => ROOM_STATUSES.map((to) => [from, to]))) {
		const room = await storeRoom(server, property, { status: from });
		const outcome = await server.sqlAs(staff[role], sql`select move_room(${room.id}, ${to}, 1, 'why')`).catch((e) => e);
		if (outcome instanceof Error) {
			expect(["not_allowed", "no_such_transition"]).toContain(outcome.code);
			expect([await reload(room), await eventsOf(room)]).toEqual([room, []]);
		} else {
			made.push(`${from}>${to}`);
			expect(await reload(room)).toMatchObject({ status: to, version: 2 });
			expect(await eventsOf(room)).toMatchObject([{ from, to, source: "app", actor_id: staff[role].memberId }]);
		}
	}
	expect(made).toEqual(ALLOWED[role]);
});

test("not even an Admin can get round the table, or speak as the hotel system", async () => {
	const { id } = await storeRoom(server, property);
	const statements = [
		sql`update rooms set status = 'inspection' where id = ${id}`,
		sql`update rooms set version = 9 where id = ${id}`,
		sql`update rooms set external_id = 'x' where id = ${id}`,
		sql`insert into rooms (property_id, number, floor, status) values (${property.id}, '1', 1, 'turning')`,
		sql`select apply_room_move(${id}, 'inspection', 'hms')`,
		sql`insert into room_transitions values ('ready', 'inspection', '{admin}', false)`,
		sql`delete from room_status_events`,
		sql`delete from rooms`,
		sql`select announce('{everyone}', 'room')`,
	];
	for (const statement of statements) {
		await expect(server.sqlAs(staff.admin, statement)).rejects.toMatchObject({ code: "not_allowed" });
	}
});

test("the hotel system may move a room from any status, and changes nothing by repeating itself", async () => {
	const room = await storeRoom(server, property, { status: "inspection" });
	const checkIn = () => server.db.owner.query(sql`select apply_room_move(${room.id}, 'occupied', 'hms')`);
	await checkIn();
	await checkIn();
	expect(await reload(room)).toMatchObject({ status: "occupied", version: 2 });
	expect(await eventsOf(room)).toMatchObject([{ source: "hms", actor_id: null }]);
});

test("twenty simultaneous transitions give one success and one event", async () => {
	const room = await storeRoom(server, property, { status: "turning" });
	const replies = await Promise.all(Array.from({ length: 20 }, () => move("housekeeper", room, { to: "inspection" })));
	expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
	expect(replies.find(({ status }) => status === 409).body.message).toBe("Room changed by someone else");
	expect(await eventsOf(room)).toHaveLength(1);
});

test("a move repeated with its Idempotency-Key is not stale, and happens once", async () => {
	const room = await storeRoom(server, property, { status: "turning" });
	const send = () => move("housekeeper", room, { to: "inspection" }, { "idempotency-key": room.id });
	expect([(await send()).status, (await send()).status]).toEqual([200, 200]);
	expect(await eventsOf(room)).toHaveLength(1);
});

test("a housekeeper cannot move a room that is assigned to someone else", async () => {
	const colleague = await server.hire(property, "housekeeper");
	const room = await storeRoom(server, property, { status: "turning", assigned_to: colleague.memberId });
	expect((await move("housekeeper", room, { to: "inspection" })).status).toBe(403);
});

test("a failed room needs a note, and carries it back to its housekeeper until the next move", async () => {
	const assigned_to = staff.housekeeper.memberId;
	const room = await storeRoom(server, property, { status: "inspection", assigned_to });
	for (const note of [undefined, "", " \n\u00a0"]) {
		const { status, body } = await move("inspector", room, { to: "turning", note });
		expect([status, body.message]).toEqual([400, "note is required"]);
	}
	const blank = server.sqlAs(staff.inspector, sql`select move_room(${room.id}, 'turning', 1, '  ')`);
	await expect(blank).rejects.toThrow("note is required");

	const { body: failed } = await move("inspector", room, { to: "turning", note: "mirror smudged" });
	expect(failed).toMatchObject({ status: "turning", assigned_to, failure_note: "mirror smudged" });
	expect((await move("housekeeper", failed, { to: "inspection" })).body.failure_note).toBeNull();
	expect(await eventsOf(room)).toMatchObject([{ note: null }, { note: "mirror smudged", actor_name: "The inspector" }]);
});
