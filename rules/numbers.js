/** Numbers as people type them, where a comma or a point may mark either thousands or decimals. */
import { z } from "zod";

/** What each language puts between thousands. A space is understood in all of them. */
const THOUSANDS_MARK = { en: ",", es: ".", fr: " " };

const PLAIN = /^(?<whole>\d*)(?:[.,](?<fraction>\d+))?$/;
const GROUPED = /^(?<whole>[1-9]\d{0,2}(?<mark>[., ])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<fraction>\d+))?$/;
const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Gives `{ value }`, or `{ error }` with a code of FIELD_ERRORS. Only text such as "1,510" can be read in two ways.
 * It is thousands where the language writes them so, and is otherwise refused: nobody means thousandths of an hour.
 */
export function parseNumber(typed, language) {
	const text = typed.trim().replace(/\s+/g, " ");
	if (!text) return { error: "required" };

	const doubtfulMark = EITHER_WAY.exec(text)?.[1];
	if (doubtfulMark && doubtfulMark !== THOUSANDS_MARK[language]) return { error: "ambiguous_number" };

	const parts = (GROUPED.exec(text) ?? PLAIN.exec(text))?.groups;
	if (!parts) return { error: "not_a_number" };
	return { value: Number(`${parts.whole.replace(/\D/g, "")}.${parts.fraction ?? 0}`) };
}

/** A form's text field that holds a number for `schema`. */
export const typedNumber = (language, schema) =>
	z
		.string()
		.transform((typed, context) => {
			const { value, error } = parseNumber(typed, language);
			if (error) context.addIssue({ code: "custom", message: error });
			return value;
		})
		.pipe(schema);
