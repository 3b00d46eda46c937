import { z } from "zod";
import { id, oneOf } from "../../../rules/fields.js";
import {
	moveSchema,
	newRoomSchema,
	ROOM_STATUSES,
	roomChanges,
	roomFields,
	roomRangeSchema,
} from "../../../rules/rooms.js";
import { idParams, listOf, NO_CONTENT, pagesOf, timestamp, wholeList } from "../../platform/http/schemas.js";
import {
	createRange,
	createRoom,
	deleteRoom,
	listEvents,
	listRooms,
	listTransitions,
	loadRange,
	loadRoom,
	moveRoom,
	updateRoom,
} from "./queries.js";

const status = oneOf(ROOM_STATUSES);

const Room = z.object({
	id,
	property_id: id,
	number: z.string(),
	floor: z.int(),
	type: z.string().nullable(),
	status,
	assigned_to: id.nullable(),
	external_id: z.string().nullable(),
	failure_note: z.string().nullable(),
	status_changed_at: timestamp,
	version: z.int(),
	revision: z.int(),
});

const RoomStatusEvent = z.object({
	id,
	room_id: id,
	from: status,
	to: status,
	actor_id: id.nullable(),
	actor_name: z.string().nullable(),
	source: z.enum(["app", "hms"]),
	note: z.string().nullable(),
	at: timestamp,
});

const Transition = z.object({ from: status, to: status, roles: z.array(z.string()), needs_note: z.boolean() });

const roomsQuery = z.object({ property_id: id, status, floor: roomFields.shape.floor, assigned_to: id }).partial();

export async function roomRoutes(app) {
	app.get("/rooms", {
		schema: { summary: "All the rooms of a property", querystring: roomsQuery, response: { 200: listOf(Room) } },
		async handler(request, reply) {
			const json = await request.read((tx) => listRooms(tx, request.query));
			return reply.type("application/json").send(json);
		},
	});

	app.post("/rooms", {
		schema: { summary: "Add a room", body: newRoomSchema, response: { 201: Room } },
		handler: (request) => request.write((tx) => createRoom(tx, request.body), loadRoom),
	});

	app.post("/rooms/range", {
		schema: {
			summary: "Add a range of rooms, skipping numbers that exist",
			body: roomRangeSchema,
			response: { 201: listOf(Room).extend({ skipped: z.array(z.string()) }) },
		},
		handler: (request) =>
			request.write(
				(tx) => createRange(tx, request.body),
				(tx, addedId) => loadRange(tx, addedId, request.body),
			),
	});

	app.get("/rooms/:id", {
		schema: { summary: "One room", params: idParams, response: { 200: Room } },
		handler: (request) => request.read((tx) => loadRoom(tx, request.params.id)),
	});

	app.patch("/rooms/:id", {
		schema: { summary: "Edit or assign a room", params: idParams, body: roomChanges, response: { 200: Room } },
		handler: (request) => request.write((tx) => updateRoom(tx, request.params.id, request.body), loadRoom),
	});

	app.delete("/rooms/:id", {
		schema: { summary: "Delete a room, keeping its history", params: idParams, response: NO_CONTENT },
		handler: (request) => request.write((tx) => deleteRoom(tx, request.params.id)),
	});

	app.post("/rooms/:id/transition", {
		schema: { summary: "Move a room to another status", params: idParams, body: moveSchema, response: { 200: Room } },
		handler: (request) => request.write((tx) => moveRoom(tx, request.params.id, request.body), loadRoom),
	});

	app.get("/rooms/:id/events", {
		schema: { summary: "A room's history, newest first", ...pagesOf(RoomStatusEvent) },
		handler: (request) => request.read((tx) => listEvents(tx, request.params.id, request.query)),
	});

	app.get("/room-transitions", {
		schema: { summary: "The moves that each role may make", response: { 200: listOf(Transition) } },
		handler: async (request) => wholeList(await request.read(listTransitions)),
	});
}
