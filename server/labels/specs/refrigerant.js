const NUMBERS =
	"410A|134A|600A|404A|407[ACF]|454[BC]|448A|449A|452[AB]|513A|1234(?:YF|ZE)|290|507A?|744|717|502|123|600|22|32|12";
const REFRIGERANT = new RegExp(
	String.raw`(?:(?<![A-Z\d])|(?<=ANTE?|MITTEL|GENE))(?:R|HFC|HCFC)[ -]?(${NUMBERS})(?![A-Z]?\d|[A-Z](?![A-Z]{3}))`,
);
const AFTER_CAPTION = new RegExp(
	String.raw`(?:REFRIGERANTE?|KALTEMITTEL|FRIGORIGENE)[ :.]*(${NUMBERS})(?![\d.,]| ?(?:OZ|G|LB|KG))`,
);
const CAPTION = /REFRIG|KALTEMITTEL|FRIGORIG|CHARGE|FLUIDE/;

/** R12, R22 and R32 are also resistors, insulation values and bits of part numbers. */
const isAmbiguous = (number) => number.length === 2;
const COOLING_WORDS = /COMPR|COOLING|CONDITION|CONDENS|PSIG|MPA|HEAT ?PUMP|CLIMATIS/;

/** The refrigerant named in cleaned lines of text, spelled as its standard does (R-410A, R-134a), or null. */
export function refrigerantIn(texts) {
	const cools = texts.some((text) => CAPTION.test(text) || COOLING_WORDS.test(text));
	const number = texts
		.toSorted((a, b) => CAPTION.test(b) - CAPTION.test(a))
		.map((text) => text.replace(/(?<=R-?4)[IL1][O0](?=A)/, "10").replace(/(?<=R-?)[IL](?=34A)/, "1"))
		.map((text) => ({ text, found: (text.match(REFRIGERANT) ?? text.match(AFTER_CAPTION))?.[1] }))
		.find(({ text, found }) => found && (cools || !isAmbiguous(found) || text.length <= 4))?.found;
	if (!number) return null;
	return `R-${/^[45]/.test(number) ? number : number.toLowerCase()}`;
}
