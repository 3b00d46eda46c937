import { align, elongation, leanBetween, pieceOf, quantile, turn } from "./geometry.js";
import { legibility, recognise } from "./recognise.js";

/** Lines within this many radians of each other run the same way. */
const SAME_AXIS = 0.2;
const MOST_SAMPLES = 8;
/** A sample is this many line heights long. */
const SAMPLE_LENGTH = 5;
/** The vote ends when one way leads by this many clear characters. Figures alone can read well upside down. */
const CLEAR_LEAD = 8;

const GLANCE = { height: 32, across: -0.06 };

/** The direction that most lines run in, give or take a half turn. Long lines know their own angle best. */
export function mainAxis(lines) {
	const weightOf = (line) => Math.min(elongation(line) - 1, 10) * Math.sqrt(line.height);
	const offset = (line, angle) => leanBetween(line.angle, angle);
	const near = (angle) => lines.filter((line) => Math.abs(offset(line, angle)) < SAME_AXIS);
	const support = lines.map(({ angle }) => near(angle).reduce((sum, line) => sum + weightOf(line), 0));
	const { angle } = lines[support.indexOf(Math.max(...support))];
	return angle + quantile(near(angle), 0.5, (line) => offset(line, angle), weightOf);
}

/** Which way along `axis` the text reads: pieces of the clearest lines are read both ways. A tie leaves the photo upright. */
export async function readingDirection(models, photo, lines, axis) {
	const upright = leanBetween(axis, 0);
	const promise = (line) =>
		line.score * Math.min(elongation(line), SAMPLE_LENGTH) * Math.sqrt(Math.min(line.height, 40));
	const samples = lines
		.map((line) => align(line, upright))
		.filter((line) => elongation(line) > 1)
		.sort((a, b) => promise(b) - promise(a))
		.slice(0, MOST_SAMPLES);

	let lead = 0;
	for (const line of samples) {
		const piece = pieceOf(line, 0, Math.min(line.width, SAMPLE_LENGTH * line.height));
		const [forward, backward] = await Promise.all(
			[piece, turn(piece, 2)].map((way) => recognise(models, photo, way, GLANCE)),
		);
		lead += legibility(forward) - legibility(backward);
		if (Math.abs(lead) > CLEAR_LEAD) break;
	}
	return { angle: lead >= 0 ? upright : upright + Math.PI, settled: Math.abs(lead) > CLEAR_LEAD };
}
