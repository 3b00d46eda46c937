import { findCaptions, WEAK } from "./captions.js";
import { countOf, hasDigit } from "./text.js";

/** A gap between two characters of this many line heights parts two cells of a table. */
const COLUMN_GAP = 1.7;

/** The characters `start`..`end` of a line, with the box that they fill. */
export function slice(line, start, end) {
	const { chars } = line;
	const reach = line.height * 0.55;
	const edge = (inside, outside, sign) =>
		chars[inside].x + sign * Math.min(reach, Math.abs(chars[outside].x - chars[inside].x) / 2);
	const before = line.text.slice(0, start).trimEnd().length - 1;
	const after = line.text.length - line.text.slice(end).trimStart().length;
	const left = before < 0 || line.sideways ? line.x : edge(start, before, -1);
	const right = after >= chars.length || line.sideways ? line.x + line.width : edge(end - 1, after, 1);
	return {
		line,
		start,
		end,
		text: line.text.slice(start, end),
		box: { x: left, y: line.y, width: Math.max(1, right - left), height: line.height },
	};
}

/** The runs of text in `start`..`end`, parted at wide gaps, without leaders and other marks at their ends. */
function cells(line, start, end) {
	const runs = [];
	for (let index = start; index < end; index++) {
		if (!/[\p{L}\d]/u.test(line.text[index])) continue;
		const run = runs.at(-1);
		const between = run ? line.text.slice(run.end, index) : "";
		const gap = run ? (line.chars[index].x - line.chars[run.end - 1].x) / line.height : Infinity;
		const isParted = gap > COLUMN_GAP + 0.5 * between.trim().length || /\.{3}|[|;]/.test(between);
		if (!run || (isParted && !line.sideways)) runs.push({ start: index, end: index + 1 });
		else run.end = index + 1;
	}
	return runs.map((run) => slice(line, run.start, run.end + (/[+)]/.test(line.text[run.end] ?? "") ? 1 : 0)));
}

/** Whether a caption's word is only part of a sentence ("quote the model and serial number") or a name ("Split Type"). */
function isInProse(text, caption, previous) {
	if (/^\.?\s?[:：#]/.test(text.slice(caption.end))) return false;
	const before = text.slice(previous?.end ?? 0, caption.start);
	const after = text.slice(caption.end);
	const wordsIn = (part) => countOf(part, /\b[A-Za-z]{2,}\b/g);
	if (/\b(the|this|and|for|with|your|of|or|all|on|und|bitte|et|le|el)\s+$|(with|usefor)\s*$/i.test(before)) return true;
	if (wordsIn(before) >= 3 && /\d\S*( [A-Za-z]{3,}){2}/.test(after) && caption.role === "model") return true;
	if (!hasDigit(text) && /^[a-z]/.test(text[caption.start]) && wordsIn(text) >= 6) return true;
	if (!hasDigit(after) && /^\s+[a-z]{3}/.test(after) && wordsIn(before) >= 1) return true;
	if (!hasDigit(after) && wordsIn(after) >= 3 && wordsIn(before) >= 1) return true;
	return caption.strength < WEAK && !previous && !hasDigit(before) && wordsIn(before) >= 2;
}

function piecesOf(line) {
	const pieces = [];
	let previous = null;
	for (const caption of findCaptions(line.text)) {
		pieces.push(...cells(line, previous?.end ?? 0, caption.start));
		const role = isInProse(line.text, caption, previous) ? "other" : caption.role;
		pieces.push({ ...slice(line, caption.start, caption.end), role, strength: caption.strength });
		previous = caption;
	}
	pieces.push(...cells(line, previous?.end ?? 0, line.text.length));
	pieces.forEach((piece, index) => Object.assign(piece, { previous: pieces[index - 1], next: pieces[index + 1] }));
	return pieces;
}

/**
 * Cuts lines into captions (which have a `role` and a `strength`) and the runs of text between them.
 * Each piece knows its `previous` and `next` in the line.
 */
export const findPieces = (lines) => lines.flatMap(piecesOf);
