import { request } from "./request";

export const alertService = {
	list: (query) => request("GET", "/alerts", { query }),
	unread: () => request("GET", "/alerts/unread"),
	markRead: (id) => request("POST", `/alerts/${id}/read`),
	markAllRead: () => request("POST", "/alerts/read"),
};

export const ruleService = {
	list: async (org_id) => (await request("GET", "/notification-rules", { query: { org_id } })).items,
	update: (id, body) => request("PATCH", `/notification-rules/${id}`, { body }),
};
