import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { useServer } from "../../testing/server.js";

const server = useServer();

test("an Admin sees every property, and other staff only theirs", async () => {
	const { admin, property } = await server.openHotel();
	const annex = await admin.post("/properties", { name: "Annex", time_zone: "UTC", default_language: "fr" });
	const manager = await server.hire(property, "manager");
	await server.openHotel();

	expect((await admin.get("/properties")).items).toEqual([annex, property]);
	expect((await manager.get("/properties")).items).toEqual([property]);
});

test("only an Admin of the organisation creates or changes a property", async () => {
	const { admin, property } = await server.openHotel();
	const [manager, stranger] = [await server.hire(property, "manager"), await server.signUp()];
	const attempts = (user) =>
		Promise.all([
			user.call("POST", "/properties", { name: "New", time_zone: "UTC", org_id: property.org_id }),
			user.call("PATCH", `/properties/${property.id}`, { name: "Renamed" }),
		]).then((replies) => replies.map((reply) => reply.status));

	expect(await attempts(manager)).toEqual([403, 403]);
	expect(await attempts(stranger)).toEqual([404, 404]);
	expect(await attempts(admin)).toEqual([201, 200]);
});

test.each(["Mars/Olympus", "+02:00", "IST", ""])("the time zone %j is refused", async (time_zone) => {
	const admin = await server.signUp();
	const { body } = await admin.call("POST", "/properties", { name: "Inn", time_zone });
	expect(body.fields[0].field).toBe("time_zone");
});

test("colleagues are known by name and role, within one's own properties", async () => {
	const { admin, property } = await server.openHotel();
	const annex = await admin.post("/properties", { name: "Annex", time_zone: "UTC" });
	const housekeeper = await server.hire(property, "housekeeper", { name: "Rosa" });
	await server.hire(annex, "technician");

	expect((await housekeeper.get(`/colleagues?property_id=${property.id}`)).items).toEqual([
		{ id: admin.memberId, name: "Admin", role: "admin" },
		{ id: housekeeper.memberId, name: "Rosa", role: "housekeeper" },
	]);
	expect(await server.sqlAs(housekeeper, sql`select * from colleagues(${annex.id})`)).toEqual([]);
	expect(await server.sqlAs(await server.signUp(), sql`select member_name(${admin.memberId}) as name`)).toEqual([
		{ name: null },
	]);
});
