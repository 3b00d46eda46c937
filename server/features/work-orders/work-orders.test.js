import fc from "fast-check";
import sql from "sql-template-tag";
import { beforeAll, describe, expect, test } from "vitest";
import { PRIORITIES } from "../../../rules/work-orders.js";
import { photoForm } from "../../testing/client.js";
import { smallJpeg } from "../../testing/images.js";
import { storeRoom } from "../../testing/rooms.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
let admin, property, manager, technician;
beforeAll(async () => {
	({ admin, property } = await server.openHotel());
	manager = await server.hire(property, "manager");
	technician = await server.hire(property, "technician");
});

const newRoom = (status = "ready") => storeRoom(server, property, { status });
const body = (fields) => ({ property_id: property.id, title: "Leak", ...fields });
const report = (fields, user = technician) => user.post("/work-orders", body(fields));
const edit = (order, changes, user = technician) => user.call("PATCH", `/work-orders/${order.id}`, changes);
const complete = (order) => edit(order, { status: "completed", resolution: "New washer" });
const refusal = (status, code) => ({ status, body: { code } });
const fieldRefusal = (field, code) => ({ status: 400, body: { fields: [{ field, code }] } });

describe("an order's course", () => {
	test("it is started, held, resumed and completed with a resolution", async () => {
		const order = await report({ area: "Lobby" });
		expect(order).toMatchObject({ status: "open", priority: "medium", area: "Lobby", created_by: technician.memberId });
		for (const status of ["in_progress", "on_hold", "in_progress"]) {
			expect((await edit(order, { status })).body).toMatchObject({ status, closed_at: null });
		}
		for (const resolution of [undefined, "", " \n "]) {
			const reply = await edit(order, { status: "completed", resolution });
			expect(reply).toMatchObject(fieldRefusal("resolution", "resolution_required"));
		}
		const done = (await complete(order)).body;
		expect(done).toMatchObject({ resolution: "New washer", completed_at: expect.any(String) });
		expect(done.closed_at).toBe(done.completed_at);
	});

	test("only a manager cancels", async () => {
		const order = await report();
		expect(await edit(order, { status: "cancelled" })).toMatchObject(refusal(403, "not_allowed"));
		const { body: cancelled } = await edit(order, { status: "cancelled" }, manager);
		expect(cancelled).toMatchObject({ completed_at: null, closed_at: expect.any(String) });
	});

	test("a closed order stays as it is, and completing it again is harmless", async () => {
		const order = await report();
		const { body: done } = await complete(order);
		for (const changes of [{ status: "open" }, { title: "Other" }, { assignee_id: manager.memberId }]) {
			expect(await edit(order, changes, manager)).toMatchObject(refusal(409, "order_closed"));
		}
		expect((await complete(order)).body).toEqual(done);
	});

	test("a due date reads the same after any number of saves, from any zone", async () => {
		const order = await report({ due_at: "2031-03-30T09:00:00+02:00" });
		for (const due_at of [order.due_at, "2031-03-29T21:00:00-10:00"]) {
			expect((await edit(order, { due_at })).body.due_at).toBe("2031-03-30T07:00:00.000Z");
		}
		expect((await edit(order, { title: "Drip" })).body.due_at).toBe(order.due_at);
	});

	test("bad input is refused by name", async () => {
		const other = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
		const asset = await admin.post("/assets", { property_id: other.id, name: "Pump" });
		const order = await report();
		for (const [field, value, code] of [
			["title", "x".repeat(121), "too_long"],
			["title", "  ", "required"],
			["description", "x".repeat(10_001), "too_long"],
			["due_at", "2031-03-30T09:00", "invalid"],
			["room_id", (await storeRoom(server, other)).id, "room_elsewhere"],
			["asset_id", asset.id, "asset_elsewhere"],
			["assignee_id", (await server.hire(other, "technician")).memberId, "assignee_elsewhere"],
		]) {
			expect(await admin.call("POST", "/work-orders", body({ [field]: value }))).toMatchObject(
				fieldRefusal(field, code),
			);
			expect(await edit(order, { [field]: value }, admin)).toMatchObject(fieldRefusal(field, code));
		}
	});
});

describe("an occupied room", () => {
	test.each([
		["low", "high"],
		["high", "high"],
		["urgent", "urgent"],
	])("makes a %s order %s, on creating and on linking", async (priority, raised) => {
		const room_id = (await newRoom("occupied")).id;
		const expected = { priority: raised, priority_auto_raised: true };
		expect(await report({ priority, room_id })).toMatchObject(expected);
		const order = await report({ priority, room_id: (await newRoom("turning")).id });
		expect(order).toMatchObject({ priority, priority_auto_raised: false });
		expect((await edit(order, { room_id })).body).toMatchObject(expected);
	});

	test("lets only a manager go below high, which holds until another occupied room is linked", async () => {
		const room_id = (await newRoom("occupied")).id;
		const order = await report({ priority: "urgent", room_id });
		expect((await edit(order, { priority: "high" })).status).toBe(200);
		expect(await edit(order, { priority: "medium" })).toMatchObject(refusal(403, "priority_locked"));
		await edit(order, { priority: "low" }, manager);
		expect((await edit(order, { title: "Drip", room_id, priority: "low" })).body.priority).toBe("low");
		expect((await edit(order, { room_id: (await newRoom("occupied")).id })).body.priority).toBe("high");
	});
});

