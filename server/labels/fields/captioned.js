import { barcodeFor } from "./barcodes.js";
import { WEAK } from "./captions.js";
import { besideFit, placesFor, rowSlope } from "./layout.js";
import { isLikelyDecoy, shapeScore, valueIn } from "./shape.js";
import { hasDigit, squash } from "./text.js";

const IN_ROW = ["inline", "beside"];
const PLACE_WEIGHTS = { inline: 1, beside: 0.97, under: 0.93, above: 0.62, askew: 0.62 };
const MOST_SHIFT_UPWARDS = 0.3;

/**
 * Some plates print each caption under its value. There, captions with figures only above them are the most.
 * Weight moves from `under` to `above` by degrees, so that slight evidence gives a doubt and not a sure mistake.
 */
function placeWeights(captions, placesOfCaptions) {
	let lean = 0;
	for (const [index, places] of placesOfCaptions.entries()) {
		// Units stand under their figures on many plates whose other captions do not.
		const weight = captions[index].role === "other" ? 0.15 : 1;
		const has = (...names) =>
			places.some(
				({ piece, place, fit }) => names.includes(place) && fit > 0.8 && hasDigit(piece.text) && !piece.previous?.role,
			);
		const isInline = places.some(({ piece, place }) => place === "inline" && hasDigit(piece.text));
		if (!isInline && !has("beside")) lean += weight * (has("above") - has("under"));
	}
	const shift = MOST_SHIFT_UPWARDS * Math.max(0, Math.min(1, lean));
	return { ...PLACE_WEIGHTS, under: PLACE_WEIGHTS.under - shift, above: PLACE_WEIGHTS.above + shift };
}

function linkOf(caption, { piece, place, fit }, weights) {
	const followsAnother = place !== "inline" && piece.previous?.role;
	const position = fit * weights[place] * (followsAnother ? 0.5 : 1);
	if (caption.role === "other") return { caption, piece, place, score: position * (hasDigit(piece.text) ? 0.97 : 0.8) };
	const value = valueIn(piece, caption.role);
	// Off its caption's row, a bare word is more often the next caption than a value, and a file number is small print.
	const isStray = !IN_ROW.includes(place) && (!/[\d-]/.test(value.text) || isLikelyDecoy(value.text));
	return {
		caption,
		piece,
		place,
		value,
		score: position * shapeScore(value.text, caption.role) * (isStray ? 0.7 : 1),
	};
}

/** A barcode on a caption's row stands for its printed value, wherever that is. */
const placesByBarcode = (caption, barred) =>
	barred
		.map(({ piece, code }) => ({ piece, place: "beside", fit: 0.95 * besideFit(caption.box, code) }))
		.filter(({ fit }) => fit > 0.7 && !caption.next);

/**
 * Pairs captions with values, best pair first. A piece that another caption has taken is worth little to the rest,
 * which is how a part number stays out of the model; and so is a second piece to a caption that has its value.
 */
function pairOff(links) {
	const owners = new Map();
	const answered = new Map();
	return links
		.toSorted((a, b) => b.score - a.score)
		.map((link) => {
			const owner = owners.get(link.piece);
			const isTaken = owner && owner.caption.role !== link.caption.role;
			const answer = answered.get(link.caption);
			const outdone = (rival) => Math.max(0.3, 0.8 - 3 * (rival.score - link.score));
			if (!isTaken && !answer && link.score > 0.45) {
				if (!owner) owners.set(link.piece, link);
				answered.set(link.caption, link);
			}
			return { ...link, score: link.score * (isTaken ? outdone(owner) : 1) * (answer ? outdone(answer) : 1) };
		});
}

/** "TYPE" names the model on many plates, but seldom beside a real "MODEL" or when its value is a few letters. */
function strengthOf({ role, strength }, value, captions) {
	if (strength >= WEAK) return strength;
	const isOutranked = captions.some((other) => other.role === role && other.strength >= WEAK);
	return (
		strength *
		(isOutranked ? 0.75 : 1) *
		(squash(value.text).length < 5 ? 0.8 : 1) *
		(isLikelyDecoy(value.text) ? 0.5 : 1)
	);
}

/**
 * The values that captions point to, as `candidates` (`{ field, value, score, caption }`),
 * and the set of pieces that are `claimed` by any caption.
 */
export function findCaptioned(pieces, barcodes) {
	const captions = pieces.filter((piece) => piece.role);

	const barred = pieces.flatMap((piece) =>
		barcodes.filter((code) => !piece.role && barcodeFor(piece.text, [code])).map((code) => ({ piece, code })),
	);
	const places = captions.map((caption) => [
		...placesFor(caption, pieces, rowSlope(pieces, caption.box)),
		...placesByBarcode(caption, barred),
	]);
	const weights = placeWeights(captions, places);
	const links = pairOff(
		captions.flatMap((caption, index) => places[index].map((place) => linkOf(caption, place, weights))),
	);
	return {
		candidates: links
			.filter(({ value, score }) => value && score > 0)
			.map(({ caption, value, score }) => ({
				field: caption.role,
				value,
				caption,
				score: score * strengthOf(caption, value, captions),
			})),
		claimed: new Set(
			links
				.filter(({ caption, place, score }) => score > 0.7 && (caption.role !== "other" || IN_ROW.includes(place)))
				.map(({ piece }) => piece),
		),
	};
}
