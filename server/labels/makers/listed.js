import { distance } from "fastest-levenshtein";
import { SPELLINGS } from "./brands.js";
import { isCommon, LEGAL_FORMS, resemblesCommon, TRADE_WORDS } from "./vocabulary.js";
import { keyOf, wordsOf } from "./words.js";

const BY_KEY = new Map(SPELLINGS.map((spelling) => [spelling.key, spelling]));
const LONGEST = Math.max(...SPELLINGS.map(({ key }) => key.length));
const LOOSE = SPELLINGS.filter(({ key }) => key.length >= 5);

/** From these lengths a name is believed at the start of a run of letters, and anywhere inside one. */
const DISTINCT_OPENING = 7;
const DISTINCT_INSIDE = 9;
const MOST_WORDS = 3;

const COMPANY_TAIL = new RegExp(
	`^(?:${[...LEGAL_FORMS.filter((form) => form.length > 2), "COLTD", ...TRADE_WORDS].join("|")})`,
);
const LEGAL_TAIL = /^(?:CORP|INC(?!H|L|RE)|COMPANY|LLC|LTD|GMBH|INDUSTRIES|MANUFACTURING|MFG)/;
const PRODUCT_TAIL = /^(?:AC|GAS|ELECTRIC|COMMERCIAL)?(?:MOTOR|PUMP|BOILER|FURNACE|HEATPUMP|RANGE|REFRIGERATOR)S?$/;
const SHORT_FORMS = new Set(LEGAL_FORMS);
const MAKER_LEAD =
	/(?:(?:MANUFACTURED|MADE|MFD|MFG|BUILT)BY|FABRI(?:QUEPAR|CADOPOR|CANTE?)|HERSTELLER|MANUFACTURER|BRAND|MARCA|MARQUE)$/;
const OWNER_LEAD =
	/(?:DIVISION|DIV|SUBSIDIARY|MEMBER|PART|TRADEMARKS?|BRAND|COMPANY)OF(?:THE)?$|LICEN[SC]E(?:DBY|FROM)$/;
const PART_WORDS = /COMPRESSOR|VALVE|CONTROL|THERMOSTAT|BURNER|ENGINE|REPLACE|POWEREDBY|EQUIPPED|COMPATIBLE|WORKSWITH/;

const isLegalForm = (word) =>
	SHORT_FORMS.has(word) || ["CORPORATION", "INDUSTRIES", "MANUFACTURING"].some((form) => distance(form, word) <= 3);

/** How the words around a name use it. */
function roleOf(before, after, nextWord, { ordinary }) {
	if (OWNER_LEAD.test(before) || (/^AN?$/.test(before) && /^(?:COMPANY|BRAND|GROUP)/.test(after))) return "owner";
	if (before.endsWith("WWW") || /^COM(?![A-Z])/.test(after)) return "web";
	const opensTrade = before
		? !ordinary && COMPANY_TAIL.test(after)
		: COMPANY_TAIL.test(after) || PRODUCT_TAIL.test(after);
	if (opensTrade || MAKER_LEAD.test(before) || LEGAL_TAIL.test(after) || isLegalForm(nextWord)) return "company";
	// An emblem or a trade mark sign beside a logo is read as a stray letter.
	if (before.length <= 1 && /^(?:.|TM)?$/.test(after)) return "logo";
	if (PART_WORDS.test(before) || PART_WORDS.test(after)) return "part";
	return before ? "mention" : "heading";
}

/** A line's letters in one run, so that dropped spaces don't matter, with the offsets at which its words meet. */
function joinWords(words) {
	const edges = [0];
	for (const word of words) edges.push(edges.at(-1) + word.length);
	return { run: words.join(""), edges };
}

function describe({ run, edges }, start, end, spelling, edits) {
	const nextWord = edges.includes(end) ? run.slice(end, edges[edges.indexOf(end) + 1]) : "";
	return {
		spelling,
		edits,
		read: run.slice(start, end),
		role: roleOf(run.slice(0, start), run.slice(end), nextWord, spelling),
	};
}

/** Whether the letters from `start` to `end` are a name by themselves, and not a piece of other words. */
function standsAsName({ run, edges }, start, end, { ordinary, key, brand }) {
	const opens = edges.includes(start) || /(?:WWW|[DEG]BY)$/.test(run.slice(0, start));
	const rest = run.slice(
		end,
		edges.find((edge) => edge >= end),
	);
	if (!ordinary && key.length >= (opens ? DISTINCT_OPENING : DISTINCT_INSIDE)) return true;
	const isWholeLine = key.length === run.length;
	const joinsWords = edges.some((edge) => edge > start && edge < end) && !/\W/.test(brand.name);
	if (!opens || (joinsWords && !isWholeLine)) return false;
	return !rest || COMPANY_TAIL.test(rest) || (!ordinary && key.length > 4 && (rest === "R" || isCommon(rest)));
}

/** The longest listed name that starts at `start`. */
function exactAt(line, start) {
	for (let end = Math.min(line.run.length, start + LONGEST); end > start + 1; end -= 1) {
		const spelling = BY_KEY.get(line.run.slice(start, end));
		if (spelling && standsAsName(line, start, end, spelling)) return { end, spelling };
	}
	return null;
}

function exactMatches(line) {
	const matches = [];
	for (let start = 0; start < line.run.length; start += 1) {
		const found = exactAt(line, start);
		if (!found) continue;
		matches.push(describe(line, start, found.end, found.spelling, 0));
		start = found.end - 1;
	}
	return matches;
}

/** The one listed name within reach of a misread key: one edit, or two on a long name. */
export function nearestSpelling(key, { leastLoose = 4, mostEdits = 2 } = {}) {
	if (BY_KEY.has(key)) return { spelling: BY_KEY.get(key), edits: 0 };
	if (key.length < leastLoose || /\d.*\d/.test(key) || isCommon(key)) return null;
	let best = null;
	for (const spelling of LOOSE) {
		const allowed = spelling.key.length >= 8 && !spelling.ordinary ? mostEdits : 1;
		if (Math.abs(spelling.key.length - key.length) > allowed) continue;
		const edits = distance(spelling.key, key);
		if (edits <= allowed && (!best || edits < best.edits)) best = { spelling, edits, read: key };
	}
	return best && !resemblesCommon(key, best.edits) ? best : null;
}

/** A misread name counts only at the start of a line, where logos and company names stand. */
function looseMatches(line) {
	const matches = line.edges.slice(1, MOST_WORDS + 1).flatMap((end) => {
		const near = nearestSpelling(line.run.slice(0, end));
		return near?.edits ? [describe(line, 0, end, near.spelling, near.edits)] : [];
	});
	return matches.sort((a, b) => a.edits - b.edits).slice(0, 1);
}

/** Short names must be read in letters: "5MA" is a current, not SMA. */
const isSpelledOut = (text, { key }) => key.length > 4 || keyOf(text.replace(/\d/g, "X")).includes(key);

/**
 * The listed brands in one line of text, as `{ spelling, edits, read, role }`. The role is `logo` (alone on its line),
 * `company`, `web`, `heading` (opens the line), `mention`, `owner` or `part`.
 */
export function listedIn(text) {
	const line = joinWords(wordsOf(text));
	const exact = exactMatches(line).filter(({ spelling }) => isSpelledOut(text, spelling));
	const isSettled = exact.some(({ spelling, role }) => !spelling.ordinary || role === "logo");
	return isSettled ? exact : [...exact, ...looseMatches(line)];
}
