import { besideFit } from "../fields/layout.js";
import { valueOf } from "./values.js";

/** How far apart, in text heights, a figure may be from the unit after it and from the caption before it. */
const UNIT_REACH = 1.5;
const CAPTION_REACH = 22;
/** How many other letters may come between a caption and its figure, as in "VOLTS AC 60". */
const MOST_LETTERS_BETWEEN = { rating: 14, identifier: 4, other: 0 };

/** What may part a figure from its unit: "40 (gal)", "3-PHASE", "4.5 FULL LOAD AMPS". */
const BEFORE_UNIT = /^[ \-([]{0,4}(?:(?:FULL ?LOAD|MAX|TOTAL|RATED|INPUT)\.? ?)?$/;

/** How well, and from how far, a caption must line up with a figure that is not on its row. */
const LEAST_FIT = 0.4;
const OFF_ROW_REACH = 8;

const isFigure = (token) => Boolean(token?.printed);
const isTerm = (token) => Boolean(token?.key);
const gapOf = (first, second) => (second.left - first.right) / first.cell.height;

function textBetween(first, second) {
	if (first.cell === second.cell) return first.cell.text.slice(first.end, second.start);
	return `${first.cell.text.slice(first.end)} ${second.cell.text.slice(0, second.start)}`;
}

const takesAnything = ({ key }) => key === "other" || key === "identifier";
const fits = (figure, term) => takesAnything(term) || valueOf(figure.printed, term) !== null;

const isTemperature = ({ cell, end }) => /^ ?(?:°|[FC]$)/.test(cell.text.slice(end));

function canCaption(term, figure) {
	if (!isTerm(term) || !isFigure(figure) || term.taken || gapOf(term, figure) > CAPTION_REACH) return false;
	if (isTemperature(figure) && !takesAnything(term)) return false;
	const letters = textBetween(term, figure).replace(/[^A-Z]/g, "").length;
	if (term.word.length === 1) return letters === 0 && standsAlone(term) && fits(figure, term);
	return letters <= (MOST_LETTERS_BETWEEN[term.key] ?? MOST_LETTERS_BETWEEN.rating) && fits(figure, term);
}

/** A single letter is a caption only in brackets or away from other words: "(A)", "V 230", but not "CLASS A 40". */
export const standsAlone = ({ cell, start, word }) =>
	word.length > 1 || /(?:^|[([/\d~] ?|\b(?:V|HZ|KW|HP|RPM|MIN-1) )$/.test(cell.text.slice(0, start));

/** Whether `term` can be the unit after `figure`, which may already have a `caption`. */
function canFollow(figure, term, caption) {
	if (!isTerm(term) || !term.isUnit) return false;
	const between = textBetween(figure, term);
	if (!BEFORE_UNIT.test(between)) return false;
	const isSameCell = figure.cell === term.cell;
	if (/[A-Z]/.test(between)) return isSameCell && !caption && term === term.cell.tokens.at(-1);
	if (isSameCell) return true;
	if (term.word.length === 1 && term.cell.hasFigures) return false;
	return gapOf(figure, term) < UNIT_REACH || caption?.key === term.key || term.cell.text.trim() === term.word;
}

/** Whether units and figures alternate from `index` to the end as "HZ 60 PH 1" does, so that each unit is a caption. */
function leadsFigures(tokens, index) {
	if (!canCaption(tokens[index], tokens[index + 1])) return false;
	if (/[A-Z]/.test(textBetween(tokens[index], tokens[index + 1]).replace(/\b[AD]\.?C\b/, ""))) return false;
	const [figure, next] = [tokens[index + 1], tokens[index + 2]];
	return !canFollow(figure, next) || !fits(figure, next) || leadsFigures(tokens, index + 2);
}

/** Chooses between the caption before the figure at `index` and the unit after it. */
function termFor(tokens, index) {
	const [previous, figure, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
	const caption = canCaption(previous, figure) ? previous : null;
	const unit = canFollow(figure, next, caption) ? next : null;
	if (!unit) return { caption };
	const touching = figure.cell === unit.cell && figure.end === unit.start;
	const leads = leadsFigures(tokens, index + 1);
	const hasColon = unit.word.length > 1 && /^\.? ?[:=]/.test(unit.cell.text.slice(unit.end));
	if (!caption) {
		// A misread figure still uses up the unit that it touches, or the next figure would take it.
		if (!fits(figure, unit)) return touching && !leads ? { unit } : {};
		return hasColon || (leads && unit.cell !== figure.cell) ? {} : { unit };
	}
	if (caption.key === unit.key) return leads && caption.isUnit && !touching ? { caption } : { caption, unit };
	const endsModel = caption.key === "identifier" && unit.word.length === 1 && unit.key !== "voltage";
	if (endsModel || leads || hasColon || !fits(figure, unit)) return { caption };
	const isFirmCaption = caption.isUnit && caption.word.length > 1;
	return isFirmCaption && !touching ? { caption } : { unit };
}

/** Gives each figure of a row the `term` beside it that says what it is, and marks those terms as taken. */
export function pairAlongRow(row) {
	const tokens = row.flatMap((cell) => cell.tokens);
	tokens.forEach((figure, index) => {
		if (!isFigure(figure) || figure.inCode) return;
		const { caption, unit } = termFor(tokens, index);
		for (const term of [caption, unit]) if (term) term.taken = true;
		figure.term = unit ?? caption;
		figure.unitAfter = unit;
	});
}

/** Pairs what is still left over: figures stamped into their blanks stand a little above or below their captions. */
export function pairOffRow(cells) {
	const captions = cells
		.filter((cell) => !cell.hasFigures)
		.map((cell) => cell.tokens.at(-1))
		.filter(isTerm);
	const figures = cells
		.map((cell) => cell.tokens[0])
		.filter((token) => isFigure(token) && token.start === 0 && !token.inCode);
	const links = captions.flatMap((caption) =>
		figures.map((figure) => ({ caption, figure, fit: besideFit(caption.cell, figure.cell) })),
	);
	for (const { caption, figure } of links.filter(({ fit }) => fit > LEAST_FIT).sort((a, b) => b.fit - a.fit)) {
		if (figure.term || gapOf(caption, figure) > OFF_ROW_REACH || !canCaption(caption, figure)) continue;
		caption.taken = true;
		Object.assign(figure, { term: caption, header: caption });
	}
}
