import { beforeEach, expect, test } from "vitest";
import { useServer } from "../../testing/server.js";

const server = useServer();
let admin, property, member;
beforeEach(async () => {
	({ admin, property } = await server.openHotel({ time_zone: "Europe/Paris" }));
	member = await server.hire(property, "technician");
});

const change = async (body) => (await member.patch("/me", body)).members[0];

test("consent starts off, has its time stored, and is cleared by a new number but not by the same one", async () => {
	const unset = { sms_consent: false, sms_consent_at: null };
	expect((await member.get("/me")).members).toMatchObject([{ ...unset, phone: null, push_enabled: true }]);

	const { sms_consent_at } = await change({ phone: "06 12 34 56 78", sms_consent: true });
	expect(Date.parse(sms_consent_at)).toBeGreaterThan(0);
	expect(await change({ phone: "+33612345678" })).toMatchObject({ sms_consent: true, sms_consent_at });
	expect(await change({ phone: "06 87 65 43 21" })).toMatchObject({ ...unset, phone: "+33687654321" });
	expect(await change({ sms_consent: true })).toMatchObject({ sms_consent: true });
	expect(await change({ phone: " " })).toMatchObject({ ...unset, phone: null });
});

test.each([
	[{ sms_consent: true }, "phone_for_consent"],
	[{ phone: "06 12", sms_consent: true }, "invalid_phone"],
])("%j is refused with its cause", async (body, code) => {
	expect(await member.call("PATCH", "/me", body)).toMatchObject({
		status: 400,
		body: { fields: [{ field: "phone", code }] },
	});
});

test("an Admin can neither see a member's number nor consent for them", async () => {
	await change({ phone: "+33612345678" });
	await admin.call("PATCH", `/members/${member.memberId}`, { role: "technician", sms_consent: true });
	await server.sqlAs(admin, "update members set sms_consent = true where phone is not null");
	expect((await member.get("/me")).members[0].sms_consent).toBe(false);

	const seen = [
		await admin.get("/members"),
		await admin.get(`/colleagues?property_id=${property.id}`),
		await server.sqlAs(admin, "select * from members"),
	];
	expect(JSON.stringify(seen)).not.toContain("612345678");
});
