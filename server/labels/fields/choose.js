import { barcodeFor, findInBarcodes } from "./barcodes.js";
import { findCaptioned } from "./captioned.js";
import { joinStackedCaptions, joinWords, splitColumns } from "./columns.js";
import { findPieces } from "./pieces.js";
import { foldLookalikes, squash } from "./text.js";
import { findUncaptioned } from "./uncaptioned.js";

/** Under this score a candidate would be a guess, and the field stays empty. */
const WEAKEST = 0.4;

const identity = ({ value }) => foldLookalikes(squash(value.text));

/** Best first, each value once. A value that is captioned twice on the plate, or has a barcode too, gains. */
function rank(candidates, barcodes) {
	const byValue = new Map();
	for (const candidate of candidates.toSorted((a, b) => b.score - a.score)) {
		const best = byValue.get(identity(candidate));
		if (!best) byValue.set(identity(candidate), { ...candidate });
		else if (candidate.value.line !== best.value.line && candidate.score > 0.6) best.score += (1 - best.score) / 2;
	}
	for (const candidate of byValue.values()) {
		if (candidate.caption && candidate.score > 0.5 && barcodeFor(candidate.value.text, barcodes))
			candidate.score += 0.05;
	}
	return [...byValue.values()].filter(({ score }) => score >= WEAKEST).sort((a, b) => b.score - a.score);
}

/**
 * The candidates for `model` and `serial`, each best first: `[{ value: { text, box }, score, caption }]`.
 * `hasCaptions` says that either is captioned, with a value or not. `maker` is the maker found on the plate, if any.
 */
export function chooseFields({ lines, barcodes }, maker) {
	const pieces = splitColumns(joinStackedCaptions(findPieces(joinWords(lines))));
	const { candidates, claimed } = findCaptioned(pieces, barcodes);
	const free = pieces.filter((piece) => !piece.role && !claimed.has(piece));
	const all = [...candidates, ...findUncaptioned(free, { barcodes, maker }), ...findInBarcodes(barcodes, pieces)];
	const [model, serial] = ["model", "serial"].map((field) =>
		rank(
			all.filter((candidate) => candidate.field === field),
			barcodes,
		),
	);
	// One value cannot be both: it goes to the field that wants it more.
	const without = (ranked, [taken]) =>
		ranked.filter((candidate) => !taken || identity(candidate) !== identity(taken) || candidate.score > taken.score);
	const hasCaptions = pieces.some(
		({ role, strength, line, end }) => role !== "other" && strength === 1 && /^\.?\s?:/.test(line.text.slice(end)),
	);
	return { model: without(model, serial), serial: without(serial, model), hasCaptions };
}