describe("deleting a room", () => {
	const remove = (room) => manager.call("DELETE", `/rooms/${room.id}`);

	test("waits for its orders to close, which then keep its number", async () => {
		const room = await newRoom();
		const order = await report({ room_id: room.id });
		expect(await remove(room)).toMatchObject(refusal(409, "room_has_open_orders"));
		await complete(order);
		expect((await remove(room)).status).toBeLessThan(300);
		expect((await technician.get(`/work-orders/${order.id}`)).room_number).toBe(room.number);
		await expect(report({ room_id: room.id })).rejects.toThrow("room_elsewhere");
	});

	test("at the moment of a report lets only one of the two through", async () => {
		const room = await newRoom();
		const replies = await Promise.all([remove(room), manager.call("POST", "/work-orders", body({ room_id: room.id }))]);
		expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
	});
});

describe("photos", () => {
	const upload = (fields, bytes = smallJpeg) => technician.call("POST", "/photos", photoForm(bytes, fields));

	test("eight at once leave five, and a failed one takes no place", async () => {
		const { id } = await report();
		expect((await upload({ work_order_id: id }, Buffer.from("text"))).status).toBe(415);
		const replies = await Promise.all(Array.from({ length: 8 }, () => upload({ work_order_id: id })));
		expect(replies.map((reply) => reply.body.code).filter(Boolean)).toEqual(Array(3).fill("photo_limit"));
		expect((await technician.get(`/work-orders/${id}`)).photo_ids).toHaveLength(5);
	});

	test("each belongs to exactly one record", async () => {
		const { id } = await report();
		for (const fields of [{}, { work_order_id: id, asset_id: id }]) {
			expect(await upload(fields)).toMatchObject(refusal(400, "photo_record_required"));
		}
	});
});

test("a member who leaves frees their orders, and their comments stay without a name", async () => {
	const leaver = await server.hire(property, "technician", { name: "Leaver" });
	const [open, closed] = [await report({ assignee_id: leaver.memberId }), await report({}, leaver)];
	await leaver.post(`/work-orders/${closed.id}/comments`, { body: "Valve ordered" });
	await edit(closed, { status: "cancelled", assignee_id: leaver.memberId }, manager);
	const read = (order, path = "") => manager.get(`/work-orders/${order.id}${path}`);

	await server.db.owner.query(sql`update members set property_ids = '{}' where id = ${leaver.memberId}`);
	expect([(await read(open)).assignee_id, (await read(closed)).assignee_name]).toEqual([null, "Leaver"]);
	expect((await leaver.call("GET", `/work-orders/${closed.id}`)).status).toBe(404);

	await server.db.owner.query(sql`delete from members where id = ${leaver.memberId}`);
	expect(await read(closed)).toMatchObject({ created_by_name: null, assignee_name: null });
	expect((await read(closed, "/comments")).items).toMatchObject([{ body: "Valve ordered", author_name: null }]);
});

test("pages of any size give each matching order once, most pressing or latest closed first", () => {
	const draft = fc.record({
		priority: fc.constantFrom(...PRIORITIES),
		due_at: fc.constantFrom(null, "2031-01-01T00:00:00.000Z", "2031-02-01T00:00:00.000Z"),
		status: fc.constantFrom("open", "on_hold", "cancelled"),
	});
	const pressing = (a, b) =>
		PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) || (a.due_at ?? "9").localeCompare(b.due_at ?? "9");

	return fc.assert(
		fc.asyncProperty(fc.array(draft, { minLength: 4 }), fc.integer({ min: 1, max: 4 }), async (drafts, limit) => {
			const room_id = (await newRoom()).id;
			const made = [];
			for (const fields of drafts) made.push(await report({ ...fields, room_id }, manager));
			async function listed(query) {
				const page = await manager.get(`/work-orders?${new URLSearchParams({ room_id, limit, ...query })}`);
				return [...page.items, ...(page.next_cursor ? await listed({ ...query, cursor: page.next_cursor }) : [])];
			}
			expect(await listed({ state: "open" })).toEqual(made.filter((order) => !order.closed_at).sort(pressing));
			expect(await listed({ state: "closed" })).toEqual(made.filter((order) => order.closed_at).reverse());
			expect(await listed({ priority: "high" })).toEqual(made.filter((order) => order.priority === "high").reverse());
		}),
		{ seed: 1, numRuns: 6 },
	);
});
