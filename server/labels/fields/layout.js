import { hasDigit } from "./text.js";

export const right = (box) => box.x + box.width;
export const bottom = (box) => box.y + box.height;
export const middleX = (box) => box.x + box.width / 2;
export const middleY = (box) => box.y + box.height / 2;

/** 1 up to `near`, falling evenly to 0 at `far`. */
const fade = (amount, near, far) => Math.max(0, Math.min(1, (far - amount) / (far - near)));

/** How well `box` stands to the right of `caption` on its row. Stamped values sit a little off the row. */
export function besideFit(caption, box, slope = 0) {
	const height = Math.max(caption.height, box.height);
	const gap = (box.x - right(caption)) / height;
	if (gap < -1.2 || box.x < middleX(caption)) return 0;
	const drift = Math.abs(middleY(box) - middleY(caption) - slope * (middleX(box) - middleX(caption))) / height;
	const slack = Math.min(0.2, Math.max(0, gap) * 0.02);
	return fade(drift, 0.2, 1.25 + slack) * (0.8 + 0.2 * fade(gap, 3, 25));
}

/** How well `box` stands to the right but off the row: under a barcode, or on a plate that curves. */
function askewFit(caption, box) {
	const drop = (middleY(box) - middleY(caption)) / Math.max(caption.height, box.height);
	if (box.x < right(caption) || Math.abs(drop) < 0.7) return 0;
	return drop > 0 ? fade(drop, 2, 5) : 0.9 * fade(-drop, 1.2, 2);
}

const SLOPES = Array.from({ length: 21 }, (_, step) => (step - 10) / 100);
/** How many more pairs must line up, for each unit of slope, before rows are taken to be off level. */
const LEVEL_BIAS = 25;

/**
 * The slope at which most boxes line up in rows, of all pieces or of those `around` one box. A photo taken from one
 * side leaves rows off level, and by more at one end of the plate than at the other.
 */
export function rowSlope(pieces, around) {
	const level = pieces.filter(({ line }) => !line.sideways);
	const support = SLOPES.map((slope) => -LEVEL_BIAS * Math.abs(slope));
	for (const { line, box } of level) {
		const nearness = around ? fade(Math.abs(box.y - around.y) / around.height, 2, 8) : 1;
		if (nearness === 0) continue;
		for (const { line: otherLine, box: other } of level) {
			if (otherLine === line || other.x <= right(box) - box.height || Math.abs(other.y - box.y) >= 4 * box.height)
				continue;
			const [run, rise] = [middleX(other) - middleX(box), middleY(other) - middleY(box)];
			SLOPES.forEach((slope, index) => {
				support[index] += nearness * fade(Math.abs(rise - slope * run) / box.height, 0.05, 0.35);
			});
		}
	}
	return SLOPES[support.indexOf(Math.max(...support))];
}

/** How well `lower` stands under `upper` in its column, with room between them for a barcode. */
export function stackedFit(upper, lower) {
	const height = Math.max(upper.height, lower.height);
	if (middleY(lower) - middleY(upper) < 0.5 * Math.min(upper.height, lower.height)) return 0;
	const gap = (lower.y - bottom(upper)) / height;
	const overlap = Math.min(right(upper), right(lower)) - Math.max(upper.x, lower.x);
	const offset = Math.min(Math.abs(upper.x - lower.x), Math.abs(middleX(upper) - middleX(lower))) / height;
	const column = Math.max(fade(offset, 0.8, 4), 0.88 * fade(-overlap / Math.min(upper.width, lower.width), -0.7, 0.3));
	return column * fade(gap, 0.2, 11);
}

/** The space between two boxes, in heights of the first. */
export function distanceBetween(box, other) {
	const across = Math.max(0, box.x - right(other), other.x - right(box));
	const down = Math.max(0, box.y - bottom(other), other.y - bottom(box));
	return Math.hypot(across, down) / box.height;
}

const isCaptionOf = (caption, piece) => caption.role !== "other" && piece.role === caption.role;

/** How much of what lies beyond a piece it hides. A bare word may be a caption in a language that is not listed. */
function opacityOf({ role, text }) {
	if (role || /\d\S*\d/.test(text)) return 0.7;
	return text.length > 2 ? 0.15 : 0;
}

const isRightOf = (box, other) => box.x > middleX(other) && middleX(box) > right(other);
const isUnder = (box, other) => middleY(box) > bottom(other);
const isAbove = (box, other) => isUnder(other, box);

/** The runs of text that fit a place by `caption`, each less for the pieces that stand in the way. */
function inSight(caption, pieces, fitOf, isBeyond) {
	const fitting = pieces
		.filter((piece) => piece.line !== caption.line && !isCaptionOf(caption, piece))
		.map((piece) => ({ piece, fit: fitOf(piece.box) }))
		.filter(({ fit }) => fit > 0.3);
	const inTheWay = fitting.filter(({ fit }) => fit > 0.72).map(({ piece }) => piece);
	const clearTo = ({ box }) =>
		inTheWay.reduce((clear, other) => (isBeyond(box, other.box) ? clear * (1 - opacityOf(other)) : clear), 1);
	return fitting.filter(({ piece }) => !piece.role).map(({ piece, fit }) => ({ piece, fit: fit * clearTo(piece) }));
}

/** The runs of text after a caption in its own line, up to the next caption. One with a figure hides the rest. */
function inline(caption) {
	const found = [];
	let fit = 1;
	for (let piece = caption.next; piece && !piece.role; piece = piece.next) {
		found.push({ piece, fit });
		fit *= hasDigit(piece.text) ? 0.3 : 0.85;
	}
	return found;
}

/** The pieces that may be `caption`'s value: `[{ piece, place, fit }]`, with `fit` from 0 to 1. */
export function placesFor(caption, pieces, slope) {
	const { box, line } = caption;
	const level = line.sideways ? [] : pieces.filter((piece) => !piece.line.sideways);
	const search = (fitOf, isBeyond) => inSight(caption, level, fitOf, isBeyond);
	const isRowOpen = pieces.every(
		(piece) => piece.line !== line || piece.start <= caption.start || !(piece.role || hasDigit(piece.text)),
	);
	// Rows can line up along a slope by chance, so a value that is level with its caption keeps the better claim.
	const rowFit = (other) => Math.max(besideFit(box, other), 0.9 * besideFit(box, other, slope));
	const places = {
		inline: inline(caption),
		beside: isRowOpen ? search(rowFit, isRightOf) : [],
		askew: isRowOpen && caption.role !== "other" ? search((other) => askewFit(box, other), isUnder) : [],
		under: search((other) => stackedFit(box, other), isUnder),
		above: search((other) => stackedFit(other, box), isAbove),
	};
	return Object.entries(places).flatMap(([place, found]) => found.map((one) => ({ ...one, place })));
}
