import { randomUUID } from "node:crypto";
import { conditionNamed } from "./hotel.js";

const WORDS = { dirty: "Dirty", cleaned: "Clean", ready: "Inspected" };
const SOME_ID = randomUUID();
const LONG_AGO = "2020-01-01T00:00:00Z";

const resource = (room, hotel) => ({
	Id: room.id,
	EnterpriseId: hotel.id,
	IsActive: true,
	Name: room.number,
	State: room.blocked ? "OutOfService" : WORDS[room.condition],
	CreatedUtc: LONG_AGO,
	UpdatedUtc: new Date(room.changedAt).toISOString(),
	Data: room.notABedroom ? { Discriminator: "Object" } : { Discriminator: "Space", Value: { FloorNumber: "1" } },
	Descriptions: {},
	ExternalNames: {},
	Directions: {},
});

const filled = (names, value) => Object.fromEntries(names.map((name) => [name, value]));

const reservation = (room) => ({
	Id: room.id,
	AssignedResourceId: room.id,
	State: "Started",
	Number: room.number,
	AccountType: "Customer",
	Origin: "Commander",
	PersonCounts: [{ AgeCategoryId: SOME_ID, Count: 1 }],
	Options: filled(["OwnerCheckedIn", "AllCompanionsCheckedIn", "AnyCompanionCheckedIn", "ConnectorCheckIn"], true),
	...filled(["ServiceId", "AccountId", "CreatorProfileId", "UpdaterProfileId", "RateId", "GroupId"], SOME_ID),
	RequestedResourceCategoryId: SOME_ID,
	...filled(["CreatedUtc", "UpdatedUtc", "StartUtc", "EndUtc", "ScheduledStartUtc", "ScheduledEndUtc"], LONG_AGO),
});

/** The last page that holds data still has a cursor. */
function paged(name, records, { Limitation: { Count, Cursor } }) {
	const start = records.findIndex(({ Id }) => Id === Cursor) + 1;
	const page = records.slice(start, start + Count);
	return { body: { [name]: page, Cursor: page.at(-1)?.Id ?? null } };
}

export const mews = {
	hosts: ["api.mews.com", "api.mews-demo.com"],
	roomId: () => randomUUID(),
	credentials: (key) => ({ environment: "production", client_token: `client-${key}`, access_token: `access-${key}` }),
	delivery: (room, hotel) => ({
		EnterpriseId: hotel.id,
		IntegrationId: SOME_ID,
		Events: [{ Discriminator: "ResourceUpdated", Value: { Id: room.id } }],
	}),

	admits: ({ body }, { credentials }) =>
		body.ClientToken === credentials.client_token && body.AccessToken === credentials.access_token,
	refusal: { status: 401, body: { Message: "Cannot perform operation or session has expired." } },

	routes: {
		"POST /api/connector/v1/resources/getAll": ({ body }, hotel) =>
			paged(
				"Resources",
				hotel.rooms.map((room) => resource(room, hotel)),
				body,
			),

		"POST /api/connector/v1/reservations/getAll/2023-06-06": ({ body }, hotel) =>
			paged("Reservations", hotel.rooms.filter((room) => room.occupied).map(reservation), body),

		"POST /api/connector/v1/resources/update"({ body }, hotel) {
			if (hotel.refusesWrites) return { status: 403, body: { Message: "Not allowed" } };
			for (const { ResourceId, State } of body.ResourceUpdates) {
				// The schema takes any text here.
				const condition = conditionNamed(WORDS, State.Value);
				if (!condition) return { status: 400, body: { Message: "Invalid State." } };
				hotel.write(hotel.roomWithId(ResourceId), condition);
			}
			return { body: {} };
		},
	},
};
