/** Where a caption's value may stand, judged on boxes alone. */

const right = (box) => box.x + box.width;
const bottom = (box) => box.y + box.height;
const middleX = (box) => box.x + box.width / 2;
const middleY = (box) => box.y + box.height / 2;

/** 1 up to `near`, falling evenly to 0 at `far`. */
const fade = (amount, near, far) => Math.max(0, Math.min(1, (far - amount) / (far - near)));

/** How well `box` stands to the right of `caption` on its row. Stamped values sit a little off the row. */
export function besideFit(caption, box) {
	const height = Math.max(caption.height, box.height);
	const gap = (box.x - right(caption)) / height;
	if (gap < -1.2 || box.x < middleX(caption)) return 0;
	const drift = Math.abs(middleY(box) - middleY(caption)) / height;
	const slack = Math.min(0.2, Math.max(0, gap) * 0.02);
	return fade(drift, 0.2, 1.25 + slack) * (0.8 + 0.2 * fade(gap, 3, 25));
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

/** The pieces with a fit, up to the first that fits well: that one hides whatever lies beyond it. */
function nearest(caption, pieces, fitOf, order) {
	const found = [];
	const fitting = pieces
		.filter((piece) => piece.line !== caption.line && !isCaptionOf(caption, piece))
		.map((piece) => ({ piece, fit: fitOf(piece.box) }))
		.filter(({ fit }) => fit > 0.3)
		.sort((a, b) => order(a.piece.box) - order(b.piece.box));
	let clear = 1;
	for (const { piece, fit } of fitting) {
		if (!piece.role) found.push({ piece, fit: fit * clear });
		// A bare word may be a caption in a language that is not listed, or bars read as letters.
		if (fit > 0.72) clear *= piece.role || /\d\S*\d/.test(piece.text) ? 0.3 : 0.85;
	}
	return found;
}

/** The pieces that may be `caption`'s value: `[{ piece, place, fit }]`, with `fit` from 0 to 1. */
export function placesFor(caption, pieces) {
	const placed = (place, found) => found.map((one) => ({ ...one, place }));
	const { box, next, line } = caption;
	const inline = [];
	for (
		let piece = next, fit = 1;
		piece && !piece.role;
		piece = piece.next, fit *= /\d/.test(piece?.previous.text) ? 0.3 : 0.85
	) {
		inline.push({ piece, place: "inline", fit });
	}
	if (line.sideways) return inline;
	const level = pieces.filter((piece) => !piece.line.sideways);
	const rest = pieces.filter((piece) => piece.line === line && piece.start > caption.start);
	const isRowOpen = rest.every((piece) => !piece.role && !/\d/.test(piece.text));
	const beside = isRowOpen
		? nearest(
				caption,
				level,
				(other) => besideFit(box, other),
				(other) => other.x,
			)
		: [];
	return [
		...inline,
		...placed("beside", beside),
		...placed(
			"under",
			nearest(caption, level, (other) => stackedFit(box, other), middleY),
		),
		...placed(
			"above",
			nearest(
				caption,
				level,
				(other) => stackedFit(other, box),
				(other) => -middleY(other),
			),
		),
	];
}
