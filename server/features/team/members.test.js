import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { ROLES } from "../../../rules/accounts.js";
import { newEmail } from "../../testing/client.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
const propertyNames = async (user) => (await user.get("/properties")).items.map(({ name }) => name);

test("a change of role or properties applies to the member's next call", async () => {
	const { admin, property } = await server.openHotel();
	const lodge = await admin.post("/properties", { name: "Lodge", time_zone: "UTC" });
	const member = await server.hire(property, "housekeeper");
	const addAsset = () => member.call("POST", "/assets", { property_id: property.id, name: "Pump" });
	expect((await addAsset()).status).toBe(403);

	const changed = await admin.patch(`/members/${member.memberId}`, { role: "technician" });
	expect(changed).toMatchObject({ role: "technician", email: member.email, property_ids: [property.id] });
	expect((await addAsset()).status).toBe(201);
	await admin.patch(`/members/${member.memberId}`, { property_ids: [lodge.id] });
	expect(await propertyNames(member)).toEqual(["Lodge"]);
});

test("a removed member loses the organisation at once, and can found their own", async () => {
	const { admin, property } = await server.openHotel();
	const member = await server.hire(property, "manager");
	await admin.delete(`/members/${member.memberId}`);
	expect(await propertyNames(member)).toEqual([]);
	expect((await admin.get("/members")).items).toMatchObject([{ email: admin.email }]);

	await member.post("/organisations", { name: "Own Hotels" });
	expect((await member.get("/me")).members).toMatchObject([{ organisation_name: "Own Hotels", role: "admin" }]);
});

test.each(ROLES.filter((role) => role !== "admin"))("a %s cannot manage the team, by API or in SQL", async (role) => {
	const { admin, property } = await server.openHotel();
	const user = await server.hire(property, role);
	await admin.post("/invites", { email: newEmail(), role });
	const replies = await Promise.all([
		user.call("GET", "/members"),
		user.call("GET", "/invites"),
		user.call("POST", "/invites", { email: newEmail(), role }),
		user.call("PATCH", `/members/${user.memberId}`, { role: "admin" }),
		user.call("DELETE", `/members/${admin.memberId}`),
	]);
	expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
	expect(await server.sqlAs(user, "select email from administered_members() union select email from invites")).toEqual(
		[],
	);
	for (const call of [
		sql`select invite(${user.orgId}, 'a@example.com', 'admin', '{}', 'hash')`,
		sql`select found_organisation(${admin.userId}, 'Unwanted', 'en')`,
	]) {
		await expect(server.sqlAs(user, call)).rejects.toThrow("Not allowed");
	}
});

test("another organisation's members and properties are out of an Admin's reach", async () => {
	const [{ admin }, other] = [await server.openHotel(), await server.openHotel()];
	expect((await admin.call("DELETE", `/members/${other.admin.memberId}`)).status).toBe(404);
	expect((await admin.call("GET", `/members?org_id=${other.admin.orgId}`)).status).toBe(404);
	const property_ids = [other.property.id];
	await expect(admin.patch(`/members/${admin.memberId}`, { property_ids })).rejects.toThrow("unknown_property");
	await expect(admin.post("/invites", { email: newEmail(), role: "manager", property_ids })).rejects.toThrow(
		"unknown_property",
	);
});

test("an Admin of two organisations says which one is meant", async () => {
	const admin = await server.signUp();
	const second = await admin.post("/organisations", { name: "Second" });
	await expect(admin.get("/members")).rejects.toThrow("organisation_required");
	expect((await admin.get(`/members?org_id=${second.id}`)).items).toMatchObject([{ org_id: second.id }]);
});

const LEAVING = {
	"steps down": (admin) => admin.call("PATCH", `/members/${admin.memberId}`, { role: "manager" }),
	"is removed": (admin, other) => other.call("DELETE", `/members/${admin.memberId}`),
	"deletes their account": (admin) => admin.call("DELETE", "/me"),
};

test.each(Object.entries(LEAVING))("when each of two Admins %s at once, one stays", async (_way, leave) => {
	for (let round = 0; round < 5; round++) {
		const { admin: first, property } = await server.openHotel();
		expect((await leave(first, first)).body.code).toBe("last_admin");
		const second = await server.hire(property, "admin");
		const replies = await Promise.all([leave(first, second), leave(second, first)]);
		expect(replies.map(({ status }) => Math.floor(status / 100)).sort()).toEqual([2, 4]);
		const admins = await server.db.owner.rows(
			sql`select from members where org_id = ${first.orgId} and role = 'admin'`,
		);
		expect(admins).toHaveLength(1);
	}
});
