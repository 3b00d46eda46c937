import { once } from "node:events";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { startServer } from "../../index.js";
import { openHotel } from "../../testing/client.js";
import { ON_POSTGRES } from "../../testing/database.js";
import { runCommand } from "../../testing/process.js";
import { storeRoom } from "../../testing/rooms.js";
import { useServer } from "../../testing/server.js";
import { connectSocket } from "../../testing/stream.js";

const server = useServer();
let admin, property;
beforeEach(async () => void ({ admin, property } = await server.openHotel()));

async function listen({ token }, url = server.url) {
	const socket = await connectSocket(url, token);
	onTestFinished(() => void socket.disconnect());
	return socket;
}

/** All that a socket has been sent so far. Messages keep their order, so a marker sent now arrives last. */
async function heardBy(socket, { userId }) {
	const marker = once(socket, "marker");
	await server.db.owner.query(sql`select announce(${[`user:${userId}`]}, 'marker')`);
	await marker;
	return socket.heard.filter(([event]) => event !== "marker");
}

test.each([undefined, "unknown", { not: "text" }])("the token %j is refused", async (token) => {
	await expect(listen({ token })).rejects.toThrow("not_signed_in");
});

test("a move reaches the property's staff, and nobody else", async () => {
	const annex = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
	const room = await storeRoom(server, property);
	const users = [await server.hire(property, "technician"), await server.hire(annex, "manager"), await server.signUp()];
	const sockets = await Promise.all(users.map((user) => listen(user)));

	const moved = await admin.post(`/rooms/${room.id}/transition`, { to: "occupied", version: 1 });
	expect(await heardBy(sockets[0], users[0])).toContainEqual(["room", moved]);
	expect(await heardBy(sockets[1], users[1])).toEqual([]);
	expect(await heardBy(sockets[2], users[2])).toEqual([]);
});

test("a role's audience is that role, and Admins hear the managers'", async () => {
	const users = [admin, await server.hire(property, "manager"), await server.hire(property, "inspector")];
	const sockets = await Promise.all(users.map((user) => listen(user)));
	await server.db.owner.query(sql`select announce(${[`property:${property.id}:manager`]}, 'news')`);
	const heard = await Promise.all(users.map((user, index) => heardBy(sockets[index], user)));
	expect(heard).toEqual([[["news", {}]], [["news", {}]], []]);
});

test.each([
	"update members set property_ids = '{}'",
	"update members set role = 'technician'",
	"delete from members",
	"delete from sign_ins",
])("after '%s' that user's socket is dropped, and hears nothing more", async (statement) => {
	const manager = await server.hire(property, "manager");
	const socket = await listen(manager);
	const dropped = once(socket, "disconnect");
	await server.db.asOwner(async (tx) => {
		await tx.query(`${statement} where user_id = $1`, [manager.userId]);
		await storeRoom({ db: { owner: tx } }, property);
	});
	await dropped;
	expect(socket.heard).toEqual([]);
});

test("a socket that connects just as its user loses a property hears nothing of it", async () => {
	for (let round = 0; round < 10; round += 1) {
		const manager = await server.hire(property, "manager");
		const connecting = listen(manager);
		await new Promise((resolve) => setTimeout(resolve, round));
		await server.db.owner.query(sql`update members set property_ids = '{}' where id = ${manager.memberId}`);
		const socket = await connecting;
		await storeRoom(server, property);
		if (socket.connected) await Promise.race([heardBy(socket, manager), once(socket, "disconnect")]);
		expect(socket.heard.filter(([event]) => event === "room")).toEqual([]);
	}
});

test("a new property reaches its Admin's open socket, and 1,000 rooms make one event", async () => {
	const socket = await listen(admin);
	const { id } = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
	await admin.post("/rooms/range", { property_id: id, from: 1, to: 1000, floor: 1 });
	expect(await heardBy(socket, admin)).toEqual([
		["property", { id }],
		["rooms", { property_id: id }],
	]);
});

test("the server stops with a socket open whose phone has gone silent", async () => {
	const command = runCommand({ DATA_DIR: "memory" });
	const url = await command.ready;
	const socket = await listen((await openHotel(url)).admin, url);
	socket.io.engine.transport.ws.pause();
	expect(await command.stop("SIGTERM")).toBe(0);
});

describe.runIf(ON_POSTGRES)("on a PostgreSQL server", () => {
	test("a change and a sign-out through one process reach a socket on another", async () => {
		const other = await startServer({ ...server.app.config });
		onTestFinished(other.close);
		const socket = await listen(admin, other.url);
		const room = await admin.post("/rooms", { property_id: property.id, number: "1", floor: 1 });
		expect(await heardBy(socket, admin)).toEqual([["room", room]]);

		await admin.post("/auth/logout");
		await expect.poll(() => socket.connected).toBe(false);
	});

	test("sockets are made to start again after the server has missed messages", async () => {
		const socket = await listen(admin);
		await server.db.owner.query(`
			select pg_terminate_backend(pid) from pg_stat_activity
			where datname = current_database() and query = 'listen stream'`);
		await expect.poll(() => socket.connected).toBe(false);
	});
});
