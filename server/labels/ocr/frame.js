import { align, cornersOf, elongation, enclose, leanBetween, pieceOf, pointIn, rotate } from "./geometry.js";

/** A line tells its own lean once it is this many times longer than high, and better up to the `most`. */
const ELONGATION = { least: 2.5, most: 12 };
/** A line that leans this many radians more than its neighbours is probably on another sticker. */
const STRAY = 0.03;
/** The weight of evidence that it takes to move the rows off level. */
const LEVEL_BIAS = 3;
const FITTING_ROUNDS = 40;
const STEPS_ALONG_ROW = 6;

/**
 * The label's frame: the photo turned so that its text is level, with each row drawn straight. Rows converge in a
 * photo taken from one side and bow round a tank, which would set a value beside the caption of another row.
 */
export class Frame {
	#extent;
	#middle;
	#slopeAt;

	/** `whole` is the photo's patch, `angle` the reading direction and `lines` the patches of its text. */
	constructor(whole, angle, lines) {
		this.angle = angle;
		this.#extent = enclose(cornersOf(whole), angle);
		const text = lines.length > 0 ? enclose(lines.flatMap(cornersOf), angle) : this.#extent;
		this.#middle = this.#turned(text.cx, text.cy);
		const termsAt = ([x, y]) => {
			const [u, v] = [x - this.#middle[0], y - this.#middle[1]].map((offset) => (2 * offset) / text.width);
			return [1, u, v, u * v, u * u];
		};
		const leans = lines.flatMap((line) => leansOf(align(line, angle), angle));
		const factors = fitSlopes(leans.map(({ cx, cy, ...lean }) => ({ ...lean, terms: termsAt(this.#turned(cx, cy)) })));
		this.#slopeAt = (x, y) => dot(factors, termsAt([x, y]));
	}

	/** How far along the rows a point of the photo lies. */
	xOf(point) {
		return this.#turned(...point)[0];
	}

	/** A line that leans in the frame keeps its own height, so that it doesn't seem to overlap its neighbours. */
	boxOf(patch) {
		const [x, y] = this.#turned(patch.cx, patch.cy);
		const { width, height } = align(patch, this.angle);
		return { x: x - width / 2, y: this.#followRow(x, y, this.#middle[0]) - height / 2, width, height };
	}

	patchOf({ x, y, width, height }) {
		const along = x + width / 2;
		const across = this.#followRow(this.#middle[0], y + height / 2, along);
		const [cx, cy] = pointIn(this.#extent, along - this.#extent.width / 2, across - this.#extent.height / 2);
		return { cx, cy, width: Math.max(width, 1), height: Math.max(height, 1), angle: this.angle };
	}

	#turned(x, y) {
		const { cx, cy, width, height } = this.#extent;
		const [along, across] = rotate(x - cx, y - cy, -this.angle);
		return [along + width / 2, across + height / 2];
	}

	/** Where the row through a point crosses `toX`. */
	#followRow(x, y, toX) {
		const step = (toX - x) / STEPS_ALONG_ROW;
		let level = y;
		for (let i = 0.5; i < STEPS_ALONG_ROW; i++) level += step * this.#slopeAt(x + i * step, level);
		return level;
	}
}

const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);

/** What a line says of the rows' slope: at its centre, or towards each end if it is curved. */
function leansOf(line, angle) {
	if (elongation(line) < ELONGATION.least) return [];
	const weight = Math.min(elongation(line), ELONGATION.most) ** 2;
	const places = line.curve ? [-0.3, 0.3] : [0];
	return places.map((share) => {
		const { cx, cy, angle: own } = pieceOf(line, share * line.width, line.width);
		return { cx, cy, slope: Math.tan(leanBetween(own, angle)), weight };
	});
}

/** The factors of each term that best give the slopes: least squares, one factor at a time, with strays counting less. */
function fitSlopes(leans) {
	const factors = [0, 0, 0, 0, 0];
	for (let round = 0; round < FITTING_ROUNDS; round++) {
		for (const i of factors.keys()) {
			let [pull, inertia] = [-LEVEL_BIAS * factors[i], LEVEL_BIAS];
			for (const { slope, weight, terms } of leans) {
				const error = slope - dot(factors, terms);
				const trust = weight / (1 + (error / STRAY) ** 2);
				pull += trust * terms[i] * error;
				inertia += trust * terms[i] ** 2;
			}
			factors[i] += pull / inertia;
		}
	}
	return factors;
}
