import sql from "sql-template-tag";
import { z } from "zod";
import { id } from "../../../rules/fields.js";
import { mappingSchema } from "../../../rules/integrations.js";
import { ROOM_STATUSES } from "../../../rules/rooms.js";
import { firstMove } from "../../hms/inbound.js";
import { idParams, listOf, wholeList } from "../../platform/http/schemas.js";
import { loadRoomLists } from "./queries.js";
import { suggestRooms } from "./suggestions.js";

const ExternalRoom = z.object({
	external_id: z.string(),
	name: z.string(),
	flag: z.enum(["blocked", "unknown", "missing"]).nullable(),
	room_id: id.nullable(),
	suggested_room_id: id.nullable(),
});

const Change = z.object({
	room_id: id,
	room_number: z.string(),
	from: z.enum(ROOM_STATUSES),
	to: z.enum(ROOM_STATUSES),
});

async function loadMapping(tx, integrationId) {
	const { ours, theirs } = await loadRoomLists(tx, integrationId);
	const mapped = new Map(ours.map((room) => [room.external_id, room.id]));
	const suggested = suggestRooms(theirs, ours);
	return wholeList(
		theirs.map((remote) => ({
			...remote,
			room_id: mapped.get(remote.external_id) ?? null,
			suggested_room_id: suggested.get(remote.external_id) ?? null,
		})),
	);
}

/** What the first sync of the newly mapped rooms would change. */
function firstChanges(mapping, ours, remotes) {
	const remoteOf = new Map(remotes.map((remote) => [mapping[remote.id], remote]));
	return ours.flatMap(({ id: room_id, number, status, external_id }) => {
		const remote = remoteOf.get(room_id);
		const to = remote && remote.id !== external_id && firstMove(status, remote);
		return to ? [{ room_id, room_number: number, from: status, to }] : [];
	});
}

export async function mappingRoutes(app, { engine }) {
	app.get("/integrations/:id/rooms", {
		schema: {
			summary: "The hotel system's rooms, each with the room that it is mapped to or a suggestion",
			params: idParams,
			response: { 200: listOf(ExternalRoom) },
		},
		handler: (request) => request.read((tx) => loadMapping(tx, request.params.id)),
	});

	app.post("/integrations/:id/preview", {
		schema: {
			summary: "Which rooms would change status if this mapping were saved",
			params: idParams,
			body: mappingSchema,
			response: { 200: listOf(Change) },
		},
		async handler(request) {
			const { ours } = await request.read((tx) => loadRoomLists(tx, request.params.id));
			// Unmapping moves no room, so it works while the provider is down.
			const remotes = Object.values(request.body.rooms).some(Boolean) ? await engine.readRooms(request.params.id) : [];
			return wholeList(firstChanges(request.body.rooms, ours, remotes));
		},
	});

	app.patch("/integrations/:id/rooms", {
		schema: {
			summary: "Map or unmap some rooms, and sync",
			params: idParams,
			body: mappingSchema,
			response: { 200: listOf(ExternalRoom) },
		},
		handler: (request) =>
			request.write(async (tx) => {
				await tx.query(sql`select map_rooms(${request.params.id}, ${JSON.stringify(request.body.rooms)})`);
				return request.params.id;
			}, loadMapping),
	});
}
