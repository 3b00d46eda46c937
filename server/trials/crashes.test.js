import { expect, test } from "vitest";
import { apiClient, openHotel, photoForm } from "../testing/client.js";
import { smallJpeg } from "../testing/images.js";
import { newInstall, runCommand } from "../testing/process.js";

const KILLS = 20;
const NEXT_STATUS = { ready: "occupied", occupied: "turning", turning: "inspection", inspection: "ready" };

/** Each kind of write gives a path, and a check of what that path must answer from then on. */
const WRITES = {
	async asset(api, { property_id }) {
		const { id, name } = await api.post("/assets", { property_id, name: crypto.randomUUID() });
		return [`/assets/${id}`, (asset) => asset.name === name];
	},
	async order(api, { property_id }) {
		const { id, title } = await api.post("/work-orders", { property_id, title: crypto.randomUUID() });
		return [`/work-orders/${id}`, (order) => order.title === title];
	},
	async photo(api, { property_id }) {
		const order = await api.post("/work-orders", { property_id, title: "With a photo" });
		const { id } = await api.post("/photos", photoForm(smallJpeg, { work_order_id: order.id }));
		return [`/photos/${id}`, (jpeg) => jpeg.at(-1) === 0xd9];
	},
	async move(api, { id }) {
		const before = await api.get(`/rooms/${id}`);
		const moved = await api.post(`/rooms/${id}/transition`, {
			to: NEXT_STATUS[before.status],
			version: before.version,
		});
		return [`/rooms/${id}`, (room) => room.version >= moved.version];
	},
};

test(`${KILLS} kill -9 under mixed load lose no acknowledged write`, async () => {
	const install = await newInstall();
	let server = runCommand(install);
	const { admin, property } = await openHotel(await server.ready);
	const room = await admin.post("/rooms", { property_id: property.id, number: "101", floor: 1 });
	const acknowledged = [];

	for (let round = 0; round < KILLS; round += 1) {
		const api = apiClient(await server.ready, admin.token);
		// The kill comes after a different number of writes each time, while the others are under way.
		const killAt = acknowledged.length + 10 + ((round * 7) % 30);
		let killed;
		async function keepWriting(write) {
			try {
				while (!killed) {
					acknowledged.push(await write(api, room));
					if (acknowledged.length >= killAt) killed ??= server.stop("SIGKILL");
				}
			} catch (error) {
				if (!killed) throw error;
			}
		}
		await Promise.all(Object.values(WRITES).map(keepWriting));
		await killed;
		server = runCommand(install);
	}

	const api = apiClient(await server.ready, admin.token);
	const lost = [];
	for (const [path, holds] of acknowledged) if (!holds(await api.get(path))) lost.push(path);
	expect(acknowledged.length).toBeGreaterThan(KILLS * 10);
	expect(lost).toEqual([]);
});
