import { squash } from "../fields/text.js";

const LOOKALIKES = { 0: "O", 1: "I", 5: "S" };

/** A name reduced to what OCR reads reliably: capitals, with look-alike digits turned into letters. */
export const keyOf = (text) => squash(text).replace(/[015]/g, (digit) => LOOKALIKES[digit]);

/** The keys of a line's words. */
export const wordsOf = (text) => (text.match(/[\p{L}\p{M}\d]+/gu) ?? []).map(keyOf).filter(Boolean);

const STATES =
	"A[KLRZ]|C[AOT]|DE|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMY]|O[HKNR]|PA|QC|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]";
const TOWN = new RegExp(
	String.raw`(?<=[\s,.]|^)[A-Za-z]{3,12}(?:, ?(?:${STATES})(?![A-Za-z]|[.,]+ ?L[Tt])| (?:${STATES})(?= ?\d{5}))`,
	"g",
);

/** A line without the town of a North American address, since "York, PA" and "Aurora, CO" name no maker. */
export const withoutTown = (text) => text.replace(TOWN, ", 00");
