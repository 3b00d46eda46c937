import fc from "fast-check";
import { expect, test } from "vitest";
import { LANGUAGES } from "./accounts.js";
import { impossibleJump } from "./maintenance.js";
import { parseNumber } from "./numbers.js";

const SETTINGS = { seed: 1, numRuns: 2000 };
const language = fc.constantFrom(...LANGUAGES);
const hours = fc.integer({ min: 0, max: 999_999_999 }).map((hundredths) => hundredths / 100);

test.each([
	["1510", 1510, 1510, 1510],
	[" 1 510 ", 1510, 1510, 1510],
	["1\u202f510,5", 1510.5, 1510.5, 1510.5],
	["1510,5", 1510.5, 1510.5, 1510.5],
	["1,510", 1510, "ambiguous_number", "ambiguous_number"],
	["1.510", "ambiguous_number", 1510, "ambiguous_number"],
	["1.510,5", 1510.5, 1510.5, 1510.5],
	["0,125", 0.125, 0.125, 0.125],
	["001510", 1510, 1510, 1510],
	["", "required", "required", "required"],
])("%j in English, Spanish and French", (typed, ...expected) => {
	const read = ["en", "es", "fr"].map((each) => parseNumber(typed, each));
	expect(read.map(({ value, error }) => value ?? error)).toEqual(expected);
});

test.each(["-5", "1e3", "15 10", "1,51,0", "1,510,5", "12 h", ",", "Infinity", "0x10"])("%j is no number", (typed) => {
	for (const each of LANGUAGES) expect(parseNumber(typed, each)).toEqual({ error: "not_a_number" });
});

test("a number as the user's language writes it reads back the same", () =>
	fc.assert(
		fc.property(hours, language, fc.constantFrom("always", false), (value, own, useGrouping) => {
			expect(parseNumber(value.toLocaleString(own, { useGrouping }), own)).toEqual({ value });
		}),
		SETTINGS,
	));

test("a number as another language writes it is read right or refused, never misread", () =>
	fc.assert(
		fc.property(fc.oneof(hours, fc.nat(999_999)), language, language, (value, written, own) => {
			const read = parseNumber(value.toLocaleString(written, { useGrouping: "always" }), own);
			expect([{ value }, { error: "ambiguous_number" }]).toContainEqual(read);
		}),
		SETTINGS,
	));

test("any text gives a number of zero or more, or a cause", () =>
	fc.assert(
		fc.property(fc.string({ unit: fc.constantFrom(..."0159., -e") }), language, (typed, own) => {
			const { value, error } = parseNumber(typed, own);
			expect(value >= 0 || ["required", "ambiguous_number", "not_a_number"].includes(error)).toBe(true);
		}),
		SETTINGS,
	));

test("a reading is doubted only when it adds more hours than have passed", () => {
	const asset = { hour_meter: 1000, hour_meter_at: "2026-01-01T00:00:00Z" };
	const aDayLater = Date.parse("2026-01-02T00:00:00Z");
	expect(impossibleJump(asset, { hours: 1024 }, aDayLater)).toBeNull();
	expect(impossibleJump(asset, { hours: 1025 }, aDayLater)).toEqual({ run: 25, passed: 24 });
	expect(impossibleJump(asset, { hours: 30, meter_replaced: true }, aDayLater)).toEqual({ run: 30, passed: 24 });
	expect(impossibleJump({ hour_meter: null, hour_meter_at: null }, { hours: 9000 })).toBeNull();
});
