import { distance } from "fastest-levenshtein";
import { besideFit, stackedFit } from "./layout.js";
import { shapeScore } from "./shape.js";
import { foldLookalikes, squash } from "./text.js";

/** Shop codes name a product line, never one machine. */
const isRetail = ({ format }) => /^(EAN|UPC|ISBN)/i.test(format);

/** The parts of a code's text that may each be a value: a 2D code often holds several, or a web address. */
const partsOf = ({ text }) => [...text.split(/[^\w ./-]+/), ...text.split(/[^\w.-]+/), text];

/** Prefixes that say what a barcode holds and are not printed as part of it: S for a serial, P or 1P for a product. */
const DATA_IDENTIFIER = /^(S|SN|1?P|21)$/;

/**
 * Whether `code` is `read` but for look-alikes and one other misread character. A last character that differs
 * doesn't count, since units numbered in sequence differ just so.
 */
function isMisreadOf(read, code) {
	const edits = distance(foldLookalikes(code), foldLookalikes(read));
	if (code.length !== read.length)
		return edits === 1 && read.length >= 8 && !code.includes(read) && !read.includes(code);
	return edits === 0 || (read.length >= 7 && edits <= (read.length >= 12 ? 2 : 1) && code.at(-1) === read.at(-1));
}

/**
 * What a barcode says that `text` is, as `{ text, isWhole }`, or null if none holds it. `isWhole` is false when the
 * barcode has a few characters more, which may be its own check character or may be hidden in the print.
 */
export function barcodeFor(text, barcodes) {
	const read = squash(text);
	if (read.length < 5) return null;
	const parts = barcodes.flatMap(partsOf);
	const same = parts.find((part) => squash(part) === read) ?? parts.find((part) => isMisreadOf(read, squash(part)));
	if (same) return { text: same.trim(), isWhole: true };

	const placeIn = (part) => foldLookalikes(squash(part)).indexOf(foldLookalikes(read));
	const longer = read.length >= 7 && parts.find((part) => placeIn(part) >= 0);
	if (!longer) return null;
	const [code, start] = [squash(longer), placeIn(longer)];
	const extra = code.slice(0, start) + code.slice(start + read.length);
	if (extra.length > 4 || (start === extra.length && DATA_IDENTIFIER.test(extra)))
		return { text: code.slice(start, start + read.length), isWhole: true };
	return { text: longer.trim(), isWhole: false };
}

/** Candidates from barcodes whose printed value was not read, but which stand by a caption. */
export function findInBarcodes(barcodes, pieces) {
	const printed = pieces.filter((piece) => !piece.role);
	return barcodes
		.filter((code) => !isRetail(code) && /^[\w ./-]{5,30}$/.test(code.text))
		.filter((code) => !printed.some(({ text }) => barcodeFor(text, [code])))
		.flatMap((code) => {
			const value = { text: code.text, box: code };
			const fit = ({ box }) => Math.max(besideFit(box, code), 0.9 * stackedFit(box, code), 0.8 * stackedFit(code, box));
			const [caption] = pieces.filter((piece) => piece.role && fit(piece) > 0.6).sort((a, b) => fit(b) - fit(a));
			if (!caption || caption.role === "other") return [];
			return { field: caption.role, value, score: 0.6 * caption.strength * shapeScore(code.text, caption.role) };
		});
}
