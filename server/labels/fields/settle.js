import { distance } from "fastest-levenshtein";
import { barcodeFor } from "./barcodes.js";
import { findPieces } from "./pieces.js";
import { valueIn } from "./shape.js";
import { squash } from "./text.js";

const TWINS = { O: "0", 0: "O", I: "1", 1: "I", l: "1", S: "5", 5: "S" };

const isSignificant = (character) => squash(character) !== "";

/** A value as one reading of it: its text, and the recogniser's view of each character. */
const readingOf = ({ text, line, start, end }) => ({ text, chars: line.chars.slice(start, end) });

/** The value within a second read of its box, without what that caught of its neighbours in the line. */
function valueInReread(reread, first, field) {
	const { x, width, height } = first.box;
	const from = first.start > 0 ? x + 0.05 * height : -Infinity;
	const to = first.end < first.line.text.length ? x + width - 0.05 * height : Infinity;
	const isInside = (_, index) => reread.chars[index].x > from && reread.chars[index].x < to;
	const line = {
		...first.box,
		text: reread.text.split("").filter(isInside).join(""),
		chars: reread.chars.filter(isInside),
	};
	const apart = ({ text }) => distance(squash(text), squash(first.text));
	const values = findPieces([line]).flatMap((piece) => (piece.role ? [] : valueIn(piece, field)));
	const [closest] = values.sort((a, b) => apart(a) - apart(b));
	return closest ? readingOf(closest) : { text: "", chars: [] };
}

/** How surely a character was read. Doubt between its capital and its small letter is no doubt about the value. */
function certaintyAt({ text, chars }, index) {
	const { confidence, rival = "", rivalConfidence } = chars[index];
	return confidence + (rival.toUpperCase() === text[index].toUpperCase() ? rivalConfidence : 0);
}

const weakestIn = (reading) =>
	Math.min(
		1,
		...reading.chars.map((_, index) => (isSignificant(reading.text[index]) ? certaintyAt(reading, index) : 1)),
	);

/**
 * Every read can mistake a Q and a 0 alike, so there a little hesitation counts. A trace of O does not: the recogniser
 * sees one in most 0s that stand by a letter.
 */
const EASILY_MISTAKEN = /Q|(?<=[A-Z])0|0(?=[A-Z])/g;
const UNMISTAKEN = 0.95;

const hesitates = (reading) =>
	[...reading.text.matchAll(EASILY_MISTAKEN)].some(
		({ 0: character, index }) =>
			certaintyAt(reading, index) < UNMISTAKEN && reading.chars[index].rival !== TWINS[character],
	);

/** The places of an O, I or l among figures, where the same print is more often a 0 or a 1. */
const suspectPlaces = (text) =>
	[...text.matchAll(/(?<=\d)[OoIl]|[OoIl](?=\d)|(?<=\d[-./]?[A-Z]{0,2})O(?![A-Z]{2})/g)].map(({ index }) => index);

/** The reading with most weight behind it. One that has a figure where another has its look-alike letter counts more. */
function vote(readings) {
	const weightOf = (reading) => (0.5 + weakestIn(reading)) * 0.4 ** suspectPlaces(reading.text).length;
	const support = (reading) =>
		readings.filter(({ text }) => squash(text) === squash(reading.text)).reduce((sum, one) => sum + weightOf(one), 0);
	const spaces = ({ text }) => text.split(" ").length;
	// OCR drops spaces far more often than it adds them.
	return readings.filter(({ text }) => text).sort((a, b) => support(b) - support(a) || spaces(b) - spaces(a))[0];
}

/** `printed` with its letters and figures replaced by a barcode's, keeping its spaces and punctuation. */
function respell(printed, code) {
	const characters = [...squash(code)];
	if (squash(printed) === squash(code)) return printed;
	if (squash(printed).length !== characters.length) return code;
	return [...printed].map((character) => (isSignificant(character) ? characters.shift() : character)).join("");
}

/** Other ways to spell a reading, by changing one doubtful character, most likely first. */
function respellings({ text, chars }) {
	const swap = (index, character) => text.slice(0, index) + character + text.slice(index + 1);
	const suspects = suspectPlaces(text).map((index) => swap(index, TWINS[text[index]] ?? "0"));
	const weak = chars
		.map((char, index) => ({ ...char, index }))
		.filter(({ confidence, index }) => confidence < 0.95 && isSignificant(text[index]))
		.sort((a, b) => a.confidence - b.confidence)
		.map(({ index, rival }) => [index, /^[A-Z\d]$/.test(rival) ? rival : TWINS[text[index]]])
		.flatMap(([index, character]) => (character ? swap(index, character) : []));
	return [...suspects, ...weak];
}

/**
 * Settles how a chosen value is spelt, on evidence alone: a barcode if one holds it, or else further reads of its box.
 * Gives the `text`, its other possible `spellings`, and the evidence that confidence rests on.
 */
export async function settleValue(page, { field, value }) {
	const code = barcodeFor(value.text, page.barcodes);
	const isPrinted = Boolean(value.line);
	if (!isPrinted) return { text: value.text, spellings: [], byBarcode: true };
	if (code?.isWhole) return { text: respell(value.text, code.text), spellings: [value.text], byBarcode: true };

	const rereads = await page.reread(value.box);
	const readings = [readingOf(value), ...rereads.map((reread) => valueInReread(reread, value, field))];
	const best = vote(readings);
	// A short word after a whole serial may be its last part, or the next cell of the row.
	const withoutTail = field === "serial" ? best.text.match(/^\S{8,}(?=\s\S{1,4}$)/) : null;
	const others = [code?.text, withoutTail?.[0]].filter(Boolean);
	const agreeing = readings.filter(({ text }) => squash(text) === squash(best.text));
	return {
		text: best.text,
		spellings: [...others, ...readings.map(({ text }) => text), ...respellings(best)],
		byBarcode: false,
		agreement: agreeing.length / readings.length,
		weakestCharacter: agreeing.reduce((sum, reading) => sum + weakestIn(reading), 0) / agreeing.length,
		isSuspect: others.length > 0 || suspectPlaces(best.text).length > 0 || agreeing.some(hesitates),
	};
}
