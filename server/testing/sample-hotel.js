import { newEmail, photoForm } from "./client.js";
import { connectHotel } from "./hms/connected.js";
import { smallJpeg } from "./images.js";
import { requestLink, tokenIn } from "./mail.js";
import { storeRoom } from "./rooms.js";

/**
 * A hotel that makes a fresh record of any kind on demand. `recordsFor(owner)` gives the makers; the work orders and
 * alerts that they make belong to `owner`, who is `bystander` unless named.
 */
export async function sampleHotel(server, mock) {
	const { admin, property } = await server.openHotel();
	const bystander = await server.hire(property, "technician");
	const property_id = property.id;
	let connection;

	const asset = () => admin.post("/assets", { property_id, name: "Boiler" });
	const shared = {
		property_id,
		org_id: property.org_id,
		asset,
		room: () => storeRoom(server, property, { status: "turning" }),
		member: () => server.hire(property, "housekeeper"),
		invite: () => admin.post("/invites", { email: newEmail(), role: "inspector", property_ids: [property_id] }),
		magicToken: async () => tokenIn(await requestLink(server, newEmail())),
		rule: async () => (await admin.get("/notification-rules")).items[0],
		schedule: async () =>
			admin.post("/pm-schedules", { asset_id: (await asset()).id, title: "Oil", trigger: "hours", interval_hours: 50 }),
		async reading() {
			const path = `/assets/${(await asset()).id}/readings`;
			await admin.post(path, { hours: 10 });
			return (await admin.get(path)).items[0];
		},
		credentials: () => mock.addHotel("apaleo", { numbers: ["101"] }).credentials,
		/** A property has only one, so this is made again only once it has been disconnected. */
		async integration() {
			if (!connection || (await admin.get(connection.path)).status === "disconnected") {
				connection = await connectHotel({ admin, property, mock }, "apaleo", { rooms: 1, map: false });
			}
			const [{ external_id, room_id, suggested_room_id }] = (await admin.get(`${connection.path}/rooms`)).items;
			return { ...connection, mapping: { [external_id]: room_id ?? suggested_room_id } };
		},
	};

	function recordsFor(owner = bystander) {
		const order = () => admin.post("/work-orders", { property_id, title: "Leak", assignee_id: owner.memberId });
		return {
			...shared,
			email: owner.email,
			order,
			photo: async () => admin.post("/photos", photoForm(smallJpeg, { work_order_id: (await order()).id })),
			alert: () => order().then(async () => (await owner.get("/alerts")).items[0]),
		};
	}

	return { admin, property, recordsFor };
}
