import { expect, test } from "vitest";
import { ROLES } from "../../rules/accounts.js";
import { ROOM_STATUSES } from "../../rules/rooms.js";
import { apiClient } from "../testing/client.js";
import { useServer } from "../testing/server.js";
import { PASSWORD } from "./hotel.js";
import { addSampleHotel } from "./sample.js";

// The demo always runs on the embedded engine.
const server = useServer({ DATABASE_URL: undefined });

test("each role can sign in to a sample hotel whose rooms agree with their history", async () => {
	const signIns = await addSampleHotel(server.db);
	expect(signIns.map(({ role }) => role).sort()).toEqual([...ROLES].sort());

	for (const { email } of signIns) {
		const { token } = await server.anonymous.post("/auth/login", { email, password: PASSWORD });
		const user = apiClient(server.url, token);
		const { items } = await user.get("/rooms");
		expect(items).toHaveLength(150);
		expect(new Set(items.map(({ status }) => status))).toEqual(new Set(ROOM_STATUSES));

		const failed = items.find((room) => room.failure_note);
		const [latest] = (await user.get(`/rooms/${failed.id}/events`)).items;
		expect(latest).toMatchObject({ to: failed.status, note: failed.failure_note, at: failed.status_changed_at });
	}
});
