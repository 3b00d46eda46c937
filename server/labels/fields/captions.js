import { readFileSync } from "node:fs";
import { distance } from "fastest-levenshtein";
import { countOf, foldLookalikes } from "./text.js";

const readData = (name) => JSON.parse(readFileSync(new URL(name, import.meta.url), "utf8"));
const { groups: fieldGroups, numberWords, lookalikeWords } = readData("captions.json");
const groups = [...fieldGroups, { role: "other", strength: 1, phrases: readData("decoy-captions.json") }];

/** A caption this long is not part of a value by chance, so it may be damaged or touch its neighbours. */
const DISTINCTIVE = 5;
const DAMAGED = 0.9;
const UNCLEAR_END = 0.7;
/** A caption under this strength, such as "Type" or "No.", often names something else. */
export const WEAK = 0.85;

/** The characters of `text` that a caption is matched on, each with its place. "N°" is spelt "NO". */
function lettersOf(text) {
	const letters = [];
	for (let index = 0; index < text.length; index++) {
		const plain = text[index].replace(/[°º]/, "O").normalize("NFKD")[0].toUpperCase()[0];
		if (/[\p{L}\d]/u.test(plain)) letters.push({ index, key: foldLookalikes(plain) });
	}
	return letters;
}

const keyOf = (letters) => letters.map(({ key }) => key).join("");
const phraseKey = (phrase) => keyOf(lettersOf(phrase));

const PHRASES = new Map();
for (const ending of [...numberWords, ""]) {
	for (const { role, strength, phrases } of groups) {
		for (const phrase of phrases) PHRASES.set(phraseKey(phrase + ending), { role, strength, phrase, ending });
	}
}
const LONGEST = Math.max(...[...PHRASES.keys()].map((key) => key.length));
const LOOKALIKE_WORDS = new Set(lookalikeWords.map(phraseKey));
const LOOSE_PHRASES = [...PHRASES].filter(
	([key, { role, strength, ending }]) =>
		role !== "other" && strength === 1 && key.length >= DISTINCTIVE && ["", "No", "Nr", "Number"].includes(ending),
);

const isWordCharacter = (character = "") => /[A-Za-zÀ-ÿ\d]/.test(character);

/** Whether a word ends before `index`. OCR drops spaces, so "ModelKBN" counts too. */
function breaksAt(text, index) {
	const [before, after] = [text[index - 1], text[index]];
	return !isWordCharacter(before) || !isWordCharacter(after) || (/[a-zà-ÿ]/.test(before) && /[A-Z\d]/.test(after));
}

