import { request } from "./request";

async function properties() {
	const items = [];
	let cursor;
	do {
		const page = await request("GET", "/properties", { query: { cursor } });
		items.push(...page.items);
		cursor = page.next_cursor;
	} while (cursor);
	return items;
}

export const accountService = {
	colleagues: async (property_id) => (await request("GET", "/colleagues", { query: { property_id } })).items,
	me: () => request("GET", "/me"),
	updateMe: (body) => request("PATCH", "/me", { body }),
	setPassword: (body) => request("PUT", "/me/password", { body }),
	acceptInvite: (token) => request("POST", "/auth/invite/accept", { body: { token } }),
	createOrganisation: (body, key) => request("POST", "/organisations", { body, key }),
	properties,
	createProperty: (body, key) => request("POST", "/properties", { body, key }),
	updateProperty: (id, body) => request("PATCH", `/properties/${id}`, { body }),
	timeZones: async () => (await request("GET", "/time-zones")).items,
};
