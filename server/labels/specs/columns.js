import { distanceBetween } from "../fields/layout.js";
import { dropOf, spanOf } from "./cells.js";
import { headingOf } from "./context.js";
import { standsAlone } from "./rows.js";
import { valueOf } from "./values.js";

/** How far, in text heights between middles, a figure may be under its header or over its unit. */
const REACH_DOWN = 4;
const REACH_UP = 2.2;
/** A header is a few words, not a sentence. */
const MOST_OTHER_LETTERS = 32;

const isBracketed = ({ cell, start, end }) =>
	/[([]/.test(cell.text[start - 1] ?? "") || /[)\]]/.test(cell.text[end] ?? "");

/** The stretch of the page that a header covers. A unit in brackets brings the words before it. */
function extentOf(term) {
	const { start, end } = headingOf(term);
	const isWholeCell = end - start === term.cell.text.length;
	return isWholeCell || isBracketed(term) ? spanOf(term.cell, start, end) : term;
}

function isHeader(term) {
	if (!term.key || term.taken || term.cell.sideways || !standsAlone(term)) return false;
	const termLetters = term.cell.tokens.reduce((sum, { word }) => sum + (word?.length ?? 0), 0);
	const otherLetters = term.cell.text.replace(/[^A-Z]/g, "").length - termLetters;
	const isBareLetter = term.word.length === 1 && !isBracketed(term);
	return otherLetters <= (isBareLetter ? 4 : MOST_OTHER_LETTERS);
}

/** A figure with a unit of its own that is no rating (49 m, 40 °C, 85%) belongs to no header. */
const isFree = ({ term, inCode, cell, end }) =>
	!term && !inCode && !/^ ?(?:[%°"]|(?:M|CM|G|FT|IN|F|C)\b)/.test(cell.text.slice(end));

/** The figure that is next to a header in its column, `direction` being 1 for down and -1 for up. */
function nextInColumn(term, figures, direction) {
	const { left, right } = extentOf(term);
	const slack = term.cell.height * 0.6;
	const links = figures.flatMap((figure) => {
		const height = Math.max(term.cell.height, figure.cell.height);
		const drop = direction * dropOf(term.cell, figure.cell);
		if (drop < 0.5 || drop > (direction > 0 ? REACH_DOWN : REACH_UP)) return [];
		if (figure.left > right + slack || figure.right < left - slack) return [];
		const drift =
			Math.min(Math.abs(figure.left - left), Math.abs(figure.left + figure.right - left - right) / 2) / height;
		return [{ term, figure, drop, drift }];
	});
	const nearest = Math.min(...links.map(({ drop }) => drop));
	return links
		.filter(({ drop, figure }) => drop < nearest + 0.5 && isFree(figure) && valueOf(figure.printed, term))
		.sort((a, b) => a.drift - b.drift)[0];
}

const meanDrop = (links) => links.reduce((sum, { drop }) => sum + drop, 0) / links.length;

/** A row of headers points one way: to the side where more figures fit, or else the nearer, with a lean to below. */
function linksOf(headers, figures) {
	const [below, above] = [1, -1].map((direction) =>
		headers
			.filter((term) => direction > 0 || (term.isUnit && !term.cell.hasFigures))
			.flatMap((term) => nextInColumn(term, figures, direction) ?? []),
	);
	if (below.length !== above.length) return below.length > above.length ? below : above;
	return meanDrop(above) < meanDrop(below) * 0.9 ? above : below;
}

/** "Hz" is so short and small that it is often cut to "H" or misread. A lone 50 or 60 beside or under it settles that. */
export function pairDamagedHertz(cells) {
	const captions = cells.filter(({ text }) => /^H[A27]?$/.test(text));
	const isBy = (caption, cell) =>
		distanceBetween(cell, caption) < 1 && cell.x + cell.width > caption.x + caption.width / 2;
	for (const cell of cells) {
		const [figure] = cell.figures;
		if (!figure || figure.term) continue;
		const isCaptioned = /^[56]0$/.test(cell.text) && captions.some((caption) => isBy(caption, cell));
		if (isCaptioned || /^H [56]0$/.test(cell.text)) figure.term = { key: "frequency", word: "HZ" };
	}
}

/** Gives figures that their row left unexplained the `term` that heads their column, or the unit under them. */
export function pairDownColumns(rows) {
	const figures = rows.flat().flatMap((cell) => (cell.sideways ? [] : cell.figures));
	for (const row of rows) {
		const headers = row.flatMap((cell) => cell.tokens).filter(isHeader);
		for (const { term, figure } of linksOf(headers, figures).sort((a, b) => a.drift - b.drift)) {
			if (figure.term) continue;
			term.taken = true;
			Object.assign(figure, { term, header: term });
		}
	}
}
