import { DateTime } from "luxon";
import { conditionNamed } from "./hotel.js";

const WRITTEN = { dirty: "vacantDirty", cleaned: "vacantInspect", ready: "vacantClean" };
// RMS's own examples spell these in several ways.
const SHOWN = { dirty: "Vacant Dirty", cleaned: "VacantInspect", ready: "Clean" };
const CUSTOM_IDS = { dirty: "11", cleaned: "12", ready: "13" };
const CUSTOMER_HOST = "restapi14.rmscloud.com";

const localTime = (at, zone) => DateTime.fromMillis(at, { zone }).toFormat("yyyy-MM-dd HH:mm:ss");

function cleanStatus(room) {
	if (room.blocked) return "Maintenance";
	// Staff can mark an occupied area dirty, which hides the guest from this field.
	return room.occupied && room.condition !== "dirty" ? "Occupied" : (SHOWN[room.condition] ?? room.condition);
}

function area(room, hotel) {
	if (room.stamp?.at !== room.changedAt)
		room.stamp = { at: room.changedAt, text: localTime(room.changedAt, hotel.timeZone) };
	return {
		id: room.id,
		name: room.number,
		categoryId: 1,
		inactive: Boolean(room.notABedroom),
		cleanStatus: cleanStatus(room),
		customCleanStatusId: hotel.credentials.ready_status_id ? Number(CUSTOM_IDS[room.condition]) : 0,
		modifiedDate: room.stamp.text,
	};
}

function signIn({ body, host }, hotel) {
	const given = [body.agentId, body.agentPassword, body.clientId, body.clientPassword, body.moduleType];
	const { agent_id, agent_password, client_id, client_password, module_type } = hotel?.credentials ?? {};
	const right = [agent_id, agent_password, client_id, client_password, module_type];
	if (host !== CUSTOMER_HOST || String(given) !== String(right)) return { status: 403 };
	const expiryDate = localTime(Date.now() + 86_400_000, "utc");
	return { status: 201, body: { token: hotel.issueToken(), expiryDate, rmsClientId: body.clientId } };
}

export const rms = {
	hosts: ["restapi11.rmscloud.com", CUSTOMER_HOST],
	roomId: (_number, index) => index + 1,
	credentials: (key) => ({
		region: "europe",
		hotel_id: "1",
		client_id: "11281",
		client_password: `client-${key}`,
		agent_id: "15",
		agent_password: `agent-${key}`,
		module_type: "housekeeping",
		uses_inspected: true,
	}),

	open: { "GET /clienturl/:id": () => ({ body: `https://${CUSTOMER_HOST}` }), "POST /authToken": signIn },
	admits: ({ headers, host }, hotel) => host === CUSTOMER_HOST && hotel.accepts(headers.authtoken),

	routes: {
		"GET /areas"({ query }, hotel) {
			const offset = Number(query.offset);
			return { body: hotel.rooms.slice(offset, offset + Number(query.limit)).map((room) => area(room, hotel)) };
		},

		"GET /areas/:id": ({ params }, hotel) => ({ body: [area(hotel.roomWithId(params.id), hotel)] }),

		"GET /reservations/inHouse": (_call, { rooms }) => ({
			body: rooms.filter((room) => room.occupied).map(({ id }) => ({ id, areaId: id, status: "Arrived" })),
		}),

		"PUT /areas/:id/cleanStatus"({ params, query }, hotel) {
			if (hotel.refusesWrites) return { body: { success: false, message: "Not allowed" } };
			const condition = conditionNamed(WRITTEN, query.status) ?? conditionNamed(CUSTOM_IDS, query.customCleanStatusId);
			hotel.write(hotel.roomWithId(params.id), condition);
			return {};
		},

		"GET /webhooks": (_call, { webhooks }) => ({ body: webhooks.map(({ id, url }) => ({ id, endpoint: url })) }),

		"POST /webhooks": ({ body }, hotel) => ({
			body: { endpoint: body.endpoint, id: hotel.addWebhook({ url: body.endpoint }) },
		}),

		"DELETE /webhooks/:id"({ params }, hotel) {
			hotel.removeWebhook(params.id);
			return {};
		},
	},
};
