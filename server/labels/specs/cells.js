import { rowSlope } from "../fields/layout.js";
import { cleanText } from "./clean.js";
import { tokensIn } from "./tokens.js";

/** Where a stretch of a line's text stands on the page. */
export function spanOf(line, start, end) {
	const pitch = line.width / line.text.length;
	const centre = (index) => line.chars[index]?.x ?? line.x + line.width;
	return { left: centre(start) - pitch / 2, right: centre(end - 1) + pitch / 2 };
}

/** Digits this many usual character steps apart belong to two cells of a table. */
const CELL_GAP = 2.2;

/** Puts back the spaces that OCR drops between figures: a row's number and its current, "3  0.38", read as 30.38. */
function partFigures(line) {
	const { text, chars, height } = line;
	const steps = chars.slice(1).map((char, index) => char.x - chars[index].x);
	const usual = steps.toSorted((a, b) => a - b)[Math.floor((steps.length - 1) / 2)];
	const isParted = (index) =>
		/^\d\d$/.test(text.slice(index, index + 2)) && steps[index] > Math.max(CELL_GAP * usual, 1.1 * height);
	return {
		...line,
		text: text
			.split("")
			.map((character, index) => (isParted(index) ? `${character} ` : character))
			.join(""),
		chars: chars.flatMap((char, index) => (isParted(index) ? [char, char] : [char])),
	};
}

/** A line with its cleaned `text`, its `tokens` placed on the page, and the `figures` among them. */
function toCell(line) {
	const cell = { ...line, text: cleanText(line.text) };
	cell.tokens = tokensIn(cell.text).map((token) => ({ ...token, ...spanOf(line, token.start, token.end), cell }));
	cell.figures = cell.tokens.filter(({ printed }) => printed);
	cell.hasFigures = cell.figures.length > 0;
	return cell;
}

/** The lines as cells, moved up or down so that rows are level in a photo taken from one side. */
export function toCells(lines) {
	const slope = rowSlope(lines.map((line) => ({ line, box: line })));
	return lines.map((line) => toCell({ ...partFigures(line), y: line.y - slope * (line.x + line.width / 2) }));
}

const middleOf = (cell) => cell.y + cell.height / 2;

/** How far `lower` stands below `upper`, in text heights between their middles. */
export const dropOf = (upper, lower) => (middleOf(lower) - middleOf(upper)) / Math.max(upper.height, lower.height);

const isBeside = (cell, other) =>
	other.x > cell.x + cell.width / 2 &&
	other.x + other.width > cell.x + cell.width &&
	Math.abs(dropOf(cell, other)) < 0.5 &&
	Boolean(cell.sideways) === Boolean(other.sideways);

/** Chains cells into rows, left to right, from the top of the page down. */
export function toRows(cells) {
	const rows = [];
	for (const cell of cells.toSorted((a, b) => a.x - b.x)) {
		const offset = (row) => Math.abs(middleOf(row.at(-1)) - middleOf(cell));
		const [row] = cell.sideways
			? []
			: rows.filter((other) => isBeside(other.at(-1), cell)).sort((a, b) => offset(a) - offset(b));
		if (row) row.push(cell);
		else rows.push([cell]);
	}
	return rows.sort((a, b) => middleOf(a[0]) - middleOf(b[0]));
}
