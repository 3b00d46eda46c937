import fc from "fast-check";
import { expect, test } from "vitest";
import { readPhoneNumber } from "./phone-numbers.js";

test.each([
	["06.12.34.56.78", "Europe/Paris", "+33612345678"],
	["+33 (0)6 12 34 56 78", "UTC", "+33612345678"],
	["0034 612 345 678", "America/New_York", "+34612345678"],
	["(+34) 612-345-678", "UTC", "+34612345678"],
	["(415) 555-0123", "America/Los_Angeles", "+14155550123"],
	["\u202a+1 415\u2011555\u20110123\u202c", "Europe/Paris", "+14155550123"],
	["98765 43210", "Asia/Kolkata", "+919876543210"],
])("%s, at a hotel in %s, is %s", (typed, zone, number) => {
	expect(readPhoneNumber(typed, [zone])).toBe(number);
});

test.each([
	["612345678", ["Europe/Paris", "Europe/Madrid"], "country code"],
	["612345678", ["UTC"], "country code"],
	["+33 6 12", [], "not a valid"],
	["+33612345678 ext. 4", [], "not a valid"],
	["call me", [], "not a valid"],
])("%s, with hotels in %j, is refused", (typed, zones, cause) => {
	expect(() => readPhoneNumber(typed, zones)).toThrow(cause);
});

test("separators never change the number", () => {
	const digits = fc.array(fc.tuple(fc.nat(9), fc.constantFrom("", " ", "-", ".", "\u00a0", "\u202f")), {
		minLength: 7,
		maxLength: 7,
	});
	fc.assert(
		fc.property(fc.constantFrom("+33 6", "00336", "06"), digits, (start, rest) => {
			const typed = `${start}1${rest.map(([digit, gap]) => gap + digit).join("")}`;
			expect(readPhoneNumber(typed, ["Europe/Paris"])).toBe(`+3361${rest.map(([digit]) => digit).join("")}`);
		}),
		{ seed: 1, numRuns: 60 },
	);
});