/** Whether an exact match of a phrase at `start`..`end` is a caption, and not some letters of a value or word. */
function standsAsCaption(text, start, end, entry, followsCaption) {
	const printed = text.slice(start, end);
	const [before, after] = [text[start - 1] ?? " ", text.slice(end)];
	const size = lettersOf(printed).length;
	const digits = countOf(printed, /\d/g) - countOf(entry.phrase, /\d/g);
	// A figure may stand for a letter, as in "M0DEL", where the caption is long or punctuated.
	const spareDigits = Number(size >= DISTINCTIVE) + (/^[.:：]/.test(after) ? Math.floor(size / 3) : 0);
	if (digits > spareDigits) return false;
	// A value's last letter before the next caption: "132 M N° 4471" holds no "M/N".
	if (/^[A-Z] N/i.test(printed) && start > 0) return false;
	// The start of a longer word: "Modelling".
	if (/^[a-z]{2}|^[a-z]\b/.test(after) && /[a-z]$/.test(printed)) return false;

	const opens = followsCaption || /[^A-Za-z\d/-]/.test(before) || (before === "/" && size >= 3 && !/\d/.test(after[0]));
	const punctuated = /^\.?\s?[:：#]/.test(after);
	const isField = entry.role !== "other" && entry.strength === 1;
	const isOwnWord = /^[A-Z][a-z]{2}/.test(printed) && /[A-Z\d]/.test(before);
	// The longer the caption, the less it needs a space before and after it.
	if (size >= 4 && (punctuated || isOwnWord)) return !/[a-z]{2}/.test(before + printed[0]);
	if (size >= DISTINCTIVE + (isField ? 0 : 1)) return opens || isField || !/[A-Za-z]/.test(before);
	if (/^[SMP]\/N/i.test(printed)) return opens || punctuated || breaksAt(text, end) || /\d/.test(before);
	// Two bare letters within a line are more often a state or a word: "Minneapolis, MN 55440".
	if (isField && /^[A-Z]{2}$/i.test(printed)) return punctuated ? opens : start === 0 && /^(\W|$)/.test(after);
	// Touching the value before it: "642499SER.5827".
	if (!opens) return size >= 3 && /\d/.test(before) && (punctuated || (isField && /^(\.|\d{4})/.test(after)));
	if (punctuated || /^($|[\s.,;(]|\/\s?[A-Za-z]{3})/.test(after)) return true;
	// Touching its value: "TypUPS25", "SER4021", "VOLTS230".
	if (size < 3 || after.startsWith("-")) return false;
	return breaksAt(text, end) || size >= 4 || (entry.role !== "other" && start === 0 && /^\S*\d/.test(after));
}

/**
 * Of two captions that start together, the longer wins, unless it would take letters off the value:
 * "MODEL E50" is not "MODÈLE 50", nor "MODEL NR98" "MODEL NR. 98".
 */
function takesFromValue(text, shorter, longer, followsCaption) {
	const extra = text.slice(shorter.end, longer.end);
	if (/[:#]|^\W.*\d.*\d|^\W.*-\d/.test(extra)) return true;
	if (breaksAt(text, longer.end) && text[longer.end] !== "-") return false;
	if (/^[.\s]*NO$/i.test(extra) || /NUM[BM]ER$/i.test(text.slice(0, longer.end))) return false;
	if (
		/[A-Za-z]{4}|\w\W+\w\w/.test(extra) ||
		(shorter.end - shorter.start < DISTINCTIVE && !breaksAt(text, shorter.end))
	)
		return false;
	return breaksAt(text, shorter.end) || !(followsCaption || extra === "O" || /È/.test(text));
}

/** Whether nothing shows which of two captions is meant: "MODELEWH3" may name the model EWH3 or WH3. */
function endsEitherWay(text, shorter, longer) {
	const isRunTogether = !breaksAt(text, shorter.end) && !breaksAt(text, longer.end);
	return isRunTogether && /^(?:E|N0|NR|ID)$/.test(text.slice(shorter.end, longer.end));
}

function exactCaptionAt(text, letters, first, followsCaption) {
	const start = letters[first].index;
	let best = null;
	let key = "";
	for (const letter of letters.slice(first, first + LONGEST)) {
		key += letter.key;
		const entry = PHRASES.get(key);
		const end = letter.index + 1;
		if (!entry || !standsAsCaption(text, start, end, entry, followsCaption)) continue;
		const match = { role: entry.role, strength: entry.strength, start, end };
		const isUnclear = best && endsEitherWay(text, best, match);
		if (!best || !takesFromValue(text, best, match, followsCaption)) best = match;
		if (isUnclear) best.strength *= UNCLEAR_END;
	}
	return best;
}

/** How well `key` passes for a damaged `phrase`, or 0. A longer phrase may take more damage, except at its start. */
function looseFit(key, phrase) {
	const startsAlike = key[0] === phrase[0];
	const allowed = phrase.length >= (startsAlike ? 8 : 9) ? 2 : 1;
	if (Math.abs(phrase.length - key.length) > allowed) return 0;
	if (!startsAlike && key.length !== phrase.length && key !== phrase.slice(1)) return 0;
	const edits = distance(phrase, key);
	return edits <= allowed ? phrase.length - 3 * edits : 0;
}

/** A model or serial caption with a letter or two misread, such as "SERNC" or "Seral Numbcr". */
function damagedCaptionAt(text, letters, first) {
	const start = letters[first].index;
	if (!breaksAt(text, start)) return null;
	let best = null;
	let key = "";
	for (const letter of letters.slice(first, first + LONGEST)) {
		key += letter.key;
		const end = letter.index + 1;
		const printed = text.slice(start, end);
		if (countOf(printed, /\d/g) > (key.length >= 9 && text[end] === ":" ? 2 : 1) || /[:：]/.test(printed)) break;
		const endsWord = breaksAt(text, end) || /^\D\d/.test(text.slice(end - 1));
		if (key.length < DISTINCTIVE - 1 || !endsWord || LOOKALIKE_WORDS.has(key)) continue;
		for (const [phrase, { role }] of LOOSE_PHRASES) {
			const fit = looseFit(key, phrase);
			if (fit > (best?.fit ?? 0)) best = { role, strength: DAMAGED, start, end, fit };
		}
	}
	return best;
}

function captionAt(text, letters, first, followsCaption) {
	const exact = exactCaptionAt(text, letters, first, followsCaption);
	if (exact?.role === "other" && exact.end - exact.start >= DISTINCTIVE) return exact;
	const damaged = damagedCaptionAt(text, letters, first);
	if (!exact || !damaged) return exact ?? damaged;
	// "SERIAL NC." is one damaged caption, but in "MODEL NX 200" the short word belongs to the value.
	const extra = text.slice(exact.end, damaged.end);
	const isCaptionEnding = /^[\s.-]*(N[C0Q]|[HM]O)$/i.test(extra) || /^[\s.-]*[A-Za-z]{4,}/.test(extra);
	const continuesWord = /^[A-Za-z]+$/.test(extra) && !/[\d-]/.test(text[damaged.end] ?? "");
	const isPunctuated = /^[^\d]+$/.test(extra) && /^(\.?[:：]|\.\s|\.$)/.test(text.slice(damaged.end));
	return isCaptionEnding || continuesWord || isPunctuated ? damaged : exact;
}

/** "MODEL/MODÈLE" and "Type / Model" are one caption, as is "Order" with the "No." that follows it. */
function joined(text, previous, next) {
	const between = text.slice(previous.end, next.start);
	// A slash is often read as I or l.
	if (!/^[\s./|()-]*[Il]?$/.test(between)) return null;
	const isBareNumber = /^N[or°º]$/i.test(text.slice(next.start, next.end));
	// French has one word for both, so "SERIES / SÉRIE" is no serial.
	const isSeries = /^series\s*\/\s*s[eé]rie$/i.test(text.slice(previous.start, next.end));
	if (isBareNumber || isSeries) return { ...previous, end: next.end };
	if (previous.role !== next.role || (previous.role === "other" && !between.includes("/"))) return null;
	const opensValue = next.strength < WEAK && !between.includes("/") && /^\s?\d/.test(text.slice(next.end));
	if (opensValue) return previous;
	return { ...previous, strength: Math.max(previous.strength, next.strength), end: next.end };
}

/**
 * The captions in one line of text, left to right: `[{ role, strength, start, end }]`.
 * `role` is "model", "serial" or "other" (a caption of something else, whose value is a decoy).
 */
export function findCaptions(text) {
	const letters = lettersOf(text);
	const captions = [];
	for (let first = 0; first < letters.length; first++) {
		const previous = captions.at(-1);
		if (previous && letters[first].index < previous.end) continue;
		const followsCaption = Boolean(previous) && /^\.?\s?\/\s?$/.test(text.slice(previous.end, letters[first].index));
		const caption = captionAt(text, letters, first, followsCaption);
		if (!caption) continue;
		const whole = previous && joined(text, previous, caption);
		if (whole) captions[captions.length - 1] = whole;
		else captions.push(caption);
	}
	return captions;
}
