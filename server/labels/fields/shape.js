import { slice } from "./pieces.js";
import { countOf, hasDigit, squash } from "./text.js";

const UNIT =
	"V(?:AC|DC|OLTS?)?|HZ|K?W(?:ATTS?)?|M?A(?:MPS?)?|HP|RPM|PSIG?|BAR|[KM]PA|BTU(?:/?HR?)?|KG|LBS?|OZ|GAL|PH|[CM]M|[UΜ]F|°[CF]";
const RATING = new RegExp(`^(?:(?:AC|DC)?\\s?\\d{1,3}(?:[.,/~-]\\d{1,3})*\\s?(?:${UNIT})[\\s~/,.=-]*)+$`, "i");
/** Ratings that no model number ends in, unlike "200-W" or "40A". */
const PLAIN_RATING = /^(?:AC|DC)?(?:[1-6]\d\d(?:[/-]\d{3})*\s?V(?:AC|OLTS)?|[56]0(?:\/60)?\s?HZ|\d\s?PH)(?![A-Z]{2})/i;
const DATE =
	/^(?:\d{1,2}([./-])\d{1,2}\1(?:19|20)?\d\d|(?:19|20)\d\d[./-]\d\d?(?:[./-]\d\d?)?|\d\d?[./-](?:19|20)\d\d)$/;

/** Numbers on a plate that are never its model or serial. */
const DECOYS = [
	RATING,
	PLAIN_RATING,
	DATE,
	/^(?:ANSI?|CSA|CAN\/|UL|IEC|ISO|DIN|EN|BS|NSF|ASME|ASHRAE|AHRI|NFPA|NOM|VDE|CFR|ICES|NMB)[\s/-]*(?:STD|EN)?[\s.]*[A-Z]?\d/i,
	/Z21\.|C22\.2|21CFR|^CE[\s-]?0\d{3}|^\d{4}\/\d+\/E[UCG]|^(?:CSA|UL)\s?(?:FILE|E|SA|MH|LR)\s?\d{4}/i,
	/^IP\s?[X\d]\d$/i,
	/^F?\s?1\.\d\d?$/,
	/^(?:R|HFC|HCFC)-?(?:12|22|32|134A|290|4[01]\d[A-C]|454B|600A)(?:$|\s)/i,
	/^(?:[\dA-F]{2}[:-]){5}[\dA-F]{2}$/i,
	/^(?:10|172|192)(?:\.\d{1,3}){3}$/,
	/^(?:1[\s.-])?\(?\d{3}[)\s.-]+\d{3}[.-]\d{4}$/,
	/www\.|https?:|\.com\b|@/i,
	/\d\s?[x×]\s?\d+\s?[x×]\s?\d/i,
];

