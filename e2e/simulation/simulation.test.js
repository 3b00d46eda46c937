/**
 * The app's real queue against the real server, through bad Wi-Fi, crashes and a colleague's moves. A seed fixes a
 * run's choices, though not how its calls interleave. `npm run test:simulation` makes 1,000 runs.
 */
import sql from "sql-template-tag";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { createRandom } from "../../bench/plates/random.js";
import { storeRoom } from "../../server/testing/rooms.js";
import { useServer } from "../../server/testing/server.js";
import { startApp } from "./device.js";
import { createNetwork } from "./network.js";
import { playShift } from "./shift.js";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 50);

const server = useServer();
const realFetch = fetch;
const totals = {};
const count = (name) => (totals[name] = (totals[name] ?? 0) + 1);

let colleague, property;
beforeAll(async () => ({ admin: colleague, property } = await server.openHotel()));
afterAll(() => console.info(totals));

/** Each saved copy of an order or asset, with the number of its photos. */
const copiesOf = ({ kind, id }) =>
	server.db.owner.rows(
		kind === "order"
			? sql`select (select count(*)::int from photos where work_order_id = o.id) as photos from work_orders o where title = ${id}`
			: sql`select (select count(*)::int from photos where asset_id = a.id) as photos from assets a where name = ${id}`,
	);

async function checkMove({ id, seen }, refused, rooms) {
	const events = await server.db.owner.rows(
		sql`select note from room_status_events where room_id = ${seen.id} order by at`,
	);
	const notes = events.map(({ note }) => note);
	expect(notes.filter((note) => note === id)).toHaveLength(refused ? 0 : 1);
	if (refused) return;
	// It landed on the very state that the user saw, and not on a colleague's move with the same version.
	expect(notes.indexOf(id)).toBe(seen.version - rooms.find((room) => room.id === seen.id).version);
	if (seen.lastMoveId) expect(notes[notes.indexOf(id) - 1]).toBe(seen.lastMoveId);
}

const seeds = Array.from({ length: RUNS }, (_, index) => index + 1);

test.each(seeds)("seed %i ends with each action applied once or shown as refused", async (seed) => {
	const random = createRandom(seed);
	const { token } = await server.hire(property, "admin");
	const rooms = [await storeRoom(server, property), await storeRoom(server, property, { status: "turning" })];
	const network = createNetwork({ token, random: createRandom(`network ${seed}`), count, realFetch });
	vi.stubGlobal("fetch", network.fetch);
	const device = { session: { server: server.url, token }, disk: new Map(), rooms };
	const apps = await Promise.all(Array.from({ length: random.pick([1, 1, 2]) }, () => startApp(device)));
	onTestFinished(() => apps.forEach((app) => app.queue.close()));

	const { actions, dismissed } = await playShift({ apps, network, colleague, property, rooms, random, count });

	apps.forEach((app) => app.queue.close());
	await network.quiet();
	Object.assign(network, { down: false, faultShare: 0 });
	const app = await apps[0].restart();
	await app.queue.flush();
	expect(app.changes.filter(({ error }) => !error)).toEqual([]);

	for (const action of actions) {
		const refused = dismissed.has(action.id) || app.changes.some(({ id }) => id === action.id);
		count(refused ? "refused" : "applied");
		if (action.kind === "move") await checkMove(action, refused, rooms);
		else expect(await copiesOf(action)).toEqual(refused ? [] : [{ photos: action.photos.length }]);
		// Nothing but the server's own reason refuses a record: here, an order's room that does not exist.
		if (action.kind === "asset" || rooms.some(({ id }) => id === action.body.room_id)) expect(refused).toBe(false);
	}
});
