import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { PALETTES } from "@/constants/tokens";
import { translators } from "@/locales";
import { assetFormSchema, specRow, TEXT_FIELDS, toFormValues } from "@/utils/assetForm";
import { fitPhoto } from "@/utils/photoSize";
import { mergeReading, suggestName } from "@/utils/reading";
import { compareNaturally, hasWords } from "@/utils/search";
import { parseServerAddress } from "@/utils/serverAddress";

test.each([
	[" Ops.Hotel.com ", "https://ops.hotel.com"],
	["192.168.1.20:4000", "http://192.168.1.20:4000"],
	["10.0.0.5", "http://10.0.0.5"],
	["10.1.2.example.com", "https://10.1.2.example.com"],
	["http://ops.hotel.com/app/sign-in?x=1", "http://ops.hotel.com"],
	["https://hotel.com/ops/", "https://hotel.com/ops"],
	["sam@hotel.com", null],
	["ftp://hotel.com", null],
	["my hotel", null],
])("the server address %j is %j", (typed, address) => {
	expect(parseServerAddress(typed)).toBe(address);
});

test("no reading changes a field that the user has touched", () => {
	const text = fc.option(fc.string());
	const fields = fc.record({ manufacturer: text, model: text, serial: text });
	const property = fc.property(fields, fields, fc.subarray(TEXT_FIELDS), (typed, reading, touched) => {
		const values = toFormValues(typed);
		const merged = mergeReading({ values, touched }, reading, translators.en);
		for (const field of touched) expect(merged[field]).toBe(values[field]);
	});
	fc.assert(property, { seed: 1 });
});

test("a second reading adds new specs, but neither changes an edited one nor brings back a removed one", () => {
	const draft = {
		values: toFormValues({ specs: { btu: "1" } }),
		touched: ["specs"],
		reading: { specs: { btu: "7", hp: "2" } },
	};
	const { specs } = mergeReading(draft, { specs: { btu: "7", hp: "2", rpm: "900" } }, translators.en);
	expect(specs).toMatchObject([
		{ key: "btu", value: "1" },
		{ key: "rpm", value: "900" },
	]);
});

test("the suggested name follows the language's word order", () => {
	const reading = { kind: "boiler", manufacturer: "Viessmann", model: "V200" };
	expect(suggestName(reading, translators.en)).toBe("Viessmann boiler");
	expect(suggestName(reading, translators.fr)).toBe("Chaudière Viessmann");
	expect(suggestName({ ...reading, kind: null }, translators.fr)).toBe("Viessmann V200");
});

test("spec rows with no value are left out, and a nameless or repeated one is refused", () => {
	const parse = (...rows) => assetFormSchema.safeParse({ name: "Pump", specs: rows.map((row) => specRow(...row)) });
	expect(parse(["hp", " 2 "], ["rpm", ""]).data.specs).toEqual({ hp: "2" });
	expect(parse(["Belt", "A"], ["belt", "B"], ["", "C"]).error.issues).toMatchObject([
		{ message: "repeated" },
		{ message: "required" },
	]);
});

test("a photo is shrunk to 1600 px and never enlarged", () => {
	const edge = fc.integer({ min: 1, max: 20_000 });
	const property = fc.property(edge, edge, (width, height) => {
		const fitted = fitPhoto({ width, height });
		expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(1600, Math.max(width, height)));
	});
	fc.assert(property, { seed: 1 });
});

test("search ignores case, accents and punctuation, and names sort as people sort them", () => {
	expect(hasWords(["Chaudière", null, "KBN-285"], "kbn285 CHAUDIERE")).toBe(true);
	expect(hasWords(["Chaudière"], "chaudière pompe")).toBe(false);
	expect(["pump 10", "Pump 2", "Étuve"].sort(compareNaturally)).toEqual(["Étuve", "Pump 2", "pump 10"]);
});

test.each(Object.entries(PALETTES))(
	"text has a contrast of 4.5 on every %s ground, and on its own tint",
	(_, colors) => {
		const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
		const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
		const luminance = ([r, g, b]) => 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b) + 0.05;
		const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

		const weak = [];
		for (const tone of ["text", "muted", "accent", "info", "warning", "review", "success", "danger"]) {
			for (const ground of ["page", "card", "raised"]) {
				const ink = channels(colors[tone]);
				const tint = channels(colors[ground]).map((value, index) => 0.9 * value + 0.1 * ink[index]);
				if (contrast(ink, tint) < 4.5) weak.push(`${tone} on ${ground}`);
			}
		}
		expect(weak).toEqual([]);
	},
);
