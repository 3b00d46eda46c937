/**
 * The words that say what a figure is, as [key, pattern, unit]. A `unit` is kept in the value.
 * Units may stand on either side of their figure; captions come before it.
 */
const UNITS = [
	[
		"other",
		String.raw`(?:GAL(?:LONS?)?S?\.?|L) ?(?:/|PER ?)(?:HO?U?R?|MIN|D)|GPH|KWH|BTU ?/ ?(?:WH?|FT|CU)|IN(?:CHES|\.)? ?W\.? ?C|W\.C|MBAR|[UM]FD?|MM|OZS?|[MG]HZ|DBA?|L\.?R\.?A`,
	],
	["btu", String.raw`MBH|[KM]BTU(?:/?HR?)?`, "MBH"],
	["btu", String.raw`B\.?T\.?U\.?S?(?: ?(?:/|PER)? ?(?:HOUR|HR?))?`],
	["rpm", String.raw`R\.?P\.?M|(?:TR|[RU]|(?<=^|\D|\d{4}|\D[7-9]\d\d|^[7-9]\d\d)1)/MIN|MIN ?-[1I]|/MIN`],
	["hp", String.raw`H\.?P|CV`],
	["frequency", String.raw`HERTZ|HZ|CYCLES?|CYC?|CPS`],
	["phase", String.raw`PHASES?|PHASEN|FASES?|PHS?|Ø`],
	["voltage", String.raw`VOLTS?(?!A[GJ])(?:IOS)?(?: ?[AD]\.?C)?|V ?(?:[AD]\.?C|C\.?[AC])|[AD]C ?V|V`],
	["amps", String.raw`AMP(?:ERES?|ERIOS|S)?(?!ACITY|ERA)|[FR]\.?L\.?A|M\.?C\.?A|A(?!\.C|-[A-Z])`],
	["amps", "MA", "mA"],
	["power", String.raw`KILOWATTS?|KW`, "kW"],
	["power", "KVA", "kVA"],
	["power", String.raw`WATT(?:AGE|S)?|VATIOS|W`, "W"],
	["pressure", String.raw`P\.?S\.?I\.?G?`, "PSI"],
	["pressure", "BARS?", "bar"],
	["pressure", "MPA", "MPa"],
	["pressure", "KPA", "kPa"],
	["capacity", String.raw`U\.? ?S\.? ?GAL(?:LONS?|S)?`, "US gal"],
	["capacity", String.raw`GAL(?:LONS?|ONES|S)?`, "gal"],
	["capacity", String.raw`LIT(?:RES?|ERS?|ROS?)|LTR?S?|L`, "L"],
	["capacity", String.raw`CU\.? ?FT|CUBIC ?FEET`, "cu ft"],
	["capacity", String.raw`M[32']?/H`, "m³/h"],
	["capacity", "GPM", "GPM"],
	["capacity", "TONS?", "ton"],
	["capacity", "KG", "kg"],
	["capacity", "LBS?", "lb"],
];

const CAPTIONS = [
	["voltage", "VOLTAGE|VOLTAJE|TENSION|SPANNUNG"],
	["frequency", "FREQ(?:UENCY|UENCE|UENZ)?|FRECUENCIA"],
	["amps", "AMPERAGE|AMPERAJE|AMPACITY|CURRENT|CORRIENTE|COURANT|INTENSI(?:TE|DAD)|STROM(?:AUFNAHME|STARKE|(?![A-Z]))"],
	["hp", "HORSE ?POWER"],
	["rpm", "SPEED|VITESSE|VELOCIDAD|DREHZAHL"],
	[
		"identifier",
		String.raw`MODEL[EO]?|MOD|SERI(?:AL|E)|SER|[SPM]/N|TYPE?|TIPO|CAT|PART|SPEC|NO|NR|ANSI?|CSA|UL|EN|IEC|ISO|STD|TEL`,
	],
	["other", String.raw`FRAME|FR|S\.?F|CODE|CLASS|AMB|EFF|P\.?F|COS|IP|DATE|QTY|POLES?|WEIGHT`],
];

/** Words that are often printed hard against a unit, or lose the space beside it. */
const NEIGHBOURS =
	"MAX|MIN|RATED|TOTAL|INPUT|OUTPUT|VOLTS?|HZ|AMPS?|PHASE|PH(?![A-Z])|PRESSURE|CAPACITY|TEST|WORKING|POWER|MOTOR|ONLY|FREQ|HEATING|COOLING|RATING";
/** Words that are believed even inside a run of letters, though not the AMPS of "LAMPS". */
const isDistinct = (word, letterBefore = "") =>
	word.length >= 5 ||
	/^BTU|^PSIG|^RPM/.test(word) ||
	(/^(?:HZ|KW(?!H)|MPA|PSI|VAC)/.test(word) && /\d/.test(letterBefore)) ||
	(word === "AMPS" && letterBefore !== "L");

const TERMS = [
	...CAPTIONS.map(([key, pattern]) => ({ key, pattern, isUnit: false })),
	...UNITS.map(([key, pattern, unit]) => ({ key, pattern, unit, isUnit: true })),
];
const OPENS = new RegExp(`(?:^|[^A-Z]|${NEIGHBOURS}|\\d ?V)$`);
const CLOSES = new RegExp(`^(?:$|[^A-Z]|${NEIGHBOURS})`);
const ANY_TERM = new RegExp(TERMS.map(({ pattern }) => `(${pattern})`).join("|"), "g");
const EACH_TERM = TERMS.map((term) => ({ ...term, sticky: new RegExp(term.pattern, "y") }));

function longestAt(text, start) {
	const opens = OPENS.test(text.slice(Math.max(0, start - 8), start));
	let best = null;
	for (const { sticky, key, unit, isUnit } of EACH_TERM) {
		sticky.lastIndex = start;
		const word = sticky.exec(text)?.[0];
		if (!word || word.length <= (best?.word.length ?? 0)) continue;
		const end = start + word.length;
		if (isDistinct(word, text[start - 1]) || (opens && CLOSES.test(text.slice(end))))
			best = { key, unit, isUnit, word, start, end };
	}
	return best;
}

/** The units and captions in cleaned text, as `{ key, unit, isUnit, word, start, end }`. */
export function termsIn(text) {
	const terms = [];
	ANY_TERM.lastIndex = 0;
	for (let match = ANY_TERM.exec(text); match; match = ANY_TERM.exec(text)) {
		const term = longestAt(text, match.index);
		if (term) terms.push(term);
		ANY_TERM.lastIndex = term?.end ?? match.index + 1;
	}
	return terms;
}
