/** Letters and digits alone, in capitals and without accents: the form in which two readings are compared. */
export const squash = (text) =>
	text
		.normalize("NFKD")
		.toUpperCase()
		.replace(/[^A-Z0-9]/g, "");

export const countOf = (text, pattern) => text.match(pattern)?.length ?? 0;

export const hasDigit = (text) => /\d/.test(text);

const LOOKALIKES = { 0: "O", 1: "I", L: "I", 5: "S", 8: "B", 2: "Z" };

/** Gives the characters that OCR mixes up one spelling, so that "M0DEI" equals "MODEL". */
export const foldLookalikes = (text) => text.replace(/[01L582]/g, (character) => LOOKALIKES[character]);
