import sql from "sql-template-tag";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { photoForm } from "../../testing/client.js";
import { smallJpeg } from "../../testing/images.js";
import { storeRoom } from "../../testing/rooms.js";
import { useServer } from "../../testing/server.js";
import { connectSocket } from "../../testing/stream.js";

const server = useServer();
let admin, property, room, asset, secret;

const report = (user, fields) =>
	user.post("/work-orders", { property_id: property.id, title: "Leak", room_id: room.id, ...fields });
const edit = (user, order, changes) => user.call("PATCH", `/work-orders/${order.id}`, changes);
const comment = (user, order, body) => user.call("POST", `/work-orders/${order.id}/comments`, { body });
const attach = (user, order) => user.call("POST", "/photos", photoForm(smallJpeg, { work_order_id: order.id }));

/** Someone else's order, with a comment and a photo, as the ids of the three. Its texts all hold "Secret". */
async function reportSecret() {
	const { memberId } = await server.hire(property, "technician");
	const order = await report(admin, { title: "Secret leak", asset_id: asset.id, assignee_id: memberId });
	const [note, photo] = [await comment(admin, order, "Secret note"), await attach(admin, order)];
	return { id: order.id, commentId: note.body.id, photoId: photo.body.id };
}

/** Every event that reaches a user from now on, as `[name, payload]`. */
async function listenAs({ token }) {
	const socket = await connectSocket(server.url, token);
	onTestFinished(() => socket.close());
	return socket.heard;
}

const hears = (heard, name, { id }) =>
	vi.waitFor(() => expect(heard).toContainEqual([name, expect.objectContaining({ id })]), 20_000);

beforeAll(async () => {
	({ admin, property } = await server.openHotel());
	room = await storeRoom(server, property);
	asset = await admin.post("/assets", { property_id: property.id, name: "Boiler", serial: "H123" });
	secret = await reportSecret();
});

describe.each(["technician", "housekeeper", "inspector"])("a %s", (role) => {
	let user;
	beforeAll(async () => (user = await server.hire(property, role, { name: "Sam" })));

	test("reports a fault and follows it, and sees only that and what is assigned to them", async () => {
		const reported = await report(user, { asset_id: asset.id });
		const assigned = await report(admin, { assignee_id: user.memberId });
		expect(reported).toMatchObject({ room_number: room.number, asset_name: "Boiler", created_by_name: "Sam" });
		expect((await comment(user, reported, " Still wet ")).body).toMatchObject({
			body: "Still wet",
			author_name: "Sam",
		});
		expect((await attach(user, assigned)).status).toBe(201);
		for (const query of ["", `?property_id=${property.id}`]) {
			expect((await user.get(`/work-orders${query}`)).items.map(({ id }) => id)).toEqual([assigned.id, reported.id]);
		}
	});

	test("cannot change or add to someone else's order", async () => {
		const replies = await Promise.all([
			edit(user, secret, { title: "Mine" }),
			edit(user, secret, { assignee_id: user.memberId }),
			comment(user, secret, "Hello"),
			attach(user, secret),
		]);
		expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
	});

	test("is held to the same in SQL", async () => {
		const own = await report(user);
		for (const statement of [
			sql`select id from work_orders where id = ${secret.id}`,
			sql`select id from comments where work_order_id = ${secret.id}`,
			sql`select id from photos where work_order_id = ${secret.id}`,
		]) {
			expect(await server.sqlAs(user, statement)).toEqual([]);
		}
		for (const statement of [
			sql`update work_orders set priority_auto_raised = false`,
			sql`update work_orders set pm_schedule_id = null`,
			sql`update work_orders set created_by = ${admin.memberId}`,
			sql`delete from work_orders`,
			sql`insert into comments (work_order_id, author_id, body) values (${own.id}, ${admin.memberId}, 'Forged')`,
			sql`insert into comments (work_order_id, author_id, body) values (${secret.id}, ${user.memberId}, 'Hello')`,
			sql`insert into photos (property_id, work_order_id) values (${property.id}, ${secret.id})`,
		]) {
			await expect(server.sqlAs(user, statement)).rejects.toThrow("Not allowed");
		}
	});
});

