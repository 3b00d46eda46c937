import { detect } from "./detect.js";
import { align, cornersOf, enclose, grow, quantile, turn } from "./geometry.js";
import { recognise } from "./recognise.js";
const P = (k, d) => Number(process.env[k] ?? d);

const lengthwise = (patch) => (patch.width >= patch.height ? patch : turn(patch, 1));
const elongation = (patch) => patch.width / patch.height;

/** The direction that most of the text runs in, give or take a half turn. */
function mainAxis(patches) {
	const lines = patches.map(lengthwise);
	const weightOf = (line) => Math.min(elongation(line) - 1, 10) * Math.sqrt(line.height);
	const offset = (line, angle) => Math.atan(Math.tan(line.angle - angle));
	const near = (angle) => lines.filter((line) => Math.abs(offset(line, angle)) < 0.2);
	const support = lines.map(({ angle }) => near(angle).reduce((sum, line) => sum + weightOf(line), 0));
	const { angle } = lines[support.indexOf(Math.max(...support))];
	return angle + quantile(near(angle), 0.5, (line) => offset(line, angle), weightOf);
}

/** Which way along `axis` the text reads: the starts of a few lines are read both ways until one way is clearly better. */
async function readingDirection(models, photo, patches, axis) {
	const samples = patches
		.map((patch) => align(patch, axis))
		.filter((patch) => elongation(patch) > 1.5)
		.sort((a, b) => b.score * Math.min(elongation(b), 5) * Math.sqrt(Math.min(b.height, 40)) - a.score * Math.min(elongation(a), 5) * Math.sqrt(Math.min(a.height, 40)));
	const legibility = async (patch) => (await recognise(models, photo, patch, 0.8)).chars.reduce((sum, { confidence }) => sum + confidence ** 4, 0);
	let lead = 0;
	for (const patch of samples.slice(0, 8)) {
		const piece = { ...patch, width: Math.min(patch.width, 5 * patch.height) };
		lead += (await legibility(piece)) - (await legibility(turn(piece, 2)));
		if (Math.abs(lead) > P("LEAD", 10)) break;
	}
	return lead >= 0 ? axis : axis + Math.PI;
}

export async function locateText(models, photo) {
	const { whole } = photo;
	const scaleFor = (view, edge) => edge / Math.sqrt(view.width * view.height);
	let rough = await detect(models, photo, whole, Math.min(1.5, scaleFor(whole, P("S1", 512))));
	if (rough.length < 3) rough = await detect(models, photo, whole, Math.min(2, scaleFor(whole, 960)));
	if (rough.length === 0) return { view: whole, patches: [] };
	const axis = mainAxis(rough);
	const small = quantile(rough, 0.25, (patch) => lengthwise(patch).height);
	const around = grow(enclose(rough.flatMap(cornersOf), axis), P("M", 4) * small);
	const angle = await readingDirection(models, photo, rough, Math.cos(axis) < 0 ? axis + Math.PI : axis);
	const limit = enclose(cornersOf(whole), angle);
	const a = enclose(cornersOf(around), angle);
	const view = overlap(a, limit);
	const scale = Math.min(P("TH", 26) / small, scaleFor(view, P("S2", 1024)));
	const patches = await detect(models, photo, view, scale);
	return { view, patches, rough, scale };
}
import { rotate } from "./geometry.js";
function overlap(a, b) {
	const [p, q] = [a, b].map((patch) => rotate(patch.cx, patch.cy, -a.angle));
	const corner = (sign, pick) => rotate(pick(p[0] + sign * a.width / 2, q[0] + sign * b.width / 2), pick(p[1] + sign * a.height / 2, q[1] + sign * b.height / 2), a.angle);
	return enclose([corner(-1, Math.max), corner(1, Math.min)], a.angle);
}
