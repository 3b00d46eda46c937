import { decoding, openImage } from "../../platform/images.js";
import { pointIn } from "./geometry.js";

/** Larger photos cost time to decode and read no better. */
const LONGEST_EDGE = 2048;
const CHANNELS = 3;
const [RED, GREEN, BLUE] = [0, 1, 2];

/** A decoded photo, from which patches are cut at any angle and scale. */
export class Photo {
	/** The pixels at full size, then at half size and so on, made when first needed. */
	#levels;

	static async open(bytes) {
		const image = (await openImage(bytes)).resize(LONGEST_EDGE, LONGEST_EDGE, {
			fit: "inside",
			withoutEnlargement: true,
		});
		const { data, info } = await decoding(image.raw({ depth: "uchar" }).toBuffer({ resolveWithObject: true }));
		return new Photo(data, info.width, info.height);
	}

	constructor(data, width, height) {
		this.#levels = [{ data, width, height }];
		this.whole = { cx: width / 2, cy: height / 2, width, height, angle: 0 };
	}

	/**
	 * A patch resampled to `width` by `height`, as a plane from -1 to 1 for each channel, by default as the
	 * models take them. Past the photo's edge, the edge's colour goes on.
	 */
	planes(patch, width, height, channels = [BLUE, GREEN, RED]) {
		const shrink = Math.min(patch.width / width, patch.height / height);
		const depth = Math.max(0, Math.floor(Math.log2(shrink) + 0.25));
		const source = this.#level(depth);
		const at = (column, row) =>
			pointIn(patch, ((column + 0.5) / width - 0.5) * patch.width, ((row + 0.5) / height - 0.5) * patch.height).map(
				(position) => position / 2 ** depth - 0.5,
			);
		const planes = new Float32Array(channels.length * width * height);
		// A curved patch is followed in short straight runs.
		const run = patch.curve ? 32 : width;
		for (let row = 0; row < height; row++) {
			for (let from = 0; from < width; from += run) {
				const to = Math.min(width, from + run);
				const [start, end] = [at(from, row), at(to, row)];
				for (const [plane, channel] of channels.entries()) {
					const offset = (plane * height + row) * width;
					sampleRun(source, channel, start, end, planes.subarray(offset + from, offset + to));
				}
			}
		}
		return planes;
	}

	/** A patch as grey levels from 0 to 255. Green stands in for brightness, at a third of the work. */
	grey(patch, width, height) {
		return toBytes(this.planes(patch, width, height, [GREEN]));
	}

	/** A patch as interleaved red, green and blue bytes. */
	rgb(patch, width, height) {
		const planes = toBytes(this.planes(patch, width, height, [RED, GREEN, BLUE]));
		return planes.map((_, i) => planes[(i % CHANNELS) * width * height + Math.floor(i / CHANNELS)]);
	}

	#level(depth) {
		return (this.#levels[depth] ??= halve(this.#level(depth - 1)));
	}
}

function toBytes(planes) {
	const bytes = new Uint8Array(planes.length);
	for (let i = 0; i < planes.length; i++) bytes[i] = planes[i] * 127.5 + 128;
	return bytes;
}

/** Fills `run` with one channel, by bilinear sampling along a line of the source. */
function sampleRun({ data, width, height }, channel, [startX, startY], [endX, endY], run) {
	const stepX = (endX - startX) / run.length;
	const stepY = (endY - startY) / run.length;
	const right = width > 1 ? CHANNELS : 0;
	const down = height > 1 ? width * CHANNELS : 0;
	for (let i = 0; i < run.length; i++) {
		const x = clamp(startX + i * stepX, width - 1.001);
		const y = clamp(startY + i * stepY, height - 1.001);
		const column = x | 0;
		const row = y | 0;
		const p = (row * width + column) * CHANNELS + channel;
		const top = data[p] + (data[p + right] - data[p]) * (x - column);
		const bottom = data[p + down] + (data[p + down + right] - data[p + down]) * (x - column);
		run[i] = (top + (bottom - top) * (y - row)) * (1 / 127.5) - 1;
	}
}

const clamp = (position, last) => (position < 0 ? 0 : position > last ? last : position);

/** Averages each two by two pixels, so that shrinking doesn't drop thin strokes. */
function halve(source) {
	if (source.width < 2 || source.height < 2) return source;
	const [width, height] = [source.width >> 1, source.height >> 1];
	const pixels = source.data;
	const down = source.width * CHANNELS;
	const data = Buffer.alloc(width * height * CHANNELS);
	for (let y = 0, to = 0; y < height; y++) {
		for (let x = 0, p = 2 * y * down; x < width; x++, p += CHANNELS) {
			for (let channel = 0; channel < CHANNELS; channel++, p++) {
				data[to++] = (pixels[p] + pixels[p + CHANNELS] + pixels[p + down] + pixels[p + down + CHANNELS] + 2) >> 2;
			}
		}
	}
	return { data, width, height };
}
