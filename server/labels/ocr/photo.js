import { decoding, openImage } from "../../platform/images.js";
import { pointIn } from "./geometry.js";

/** Larger photos cost time to decode and read no better. */
const LONGEST_EDGE = 2048;
const CHANNELS = 3;

/** A decoded photo, from which patches are cut at any angle and scale. */
export class Photo {
	/** The pixels at full size, then at half size and so on, made when first needed. */
	#levels;

	static async open(bytes) {
		const image = (await openImage(bytes)).resize(LONGEST_EDGE, LONGEST_EDGE, { fit: "inside", withoutEnlargement: true });
		const { data, info } = await decoding(image.raw({ depth: "uchar" }).toBuffer({ resolveWithObject: true }));
		return new Photo(data, info.width, info.height);
	}

	constructor(data, width, height) {
		this.#levels = [{ data, width, height }];
		this.whole = { cx: width / 2, cy: height / 2, width, height, angle: 0 };
	}

	/**
	 * A patch resampled to `width` by `height`, as planes of blue, green and red from -1 to 1, which is what the
	 * models take. Past the photo's edge, the edge's colour goes on.
	 */
	planes(patch, width, height) {
		const shrink = Math.min(patch.width / width, patch.height / height);
		const depth = Math.max(0, Math.floor(Math.log2(shrink) + 0.25));
		const source = this.#level(depth);
		const at = (column, row) =>
			pointIn(patch, ((column + 0.5) / width - 0.5) * patch.width, ((row + 0.5) / height - 0.5) * patch.height).map(
				(position) => position / 2 ** depth - 0.5,
			);
		const planes = new Float32Array(CHANNELS * width * height);
		for (let row = 0; row < height; row++) sampleRow(source, at(0, row), at(width, row), planes, row * width, width);
		return planes;
	}

	/** A patch as grey levels from 0 to 255. */
	grey(patch, width, height) {
		const planes = this.planes(patch, width, height);
		const grey = new Uint8ClampedArray(width * height);
		const size = grey.length;
		for (let i = 0; i < size; i++) grey[i] = (planes[i] + 2 * planes[size + i] + planes[2 * size + i] + 4) * 31.875;
		return grey;
	}

	/** A patch as interleaved red, green and blue bytes. */
	rgb(patch, width, height) {
		const planes = this.planes(patch, width, height);
		const size = width * height;
		return new Uint8ClampedArray(planes.length).map(
			(_, i) => (planes[(2 - (i % CHANNELS)) * size + Math.floor(i / CHANNELS)] + 1) * 127.5,
		);
	}

	#level(depth) {
		return (this.#levels[depth] ??= halve(this.#level(depth - 1)));
	}
}

/** Fills one row of the planes by bilinear sampling along a line of the source. */
function sampleRow({ data, width, height }, [startX, startY], [endX, endY], planes, offset, count) {
	const size = planes.length / CHANNELS;
	const stepX = (endX - startX) / count;
	const stepY = (endY - startY) / count;
	const right = width > 1 ? CHANNELS : 0;
	const down = height > 1 ? width * CHANNELS : 0;
	for (let i = 0; i < count; i++) {
		const x = Math.max(0, Math.min(width - 1.001, startX + i * stepX));
		const y = Math.max(0, Math.min(height - 1.001, startY + i * stepY));
		const column = x | 0;
		const row = y | 0;
		const fx = x - column;
		const fy = y - row;
		for (let channel = 0, p = (row * width + column) * CHANNELS; channel < CHANNELS; channel++, p++) {
			const top = data[p] + (data[p + right] - data[p]) * fx;
			const bottom = data[p + down] + (data[p + down + right] - data[p + down]) * fx;
			planes[(2 - channel) * size + offset + i] = (top + (bottom - top) * fy) * (1 / 127.5) - 1;
		}
	}
}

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
