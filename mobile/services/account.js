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
	properties,
	createProperty: (body, key) => request("POST", "/properties", { body, key }),
	timeZones: async () => (await request("GET", "/time-zones")).items,
};
