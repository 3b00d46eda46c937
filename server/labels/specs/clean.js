import { distance } from "fastest-levenshtein";

const SIGNS = { "∼": "~", "〜": "~", "˜": "~", "–": "-", "—": "-", "×": "X", Φ: "Ø", "∅": "Ø", "⌀": "Ø", 中: "Ø" };

function foldCharacter(character) {
	if ("½¼¾".includes(character)) return character;
	const plain = character.normalize("NFKD")[0].toUpperCase()[0];
	return SIGNS[plain] ?? plain;
}

const blank = (text) => " ".repeat(text.length);
const asDigits = (text) => text.replace(/O/g, "0").replace(/[IL]/g, "1").replace(/S/g, "5");

const KEYWORDS = `VOLTS VOLTAGE HERTZ PHASE FREQUENCY CURRENT WATTS PRESSURE WORKING CAPACITY INPUT OUTPUT BREAKER
	REFRIGERANT MANUFACTURED TENSION CORRIENTE FRECUENCIA BAUJAHR`.split(/\s+/);

/** A caption with one letter misread. Its first letter must hold, so that BOLTS stays, unless that is an I read as L. */
function mendKeyword(word) {
	const opening = word[0] === "L" ? "I" : word[0];
	const isMeant = (keyword) =>
		keyword[0] === opening && keyword.length === word.length && distance(keyword, word) === 1;
	return KEYWORDS.find(isMeant) ?? word;
}

const REPAIRS = [
	// Dot leaders, and a decimal point read twice.
	[/(?<=\d)\.\.\d(?!\d)/g, (text) => `${text.slice(1)} `],
	[/\.{2,}|\.(?=\d+[.,]\d)(?<!\d\.)/g, blank],
	[/(?<=\b\d\d[08])\.(?=\d\d[05] ?V)/g, () => "-"],
	// Digits read as letters in a figure: 23OV, 4O,OOO, I20V, IPH, SOHZ.
	[/(?<=(?<![A-Z])\d[\d,.]*)O[O,]*(?=[^A-Z]|$|V|H[Z2]|W|A\b|PSI|BTU|RPM|L\b)/g, asDigits],
	[/(?<=R-?4)[IL1][O0](?=A)|(?<=R-?)[IL](?=34A)|(?<=R-?6)[O0]{2}(?=A)/g, asDigits],
	[/(?<![A-Z\d])(?:I(?=[\d.,]\d+ ?(?:V|W|A|PSI|RPM)|\s?PH)|O(?=[.,]\d)|S[O0](?=(?:\/60)? ?HZ))/g, asDigits],
	[/(?<=\bPH(?:ASE)?[ :.]{1,2})[IL](?![A-Z\d])/g, asDigits],
	// Letters read as digits in a unit or caption: V0LTS, 60H2, PS1.
	[/(?<=V)0(?=LT)|(?<=DATE ?)0(?=F)|(?<=[A-Z]{2})0(?=[A-Z]{2})|(?<=[A-Z]{5})0(?=N)/g, () => "O"],
	[/8(?=TU)/g, () => "B"],
	[/(?<=[56]0 ?H)[27](?!\d)/g, () => "Z"],
	[/(?<=(?<![A-Z])PS)[1L](?!\d)|(?<=\d ?PS)T(?![A-Z\d])/g, () => "I"],
	[/(?<=\d ?)I(?=BS(?![A-Z]))/g, () => "L"],
	[/(?<![A-Z\d])B(?=[O0] ?PSI)./g, () => "80"],
	// Dot matrix gives V the upright sides of a U.
	[/(?<=(?<![A-Z\d-])(?:115|120|208|220|230|240|400|460) ?)U(?![A-Z\d-])/g, () => "V"],
	[/[A-Z]{5,}/g, mendKeyword],
	// A pair's first unit, and star or delta marks, so that 120V/240V and 230D/400Y are each one figure.
	[/(?<=\d ?)(VAC|V|A|HZ|KW|W)(?=~? ?[/-] ?\d[\d.,]* ?\1(?:AC)?(?![A-Z]))~?/g, blank],
	[/(?<=\d\d[05] ?)V ?[/-] ?[124]\d[08](?![\d.,/]| ?[A-Z])/g, (text) => `${text.slice(1)}V`],
	[/(?<=\/ ?\d{3} ?)[DYΔ△](?![A-Z\d])/g, blank],
	[/(?<=(?<![A-Z\d])\d{3} ?)[DYΔ△](?= ?(?:\/ ?\d{3}|V))/g, blank],
];

/** Upper case, no accents and common misreadings undone. The length never changes, so characters keep their places. */
export function cleanText(text) {
	const folded = text.split("").map(foldCharacter).join("");
	return REPAIRS.reduce((result, [pattern, repair]) => result.replace(pattern, repair), folded);
}
