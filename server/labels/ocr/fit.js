import { enclose, lengthwise, pointIn, rotate } from "./geometry.js";

const DEGREE = Math.PI / 180;
/** A curve is only believed when it makes a long patch this much thinner. */
const CURVE_GAIN = 0.75;
const CURVE_ELONGATION = 5;

/** The tightest patch round the outline of a line of text, curved if the line is. */
export function fitPatch(points, startAngle) {
	const straight = lengthwise(fitStraight(points, startAngle));
	if (straight.width < CURVE_ELONGATION * straight.height) return straight;
	const curved = fitCurved(points, straight);
	return curved.height < CURVE_GAIN * straight.height ? curved : straight;
}

/** Tries angles from coarse to fine for the least area. */
function fitStraight(points, startAngle) {
	let best = enclose(points, startAngle);
	for (const step of [9 * DEGREE, 1.5 * DEGREE, 0.25 * DEGREE]) {
		const around = best.angle;
		for (let i = -5; i <= 5; i++) {
			const patch = enclose(points, around + i * step);
			if (patch.width * patch.height < best.width * best.height) best = patch;
		}
	}
	return best;
}

/** Tries sags of up to the straight patch's height, either way, for the thinnest. */
function fitCurved(points, straight) {
	const local = points.map(([x, y]) => rotate(x - straight.cx, y - straight.cy, -straight.angle));
	let best = straight;
	for (let sag = -1; sag <= 1; sag += 0.125) {
		const curve = (sag * straight.height) / (straight.width / 2) ** 2;
		const flat = enclose(
			local.map(([along, across]) => [along, across - curve * along ** 2]),
			0,
		);
		const [cx, cy] = pointIn(straight, flat.cx, flat.cy);
		if (flat.height < best.height) best = { ...straight, cx, cy, height: flat.height, curve };
	}
	return best;
}