/** Numbers that pass for a model or serial only when a caption says so: file numbers, addresses, ratings, marks. */
const LIKELY_DECOYS = [
	/^(?:CSA|UL)?\s?(?:E|SA|MH|LR|MP)\s?\d{4,6}\b|PAT\.|\b(?:Ltd|Inc|Corp|GmbH)/,
	/\b[A-Z]{2}[,.\s]*\d{5}(?:-\d{4})?$(?<=[a-zA-Z][,.\s]+[A-Z]{2}[,.\s]*\d{5}(?:-\d{4})?)/,
	/^[A-Z]\d[A-Z]\s?\d[A-Z]\d$/,
	// The gas category and flue types of European boilers, printed after "Cat." and "Type".
	/^[I1l]{1,3}\s?[23][HEPBL]|^[BC]\s?\d[1-3][xXP]?(?:\(|[,./\s-]+[BC]\d|$)/,
	/^[A-Z]{1,2}-\d{5}(?:\s?[A-Z][a-z]|$)/,
	/\d\s?(?:HZ|VAC|VDC|BTU|PSI|RPM|KW\b|KWH|M3|°C)/i,
	/^[\d.,/-]+\s?V\W/i,
	/^\d{4,5}\s?[A-Z][a-zà-ÿ]{3}|(?:stra[sß]+e|str\.|weg|street|road|avenue|drive|blvd)/i,
	/^(?:CE\s?M?\s?-?\d{2}|V?\d{1,2}\.\d|x\d)/,
];

export const isDecoy = (text) => DECOYS.some((pattern) => pattern.test(text));
export const isLikelyDecoy = (text) => isDecoy(text) || LIKELY_DECOYS.some((pattern) => pattern.test(text));

/** Whether `word`, with `rest` of the line from it on, carries on a value that began with `taken`. */
function continues(field, taken, word, rest) {
	if (PLAIN_RATING.test(rest) || DATE.test(word) || /^\(|[:：]/.test(word) || taken.endsWith(",")) return false;
	const hasLongCode = hasDigit(taken) && /\S{9}$/.test(taken);
	if (hasLongCode && /^[A-Za-z]{3}/.test(word) && !hasDigit(word)) return false;
	if (field === "serial") return hasDigit(word) ? !RATING.test(word) : word.length <= 2 || !hasDigit(taken);
	const isWord = /^[A-Za-z]{5,}$/.test(word);
	return !(isWord && hasDigit(taken) && squash(taken).length >= 5);
}

/** A word that touches the end of a code, where OCR dropped the space. */
const TOUCHING_WORD = /(?<=[A-Z\d-]{5}\d[A-Z]{0,3})[A-Z][a-z]{3}.*/;

/** "(S)" before a serial and "(1P)" before a product's number say what the barcode beside them holds. */
const DATA_IDENTIFIER = /^(?:S|1?P)\)\s?(?=\w)/;

/** The part of a piece that is a value of `field`: its first words, up to a rating, a date or prose. */
export function valueIn(piece, field) {
	let end = 0;
	for (const { 0: word, index } of piece.text.matchAll(/\S+/g)) {
		if (end && !continues(field, piece.text.slice(0, end), word, piece.text.slice(index))) break;
		end = index + word.length;
	}
	const { length } = piece.text
		.slice(0, end)
		.replace(TOUCHING_WORD, "")
		.replace(/[^\p{L}\d+)]+$/u, "");
	const skipped = piece.text.slice(0, length).match(DATA_IDENTIFIER)?.[0].length ?? 0;
	return slice(piece.line, piece.start + skipped, piece.start + length);
}

const PROSE = /^(?:and|are|has|was|for|the|with|when|shown|numbers?|compl\w+|is|of|or)\b/i;

function modelShape(text, size, digits) {
	const words = countOf(text, /\S+/g);
	if (size < 2 || size > 32 || words > 5) return 0;
	// A colon means that part of a caption came with it.
	if (/[:：]/.test(text)) return 0.55;
	if (digits === 0 && /^[A-Z]+-[A-Z-]+$/.test(text)) return 0.7;
	if (digits === 0) return size >= 3 && size <= 22 && words <= 3 && !PROSE.test(text) && /[A-Z]/.test(text) ? 0.5 : 0.1;
	if (size === 2) return digits === 1 ? 0.6 : 0.4;
	if (digits === size) return size === 3 || size > 12 ? 0.7 : 0.85;
	if (/[a-z]{4,}.*\s.*[a-z]{4,}/.test(text)) return 0.75;
	return size === 3 ? 0.85 : 1;
}

function serialShape(text, size, digits) {
	if (size < 4 || size > 32 || digits < 2) return 0;
	if (/[a-z]{4,}|[:：]/.test(text)) return 0.3;
	if (/^\d{5}$/.test(text)) return 0.8;
	if (size < 6) return digits >= size - 1 ? 0.66 : 0.45;
	return digits / size >= 0.3 ? 1 : 0.75;
}

/** How much `text` looks like a value of `field`, from 0 to 1. */
export function shapeScore(text, field) {
	const shape = field === "model" ? modelShape : serialShape;
	const score = shape(text, squash(text).length, countOf(text, /\d/g));
	return isDecoy(text) ? score * 0.4 : score;
}
