import { cleanText } from "./clean.js";
import { FIGURE } from "./figures.js";
import { withoutRefrigerant } from "./refrigerant.js";
import { termsIn } from "./terms.js";

const MAY_TOUCH_BEFORE =
	/(?:^|[^A-Z]|[A-Z]{5}|(?<![A-Z\d])(?:[AD]C|[13]X)|V[AD]C|MAX|MIN|THAN|TEST|LOAD|UNIT|HIGH|LOW|CAP|FUSE|TANK|SIZE|HEAT|COOL)$/;
const MAY_TOUCH_AFTER = /^(?:$|[^A-Z]|[A-Z]{5}|X ?\d{3}|MAX|MIN|[AD]C(?![A-Z]))/;

/** Where a stretch of a line's text stands on the page. */
export function spanOf(line, start, end) {
	const pitch = line.width / line.text.length;
	const centre = (index) => line.chars?.[index]?.x ?? line.x + (index + 0.5) * pitch;
	return { left: centre(start) - pitch / 2, right: centre(end - 1) + pitch / 2 };
}

/** Whether a figure touches letters that are no unit or caption, as the digits in a model number do. */
function isInCode({ start, end }, text, terms) {
	if (/(?:^| )\/$/.test(text.slice(0, start)) && !/\d/.test(text.slice(0, start))) return true;
	const before = terms.find((term) => term.end === start);
	const afterLetter =
		before?.word.length === 1 && before.key !== "phase" && !/[\d~] ?$/.test(text.slice(0, before.start));
	const opens = (before && !afterLetter) || MAY_TOUCH_BEFORE.test(text.slice(0, start));
	const after = terms.find((term) => term.start === end);
	// A one-letter unit may run into another rating (12V0.5A), but not into bare digits (35A11-82).
	if (after?.word.length === 1 && /^\d[\d.,/-]*(?: |$)/.test(text.slice(after.end)) && after.key !== "voltage")
		return true;
	if (after && end - start > 7 && /^\d+$/.test(text.slice(start, end))) return true;
	return !opens || !(after || MAY_TOUCH_AFTER.test(text.slice(end)));
}

function figuresIn(text, terms) {
	// Some units hold a digit of their own: m3/h, min-1.
	const outsideTerms = terms.reduce(
		(rest, { start, end }) => rest.slice(0, start) + "_".repeat(end - start) + rest.slice(end),
		text,
	);
	const figures = [...outsideTerms.replace(/_(?=\.\d)/g, "A").matchAll(FIGURE)].map(({ 0: printed, index }) => ({
		printed,
		start: index,
		end: index + printed.length,
	}));
	const wordAt = (index) => text.slice(0, index).split(/[ :;]/).length;
	const codes = new Set(figures.filter((figure) => isInCode(figure, text, terms)).map(({ start }) => wordAt(start)));
	return figures.map((figure) => {
		const unit = terms.find(({ start }) => start === figure.end)?.word ?? "";
		const clearUnit =
			/^(?:BAR|PSI|BTU|RPM|VAC|VOLT|AMP|WATT)/.test(unit) || (unit.length > 1 && !isInCode(figure, text, terms));
		return { ...figure, inCode: codes.has(wordAt(figure.start)) && !clearUnit };
	});
}

/** A line with its cleaned `text`, and its figures and terms as `tokens` in reading order. */
export function toCell(line) {
	const text = cleanText(line.text);
	const ratings = withoutRefrigerant(text);
	const terms = termsIn(ratings);
	const figures = figuresIn(ratings, terms);
	const cell = { ...line, text, hasFigures: figures.length > 0 };
	cell.tokens = [...terms, ...figures]
		.sort((a, b) => a.start - b.start)
		.map((token) => ({ ...token, ...spanOf(line, token.start, token.end), cell }));
	return cell;
}

export const middleOf = (cell) => cell.y + cell.height / 2;

const isBeside = (cell, other) =>
	other.x > cell.x + cell.width / 2 &&
	other.x + other.width > cell.x + cell.width &&
	Math.abs(middleOf(cell) - middleOf(other)) < 0.5 * Math.max(cell.height, other.height) &&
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
