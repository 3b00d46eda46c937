import { randomUUID } from "node:crypto";
import { moveChange, recordChange } from "../../mobile/queue/changes.js";

const NEXT_STATUSES = {
	ready: ["occupied"],
	occupied: ["turning"],
	turning: ["inspection"],
	inspection: ["ready", "turning"],
};

const STEPS = 24;

/**
 * Plays a random shift in `apps`, which share a disk, while a colleague moves the same rooms. Gives the changes that
 * the user was told were stored, a move with the room as it was `seen`, and the ids
 * of those that they saw refused and dismissed.
 */
export async function playShift({ apps, network, colleague, property, rooms, random, count }) {
	const actions = [];
	const dismissed = new Set();
	const nextStatus = (room) => random.pick(NEXT_STATUSES[room.status]);
	const somePhotos = () => Array.from({ length: random.pick([0, 0, 1, 2]) }, () => ({ id: randomUUID() }));

	// A crash while a change is being stored leaves its form open, so that is no action yet.
	const act = (app, change, seen) =>
		app.queue.add(change).then(
			() => actions.push({ ...change, seen }),
			() => {},
		);

	// Each change carries its own id as its text, by which it is found on the server.
	function move(app, id) {
		const room = random.pick(app.rooms());
		return act(app, moveChange(id, room, { to: nextStatus(room), note: id }), room);
	}
	function order(app, id) {
		const room_id = random.chance(0.2) ? randomUUID() : random.pick(rooms).id;
		const body = { property_id: property.id, title: id, room_id };
		return act(app, recordChange(id, "order", body, { photos: somePhotos() }));
	}
	const asset = (app, id) =>
		act(app, recordChange(id, "asset", { property_id: property.id, name: id }, { photos: somePhotos() }));

	async function colleagueMoves() {
		const room = await colleague.get(`/rooms/${random.pick(rooms).id}`);
		const body = { to: nextStatus(room), version: room.version, note: "colleague" };
		await colleague.call("POST", `/rooms/${room.id}/transition`, body);
	}
	const refresh = async (app) => app.hearOf(await colleague.get(`/rooms/${random.pick(rooms).id}`));

	async function dismiss(app) {
		const refused = app.changes.find(({ error }) => error);
		if (!refused) return;
		dismissed.add(refused.id);
		await app.queue.dismiss(refused).catch(() => {});
	}
	function restart(app) {
		count("restart");
		return app.restart();
	}
	const crashSoon = (app) => app.crashAfter(random.int(0, 3));
	const walk = () => (network.down = random.chance(0.5));

	const steps = [move, move, move, move, order, asset, colleagueMoves, refresh, dismiss, restart, crashSoon, walk];
	for (let step = 0; step < STEPS; step += 1) {
		const app = random.pick(apps);
		// A browser tells a tab of what another has stored.
		await (app.crashed ? restart(app) : app.queue.refresh());
		await random.pick(steps)(app, randomUUID());
		// Otherwise the next step comes while calls are under way.
		while (random.chance(0.6)) await app.queue.flush();
	}
	return { actions, dismissed };
}
