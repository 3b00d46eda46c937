import sharp from "sharp";
import { middleX, middleY } from "../fields/layout.js";
import { Frame } from "./frame.js";
import { align, enclose, grow, pieceOf, pointIn } from "./geometry.js";
import { recognise } from "./recognise.js";

/** Each second reading frames and sizes the text differently, so that they seldom make the same mistake. */
const REREADS = [
	{ along: 0.15, across: 0.12 },
	{ along: 0.05, across: -0.06, height: 32, stretch: 1.5 },
];
const CROP = { width: 640, height: 96 };

/** What was read in one photo, in a frame where the label's text is level, with ways to look again. */
export class Page {
	#models;
	#photo;
	#frame;
	#placed;

	constructor({ models, photo, angle, readings, barcodes, measureQuality }) {
		this.#models = models;
		this.#photo = photo;
		this.#frame = new Frame(
			photo.whole,
			angle,
			readings.map(({ patch }) => patch),
		);
		this.#placed = readings.map(({ patch, ...reading }) => ({
			patch,
			line: {
				...this.#inFrame(reading, patch),
				...this.#frame.boxOf(patch),
				sideways: Math.abs(Math.sin(patch.angle - angle)) > Math.SQRT1_2,
			},
		}));
		this.lines = this.#placed.map(({ line }) => line).sort((a, b) => a.y - b.y || a.x - b.x);
		this.barcodes = barcodes.map(({ corners, ...barcode }) => ({
			...barcode,
			...this.#frame.boxOf(enclose(corners, angle)),
		}));
		this.measureQuality = measureQuality;
	}

	/** Other readings of a box, from different crops. Where they all agree with the first, it is rarely wrong. */
	async reread(box) {
		const patch = this.#patchOf(box);
		const readAgain = async (way) => this.#inFrame(await recognise(this.#models, this.#photo, patch, way), patch);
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

	/** A box that lies on a line follows that line's own lean, curve and direction. */
	#patchOf(box) {
		const [nearest] = this.#placed
			.map(({ patch, line }) => ({ patch, line, offset: [middleX(box) - middleX(line), middleY(box) - middleY(line)] }))
			.filter(({ line, offset }) => Math.abs(offset[0]) <= line.width / 2 && Math.abs(offset[1]) <= line.height / 2)
			.sort((a, b) => Math.abs(a.offset[1]) - Math.abs(b.offset[1]));
		if (!nearest) return this.#frame.patchOf(box);

		const { patch, offset } = nearest;
		const leaning = align(patch, this.#frame.angle);
		const [cx, cy] = pointIn(leaning, ...offset);
		return align({ ...pieceOf(leaning, offset[0], box.width), cx, cy, height: box.height }, patch.angle);
	}

	#inFrame({ text, confidence, chars }, patch) {
		return {
			text,
			confidence,
			chars: chars.map(({ along, confidence, rival, rivalConfidence }) => ({
				x: this.#frame.xOf(pointIn(patch, along, 0)),
				confidence,
				rival,
				rivalConfidence,
			})),
		};
	}
}
