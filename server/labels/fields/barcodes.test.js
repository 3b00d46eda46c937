import fc from "fast-check";
import { expect, test } from "vitest";
import { barcodeFor } from "./barcodes.js";

const against = (printed, text) => barcodeFor(printed, [{ text }]);

test.each([
	["look-alikes", "H12O4S67", "H1204567", "H1204567"],
	["one misread character", "H1284567", "H1234567", "H1234567"],
	["a slash read as a figure", "97974314", "979743/4", "979743/4"],
	["one value of several", "H1234567", "KBN285;H1234567;2021", "H1234567"],
	["a web address", "H12O4567", "https://example.com/unit?sn=H1204567", "H1204567"],
	["the prefix that marks a serial", "H1234567", "SH1234567", "H1234567"],
])("a barcode settles %s", (_, printed, code, text) => expect(against(printed, code)).toEqual({ text, isWhole: true }));

test("a barcode with a character more than the print is only a suggestion", () => {
	expect(against("1234567", "12345678")).toEqual({ text: "12345678", isWhole: false });
});

test("the barcode of a neighbouring unit says nothing", () => {
	fc.assert(
		fc.property(fc.stringMatching(/^[A-Z]\d{6,14}$/), fc.nat(8), (stem, last) => {
			expect(against(stem + last, stem + (last + 1))).toBeNull();
		}),
		{ seed: 7 },
	);
});
