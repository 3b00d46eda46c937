import sharp from "sharp";
import { align, contains, cornersOf, enclose, grow, pieceOf, pointIn, rotate } from "./geometry.js";
import { recognise } from "./recognise.js";

/** Each second reading frames the text differently: margins in line heights, and how far the line is stretched. */
const REREADS = [
	{ along: 0.15, across: 0.12, stretch: 1.25 },
	{ along: 0.05, across: -0.06, stretch: 1 },
];
const CROP = { width: 640, height: 96 };

/** What was read in one photo, in a frame where the label's text is level, with ways to look again. */
export class Page {
	#models;
	#photo;
	#frame;
	#patches;

	constructor({ models, photo, angle, readings, barcodes, quality }) {
		this.#models = models;
		this.#photo = photo;
		this.#frame = enclose(cornersOf(photo.whole), angle);
		this.#patches = readings.map(({ patch }) => patch);
		this.lines = readings
			.map(({ patch, ...reading }) => ({
				...this.#inFrame(reading, patch),
				...this.#boxOf(patch),
				sideways: Math.abs(Math.sin(patch.angle - angle)) > Math.SQRT1_2,
			}))
			.sort((a, b) => a.y - b.y || a.x - b.x);
		this.barcodes = barcodes.map(({ corners, ...barcode }) => ({
			...barcode,
			...this.#boxOf(enclose(corners, angle)),
		}));
		this.quality = quality;
	}

	/** Other readings of a box, from different crops. Where they all agree with the first, it is rarely wrong. */
	async reread(box) {
		const patch = this.#patchOf(box);
		const readAgain = async ({ along, across, stretch }) => {
			const crop = grow(patch, along * patch.height, across * patch.height);
			return this.#inFrame(await recognise(this.#models, this.#photo, crop, stretch), crop);
		};
		return Promise.all(REREADS.map(readAgain));
	}

	/** A small upright JPEG of a box, as a data URI. */
	async crop(box) {
		const text = this.#patchOf(box);
		const patch = grow(text, text.height * 0.4, text.height * 0.2);
		const scale = Math.min(CROP.width / patch.width, CROP.height / patch.height);
		const [width, height] = [patch.width, patch.height].map((side) => Math.ceil(side * scale));
		const pixels = new Uint8Array(this.#photo.pixels(patch, width, height).buffer);
		const jpeg = await sharp(pixels, { raw: { width, height, channels: 4 } })
			.removeAlpha()
			.jpeg()
			.toBuffer();
		return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
	}

	#toFrame([x, y]) {
		const { cx, cy, width, height, angle } = this.#frame;
		const [along, across] = rotate(x - cx, y - cy, -angle);
		return [along + width / 2, across + height / 2];
	}

	/** A line that leans in the frame keeps its own height, so that it doesn't seem to overlap its neighbours. */
	#boxOf(patch) {
		const [x, y] = this.#toFrame([patch.cx, patch.cy]);
		const { width, height } = align(patch, this.#frame.angle);
		return { x: x - width / 2, y: y - height / 2, width, height };
	}

	/** A box that lies on a line follows that line's own lean, curve and direction. */
	#patchOf({ x, y, width, height }) {
		const frame = this.#frame;
		const [cx, cy] = pointIn(frame, x + (width - frame.width) / 2, y + (height - frame.height) / 2);
		const level = { cx, cy, width: Math.max(width, 1), height: Math.max(height, 1), angle: frame.angle };
		const [nearest] = this.#patches
			.map((line) => ({
				line,
				leaning: align(line, frame.angle),
				offset: rotate(cx - line.cx, cy - line.cy, -frame.angle),
			}))
			.filter(({ leaning }) => contains({ ...leaning, angle: frame.angle }, cx, cy))
			.sort((a, b) => Math.abs(a.offset[1]) - Math.abs(b.offset[1]));
		if (!nearest) return level;

		const { line, leaning, offset } = nearest;
		const [lineX, lineY] = pointIn(leaning, ...offset);
		return align(
			{ ...pieceOf(leaning, offset[0], level.width), cx: lineX, cy: lineY, height: level.height },
			line.angle,
		);
	}

	#inFrame({ text, confidence, chars }, patch) {
		return {
			text,
			confidence,
			chars: chars.map(({ along, confidence, rival, rivalConfidence }) => ({
				x: this.#toFrame(pointIn(patch, along, 0))[0],
				confidence,
				rival,
				rivalConfidence,
			})),
		};
	}
}