test.each(["housekeeper", "inspector"])("a %s is told a room's open titles, and assets' names alone", async (role) => {
	const user = await server.hire(property, role);
	expect((await user.get(`/rooms/${room.id}/open-orders`)).items).toContainEqual({
		id: secret.id,
		title: "Secret leak",
	});
	const { items } = await user.get(`/assets?property_id=${property.id}&q=boil`);
	expect(items).toEqual([{ id: asset.id, property_id: property.id, name: "Boiler" }]);
});

test("another organisation finds no order, and cannot add one", async () => {
	const { admin: stranger } = await server.openHotel();
	expect((await stranger.get("/work-orders")).items).toEqual([]);
	await expect(stranger.get(`/rooms/${room.id}/open-orders`)).rejects.toThrow("404");
	await expect(edit(stranger, secret, { assignee_id: null })).resolves.toMatchObject({ status: 404 });
	expect(await server.sqlAs(stranger, sql`select asset_name(${asset.id})`)).toEqual([{ asset_name: null }]);
	await expect(report(stranger)).rejects.toThrow("404");
});

test("a technician hands an order to a colleague, and is told that it has gone", async () => {
	const [first, second] = [await server.hire(property, "technician"), await server.hire(property, "technician")];
	const order = await report(admin, { assignee_id: first.memberId });
	const [firstHeard, secondHeard, adminHeard] = await Promise.all([first, second, admin].map(listenAs));

	const reply = await edit(first, order, { status: "on_hold", assignee_id: second.memberId });
	expect(reply).toMatchObject({ status: 200, body: { status: "on_hold", assignee_id: second.memberId } });
	await expect(first.get(`/work-orders/${order.id}`)).rejects.toThrow("404");
	await hears(firstHeard, "work_order_lost", order);
	await hears(secondHeard, "work_order", order);
	await hears(adminHeard, "work_order", order);
});

/** Each GET route of the API, with each of these ids in its path, bare and with each filter that could find an order. */
async function everyRead(ids) {
	const { paths } = await admin.get("/openapi.json");
	const mine = `property_id=${property.id}`;
	const filters = [`room_id=${room.id}`, `asset_id=${asset.id}`, "q=Secret", "state=open", "state=closed"];
	const queries = ["", mine, ...filters.map((filter) => `${mine}&${filter}`)];
	const routes = Object.keys(paths).filter((path) => paths[path].get);
	const filled = new Set(routes.flatMap((path) => ids.map((id) => path.replaceAll(/{\w+}/g, id))));
	return [...filled].flatMap((path) => queries.map((query) => `${path}?${query}`));
}

test("no read route and no stream event gives a technician a trace of someone else's order", async () => {
	const technician = await server.hire(property, "technician");
	const heard = await listenAs(technician);
	const [open, closed] = [await reportSecret(), await reportSecret()];
	await edit(admin, closed, { status: "completed", resolution: "Secret fix" });
	// Events keep their order, so once this one has come, any about the others would have too.
	await hears(heard, "work_order", await report(technician, { asset_id: asset.id }));

	const secrets = [...Object.values(open), ...Object.values(closed)];
	const trace = new RegExp(["Secret", ...secrets].join("|"));
	const paths = await everyRead([...Object.values(open), closed.id, room.id, asset.id, property.id]);
	async function showsTrace(user, path) {
		const { status, body } = await user.call("GET", path);
		expect(status, path).toBeLessThan(500);
		return trace.test(JSON.stringify(body)) || (status === 200 && trace.test(path.split("?")[0]));
	}

	for (const path of paths) expect(await showsTrace(technician, path), path).toBe(false);
	expect(JSON.stringify(heard)).not.toMatch(trace);
	// The same walk does find what there is to find.
	for (const path of ["/work-orders?", `/photos/${open.photoId}?`, `/work-orders/${open.id}/comments?`]) {
		expect([paths.includes(path), await showsTrace(admin, path)]).toEqual([true, true]);
	}
});
