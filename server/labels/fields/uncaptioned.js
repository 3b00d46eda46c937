import { barcodeFor } from "./barcodes.js";
import { distanceBetween } from "./layout.js";
import { slice } from "./pieces.js";
import { isLikelyDecoy, valueIn } from "./shape.js";
import { countOf, hasDigit, squash } from "./text.js";

/** A piece without the maker's name or the description before its code: "GPON Terminal HG8010" gives "HG8010". */
function codeIn(piece, field) {
	const words = [...piece.text.matchAll(/\S+/g)];
	let first = words.findIndex(([word]) => hasDigit(word));
	if (first < 0) return null;
	const startsWithFigures = /^\d/.test(words[first][0]);
	if (first > 0 && startsWithFigures && (field === "model" || words[first - 1][0].length <= 3)) first -= 1;
	while (field === "model" && first > 0 && startsWithFigures && /^[A-Z]{2,3}$/.test(words[first - 1][0])) first -= 1;
	const { 0: word, index } = words[first];
	const touching = word.match(/^(?:[A-Z][a-z]{3,}(?=[A-Z]+-?\d)|SN(?=\w{7}))/)?.[0] ?? "";
	return valueIn(slice(piece.line, piece.start + index + touching.length, piece.end), field);
}

function modelLikeness(text) {
	const { length } = squash(text);
	const digits = countOf(text, /\d/g);
	if (length < 4 || length > 24 || digits === length || /[,:=%°]/.test(text)) return 0;
	if (/\d{8}/.test(text.replaceAll(" ", ""))) return 0.3;
	if (/[a-z]{3}/.test(text)) return 0.88;
	return (
		(/^\d?[A-Z]|^\d\d[A-Z]{2}/.test(text) ? 0.9 : 0.75) +
		(/[A-Z\d]-[A-Z\d]/.test(text) ? 0.1 : 0) -
		(length < 5 ? 0.15 : 0) -
		(countOf(text, /\S+/g) > 2 ? 0.05 : 0)
	);
}

function serialLikeness(text) {
	const { length } = squash(text);
	const digits = countOf(text, /\d/g);
	if (length < 7 || length > 30 || digits / length < 0.55 || /[a-z]{3}|[,:=%°]/.test(text)) return 0;
	return (
		(/\d{6}/.test(text.replaceAll(" ", "")) ? 0.9 : 0.7) +
		(digits < length || /^\S{12,}$|^\d{10,}$/.test(text) ? 0.1 : 0) -
		(length < 9 ? 0.15 : 0)
	);
}

/**
 * Codes that no caption points to, as candidates for both fields. A model tends to be large and near the maker's
 * name; a serial is mostly figures and has a barcode. None scores as high as a value with a good caption.
 */
export function findUncaptioned(pieces, { barcodes, maker }) {
	const heights = pieces.map(({ box }) => Math.min(box.height, box.width)).sort((a, b) => a - b);
	const usualHeight = heights[heights.length >> 1];
	const scores = {
		model(value) {
			const size = Math.min(1, Math.max(-1, value.box.height / usualHeight - 1));
			const isNearMaker = maker?.box && distanceBetween(value.box, maker.box) < 3;
			return (
				modelLikeness(value.text) * (0.45 + 0.08 * size + (isNearMaker || barcodeFor(value.text, barcodes) ? 0.05 : 0))
			);
		},
		serial: (value) => serialLikeness(value.text) * (barcodeFor(value.text, barcodes) ? 0.58 : 0.44),
	};
	return pieces.flatMap((piece) =>
		Object.entries(scores).flatMap(([field, scoreOf]) => {
			const value = codeIn(piece, field);
			if (!value || isLikelyDecoy(value.text) || isLikelyDecoy(piece.text)) return [];
			const isAmongWords = countOf(piece.line.text, /\b[A-Za-z]{3,}\b/g) >= 4;
			return { field, value, score: scoreOf(value) * (isAmongWords ? 0.75 : 1) };
		}),
	);
}
