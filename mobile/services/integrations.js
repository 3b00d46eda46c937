import { request } from "./request";

/** For calls that wait while the server reads every room from the hotel system. */
const timeout = 60_000;

const pathOf = (id) => `/integrations/${encodeURIComponent(id)}`;

export const integrationService = {
	list: (query) => request("GET", "/integrations", { query }),
	test: (body) => request("POST", "/integrations/test", { body, timeout }),
	connect: (body, key) => request("POST", "/integrations", { body, key, timeout }),
	replaceCredentials: (id, credentials) => request("PATCH", pathOf(id), { body: { credentials }, timeout }),
	disconnect: (id, key) => request("DELETE", pathOf(id), { key, timeout }),
	sync: (id) => request("POST", `${pathOf(id)}/sync`),
	retry: (id) => request("POST", `${pathOf(id)}/retry`),
	writes: (id, query) => request("GET", `${pathOf(id)}/writes`, { query }),
	conflicts: (id, query) => request("GET", `${pathOf(id)}/conflicts`, { query }),
	rooms: (id) => request("GET", `${pathOf(id)}/rooms`),
	preview: (id, rooms) => request("POST", `${pathOf(id)}/preview`, { body: { rooms }, timeout }),
	map: (id, rooms) => request("PATCH", `${pathOf(id)}/rooms`, { body: { rooms } }),
};
