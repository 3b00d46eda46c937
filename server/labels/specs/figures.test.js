import fc from "fast-check";
import { expect, test } from "vitest";
import { cleanText } from "./clean.js";
import { FIGURE, tidyFigure } from "./figures.js";

const figuresIn = (text, options) => text.match(FIGURE).map((printed) => tidyFigure(printed, options));

test("a whole number survives the thousands separators of each language", () => {
	const survives = (hundreds, locale) => {
		const printed = cleanText(`${(hundreds * 100).toLocaleString(locale)} BTU`);
		expect(figuresIn(printed, { whole: true })).toEqual([String(hundreds * 100)]);
	};
	fc.assert(fc.property(fc.integer({ min: 20, max: 9999 }), fc.constantFrom("en", "de", "fr", "es"), survives), {
		seed: 3,
	});
});

test("a decimal comma reads as a decimal point, in pairs too", () => {
	const decimals = fc.array(
		fc.integer({ min: 1, max: 9999 }).map((hundredths) => String(hundredths / 100)),
		{ minLength: 1, maxLength: 2 },
	);
	const isSame = (numbers) => {
		expect(figuresIn(numbers.join(" / ").replaceAll(".", ","))).toEqual([numbers.join("/")]);
	};
	fc.assert(fc.property(decimals, isSame), { seed: 4 });
});

test("cleaning keeps every character in its place", () => {
	const scraps = fc.constantFrom(..."120 240 V A / - . O I Y ½ é ß ﬁ".split(" "), " ");
	const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: scraps }));
	fc.assert(
		fc.property(text, (printed) => cleanText(printed).length === printed.length),
		{ seed: 5, numRuns: 500 },
	);
});
