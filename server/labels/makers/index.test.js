import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { SURE } from "../../../rules/assets.js";
import { drawnPlate, lineAt } from "../../testing/drawn-plate.js";
import { parseBrands, SPELLINGS } from "./brands.js";
import { findMakers } from "./index.js";

/** The makers on a plate whose first line, if any, is a logo in large type. */
function makersOn(logo, ...smallPrint) {
	const { lines } = drawnPlate("", "", "MODEL AB-100", "SERIAL 12345678", "120V 60Hz", ...smallPrint);
	return findMakers(logo ? [{ ...lineAt(logo), height: 44 }, ...lines] : lines);
}

function verdict(...plate) {
	const [maker] = makersOn(...plate);
	return maker ? `${maker.value}${maker.confidence >= SURE ? "" : "?"}` : null;
}

const cases = (table) => test.each(table)("%j gives %s", (plate, maker) => expect(verdict(...plate)).toBe(maker));

describe("listed brands", () => {
	cases([
		[["RHEEM®"], "Rheem"],
		[["BALDOR·RELIANCE"], "Baldor"],
		[["Karcher"], "Kärcher"],
		[[null, "BRADFORD", "WHITE"], "Bradford White"],
		[[null, "Speed  Queen"], "Speed Queen"],
		[["GRUNDF0S"], "Grundfos"],
		[["Lochinvor"], "Lochinvar"],
		[["BRADFRD WHTE"], "Bradford White"],
		[[null, "A.O.SMITHCORPORATION"], "A. O. Smith"],
		[[null, "RHEEMSALESCOMPANY,INC."], "Rheem"],
		[[null, "LG Electronics Inc."], "LG"],
		[[null, "www.goodmanmfg.com"], "Goodman"],
		[[null, "Manufactured by Trane, Tyler TX"], "Trane"],
	]);
});

describe("names that are also words or places", () => {
	cases([
		[["Carrier"], "Carrier"],
		[[null, "Carrier Corporebon"], "Carrier"],
		[["YORK"], "York"],
		[["WEG W22"], "WEG"],
		[[null, "STATE INDUSTRIES, INC."], "State"],
		[[null, "Carrier Air Conditioning"], "Carrier"],
		[[null, "New York, NY 10001", "York, PA 17405", "Aurora, CO", "Tecumseh, MI 49286"], null],
		[[null, "Follow state and local codes", "Sharp edges", "General purpose", "Notify the carrier"], null],
		[[null, "12 Pioneer Drive", "Keep the stairwell clear", "Call your gas company"], null],
		[[null, "HP", "5MA", "WIRING"], null],
	]);
});

describe("several names on a plate", () => {
	cases([
		[["RUUD", "Rheem Manufacturing Company"], "Ruud"],
		[[null, "Whirlpool Corporation", "MAYTAG"], "Maytag"],
		[[null, "GE Appliances, a Haier company"], "GE Appliances"],
		[["Hoshizaki", "Copeland compressor", "Honeywell gas valve"], "Hoshizaki"],
		[[null, "Rheem Sales Company", "Honeywell International Inc."], "Rheem"],
		[["DAIKIN", "Goodman Manufacturing Company"], "Daikin"],
		[[null, "Rheem Sales Company", "Ortega Plumbing Inc.", "www.ortegaplumbing.com"], "Rheem"],
		[[null, "Honeywell gas valve VR8205"], null],
		[["Intertek", "Underwriters Laboratories Inc.", "www.ahridirectory.org", "CE", "CSA"], null],
		[[null, "Lennox Industries Inc.", "Grundfos Pumps Corp."], "Lennox?"],
	]);

	test("the parent is offered as another candidate", () => {
		expect(makersOn("RUUD", "Rheem Sales Company").map(({ value }) => value)).toEqual(["Ruud", "Rheem"]);
	});
});

describe("unlisted makers", () => {
	cases([
		[["Velmora"], "Velmora?"],
		[[null, "Velmora Thermal GmbH, Kassel"], "Velmora Thermal"],
		[[null, "Fabricado por Talleres Ibarra S.A."], "Talleres Ibarra"],
		[[null, "Velmora Thermal GmbH", "Talleres Ibarra S.A."], "Velmora Thermal?"],
		[[null, "Distributed by Velmora Inc."], null],
		[[null, "www.velmora.com"], "Velmora?"],
		[["VELMORA", "Velmora Thermal Ltd."], "VELMORA"],
		[["WESTON", "Weston Ltd."], "WESTON"],
		[["PROD"], null],
		[["WARNING"], null],
		[["WATERHEATER"], null],
	]);

	test("a faint letter makes a doubt, however often the name is printed", () => {
		const { lines } = drawnPlate("Velmora Ltd.", "www.velmora.com");
		lines[0].chars[2].confidence = 0.6;
		expect(findMakers(lines)).toMatchObject([{ value: "Velmora", confidence: 0.75 }]);
	});
});

describe("the brand list", () => {
	const names = [...new Set(SPELLINGS.map(({ brand }) => brand.name))];

	test("reads parents, aliases and marks", () => {
		const [parent, brand, alias, part] = parseBrands("# Note\nAcme: Summit? = Summit Air\n+Valvo");
		expect(parent.brand.name).toBe("Acme");
		expect(brand).toMatchObject({ key: "SUMMIT", ordinary: true, brand: { parents: new Set(["Acme"]) } });
		expect(alias).toMatchObject({ key: "SUMMITAIR", ordinary: false, brand: { name: "Summit" } });
		expect(part.brand.component).toBe(true);
	});

	test("holds over 500 brands, each found from its company line", () => {
		expect(names.length).toBeGreaterThan(500);
		expect(names.filter((name) => makersOn(null, `${name} Inc.`)[0]?.value !== name)).toEqual([]);
	});

	test("a long logo is found with any one letter misread and its spaces dropped", () => {
		const long = SPELLINGS.filter(({ key, ordinary }) => key.length >= 9 && key.length <= 14 && !ordinary);
		const isFound = ({ key, brand }, place) => {
			const index = place % key.length;
			return makersOn(`${key.slice(0, index)}X${key.slice(index + 1)}`).some(({ value }) => value === brand.name);
		};
		fc.assert(fc.property(fc.constantFrom(...long), fc.nat(), isFound), { seed: 6 });
	});
});

test("any text gives candidates in range, and at most one that is sure", () => {
	const isWellFormed = (rows) =>
		findMakers(drawnPlate(...rows).lines).every(
			({ value, confidence }, index) => value && confidence > 0 && confidence < (index ? SURE : 1),
		);
	const text = fc.oneof(fc.string({ unit: "binary" }), fc.lorem(), fc.constantFrom("Rheem", "Trane Inc.", "York"));
	fc.assert(fc.property(fc.array(text), isWellFormed), { seed: 7 });
});
