import { dropOf, spanOf } from "./cells.js";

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

const spanOfMatch = (cell, { 0: text, index }) => spanOf(cell, index, index + text.length);

function dateUnder(cell, caption, cells) {
	const { left, right } = spanOfMatch(cell, caption);
	for (const other of cells.filter((one) => dropOf(cell, one) > 0.5 && dropOf(cell, one) < 2.5)) {
		for (const date of other.text.matchAll(ANY_DATE)) {
			const span = spanOfMatch(other, date);
			if (span.left < right && span.right > left) return date[1];
		}
	}
	return null;
}

function dateFrom(cell, next, cells) {
	const caption = cell.text.match(CAPTION);
	if (!caption) return null;
	const [before, after] = [cell.text.slice(0, caption.index), cell.text.slice(caption.index + caption[0].length)];
	if (OTHER_DATE.test(`${before.slice(-14)} ${after.slice(0, 12)}`)) return null;
	return `${after} ${next?.text ?? ""}`.match(OPENING_DATE)?.[1] ?? dateUnder(cell, caption, cells);
}

/** The date of manufacture as printed, or null. It needs a caption, since plates are full of standards' years. */
export function manufacturedIn(rows) {
	const cells = rows.flat();
	return rows.flatMap((row) => row.map((cell, index) => dateFrom(cell, row[index + 1], cells))).find(Boolean) ?? null;
}
