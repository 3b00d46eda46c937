import { distance } from "fastest-levenshtein";
import { besideFit, stackedFit } from "./layout.js";
import { shapeScore } from "./shape.js";
import { foldLookalikes, squash } from "./text.js";

/** Shop codes name a product line, never one machine. */
const isRetail = ({ format }) => /^(EAN|UPC|ISBN)/i.test(format);

/** The parts of a code's text that may each be a value: a 2D code often holds several, or a web address. */
const partsOf = ({ text }) => [text, ...text.split(/[^\w ./-]+/), ...text.split(/[^\w.-]+/)].map(squash);

/**
 * What a barcode says that `text` is, in squashed form, or null if none holds it. A barcode has a checksum or strict
 * patterns, so it settles look-alikes and one other misread character. A last character that differs is left
 * alone, since stickers numbered in sequence differ just so.
 */
export function barcodeFor(text, barcodes) {
	const read = squash(text);
	if (read.length < 5) return null;
	const parts = barcodes.flatMap(partsOf);
	if (parts.includes(read)) return read;
	const folded = foldLookalikes(read);
	const isNear = (part) => {
		const edits = distance(foldLookalikes(part), folded);
		if (part.length !== read.length) return edits === 1 && read.length >= 8 && !part.includes(read);
		return edits === 0 || (read.length >= 7 && edits <= (read.length >= 12 ? 2 : 1) && part.at(-1) === read.at(-1));
	};
	const near = parts.find(isNear);
	if (near) return near;
	const whole = read.length >= 7 && parts.find((part) => foldLookalikes(part).includes(folded));
	if (!whole) return null;
	const start = foldLookalikes(whole).indexOf(folded);
	return whole.slice(start, start + read.length);
}

/** Candidates from barcodes whose printed value was not read: one by a caption, or a lone one that looks like a serial. */
export function findInBarcodes(barcodes, pieces) {
	const printed = pieces.filter((piece) => !piece.role);
	return barcodes
		.filter((code) => !isRetail(code) && /^[\w ./-]{5,30}$/.test(code.text))
		.filter((code) => !printed.some(({ text }) => barcodeFor(text, [code])))
		.flatMap((code) => {
			const value = { text: code.text, box: code };
			const fit = ({ box }) => Math.max(besideFit(box, code), 0.9 * stackedFit(box, code), 0.8 * stackedFit(code, box));
			const [caption] = pieces.filter((piece) => piece.role && fit(piece) > 0.6).sort((a, b) => fit(b) - fit(a));
			const field = caption?.role === "model" ? "model" : "serial";
			const weight = caption?.role === field ? 0.6 * caption.strength : 0.4;
			return { field, value, score: weight * shapeScore(code.text, field) };
		});
}
