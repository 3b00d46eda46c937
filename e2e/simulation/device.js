import { withMoves } from "../../mobile/queue/changes.js";
import { openQueue } from "../../mobile/queue/index.js";
import { send } from "../../mobile/services/http.js";
import { photoForm } from "../../server/testing/client.js";
import { smallJpeg } from "../../server/testing/images.js";

/** AsyncStorage's methods over a Map. `guard` runs before each write, and may throw. */
export const storageOver = (disk, guard = () => {}) => ({
	getAllKeys: async () => [...disk.keys()],
	multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
	setItem: async (key, text) => void (guard(), disk.set(key, text)),
	removeItem: async (key) => void (guard(), disk.delete(key)),
});

/**
 * The app on a phone, or in one browser tab: the real queue and HTTP client, over a `disk` that outlives it.
 * `crashAfter(n)` ends it just before a later write, and `restart` ends it at once and opens it again.
 */
export function startApp({ session, disk, rooms }) {
	const cache = new Map(rooms.map((room) => [room.id, room]));
	let writesLeft;

	const app = {
		changes: [],
		rooms: () => withMoves([...cache.values()], app.changes),
		hearOf: (room) => room.revision > cache.get(room.id).revision && cache.set(room.id, room),
		crashAfter: (writes) => (writesLeft = writes),
		async restart() {
			app.queue?.close();
			Object.assign(app, { changes: [], crashed: false });
			writesLeft = Infinity;
			const queue = openQueue({
				storage: storageOver(disk, () => {
					if (app.queue === queue && writesLeft-- > 0) return;
					if (app.queue === queue) app.crashed = true;
					queue.close();
					throw new Error("The app has ended");
				}),
				owner: "user@server",
				send: ({ id, path, body, photo }) =>
					send(session, "POST", path, { key: id, body: photo ? photoForm(smallJpeg, body) : body }),
				onChanges: (changes) => (app.changes = changes),
				onSaved: ({ kind }, record) => kind === "move" && app.hearOf(record),
				onRefused() {},
			});
			app.queue = queue;
			await queue.refresh();
			return app;
		},
	};
	return app.restart();
}
