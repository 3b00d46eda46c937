import { z } from "zod";
import { readAllPages } from "./paging.js";
import { withOAuth } from "./sign-in.js";

const PAGE_SIZE = 200;
const BLOCKED = ["OutOfOrder", "OutOfService"];

const WITH_INSPECTED = {
	writes: { turning: "Dirty", inspection: "Clean", ready: "Inspected" },
	reads: { Dirty: "turning", Pickup: "turning", Clean: "inspection", Inspected: "ready" },
};
// Here Clean releases the room, so one that awaits inspection stays Dirty.
const WITHOUT_INSPECTED = {
	writes: { turning: "Dirty", inspection: "Dirty", ready: "Clean" },
	reads: { ...WITH_INSPECTED.reads, Clean: "ready" },
};

const Warnings = z.array(z.object({ shortText: z.string().optional(), value: z.string().optional() })).default([]);
const States = z.object({ housekeepingRoomStatus: z.string(), frontOfficeStatus: z.enum(["Vacant", "Occupied"]) });
const Room = z.object({ roomId: z.string(), housekeeping: z.object({ housekeepingRoomStatus: States }) });
const Listed = z.looseObject({
	roomId: z.string(),
	roomType: z.object({ pseudoRoom: z.boolean().optional() }).optional(),
});
const Overview = z
	.object({
		housekeepingRoomInfo: z
			.object({
				housekeepingRooms: z.object({ room: z.array(Listed).default([]) }).prefault({}),
				hasMore: z.boolean().default(false),
			})
			.prefault({}),
		warnings: Warnings,
	})
	.prefault({});

const describe = (warnings) => warnings.map(({ shortText, value }) => shortText ?? value).join("; ");

function tokenRequest({ enterprise_id, scope, username, password }, headers) {
	return username
		? { headers, form: { grant_type: "password", username, password } }
		: { headers: { ...headers, enterpriseId: enterprise_id }, form: { grant_type: "client_credentials", scope } };
}

export const opera = {
	rateLimit: { calls: 20, perMs: 1000 },
	reasonIn: (body) => body.detail ?? body.title,

	open(client, credentials) {
		const { gateway_url, app_key, hotel_id, uses_inspected } = credentials;
		const { reads, writes } = uses_inspected ? WITH_INSPECTED : WITHOUT_INSPECTED;
		const appKey = { "x-app-key": app_key };
		const headers = { ...appKey, "x-hotelid": hotel_id };
		const hotelUrl = new URL(`/hsk/v1/hotels/${hotel_id}`, gateway_url);
		const call = withOAuth(client, credentials, {
			url: new URL("/oauth/v1/tokens", gateway_url),
			...tokenRequest(credentials, appKey),
		});

		function toRoom(listed) {
			const { roomId, housekeeping } = client.check(Room, listed);
			const { housekeepingRoomStatus: condition, frontOfficeStatus } = housekeeping.housekeepingRoomStatus;
			return {
				id: roomId,
				name: roomId,
				hotel: hotel_id,
				occupied: frontOfficeStatus === "Occupied",
				blocked: BLOCKED.includes(condition),
				condition,
				status: reads[condition] ?? null,
				writes,
			};
		}

		async function readRooms(filter) {
			const listed = await readAllPages(
				(room) => room.roomId,
				async ({ offset }) => {
					const { housekeepingRoomInfo: info, warnings } = await call({
						url: `${hotelUrl}/housekeepingOverview`,
						query: { ...filter, limit: PAGE_SIZE, offset },
						headers,
						reply: Overview,
					});
					const records = info.housekeepingRooms.room;
					if (records.length === 0 && warnings.length > 0) throw client.failure("hms_refused", describe(warnings));
					return { records, more: info.hasMore };
				},
			);
			return listed.filter((room) => !room.roomType?.pseudoRoom).map(toRoom);
		}

		async function write({ id }, status) {
			const { warnings } = await call({
				method: "PUT",
				url: `${hotelUrl}/rooms/status`,
				headers: { ...headers, "content-type": "application/json;charset=UTF-8" },
				// Only a room that the front desk shows as vacant is ever written.
				json: { roomList: [{ roomId: id }], housekeepingRoomStatus: writes[status], housekeepingStatus: "Vacant" },
				reply: z.object({ warnings: Warnings }).prefault({}),
			});
			if (warnings.length === 0) return;

			// A warning may or may not mean that the write was refused.
			const after = await readRooms({ fromRoomNumber: id, toRoomNumber: id });
			if (after.find((room) => room.id === id)?.condition !== writes[status]) {
				throw client.failure("hms_refused", describe(warnings));
			}
		}

		return { readRooms: () => readRooms(), write };
	},
};
