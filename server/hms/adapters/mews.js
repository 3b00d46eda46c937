import { z } from "zod";
import { VERSION } from "../../platform/version.js";
import { readAllPages } from "./paging.js";

const HOSTS = { production: "https://api.mews.com", demo: "https://api.mews-demo.com" };
const PAGE_SIZE = 1000;
const BLOCKED = ["OutOfOrder", "OutOfService"];
const READS = { Dirty: "turning", Clean: "inspection", Inspected: "ready" };
const WRITES = { turning: "Dirty", inspection: "Clean", ready: "Inspected" };

const Resource = z.object({
	Id: z.string(),
	EnterpriseId: z.string(),
	Name: z.string(),
	State: z.string(),
	UpdatedUtc: z.string(),
	Data: z.object({ Discriminator: z.string().optional() }),
});
const Reservation = z.object({ Id: z.string(), AssignedResourceId: z.string().nullish() });
const Delivery = z.object({ EnterpriseId: z.guid() });

export const mews = {
	rateLimit: { calls: 150, perMs: 30_000 },
	reasonIn: (body) => body.Message,

	/** Mews registers one address for all of a product's hotels, and each delivery names its hotel. */
	sharesWebhook: true,
	readDelivery: (body) => ({ hotel: Delivery.safeParse(body).data?.EnterpriseId }),

	open(client, { environment, client_token, access_token, enterprise_id }) {
		const call = (operation, fields, reply) =>
			client.call({
				method: "POST",
				url: `${HOSTS[environment]}/api/connector/v1/${operation}`,
				json: { ClientToken: client_token, AccessToken: access_token, Client: `Hotel Ops ${VERSION}`, ...fields },
				reply,
				// A business rule, not a failed sign-in.
				codes: { 403: "hms_refused" },
			});

		function readAll(operation, filter, key, Item) {
			const Page = z.object({ [key]: z.array(Item), Cursor: z.string().nullish() });
			const hotel = enterprise_id && { EnterpriseIds: [enterprise_id] };
			return readAllPages(
				(record) => record.Id,
				async ({ last }) => {
					const Limitation = { Count: PAGE_SIZE, Cursor: last?.cursor };
					const { [key]: records, Cursor: cursor } = await call(operation, { ...filter, ...hotel, Limitation }, Page);
					return { records, cursor, more: Boolean(cursor) && records.length === PAGE_SIZE };
				},
			);
		}

		async function readRooms() {
			const extent = { Extent: { Resources: true, Inactive: false } };
			const resources = await readAll("resources/getAll", extent, "Resources", Resource);
			if (resources.some(({ EnterpriseId }) => EnterpriseId !== resources[0].EnterpriseId)) {
				throw client.failure("hms_refused", "the token covers several properties, so it needs an enterprise ID");
			}
			const stays = await readAll(
				"reservations/getAll/2023-06-06",
				{ States: ["Started"] },
				"Reservations",
				Reservation,
			);
			const occupied = new Set(stays.map((stay) => stay.AssignedResourceId));

			return resources
				.filter(({ Data }) => Data.Discriminator === "Space")
				.map(({ Id, EnterpriseId, Name, State, UpdatedUtc }) => ({
					id: Id,
					name: Name,
					hotel: EnterpriseId,
					occupied: occupied.has(Id),
					blocked: BLOCKED.includes(State),
					condition: State,
					status: READS[State] ?? null,
					writes: WRITES,
					changedAt: Date.parse(UpdatedUtc),
				}));
		}

		const write = ({ id }, status) =>
			call("resources/update", { ResourceUpdates: [{ ResourceId: id, State: { Value: WRITES[status] } }] });

		return { readRooms, write };
	},
};
