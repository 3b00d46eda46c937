const LETTERED = "410A|134A|600A|404A|407[ACF]|454[BC]|448A|449A|452[AB]|513A|507A|1234(?:YF|ZE)";
const PLAIN = "290|507|744|717|502|123|600|22|32|12";
const NUMBER = String.raw`((?:${LETTERED})(?![A-Z]{1,2}\d|\d{4})|(?:${PLAIN})(?![A-Z]?\d|[A-Z](?![A-Z]{3})))`;
const OPENING = String.raw`(?:(?<![A-Z\d])|(?<=[A-Z]{5}|WITH|USE))`;
const NAME = new RegExp(`${OPENING}(?:R|HFC|HCFC)[ -]{0,3}${NUMBER}`);
const AFTER_CAPTION = new RegExp(
	String.raw`(?:REFRIGERANTE?|KALTEMITTEL|FRIGORIGENE)[ :.]*${NUMBER}(?![.,]\d| ?(?:OZ|G|LB|KG))`,
);
/** Blends whose number is no likely current, and so is believed at the start of a cell without its R. */
const BARE = /^(410A|134A|404A|407C)(?![A-Z\d]{3}|-)/;
const CAPTION = /REFRIG|KALTEMITTEL|FRIGORIG|CHARGE|FLUIDE/;

/** R12, R22 and R32 are also resistors, insulation values and bits of part numbers. */
const isAmbiguous = (number) => number.length === 2;
const COOLING_WORDS = /COMPR|COOLING|CONDITION|CONDENS|PSIG|MPA|HEAT ?PUMP|CLIMATIS|BTU/;

/** The text with a refrigerant's name blanked, so that R-410A is not taken for 410 amps. */
export const withoutRefrigerant = (text) =>
	text.replace(NAME, (name) => " ".repeat(name.length)).replace(/(?<!\d)(?:410|134|404)A/, "    ");

/** The refrigerant named in cleaned lines of text, spelled as its standard does (R-410A, R-134a), or null. */
export function refrigerantIn(texts) {
	const cools = texts.some((text) => CAPTION.test(text) || COOLING_WORDS.test(text));
	const number = texts
		.toSorted((a, b) => CAPTION.test(b) - CAPTION.test(a))
		.map((text) => ({
			text,
			found: (text.match(NAME) ?? text.match(AFTER_CAPTION) ?? (cools ? text.match(BARE) : null))?.[1],
		}))
		.find(({ text, found }) => found && (cools || !isAmbiguous(found) || text.length <= 4))?.found;
	if (!number) return null;
	return `R-${/^[45]/.test(number) ? number : number.toLowerCase()}`;
}
