import { middleOf } from "./cells.js";

const CAPTION =
	/(?:MF[GDR]|MANUF(?:ACTUR(?:ED?|ING))?|PROD(?:UCTION)?|BUIL[DT])\.? ?(?:DATE|YEAR|ON\b|IN(?= ?\d))|(?:DATE|YEAR) ?(?:OF|DE)? ?(?:MF[GDR]|MANUF|PROD|FAB)[A-Z]*|(?:FECHA|ANO|ANNEE) ?(?:DE)? ?(?:FAB|PROD)[A-Z]*|BAUJAHR|HERSTELL(?:UNGS)?(?:DATUM|JAHR)|MANUFACTURED|FABRI(?:QUE|CADO)(?: ?(?:EN|LE))?|\b(?:MF[GD]|DOM|DATE|FECHA|DATUM|YEAR|BJ)(?![A-Z])/;
const OTHER_DATE = /INSTAL|INSPECT|EXPIR|WARRANTY|PURCHASE|SERVICE|TEST|REV|ANSI|STANDARD/;

const YEAR = String.raw`(?:19[5-9]\d|20[0-4]\d)`;
const MONTH = String.raw`(?:0?[1-9]|1[0-2])`;
const DAY = String.raw`(?:0?[1-9]|[12]\d|3[01])`;
const MONTH_NAME = "(?:JAN|ENE|FE[BV]|MA[RYI]|A[PBV]R|JU[NLI]|A[UGO][GOU]|SEP|O[CK]T|NOV|D[EI][CZ])[A-Z]{0,7}";
const MARK = " ?[./-] ?";
const DATE = [
	`${YEAR}${MARK}${MONTH}(?:${MARK}${DAY})?`,
	`${DAY}${MARK}${DAY}${MARK}(?:${YEAR}|\\d\\d)`,
	`(?:${DAY}[ -]?)?${MONTH_NAME}[ .,/-]*(?:${DAY}, ?)?${YEAR}`,
	`${MONTH_NAME}[ ./-]*\\d\\d`,
	`${MONTH}(?:${MARK}| )${YEAR}`,
	`${MONTH}[/-]\\d\\d`,
	`${YEAR}(?: ?(?:0[1-9]|1[0-2]))?`,
].join("|");
const OPENING_DATE = new RegExp(String.raw`^(?:[^A-Z\d]|/[A-Z .]+|\([A-Z/ ]+\))*(${DATE})(?![\d/-]|\.\d|[A-Z]\d)`);
const ANY_DATE = new RegExp(String.raw`(?<!\S)(${DATE})(?!\S)`, "g");

function dateUnder(cell, caption, cells) {
	const across = (line, index) => line.x + (line.width * index) / line.text.length;
	const [left, right] = [across(cell, caption.index), across(cell, caption.index + caption[0].length)];
	for (const other of cells) {
		const drop = (middleOf(other) - middleOf(cell)) / Math.max(cell.height, other.height);
		if (drop < 0.5 || drop > 2.5) continue;
		const date = [...other.text.matchAll(ANY_DATE)].find(
			({ 0: text, index }) => across(other, index) < right && across(other, index + text.length) > left,
		);
		if (date) return date[1];
	}
	return null;
}

/** The date of manufacture as printed, or null. It needs a caption, since plates are full of standards' years. */
export function manufacturedIn(rows) {
	for (const row of rows) {
		for (const [index, cell] of row.entries()) {
			const caption = cell.text.match(CAPTION);
			if (
				!caption ||
				OTHER_DATE.test(cell.text.slice(Math.max(0, caption.index - 14), caption.index + caption[0].length + 12))
			)
				continue;
			const rest = `${cell.text.slice(caption.index + caption[0].length)} ${row[index + 1]?.text ?? ""}`;
			const date = rest.match(OPENING_DATE)?.[1] ?? dateUnder(cell, caption, rows.flat());
			if (date) return date;
		}
	}
	return null;
}
