import { middleOf, spanOf } from "./cells.js";

const letters = (text) => text.replace(/[^A-Z]/g, "");
const endOf = (figure) => (figure.unitAfter?.cell === figure.cell ? figure.unitAfter.end : figure.end);
const figuresOf = (cell) => cell.tokens.filter(({ printed }) => printed);

/** The words of a cell that stand over a stretch of the page; all of them when the cell is a single heading. */
function wordsOver(cell, { left, right }) {
	if (
		cell.text.length <= 28 &&
		new Set(cell.tokens.map(({ key }) => key)).size <= 1 &&
		!/MIN.*MAX|MAX.*MIN|TEST.*WORK|WORK.*TEST|INPUT.*OUTPUT/.test(cell.text)
	)
		return cell.text;
	const near = [...cell.text.matchAll(/\S+/g)].filter(({ 0: word, index }) => {
		const span = spanOf(cell, index, index + word.length);
		return span.left < right + cell.height && span.right > left - cell.height;
	});
	return near.join(" ");
}

/** The heading stacked over a token, up to `depth` lines of it. */
function headingOver(token, cells, depth) {
	const rise = (cell) => (middleOf(token.cell) - middleOf(cell)) / Math.max(cell.height, token.cell.height);
	const [above] = cells
		.filter((cell) => rise(cell) > 0.5 && rise(cell) < 2.2 && cell.x < token.right && cell.x + cell.width > token.left)
		.sort((a, b) => rise(a) - rise(b));
	if (!above || above.hasFigures || depth === 0) return "";
	return `${headingOver({ ...token, cell: above }, cells, depth - 1)} ${wordsOver(above, token)}`;
}

/** The words that lead up to a figure, reaching into the cell before when the figure opens its own. */
function leadOf(figure, row) {
	const { cell } = figure;
	const previous = figuresOf(cell).findLast(({ start }) => start < figure.start);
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
	const figures = figuresOf(cell);
	return !letters(cell.text.slice(0, figures[0].start)) && letters(cell.text.slice(endOf(figures.at(-1)))).length > 2;
}

/** The letters of the words that qualify a paired figure: "MAXFUSEAMPS", "TESTPRESSUREPSI". */
export function contextOf(figure, row, cells) {
	const { cell, header, term } = figure;
	const next = figuresOf(cell).find(({ start }) => start > figure.start);
	const trails = wordsTrail(cell);
	const lead = trails && figure !== figuresOf(cell)[0] ? "" : leadOf(figure, row);
	const tail = trails || !next ? cell.text.slice(endOf(figure), next?.start) : "";
	const own = `${lead} ${tail}`;
	let heading = "";
	if (header) heading = `${headingOver(header, cells, 2)} ${wordsOver(header.cell, header)}`;
	else if (letters(own).length < 3) heading = headingOver(figure, cells, 2);
	return letters(`${heading} ${own} ${term?.word ?? ""}`);
}
