import { apiClient, PASSWORD, photoForm, signedInClient, signUp } from "./client.js";
import { smallJpeg } from "./images.js";

export const OWNER = { email: "owner@example.com", password: PASSWORD };

/** Gives a server a little of every kind of record, all through its API. */
export async function recordWorkingDay(url) {
	const admin = await signUp(url, OWNER);
	const { id: property_id } = await admin.post("/properties", { name: "Hôtel du Port", time_zone: "Europe/Paris" });
	const invite = await admin.post("/invites", {
		email: "fixer@example.com",
		role: "technician",
		property_ids: [property_id],
	});
	const joined = await apiClient(url).post("/auth/invite/accept", {
		token: invite.token,
		name: "Íñigo",
		password: PASSWORD,
	});
	const technician = await signedInClient(url, joined.token);

	const [room] = (await admin.post("/rooms/range", { property_id, from: "007", to: "009", floor: 0 })).items;
	await admin.post(`/rooms/${room.id}/transition`, { to: "occupied", version: 1 });

	const asset = await technician.post("/assets", { property_id, name: 'Boiler "A"\\1', specs: { btu: "285000" } });
	await technician.post("/photos", photoForm(smallJpeg, { asset_id: asset.id }));
	await technician.post(`/assets/${asset.id}/readings`, { hours: 1000.5 });
	await admin.post("/pm-schedules", { asset_id: asset.id, title: "Service", trigger: "hours", interval_hours: 500 });

	const fault = {
		property_id,
		title: "Fuite d’eau 💧",
		room_id: room.id,
		priority: "low",
		assignee_id: technician.memberId,
	};
	const order = await admin.post("/work-orders", fault, { "idempotency-key": "leak" });
	await admin.post("/photos", photoForm(smallJpeg, { work_order_id: order.id }));
	await technician.post(`/work-orders/${order.id}/comments`, { body: "Two\nlines" });
	return { admin, property_id };
}
