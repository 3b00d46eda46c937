import fc from "fast-check";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, test } from "vitest";
import { photoForm } from "../../testing/client.js";
import { smallJpeg } from "../../testing/images.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
let admin, property;
beforeEach(async () => ({ admin, property } = await server.openHotel()));

const addAsset = (fields, headers) => admin.post("/assets", { property_id: property.id, ...fields }, headers);
const listPage = (query) => admin.get(`/assets?${new URLSearchParams({ property_id: property.id, ...query })}`);
const namesFound = async (query) => (await listPage(query)).items.map((asset) => asset.name);

test("a technician adds, reads and edits an asset", async () => {
	const technician = await server.hire(property, "technician");
	const fields = { name: "Boiler", model: "KBN285", specs: { btu: "285000" }, scan_confidence: 0.86 };
	const { id } = await technician.post("/assets", { property_id: property.id, serial: "  ", ...fields });
	await technician.patch(`/assets/${id}`, { location: "Plant room" });
	expect(await technician.get(`/assets/${id}`)).toMatchObject({ ...fields, serial: null, location: "Plant room" });
});

test("too many specs are refused with the limit", async () => {
	const specs = Object.fromEntries(Array.from({ length: 41 }, (_, index) => [`Spec ${index}`, "1"]));
	await expect(addAsset({ name: "Boiler", specs })).rejects.toThrow("specs must have at most 40 entries");
});

test("search ignores case, accents and separators, and takes its text literally", async () => {
	await addAsset({ name: "Chaudière", manufacturer: "Lochinvar", model: "KBN-285", serial: "H12 345" });
	await addAsset({ name: "Pump", manufacturer: "Grundfos", location: "Pool" });
	for (const q of ["chaudiere", "kbn285", "LOCH kbn 285", "h12345"])
		expect(await namesFound({ q })).toEqual(["Chaudière"]);
	for (const q of ["p%p", "p_mp", "' or true --"]) expect(await namesFound({ q })).toEqual([]);
	expect(await namesFound({ serial: "h-12345" })).toEqual(["Chaudière"]);
	expect(await namesFound({ serial: "H12" })).toEqual([]);
});

test("pages follow natural order and miss nothing", async () => {
	const names = ["Boiler", "pump 2", "pump 2", "pump 2", "Pump 10"];
	for (const name of names.toReversed()) await addAsset({ name });
	const pages = [await listPage({ limit: 2 })];
	while (pages.at(-1).next_cursor) pages.push(await listPage({ limit: 2, cursor: pages.at(-1).next_cursor }));
	expect(pages.flatMap((page) => page.items.map((asset) => asset.name))).toEqual(names);
	await expect(listPage({ cursor: "nonsense" })).rejects.toThrow("cursor is not valid");
});

test("any text is stored as typed or refused by name", () =>
	fc.assert(
		fc.asyncProperty(fc.string({ unit: "binary", maxLength: 80 }), async (name) => {
			const { status, body } = await admin.call("POST", "/assets", { property_id: property.id, name });
			if (status === 201) expect(body.name).toBe(name.trim());
			else expect([status, body.fields[0].field]).toEqual([400, "name"]);
		}),
		{ seed: 1, numRuns: 60, examples: [["a\0b"], ["\ud800"], ["<b>&amp;</b>"]] },
	));

describe("Idempotency-Key", () => {
	const key = { "idempotency-key": "save-1" };

	test("a save repeated, even at the same moment, makes one asset", async () => {
		const saves = await Promise.all(Array.from({ length: 8 }, () => addAsset({ name: "Boiler" }, key)));
		expect(new Set(saves.map((asset) => asset.id)).size).toBe(1);
		expect(await namesFound()).toEqual(["Boiler"]);
	});

	test("a refused save does not use the key up", async () => {
		await expect(addAsset({ name: "Boiler", property_id: crypto.randomUUID() }, key)).rejects.toThrow("404");
		expect((await addAsset({ name: "Boiler" }, key)).name).toBe("Boiler");
	});

	test("a key belongs to one user and one call", async () => {
		const first = await addAsset({ name: "Boiler" }, key);
		const technician = await server.hire(property, "technician");
		expect((await technician.post("/assets", { property_id: property.id, name: "Pump" }, key)).name).toBe("Pump");
		await expect(admin.patch(`/assets/${first.id}`, { name: "X" }, key)).rejects.toThrow("idempotency_key_reused");
	});
});

describe("another organisation", () => {
	let asset, photo, other;
	beforeEach(async () => {
		asset = await addAsset({ name: "Boiler" });
		photo = await admin.post("/photos", photoForm(smallJpeg, { asset_id: asset.id }));
		other = await server.openHotel();
	});
	const asOther = (statement) => server.sqlAs(other.admin, statement);

	test("cannot read or change assets and photos in SQL", async () => {
		expect(await asOther("select id from assets union all select id from photos")).toEqual([]);
		expect(await asOther("update assets set name = 'Taken' returning id")).toEqual([]);
		await expect(asOther("update photos set asset_id = null")).rejects.toThrow("Not allowed");
		await expect(asOther("delete from assets")).rejects.toThrow("Not allowed");
		expect(await server.sqlAs(admin, "select name from assets")).toEqual([{ name: "Boiler" }]);
	});

	test("cannot add to them or link to them in SQL", async () => {
		const linkFrom = ({ id }) => asOther(sql`insert into photos (property_id, asset_id) values (${id}, ${asset.id})`);
		await expect(linkFrom(property)).rejects.toThrow("Not allowed");
		await expect(linkFrom(other.property)).rejects.toThrow("Not found");
		await expect(asOther(sql`insert into assets (property_id, name) values (${property.id}, 'X')`)).rejects.toThrow(
			"Not allowed",
		);
	});

	test("gets 404 from the API", async () => {
		const replies = await Promise.all([
			other.admin.call("GET", `/assets/${asset.id}`),
			other.admin.call("PATCH", `/assets/${asset.id}`, { name: "Taken" }),
			other.admin.call("GET", `/photos/${photo.id}`),
			other.admin.call("POST", "/photos", photoForm(smallJpeg, { asset_id: asset.id })),
		]);
		expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404]);
	});
});

test("a list pages past a name that grows when it is normalised", async () => {
	const hotel = await server.openHotel();
	const name = "ﷺ".repeat(120);
	for (let made = 0; made < 2; made += 1) await hotel.admin.post("/assets", { property_id: hotel.property.id, name });
	const { next_cursor } = await hotel.admin.get("/assets?limit=1");
	expect((await hotel.admin.get(`/assets?cursor=${next_cursor}`)).items).toHaveLength(1);
});
