import { expect, test } from "vitest";
import { allDelivered } from "../../testing/alerts.js";
import { PASSWORD } from "../../testing/client.js";
import { requestLink } from "../../testing/mail.js";
import { useServer } from "../../testing/server.js";
import { NO_TRACES, tracesOf } from "../../testing/traces.js";

const server = useServer();

test("deleting an account leaves the person in no table and no outbox, and keeps their records", async () => {
	const name = "Zéphyrine Quillfeather";
	const { admin, property } = await server.openHotel();
	const leaver = await server.hire(property, "manager", { name });
	const room = await leaver.post("/rooms", { property_id: property.id, number: "101", floor: 1, type: "Double" });
	await leaver.post(`/rooms/${room.id}/transition`, { to: "occupied", version: room.version });
	const order = await leaver.post("/work-orders", {
		property_id: property.id,
		title: "Leak",
		assignee_id: leaver.memberId,
	});
	await leaver.post(`/work-orders/${order.id}/comments`, { body: "Under the sink" }, { "Idempotency-Key": "one" });
	await leaver.patch("/me", { phone: "+33 6 12 34 56 78", sms_consent: true });
	await leaver.post("/device-tokens", { token: "leavers-phone", platform: "ios" });
	await admin.post("/work-orders", { property_id: property.id, title: "Draught", assignee_id: leaver.memberId });
	await allDelivered(server);
	await (await server.signUp()).post("/invites", { email: leaver.email, role: "manager" });
	await requestLink(server, leaver.email);

	const before = await tracesOf(server, leaver.email);
	expect(before.tables).toEqual(expect.arrayContaining(["public.invites", "public.magic_links", "public.users"]));
	expect(before.files).toHaveLength(2);
	expect((await tracesOf(server, "612345678")).tables).toEqual(["public.members", "public.sms_messages"]);

	expect(await leaver.delete("/me")).toMatchObject({ id: leaver.userId, name });
	for (const text of [name, "Quillfeather", leaver.email, "612345678", "leavers-phone"])
		expect(await tracesOf(server, text)).toEqual(NO_TRACES);
	expect((await leaver.call("GET", "/me")).status).toBe(401);
	await expect(server.anonymous.post("/auth/login", { email: leaver.email, password: PASSWORD })).rejects.toThrow(
		"401",
	);

	expect(await admin.get(`/work-orders/${order.id}`)).toMatchObject({
		title: "Leak",
		created_by: null,
		assignee_id: null,
	});
	expect((await admin.get(`/work-orders/${order.id}/comments`)).items).toMatchObject([
		{ body: "Under the sink", author_id: null },
	]);
	expect((await admin.get(`/rooms/${room.id}/events`)).items).toMatchObject([{ to: "occupied", actor_name: null }]);
});

test("the last Admin, even one who is alone, cannot be deleted until there is another", async () => {
	const { admin, property } = await server.openHotel();
	const { status, body } = await admin.call("DELETE", "/me");
	expect([status, body.code]).toEqual([409, "last_admin"]);
	await server.hire(property, "admin");
	expect((await admin.call("DELETE", "/me")).status).toBe(200);
});
