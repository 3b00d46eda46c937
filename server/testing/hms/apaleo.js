import { randomUUID } from "node:crypto";
import { bearerOf, conditionNamed, grantToken, pageOf } from "./hotel.js";

const WORDS = { dirty: "Dirty", cleaned: "CleanToBeInspected", ready: "Clean" };
const NOTHING = { status: 204 };

const unit = (room, hotel) => ({
	id: room.id,
	name: room.number,
	description: "Room",
	property: { id: hotel.credentials.hotel_id },
	unitGroup: { id: "HBR-DBL", type: room.notABedroom ? "ParkingLot" : "BedRoom" },
	status: {
		isOccupied: room.occupied,
		condition: WORDS[room.condition],
		...(room.blocked && { maintenance: { id: "M1", type: "OutOfOrder" } }),
	},
	maxPersons: 2,
	created: "2020-01-01T00:00:00Z",
});

export const apaleo = {
	hosts: ["api.apaleo.com", "identity.apaleo.com", "webhook.apaleo.com"],
	roomId: (_number, index) => `HBR-U${index}`,
	credentials: (key) => ({ hotel_id: "HBR", client_id: "apaleo-client", client_secret: `client-secret-${key}` }),
	delivery: (room, hotel) => ({
		id: randomUUID(),
		topic: "Unit",
		type: "changed",
		propertyId: hotel.credentials.hotel_id,
		timestamp: room.changedAt,
		data: { entityId: room.id },
	}),

	open: {
		"POST /connect/token": (call, hotel) =>
			hotel && call.body.grant_type === "client_credentials"
				? grantToken(call, hotel)
				: { status: 400, body: { error: "invalid_client" } },
	},
	admits: (call, hotel) => hotel.accepts(bearerOf(call)),

	routes: {
		"GET /inventory/v1/units"({ query }, hotel) {
			const page = query.propertyId === hotel.credentials.hotel_id ? pageOf(hotel.rooms, query) : [];
			if (page.length === 0) return NOTHING;
			return { body: { units: page.map((room) => unit(room, hotel)), count: hotel.rooms.length } };
		},

		"PUT /operations/v1/units-condition"({ body }, hotel) {
			if (hotel.refusesWrites) return { status: 422, body: { messages: ["Not allowed"] } };
			for (const { id, condition } of body.unitsConditions) {
				hotel.write(hotel.roomWithId(id), conditionNamed(WORDS, condition));
			}
			return NOTHING;
		},

		"GET /v1/subscriptions"(_call, { webhooks }) {
			const body = webhooks.map(({ id, url }) => ({ id: String(id), endpointUrl: url }));
			return body.length > 0 ? { body } : NOTHING;
		},

		"POST /v1/subscriptions": ({ body }, hotel) => ({
			status: 201,
			body: { id: String(hotel.addWebhook({ url: body.endpointUrl })) },
		}),

		"DELETE /v1/subscriptions/:id"({ params }, hotel) {
			hotel.removeWebhook(params.id);
			return NOTHING;
		},
	},
};
