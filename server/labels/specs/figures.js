const FRACTIONS = { "½": "1/2", "¼": "1/4", "¾": "3/4" };

const MIXED = String.raw`\d?[½¼¾]|[1-7][ -](?:1/[234]|3/4)(?![\d/])`;
const GROUPED = String.raw`[1-9]\d{0,2}(?:(?:, ?\d00|,\d{3}| 000)+|(?: \d00)(?= ?BTU))(?!\d)`;
const NUMBER = String.raw`(?:${GROUPED}|\d+(?:[.,]\d+)?|(?<![A-Z.\d])\.\d+)`;

/** One printed figure: a number, a fraction, or several numbers joined as a pair or range. */
export const FIGURE = new RegExp(`${MIXED}|${NUMBER}(?: {0,4}[/-] ?${NUMBER}|~\\d{3}(?= ?V))*`, "g");

/**
 * A figure as it is stored: no spaces or thousands separators, and a point for decimals.
 * Where only whole numbers make sense, "40.000" is forty thousand.
 */
export function tidyFigure(printed, { whole = false } = {}) {
	if (new RegExp(`^(?:${MIXED})$`).test(printed)) {
		return printed
			.replace(/[½¼¾]/, (sign) => ` ${FRACTIONS[sign]}`)
			.replace("-", " ")
			.trim();
	}
	const thousands = whole ? /(?<=[1-9]\d*)[.,](?=\d{3}(?!\d))/g : /(?<=[1-9]\d*),(?=\d{3}(?!\d))/g;
	return printed
		.replace(/ /g, "")
		.replace(thousands, "")
		.replace(/,/g, ".")
		.replace(/~/g, "-")
		.replace(/(?<!\d)\./g, "0.");
}

export const numbersOf = (figure) => figure.split(/[ /-]/).map(Number);
