import { beforeAll, expect, test } from "vitest";
import { newEmail } from "./testing/client.js";
import { useServer } from "./testing/server.js";

const server = useServer();
let admin, property;
beforeAll(async () => {
	({ admin, property } = await server.openHotel());
	for (const role of ["manager", "technician", "inspector"]) {
		await admin.post("/properties", { name: `The ${role}'s Arms`, time_zone: "UTC" });
		await admin.post("/invites", { email: newEmail(), role, property_ids: [property.id] });
		await server.hire(property, role);
	}
});

test.each(["/properties", "/members", "/invites", "/colleagues", "/notification-rules"])(
	"%s comes whole, or in pages of the size asked for",
	async (route) => {
		const path = `${route}?property_id=${property.id}`;
		const whole = await admin.get(path);
		expect(whole.next_cursor).toBeNull();

		const first = await admin.get(`${path}&limit=2`);
		const rest = await admin.get(`${path}&limit=${whole.items.length - 2}&cursor=${first.next_cursor}`);
		expect(first.items).toEqual(whole.items.slice(0, 2));
		expect(rest).toEqual({ items: whole.items.slice(2), next_cursor: null });

		const { body } = await admin.call("GET", `${path}&cursor=${crypto.randomUUID()}`);
		expect(body.fields).toEqual([{ field: "cursor", code: "invalid" }]);
	},
);
