import { align, turn } from "./geometry.js";
import { legibility, recognise } from "./recognise.js";

/** Bounds the time that a page of print can take. The tallest lines are kept. */
const MOST_LINES = 200;
/** A patch this many times taller than wide may be text on its side, or one narrow character. */
const TALL = 1.8;
const CONFIDENCE = { noise: 0.45, clear: 0.9 };

/** Reads each line that was found, as `{ patch, text, confidence, chars }`. `angle` is the main reading direction. */
export async function readLines(models, photo, lines, angle) {
	const kept = lines.toSorted((a, b) => b.height - a.height).slice(0, MOST_LINES);
	// The longest go first, so that the threads finish together.
	kept.sort((a, b) => b.width / b.height - a.width / a.height);
	const readings = await Promise.all(kept.map((line) => readLine(models, photo, align(line, angle))));
	return readings.filter(({ confidence }) => confidence > CONFIDENCE.noise);
}

async function readLine(models, photo, level) {
	const read = async (patch) => ({ patch, ...(await recognise(models, photo, patch)) });
	const upright = await read(level);
	if (level.height < TALL * level.width) return upright;

	const [sideways] = (await Promise.all([read(turn(level, 1)), read(turn(level, -1))])).sort(
		(a, b) => legibility(b) - legibility(a),
	);
	return upright.confidence > CONFIDENCE.clear && sideways.text.length < 2 ? upright : sideways;
}
