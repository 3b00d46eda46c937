/**
 * A "patch" is a turned rectangle of the photo: `{ cx, cy, width, height, angle }`. Its width runs along `angle`
 * (radians, clockwise from the x axis). A line on a tank also has a `curve`: it sags by `curve * along²`.
 * A "box" is a level rectangle `{ x, y, width, height }` in the label's frame,
 * which is the photo turned about its origin so that the text is level.
 */

const QUARTER_TURN = Math.PI / 2;

export function rotate(x, y, angle) {
	const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
	return [x * cos - y * sin, x * sin + y * cos];
}

/** How far one axis leans from another, within a quarter turn either way. */
export function leanBetween(angle, from) {
	return Math.atan(Math.tan(angle - from));
}

/** The point of the photo that lies `along` and `across` from a patch's centre. */
export function pointIn(patch, along, across) {
	const [x, y] = rotate(along, across + (patch.curve ?? 0) * along ** 2, patch.angle);
	return [patch.cx + x, patch.cy + y];
}

export const elongation = (patch) => patch.width / patch.height;

export function cornersOf(patch) {
	return [-0.5, 0.5].flatMap((u) => [-0.5, 0.5].map((v) => pointIn(patch, u * patch.width, v * patch.height)));
}

/** The smallest patch at `angle` that holds all the points. */
export function enclose(points, angle) {
	const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
	let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
	for (const point of points) {
		const along = point[0] * cos + point[1] * sin;
		const across = point[1] * cos - point[0] * sin;
		left = Math.min(left, along);
		right = Math.max(right, along);
		top = Math.min(top, across);
		bottom = Math.max(bottom, across);
	}
	const [cx, cy] = rotate((left + right) / 2, (top + bottom) / 2, angle);
	return { cx, cy, width: right - left, height: bottom - top, angle };
}

export function grow(patch, along, across = along) {
	return { ...patch, width: patch.width + 2 * along, height: patch.height + 2 * across };
}

/** The same piece of the photo, read in a direction some quarter turns on. */
export function turn(patch, quarters) {
	const [width, height] = quarters % 2 ? [patch.height, patch.width] : [patch.width, patch.height];
	const curve = (patch.curve ?? 0) * Math.round(Math.cos(quarters * QUARTER_TURN));
	return { ...patch, width, height, curve, angle: patch.angle + quarters * QUARTER_TURN };
}

/** The same piece of the photo, read in the direction nearest to `angle`. */
export function align(patch, angle) {
	return turn(patch, Math.round((angle - patch.angle) / QUARTER_TURN));
}

/** The same piece of the photo, read along its longer side. */
export function lengthwise(patch) {
	return patch.width >= patch.height ? patch : turn(patch, 1);
}

/** The part of a patch that is centred `along` from its centre, and is `width` long. */
export function pieceOf(patch, along, width) {
	const [cx, cy] = pointIn(patch, along, 0);
	return { ...patch, cx, cy, width, angle: patch.angle + Math.atan(2 * (patch.curve ?? 0) * along) };
}

/** A patch cut down to the extent of another. */
export function clip(patch, limit) {
	const bounds = enclose(cornersOf(limit), patch.angle);
	const [x, y] = rotate(bounds.cx - patch.cx, bounds.cy - patch.cy, -patch.angle);
	const clamp = (value, middle, span) => Math.max(middle - span / 2, Math.min(middle + span / 2, value));
	const corner = (side) =>
		pointIn(patch, clamp(side * patch.width, x, bounds.width), clamp(side * patch.height, y, bounds.height));
	return enclose([corner(-0.5), corner(0.5)], patch.angle);
}

export function contains(patch, x, y) {
	const [along, across] = rotate(x - patch.cx, y - patch.cy, -patch.angle);
	return Math.abs(along) <= patch.width / 2 && Math.abs(across) <= patch.height / 2;
}

/** The value that has `share` of the total weight below it. */
export function quantile(items, share, valueOf, weightOf = () => 1) {
	const sorted = items.toSorted((a, b) => valueOf(a) - valueOf(b));
	let remaining = share * items.reduce((sum, item) => sum + weightOf(item), 0);
	return valueOf(sorted.find((item) => (remaining -= weightOf(item)) <= 0) ?? sorted.at(-1));
}
