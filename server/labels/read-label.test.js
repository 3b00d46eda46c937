import { describe, expect, test } from "vitest";
import { drawnPlate, lineAt } from "../testing/drawn-plate.js";
import { readLabel } from "./read-label.js";

const read = (page) => readLabel({ read: async () => page }, Buffer.alloc(0));
const rereadAs = (page, ...texts) => ({
	...page,
	reread: async () => texts.map((text) => lineAt(text, "SERIAL ".length)),
});

test("a clear plate is read whole, with no doubts", async () => {
	const reply = await read(
		drawnPlate("Lochinvar", "HOT WATER BOILER", "MODEL KBN285", "SERIAL H1234567", "INPUT 285,000 BTU/HR"),
	);
	expect(reply).toMatchObject({
		manufacturer: "Lochinvar",
		model: "KBN285",
		serial: "H1234567",
		specs: { btu: "285000" },
		kind: "boiler",
	});
	expect(Math.min(reply.confidence, ...Object.values(reply.field_confidence))).toBeGreaterThanOrEqual(0.8);
	expect(reply.doubts).toEqual({});
});

test("a field that is not on the plate is null, with no confidence", async () => {
	const reply = await read(drawnPlate("MODEL KBN285", "PART NO. 100234567"));
	expect(reply).toMatchObject({ manufacturer: null, serial: null, field_confidence: { manufacturer: 0, serial: 0 } });
});

describe("a character that could be a letter or a figure", () => {
	test("is kept as read and doubted, with the other spelling and a piece of the photo", async () => {
		const reply = await read(drawnPlate("SERIAL H12O4567"));
		expect(reply.serial).toBe("H12O4567");
		expect(reply.field_confidence.serial).toBeLessThan(0.8);
		expect(reply.doubts.serial).toEqual({ crop: expect.stringMatching(/^data:/), alternatives: ["H1204567"] });
	});

	test("is settled by a barcode, keeping the printed punctuation", async () => {
		const reply = await read(drawnPlate("SERIAL H12O4-S67", "[[H1204567]]"));
		expect(reply.serial).toBe("H1204-567");
		expect(reply.field_confidence.serial).toBeGreaterThanOrEqual(0.8);
	});

	test("is settled by further reads", async () => {
		const reply = await read(rereadAs(drawnPlate("SERIAL H12O4567"), "H1204567", "H1204567"));
		expect(reply.serial).toBe("H1204567");
	});
});

test.each([
	["a 0 that may be a Q", "H0234567", { confidence: 0.93, rival: "Q" }, false],
	["a 0 with a trace of O", "H0234567", { confidence: 0.93, rival: "O" }, true],
	["a plain figure", "H4234567", { confidence: 0.93 }, true],
	["a letter's case alone", "HS234567", { confidence: 0.7, rival: "s", rivalConfidence: 0.29 }, true],
])("hesitation over %s in %s", async (_, serial, hesitation, isSure) => {
	const page = drawnPlate(`SERIAL ${serial}`);
	Object.assign(page.lines[0].chars["SERIAL H".length], hesitation);
	expect((await read(page)).field_confidence.serial >= 0.8).toBe(isSure);
});

test("the barcode of the next unit in sequence does not change a serial", async () => {
	expect((await read(drawnPlate("SERIAL H1234567", "[[H1234568]]"))).serial).toBe("H1234567");
});

test("reads that disagree make a doubt", async () => {
	const reply = await read(rereadAs(drawnPlate("SERIAL H1234567"), "H1234561", "H1284567"));
	expect(reply.doubts.serial.alternatives).toEqual(["H1234561", "H1284567"]);
});

test("the end of the caption, caught by a further read, makes no doubt", async () => {
	const page = {
		...drawnPlate("SERIAL:H1234567"),
		reread: async () => [lineAt("1H1234567", 6), lineAt("H1234567", 7)],
	};
	expect((await read(page)).doubts).toEqual({});
});

test("two serials with equal claims make a doubt", async () => {
	const reply = await read(drawnPlate("SERIAL H1234567", "", "", "SERIAL K7654321"));
	expect(reply.doubts.serial.alternatives).toEqual(["K7654321"]);
});

test("a caption that may end before or after the value's first letter makes a doubt", async () => {
	expect((await read(drawnPlate("MODELEWH3-6002D"))).doubts).toHaveProperty("model");
	expect((await read(drawnPlate("MODELWH3-6002D"))).doubts).toEqual({});
});

test("a unit under its figure does not make the other captions take the values above them", async () => {
	const reply = await read(drawnPlate("EL458858", "MODEL", "VC4GD-61D3", "", "", "24.9", "AMPS"));
	expect(reply.model).toBe("VC4GD-61D3");
});

test("a value with no caption is never sure", async () => {
	const reply = await read(drawnPlate("Hoshizaki", "KM-515MAH", "115V 60Hz"));
	expect(reply.model).toBe("KM-515MAH");
	expect(reply.field_confidence.model).toBeLessThan(0.8);
});

test.each([
	["no_label", {}],
	["dark", { brightness: 0.05 }],
	["glare", { glare: 0.5 }],
	["closer", { textHeight: 7 }],
	["blur", { sharpness: 0.01 }],
])("text that is no label is refused with the hint %s", async (hint, quality) => {
	const page = drawnPlate("FIRE DOOR", "Keep shut", "Room 214");
	const measureQuality = () => ({ ...page.measureQuality(), ...quality });
	await expect(read({ ...page, measureQuality })).rejects.toMatchObject({
		code: "unreadable_label",
		details: { hint },
	});
});
