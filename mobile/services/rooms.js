import { request } from "./request";

const pathOf = (id) => `/rooms/${encodeURIComponent(id)}`;

export const roomService = {
	list: async (property_id) => (await request("GET", "/rooms", { query: { property_id } })).items,
	transitions: async () => (await request("GET", "/room-transitions")).items,
	events: ({ room_id, cursor }) => request("GET", `${pathOf(room_id)}/events`, { query: { cursor, limit: 10 } }),
	create: (body, key) => request("POST", "/rooms", { body, key }),
	createRange: (body, key) => request("POST", "/rooms/range", { body, key }),
	update: (id, body) => request("PATCH", pathOf(id), { body }),
	remove: (id) => request("DELETE", pathOf(id)),
};
