import { request } from "./request";

const pathOf = (id) => `/pm-schedules/${encodeURIComponent(id)}`;

export const scheduleService = {
	list: (query) => request("GET", "/pm-schedules", { query }),
	get: (id) => request("GET", pathOf(id)),
	create: (body, key) => request("POST", "/pm-schedules", { body, key }),
	update: (id, body) => request("PATCH", pathOf(id), { body }),
	run: (property_id) => request("POST", "/pm-schedules/run", { body: { property_id } }),
};
