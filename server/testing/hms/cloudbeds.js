import { conditionNamed, pageOf } from "./hotel.js";

const wordsOf = ({ credentials }) =>
	credentials.uses_inspected
		? { dirty: "dirty", cleaned: "clean", ready: "inspected" }
		: { dirty: "dirty", ready: "clean" };

const success = (fields) => ({ body: { success: true, ...fields } });
const failure = (message) => ({ body: { success: false, message } });
const dayOf = (room) => new Date(room.changedAt).toISOString().slice(0, 10);

export const cloudbeds = {
	hosts: ["api.cloudbeds.com"],
	roomId: (_number, index) => `5500-${index}`,
	credentials: (key) => ({ hotel_id: "3141", api_key: `cbat_${key}`, uses_inspected: true }),
	delivery: (room, hotel) => ({
		version: "1.0",
		event: "housekeeping/room_condition_changed",
		timestamp: room.changedAt / 1000,
		propertyId: Number(hotel.credentials.hotel_id),
		roomId: room.id,
		condition: wordsOf(hotel)[room.condition],
	}),

	admits: ({ headers }, hotel) => headers["x-api-key"] === hotel.credentials.api_key,

	routes: {
		"GET /api/v1.3/getRooms"({ query }, hotel) {
			const rooms = pageOf(hotel.rooms, query).map((room) => ({
				roomID: room.id,
				roomName: room.number,
				isVirtual: Boolean(room.notABedroom),
			}));
			return success({ data: [{ propertyID: query.propertyIDs, rooms }], count: 1, total: 1 });
		},

		"GET /api/v1.3/getHousekeepingStatus"({ query }, hotel) {
			if (query.propertyID !== hotel.credentials.hotel_id) return failure("You don't have access to property ID");
			const data = pageOf(hotel.rooms, query).map((room) => ({
				date: dayOf(room),
				roomID: room.id,
				roomName: room.number,
				roomCondition: wordsOf(hotel)[room.condition],
				roomOccupied: room.occupied,
				roomBlocked: room.blocked,
				// The day's plan, which says nothing of whether the guest has left.
				frontdeskStatus: room.occupied ? "check-out" : "unused",
				vacantPickup: Boolean(room.pickup),
			}));
			return success({ data, count: data.length, total: hotel.rooms.length });
		},

		"POST /api/v1.3/postHousekeepingStatus"({ body }, hotel) {
			const room = hotel.roomWithId(body.roomID);
			const flipped = room.condition === "dirty" ? "clean" : "dirty";
			const roomCondition = body.roomCondition ?? flipped;
			const condition = conditionNamed(wordsOf(hotel), roomCondition);
			if (!condition || hotel.refusesWrites) return failure("Not allowed");
			hotel.write(room, condition);
			return success({ data: { date: dayOf(room), roomID: room.id, roomCondition } });
		},

		"GET /api/v1.3/getWebhooks": (_call, hotel) =>
			success({ data: hotel.webhooks.map(({ id, url }) => ({ id: String(id), subscriptionData: { endpoint: url } })) }),

		"POST /api/v1.3/postWebhook": ({ body }, hotel) =>
			success({ data: { subscriptionID: String(hotel.addWebhook({ url: body.endpointUrl })) } }),

		"DELETE /api/v1.3/deleteWebhook"({ query }, hotel) {
			hotel.removeWebhook(query.subscriptionID);
			return success();
		},
	},
};
