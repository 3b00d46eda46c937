import { request } from "./request";

const pathOf = (id) => `/work-orders/${encodeURIComponent(id)}`;

export const orderService = {
	list: (query) => request("GET", "/work-orders", { query }),
	get: (id) => request("GET", pathOf(id)),
	update: (id, body) => request("PATCH", pathOf(id), { body }),
	openTitles: async (roomId) => (await request("GET", `/rooms/${roomId}/open-orders`)).items,
};

export const commentService = {
	list: ({ work_order_id, ...query }) => request("GET", `${pathOf(work_order_id)}/comments`, { query }),
	create: (orderId, body, key) => request("POST", `${pathOf(orderId)}/comments`, { body, key }),
};
