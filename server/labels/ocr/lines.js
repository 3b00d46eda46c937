import { align, elongation, turn } from "./geometry.js";
import { legibility, recognise } from "./recognise.js";

/** Bounds the time that a page of print can take. The tallest lines are kept. */
const MOST_LINES = 200;
/** A patch this many times taller than wide may be text on its side, or one narrow character. */
const TALL = 1.8;
const CONFIDENCE = { noise: 0.45, clear: 0.92 };
/** Small or narrow print loses letters when it has too few of the recogniser's steps, so it is read again wider. */
const WIDER = { height: 32, stretch: 2, across: -0.06 };
/** Lines this many times longer than high are mostly sentences, and are read at two thirds of the height and time. */
const LONG = 12;
const SKIM = { height: 32, stretch: 1.5 };

/** Reads each line that was found, as `{ patch, text, confidence, chars }`. `angle` is the main reading direction. */
export async function readLines(models, photo, lines, angle) {
	const kept = lines.toSorted((a, b) => b.height - a.height).slice(0, MOST_LINES);
	// The longest go first, so that the threads finish together.
	kept.sort((a, b) => elongation(b) - elongation(a));
	const readings = await Promise.all(kept.map((line) => readLine(models, photo, align(line, angle))));
	return readings.filter(({ confidence }) => confidence > CONFIDENCE.noise);
}

async function readLine(models, photo, level) {
	const read = async (patch, way) => ({ patch, ...(await recognise(models, photo, patch, way)) });
	const upright = await read(level, level.width > LONG * level.height ? SKIM : {});
	const isClear = upright.confidence > CONFIDENCE.clear;

	if (level.height > TALL * level.width) {
		const sideways = clearer(...(await Promise.all([read(turn(level, 1)), read(turn(level, -1))])));
		return isClear && sideways.text.length < 2 ? upright : sideways;
	}
	// Bare figures are left as they are: the ones that matter are read again when the fields are chosen.
	const hasWords = /[a-z]{2}/i.test(upright.text);
	return hasWords && !isClear ? clearer(upright, await read(level, WIDER)) : upright;
}

const clearer = (a, b) => (legibility(b) > legibility(a) ? b : a);
