import { expect } from "vitest";
import { storeRoom } from "./rooms.js";

/** Waits until no push or SMS is left to send. */
export const allDelivered = ({ db }) =>
	expect.poll(() => db.owner.rows("select from alert_deliveries"), { timeout: 30_000 }).toEqual([]);

/** A member's alerts, oldest first, each as "event: title". */
export const alertsOf = async (member) =>
	(await member.get("/alerts")).items.map(({ event, title }) => `${event}: ${title}`).reverse();

/** A hotel with a member in each role, and room 101 in Turning. `languages` is by role. */
export async function staffedHotel(server, languages = {}) {
	const hotel = await server.openHotel();
	const { admin, property } = hotel;
	for (const role of ["manager", "inspector", "housekeeper", "technician"]) {
		hotel[role] = await server.hire(property, role, { language: languages[role] });
	}
	const room = await storeRoom(server, property, { number: "101", status: "turning" });
	return {
		...hotel,
		room,
		async move(mover, to, note) {
			const { version } = await admin.get(`/rooms/${room.id}`);
			return mover.post(`/rooms/${room.id}/transition`, { to, version, note });
		},
		report: (reporter, fields) => reporter.post("/work-orders", { property_id: property.id, title: "Leak", ...fields }),
		setRule: (event, roles, channels) => admin.post("/notification-rules", { event, roles, channels }),
	};
}
