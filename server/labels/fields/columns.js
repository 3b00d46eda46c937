import { besideFit, bottom, middleX, middleY, right, stackedFit } from "./layout.js";
import { slice } from "./pieces.js";
import { hasDigit } from "./text.js";

/** Whether `next` is the following word of `line`, which the detector boxed apart. */
function carriesOn(line, next) {
	const height = Math.max(line.height, next.height);
	const gap = (next.chars[0].x - line.chars.at(-1).x) / height;
	const isLevel = Math.abs(middleY(line) - middleY(next)) < 0.25 * height && !line.sideways && !next.sideways;
	return isLevel && gap > 0.2 && gap < 1.2 && Math.min(line.height, next.height) > 0.75 * height;
}

/** Lines with the boxes of one run of words made one, so that "UPS" and "25-40" are a single value. */
export function joinWords(lines) {
	const joined = [];
	for (const next of lines.filter(({ text }) => text).sort((a, b) => a.x - b.x)) {
		const index = joined.findIndex((line) => carriesOn(line, next));
		const line = joined[index];
		if (!line) {
			joined.push(next);
			continue;
		}
		// The taller box sets the height, or further reads of a large value would be cropped to its small caption.
		const height = Math.max(line.height, next.height);
		joined[index] = {
			...line,
			text: `${line.text} ${next.text}`,
			chars: [...line.chars, { x: next.x, confidence: 1 }, ...next.chars],
			y: (middleY(line) + middleY(next) - height) / 2,
			height,
			width: right(next) - line.x,
		};
	}
	return joined.sort((a, b) => a.y - b.y);
}

/** A caption may be set on two lines. A "No." under a caption with no value on its own row means the same as that. */
export function joinStackedCaptions(pieces) {
	const values = pieces.filter(({ role, text }) => !role && hasDigit(text));
	const unanswered = pieces.filter(({ role, box }) => role && values.every((value) => besideFit(box, value.box) < 0.8));
	for (const piece of pieces.filter(({ role, text }) => role && /^N[OR°º]$/i.test(text))) {
		const isJustAbove = ({ box }) => stackedFit(box, piece.box) > 0.8 && piece.box.y - bottom(box) < box.height;
		piece.role = unanswered.find(isJustAbove)?.role ?? piece.role;
	}
	return pieces;
}

function splitUnder(piece, captions) {
	const headers = captions.filter(({ box }) => middleY(box) < piece.box.y && piece.box.y - bottom(box) < box.height);
	const headerOf = ({ box }) =>
		headers.find((header) => middleX(box) > header.box.x - box.height && middleX(box) < right(header.box) + box.height);
	const cells = [];
	for (const { 0: word, index } of piece.text.matchAll(/\S+/g)) {
		const [start, end] = [piece.start + index, piece.start + index + word.length];
		const header = headerOf(slice(piece.line, start, end));
		const cell = cells.at(-1);
		if (!cell || (header && cell.header && header !== cell.header)) cells.push({ start, end, header });
		else Object.assign(cell, { end, header: cell.header ?? header });
	}
	return cells.map(({ start, end }) => ({ ...piece, ...slice(piece.line, start, end) }));
}

/** Pieces with each row of a tight table, which was read as one line, cut under its headers. */
export function splitColumns(pieces) {
	const headers = pieces.filter(({ role, next }) => role && !(next && !next.role && hasDigit(next.text)));
	return pieces.flatMap((piece) => (piece.role || piece.previous || piece.next ? piece : splitUnder(piece, headers)));
}
