import fc from "fast-check";
import { expect, test } from "vitest";
import { expandRange, typedRangeFields } from "./rooms.js";

test.each([
	["007", "010", ["007", "008", "009", "010"]],
	["9", "11", ["9", "10", "11"]],
	["B-1", "b-2", ["B-1", "B-2"]],
	["12A", "13A", ["12A", "13A"]],
	["90071992547409930", "90071992547409931", ["90071992547409930", "90071992547409931"]],
])("the range from %s to %s", (from, to, numbers) => {
	expect(expandRange(from, to)).toEqual({ numbers });
});

test.each([
	["101", "invalid_range"],
	["A1-B9", "invalid_range"],
	["1-2-3", "invalid_range"],
	["130-101", "range_backwards"],
	["1-1001", "range_too_large"],
])("the typed range %s is refused as %s", (range, code) => {
	const { error } = typedRangeFields.safeParse({ range, floor: "1" });
	expect(error.issues).toMatchObject([{ path: ["range"], message: code }]);
});

test("a typed range gives the same rooms with any dash and spacing", () => {
	const typing = fc.record({
		prefix: fc.constantFrom("", "A", "W-"),
		first: fc.nat(5000),
		length: fc.integer({ min: 1, max: 1000 }),
		width: fc.nat(5),
		dash: fc.constantFrom("-", "–", "—", " - ", " –"),
	});
	fc.assert(
		fc.property(typing, ({ prefix, first, length, width, dash }) => {
			const numbers = Array.from({ length }, (_, step) => prefix + String(first + step).padStart(width, "0"));
			const { range } = typedRangeFields.parse({ range: ` ${numbers[0]}${dash}${numbers.at(-1)} `, floor: 1 });
			expect(expandRange(range.from, range.to)).toEqual({ numbers });
		}),
		{ seed: 4 },
	);
});
