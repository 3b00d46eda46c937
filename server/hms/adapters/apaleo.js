import { z } from "zod";
import { readAllPages } from "./paging.js";
import { withOAuth } from "./sign-in.js";

const API = "https://api.apaleo.com";
const TOKENS = "https://identity.apaleo.com/connect/token";
const SUBSCRIPTIONS = "https://webhook.apaleo.com/v1/subscriptions";
const PAGE_SIZE = 500;
const EVENTS = [
	"unit/changed",
	"reservation/checked-in",
	"reservation/checked-out",
	"reservation/check-in-reverted",
	"reservation/unit-assigned",
	"reservation/unit-unassigned",
	"maintenance/*",
];

// Clean means ready here. With the other providers it can mean "awaiting inspection".
const READS = { Dirty: "turning", CleanToBeInspected: "inspection", Clean: "ready" };
const WRITES = { turning: "Dirty", inspection: "CleanToBeInspected", ready: "Clean" };

const Unit = z.object({
	id: z.string(),
	name: z.string(),
	unitGroup: z.object({ type: z.string().optional() }).optional(),
	status: z.object({ isOccupied: z.boolean(), condition: z.string(), maintenance: z.object({}).nullish() }),
});
// An empty list is a 204 with no body.
const Units = z.object({ units: z.array(Unit), count: z.number() }).default({ units: [], count: 0 });
const Subscriptions = z.array(z.object({ id: z.string(), endpointUrl: z.string() })).default([]);
const UnitChange = z.object({
	topic: z.string().regex(/^unit$/i),
	timestamp: z.number(),
	data: z.object({ entityId: z.string() }),
});

/** Older deliveries count in seconds. */
const inMilliseconds = (timestamp) => (timestamp < 1e11 ? timestamp * 1000 : timestamp);

export const apaleo = {
	rateLimit: { calls: 40, perMs: 1000 },
	reasonIn: (body) => body.messages ?? body.error,

	readDelivery(body) {
		const { data: change } = UnitChange.safeParse(body);
		return change ? { roomId: change.data.entityId, at: inMilliseconds(change.timestamp) } : {};
	},

	open(client, credentials) {
		const { hotel_id: propertyId } = credentials;
		const call = withOAuth(client, credentials, { url: TOKENS, form: { grant_type: "client_credentials" } });

		async function readRooms() {
			const all = await readAllPages(
				(unit) => unit.id,
				async ({ number, offset }) => {
					const query = { propertyId, pageNumber: number, pageSize: PAGE_SIZE, expand: "unitGroup" };
					const { units, count } = await call({ url: `${API}/inventory/v1/units`, query, reply: Units });
					return { records: units, more: offset + units.length < count };
				},
			);
			return all
				.filter(({ unitGroup }) => (unitGroup?.type ?? "BedRoom") === "BedRoom")
				.map(({ id, name, status: { isOccupied, condition, maintenance } }) => ({
					id,
					name,
					hotel: propertyId,
					occupied: isOccupied,
					blocked: Boolean(maintenance),
					condition,
					status: READS[condition] ?? null,
					writes: WRITES,
				}));
		}

		const write = ({ id }, status) =>
			call({
				method: "PUT",
				url: `${API}/operations/v1/units-condition`,
				json: { unitsConditions: [{ id, condition: WRITES[status] }] },
			});

		const webhooks = {
			async list() {
				const subscriptions = await call({ url: SUBSCRIPTIONS, reply: Subscriptions });
				return subscriptions.map(({ id, endpointUrl }) => ({ id, url: endpointUrl }));
			},
			add: (endpointUrl) =>
				call({ method: "POST", url: SUBSCRIPTIONS, json: { endpointUrl, events: EVENTS, propertyIds: [propertyId] } }),
			remove: (id) => call({ method: "DELETE", url: `${SUBSCRIPTIONS}/${encodeURIComponent(id)}` }),
		};

		return { readRooms, write, webhooks };
	},
};
