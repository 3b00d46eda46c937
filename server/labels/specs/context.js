import { dropOf, spanOf } from "./cells.js";

const letters = (text) => text.replace(/[^A-Z]/g, "");
const endOf = (figure) => (figure.unitAfter?.cell === figure.cell ? figure.unitAfter.end : figure.end);
const isSentence = (cell) => cell.text.length > 36 && cell.tokens.length < 2;

const TWO_HEADINGS = /MIN.*MAX|MAX.*MIN|TEST.*WORK|WORK.*TEST|INPUT.*OUTPUT/;
const isOneHeading = ({ text, tokens }) =>
	text.length <= 28 && new Set(tokens.map(({ key }) => key)).size <= 1 && !TWO_HEADINGS.test(text);

/** The characters that belong to a header, where one cell holds several: "TEST (PSI) WORKING PRESSURE (PSI)". */
export function headingOf(term) {
	const { text, tokens } = term.cell;
	const isOwnCaption = (token) => token.key === term.key && !token.isUnit;
	const previous = tokens.findLast((token) => token.end <= term.start && !isOwnCaption(token));
	const isLast = tokens.every((token) => token.start <= term.start || (token.key === term.key && !term.isUnit));
	const start = previous ? previous.end + text.slice(previous.end).search(/[^ )\].]/) : 0;
	return { start, end: isLast ? text.length : term.end };
}

function wordsOfHeader(term) {
	const { start, end } = headingOf(term);
	return isOneHeading(term.cell) ? term.cell.text : term.cell.text.slice(start, end);
}

/** The words of a cell that stand over a stretch of the page; all of them when the cell is a single heading. */
function wordsOver(cell, { left, right }) {
	if (isOneHeading(cell)) return cell.text;
	const near = [...cell.text.matchAll(/\S+/g)].filter(({ 0: word, index }) => {
		const span = spanOf(cell, index, index + word.length);
		return span.left < right + cell.height && span.right > left - cell.height;
	});
	return near.join(" ");
}

/** The heading stacked over a token, up to `depth` lines of it. */
function headingOver(token, cells, depth) {
	const rise = (cell) => dropOf(cell, token.cell);
	const [above] = cells
		.filter((cell) => rise(cell) > 0.5 && rise(cell) < 2.2 && cell.x < token.right && cell.x + cell.width > token.left)
		.sort((a, b) => rise(a) - rise(b));
	if (!above || above.hasFigures || isSentence(above) || depth === 0) return "";
	return `${headingOver({ ...token, cell: above }, cells, depth - 1)} ${wordsOver(above, token)}`;
}

/** The words that lead up to a figure, reaching into the cell before when the figure opens its own. */
function leadOf(figure, row) {
	const { cell } = figure;
	const previous = cell.figures.findLast(({ start }) => start < figure.start);
	if (previous) {
		const own = cell.text.slice(endOf(previous), figure.start);
		// "OUTPUT 12V 2A" and "TEST 300 PSI (2068 kPa)" qualify both of their figures.
		return letters(own).length > 2 ? own : `${leadOf(previous, row)} ${own}`;
	}
	const own = cell.text.slice(0, figure.start);
	if (letters(own).length > 4) return own;
	const before = row.slice(0, row.indexOf(cell));
	const captions = before.slice(before.findLastIndex(({ hasFigures }) => hasFigures) + 1).slice(-2);
	return [...captions.map(({ text }) => text), own].join(" ");
}

/** Whether a cell puts its words after its figures, as "300 PSI TEST 150 PSI WORKING" does. */
function wordsTrail(cell) {
	const { figures } = cell;
	return !letters(cell.text.slice(0, figures[0].start)) && letters(cell.text.slice(endOf(figures.at(-1)))).length > 2;
}

/** The letters of the words that qualify a paired figure: "MAXFUSEAMPS", "TESTPRESSUREPSI". */
export function contextOf(figure, row, cells) {
	const { cell, header, term } = figure;
	const next = cell.figures.find(({ start }) => start > figure.start);
	const trails = wordsTrail(cell);
	const lead = trails && figure !== cell.figures[0] ? "" : leadOf(figure, row);
	const tail = trails || !next ? cell.text.slice(endOf(figure), next?.start) : "";
	const own = `${lead} ${tail}`;
	let heading = "";
	if (header) heading = `${headingOver(header, cells, 2)} ${wordsOfHeader(header)}`;
	else if (letters(own).length < 3 && cell.figures.length === 1) heading = headingOver(figure, cells, 2);
	return letters(`${heading} ${own} ${term?.word ?? ""}`);
}
