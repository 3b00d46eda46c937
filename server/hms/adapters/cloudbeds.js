import { z } from "zod";
import { readAllPages } from "./paging.js";

const API = "https://api.cloudbeds.com/api/v1.3";
const PAGE_SIZE = 1000;
const ROOM_LIST_PAGE_SIZE = 100;
const EVENTS = ["room_condition_changed", "housekeeping_room_occupancy_status_changed"];

const WITH_INSPECTED = {
	writes: { turning: "dirty", inspection: "clean", ready: "inspected" },
	reads: { dirty: "turning", clean: "inspection", inspected: "ready" },
};
// Here clean releases the room, so one that awaits inspection stays dirty.
const WITHOUT_INSPECTED = {
	writes: { turning: "dirty", inspection: "dirty", ready: "clean" },
	reads: { ...WITH_INSPECTED.reads, clean: "ready" },
};

const anyId = z.union([z.string(), z.number()]).transform(String);
const Outcome = z.looseObject({ success: z.boolean() });
const RoomList = z.object({
	data: z.array(z.object({ rooms: z.array(z.object({ roomID: anyId, isVirtual: z.boolean().nullish() })) })),
});
const Statuses = z.object({
	total: z.number(),
	data: z.array(
		z.object({
			roomID: anyId,
			roomName: z.string(),
			roomCondition: z.string(),
			roomOccupied: z.boolean(),
			roomBlocked: z.boolean().nullish(),
			vacantPickup: z.boolean().nullish(),
		}),
	),
});
const Written = z.object({ data: z.object({ roomCondition: z.string() }) });
const Webhooks = z.object({
	data: z.array(z.object({ id: anyId, subscriptionData: z.object({ endpoint: z.string() }) })),
});
const ConditionChange = z.object({
	event: z.literal("housekeeping/room_condition_changed"),
	timestamp: z.number(),
	roomId: anyId.optional(),
	roomID: anyId.optional(),
});

export const cloudbeds = {
	rateLimit: { calls: 4, perMs: 1000 },
	reasonIn: (body) => body.message,

	readDelivery(body) {
		const { data } = ConditionChange.safeParse(body);
		return data ? { roomId: data.roomId ?? data.roomID, at: data.timestamp * 1000 } : {};
	},

	open(client, { hotel_id: propertyID, api_key, uses_inspected }) {
		const { reads, writes } = uses_inspected ? WITH_INSPECTED : WITHOUT_INSPECTED;

		/** Cloudbeds reports its failures with status 200. */
		async function call(operation, { reply = Outcome, ...request }) {
			const headers = { "x-api-key": api_key };
			const body = await client.call({ ...request, url: `${API}/${operation}`, headers, reply: Outcome });
			if (!body.success) throw client.failure("hms_refused", body.message);
			return client.check(reply, body);
		}

		/** Only the room list says which rooms are virtual. It gives no count of rooms, so it ends when none is new. */
		function listRooms() {
			const known = new Set();
			return readAllPages(
				(room) => room.roomID,
				async ({ number }) => {
					const query = { propertyIDs: propertyID, pageNumber: number, pageSize: ROOM_LIST_PAGE_SIZE };
					const { data } = await call("getRooms", { query, reply: RoomList });
					const records = data.flatMap((property) => property.rooms).filter(({ roomID }) => !known.has(roomID));
					for (const { roomID } of records) known.add(roomID);
					return { records, more: records.length > 0 };
				},
			);
		}

		function toRoom({ roomID, roomName, roomCondition, roomOccupied, roomBlocked, vacantPickup }) {
			// A write leaves the pickup flag as it is, so the flag is part of the condition before and after.
			const flagged = (condition) => (vacantPickup ? `${condition}, pickup` : condition);
			return {
				id: roomID,
				name: roomName,
				hotel: propertyID,
				occupied: roomOccupied,
				blocked: Boolean(roomBlocked),
				condition: flagged(roomCondition),
				status: vacantPickup ? "turning" : (reads[roomCondition] ?? null),
				writes: Object.fromEntries(Object.entries(writes).map(([status, written]) => [status, flagged(written)])),
			};
		}

		const isVirtual = new Map();

		async function readRooms() {
			const rooms = await readAllPages(
				(room) => room.roomID,
				async ({ number, offset }) => {
					const query = { propertyID, pageNumber: number, pageSize: PAGE_SIZE };
					const { data, total } = await call("getHousekeepingStatus", { query, reply: Statuses });
					return { records: data, more: offset + data.length < total };
				},
			);
			// The room list takes many calls, so it is read only when a room is new.
			if (rooms.some(({ roomID }) => !isVirtual.has(roomID))) {
				for (const room of [...rooms, ...(await listRooms())]) isVirtual.set(room.roomID, Boolean(room.isVirtual));
			}
			return rooms.filter(({ roomID }) => !isVirtual.get(roomID)).map(toRoom);
		}

		async function write({ id }, status) {
			// Without roomCondition the call would flip the condition.
			const form = { propertyID, roomID: id, roomCondition: writes[status] };
			const { data } = await call("postHousekeepingStatus", { method: "POST", form, reply: Written });
			if (data.roomCondition !== writes[status]) {
				throw client.failure("hms_refused", `the room is still ${data.roomCondition}`);
			}
		}

		const webhooks = {
			async list() {
				const { data } = await call("getWebhooks", { query: { propertyID }, reply: Webhooks });
				return data.map(({ id, subscriptionData }) => ({ id, url: subscriptionData.endpoint }));
			},
			async add(endpointUrl) {
				for (const action of EVENTS) {
					await call("postWebhook", {
						method: "POST",
						form: { propertyID, object: "housekeeping", action, endpointUrl },
					});
				}
			},
			remove: (subscriptionID) =>
				call("deleteWebhook", { method: "DELETE", query: { propertyIDs: propertyID, subscriptionID } }),
		};

		return { readRooms, write, webhooks };
	},
};
