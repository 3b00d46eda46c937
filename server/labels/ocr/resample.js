import { pointIn } from "./geometry.js";

/* A bitmap is `{ pixels, width, height }`, with a pixel's red, green and blue in the low three bytes of an integer. */

/** Positions are whole numbers of 1/65536 of a pixel, since whole-number arithmetic is several times quicker here. */
const UNIT = 65536;
/** Red and blue lie far enough apart in a pixel to be worked on at once. */
const RED_BLUE = 0xff00ff;
const GREEN = 0x00ff00;
/** A curved patch is followed in straight runs of this many pixels. */
const CURVED_RUN = 32;

/** The pixels of a patch at `width` by `height`, from a bitmap that is `shrunk` times smaller than the photo. */
export function resample(bitmap, shrunk, patch, width, height) {
	const at = (column, row) =>
		pointIn(patch, ((column + 0.5) / width - 0.5) * patch.width, ((row + 0.5) / height - 0.5) * patch.height).map(
			(position) => (position / shrunk - 0.5) * UNIT,
		);
	const pixels = new Int32Array(width * height);
	const run = patch.curve ? CURVED_RUN : width;
	for (let row = 0; row < height; row++) {
		for (let from = 0; from < width; from += run) {
			const to = Math.min(width, from + run);
			sampleRun(bitmap, at(from, row), at(to, row), pixels.subarray(row * width + from, row * width + to));
		}
	}
	return pixels;
}

/** Fills `run` by bilinear sampling along a line. Past the bitmap's edge, the edge's colour goes on. */
function sampleRun({ pixels, width, height }, start, end, run) {
	const count = run.length;
	const stepX = Math.round((end[0] - start[0]) / count) | 0;
	const stepY = Math.round((end[1] - start[1]) / count) | 0;
	const lastX = ((width - 1) * UNIT) | 0;
	const lastY = ((height - 1) * UNIT) | 0;
	for (let i = 0, freeX = start[0] | 0, freeY = start[1] | 0; i < count; i++, freeX += stepX, freeY += stepY) {
		const x = Math.max(0, Math.min(lastX, freeX));
		const y = Math.max(0, Math.min(lastY, freeY));
		const above = (y >> 16) * width + (x >> 16);
		const below = y < lastY ? above + width : above;
		const right = x < lastX ? 1 : 0;
		const top = blend(pixels[above], pixels[above + right], (x >> 8) & 255);
		const bottom = blend(pixels[below], pixels[below + right], (x >> 8) & 255);
		run[i] = blend(top, bottom, (y >> 8) & 255);
	}
}

/** The colour that is `share` 256ths of the way from one to another. */
function blend(from, to, share) {
	const redBlue = (Math.imul(from & RED_BLUE, 256 - share) + Math.imul(to & RED_BLUE, share) + 0x800080) >> 8;
	const green = (Math.imul(from & GREEN, 256 - share) + Math.imul(to & GREEN, share) + 0x8000) >> 8;
	return (redBlue & RED_BLUE) | (green & GREEN);
}

/** Averages each two by two pixels, so that shrinking doesn't drop thin strokes. */
export function halve(bitmap) {
	if (bitmap.width < 2 || bitmap.height < 2) return bitmap;
	const [width, height] = [bitmap.width >> 1, bitmap.height >> 1];
	const pixels = new Int32Array(width * height);
	const pairAt = (i) => blend(bitmap.pixels[i], bitmap.pixels[i + 1], 128);
	for (let y = 0; y < height; y++) {
		for (let x = 0; x < width; x++) {
			const corner = 2 * (y * bitmap.width + x);
			pixels[y * width + x] = blend(pairAt(corner), pairAt(corner + bitmap.width), 128);
		}
	}
	return { pixels, width, height };
}
