/** Upper case without accents, which OCR drops at random. */
export const fold = (text) => text.normalize("NFKD").replace(/\p{M}/gu, "").toUpperCase();

const LOOKALIKES = { 0: "O", 1: "I", 5: "S" };

/** A name reduced to what OCR reads reliably: letters only, with look-alike digits turned into letters. */
export const keyOf = (text) =>
	fold(text)
		.replace(/[^A-Z0-9]/g, "")
		.replace(/[015]/g, (digit) => LOOKALIKES[digit]);

/** Splits a line into word keys. Trade mark signs go first, since folding would turn ™ into letters. */
export const wordsOf = (text) =>
	fold(text.replace(/[™®©]/g, " "))
		.split(/[^A-Z0-9]+/)
		.filter(Boolean)
		.map(keyOf);
