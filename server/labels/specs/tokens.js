import { FIGURE } from "./figures.js";
import { withoutRefrigerant } from "./refrigerant.js";
import { termsIn } from "./terms.js";

/** Letters that may touch a figure when spaces are dropped, besides its unit or caption: words, not codes. */
const SHORT_WORDS = "V[AD]C|MAX|MIN|THAN|TEST|LOAD|UNIT|HIGH|LOW|CAP|FUSE|TANK|SIZE|HEAT|COOL";
const MAY_TOUCH_BEFORE = new RegExp(String.raw`(?:^|[^A-Z]|[A-Z]{5}|(?<![A-Z\d])(?:[AD]C|[13]X)|${SHORT_WORDS})$`);
const MAY_TOUCH_AFTER = /^(?:$|[^A-Z]|[A-Z]{5}|X ?\d{3}|MAX|MIN|[AD]C(?![A-Z]))/;
/** Units that no model number holds by chance. */
const PLAIN_UNIT = /^(?:BAR|PSI|BTU|RPM|VAC|VOLT|AMP|WATT)/;
/** What is left before the 2 when "1/2" loses its 1. */
const LOST_NUMERATOR = /^(?:\D* )?\/$/;

const isLetter = (term) => term?.word.length === 1 && term.key !== "phase";

function opensCleanly({ start }, text, terms) {
	const before = terms.find(({ end }) => end === start);
	if (before?.key === "voltage" && before.start === 0 && /^V\d{3}(?:[/-]\d{3})+$/.test(text)) return true;
	if (before) return !isLetter(before) || /[\d~] ?$/.test(text.slice(0, before.start));
	return MAY_TOUCH_BEFORE.test(text.slice(0, start)) && !LOST_NUMERATOR.test(text.slice(0, start));
}

function closesCleanly({ printed, end }, text, terms) {
	const after = terms.find(({ start }) => start === end);
	if (!after) return MAY_TOUCH_AFTER.test(text.slice(end));
	// A one-letter unit may run into another rating (2A50Hz), but not into bare digits (35A11-82).
	const digits = text.slice(after.end).match(/^\d[\d.,/-]* ?/)?.[0];
	const isRating = digits && terms.some(({ start, isUnit }) => isUnit && start === after.end + digits.length);
	const runsOn = isLetter(after) && after.key !== "voltage" && digits && !isRating;
	return !runsOn && !/^\d{8}/.test(printed);
}

/** Figures, with `inCode` set on those in a word like a model number, unless a unit plainly follows. */
function figuresIn(text, terms) {
	// Some units hold a digit of their own (m3/h, min-1), so terms are masked first.
	const masked = terms.reduce(
		(rest, { start, end }) => rest.slice(0, start) + "A".repeat(end - start) + rest.slice(end),
		text,
	);
	const figures = [...masked.matchAll(FIGURE)].map(({ 0: printed, index }) => ({
		printed,
		start: index,
		end: index + printed.length,
	}));
	const isClean = (figure) => opensCleanly(figure, text, terms) && closesCleanly(figure, text, terms);
	const wordOf = ({ start }) => text.slice(0, start).split(/[ :;]/).length;
	const codes = new Set(figures.filter((figure) => !isClean(figure)).map(wordOf));
	return figures.map((figure) => {
		const unit = terms.find(({ start }) => start === figure.end)?.word ?? "";
		const hasUnit = PLAIN_UNIT.test(unit) || (unit.length > 1 && isClean(figure));
		return { ...figure, inCode: codes.has(wordOf(figure)) && !hasUnit };
	});
}

/** The figures (which have `printed`) and terms (which have `key`) of cleaned text, in reading order. */
export function tokensIn(text) {
	const ratings = withoutRefrigerant(text);
	const terms = termsIn(ratings);
	const figures = figuresIn(ratings, terms);
	const isInCode = (term) =>
		isLetter(term) && figures.some(({ inCode, start, end }) => inCode && (start === term.end || end === term.start));
	return [...terms.filter((term) => !isInCode(term)), ...figures].sort((a, b) => a.start - b.start);
}
