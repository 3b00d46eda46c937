import fc from "fast-check";
import { expect, test } from "vitest";
import { SURE } from "../../../rules/assets.js";
import { fieldConfidence } from "./confidence.js";

const share = fc.double({ min: 0, max: 1, noNaN: true });
const evidence = fc.record({ score: share, agreement: share, weakestCharacter: share });
const candidate = (text, score) => ({ value: { text }, score });
const confidenceOf = ({ score, ...reading }, ...rivals) =>
	fieldConfidence([candidate("AB12", score), ...rivals], reading);
const PERFECT = { score: 1, agreement: 1, weakestCharacter: 1 };

test("better evidence never lowers confidence, which stays between 0 and 1", () => {
	fc.assert(
		fc.property(evidence, fc.constantFrom(...Object.keys(PERFECT)), (given, measure) => {
			const [before, after] = [confidenceOf(given), confidenceOf({ ...given, [measure]: 1 })];
			expect(before).toBeGreaterThan(0);
			expect(after).toBeGreaterThanOrEqual(before - Number.EPSILON);
			expect(after).toBeLessThan(1);
		}),
		{ seed: 11 },
	);
});

test.each([
	["one read of three differs", { agreement: 2 / 3 }],
	["one character is faint", { weakestCharacter: 0.6 }],
	["a letter may be a figure", { isSuspect: true }],
	["the caption is weak", { score: 0.62 }],
])("a field is not sure when %s", (_, flaw) => expect(confidenceOf({ ...PERFECT, ...flaw })).toBeLessThan(SURE));

test("a close rival makes a doubt, unless it is the same model with its variant", () => {
	expect(confidenceOf(PERFECT, candidate("CD34", 0.97))).toBeLessThan(SURE);
	expect(confidenceOf(PERFECT, candidate("AB12/AA", 0.97))).toBeGreaterThanOrEqual(SURE);
	expect(fieldConfidence([candidate("AB12/AA", 1), candidate("AB12", 0.97)], PERFECT)).toBeGreaterThanOrEqual(SURE);
});
