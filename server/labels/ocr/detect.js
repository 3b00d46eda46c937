import { fitPatch } from "./fit.js";
import { grow, pointIn } from "./geometry.js";

/** The detector takes sizes in steps of this many pixels. */
const STRIDE = 32;
/** Each thread keeps the memory of the largest input that it has had. */
const BAND_PIXELS = 450_000;
/** The mean probability that a blob of text needs, and the least that each of its pixels has. */
const TEXT_BLOB = 0.5;
const TEXT_PIXEL = 0.25;
const LEAST_AREA = 10;
/** The detector marks only the core of a line. This is PP-OCR's ratio for growing it back. */
const UNCLIP = 1.6;

/** The lines of text in `view` (a patch of the photo) when it is looked at `scale` times its size, as patches. */
export async function detect(models, photo, { view, scale }) {
	const [width, height] = [view.width, view.height].map(
		(side) => Math.max(1, Math.round((side * scale) / STRIDE)) * STRIDE,
	);
	const data = await textMap(models, photo, view, width, height);
	const toPhoto = ([x, y]) => pointIn(view, (x / width - 0.5) * view.width, (y / height - 0.5) * view.height);
	return findBlobs(data, width)
		.filter(isText)
		.map(({ outline, score }) => {
			const core = fitPatch(outline.map(toPhoto), view.angle);
			return { ...grow(core, (UNCLIP * core.width * core.height) / (2 * (core.width + core.height))), score };
		});
}

/** A blob in a single row of pixels has no height to read. */
function isText({ outline, area, score }) {
	return score >= TEXT_BLOB && area >= LEAST_AREA && outline.some(([, y]) => y !== outline[0][1]);
}

/** Each pixel's probability of being text. The view is cut into overlapping bands, which the threads share. */
async function textMap(models, photo, view, width, height) {
	const map = new Float32Array(width * height);
	const count = height < 8 * STRIDE ? 1 : models.threads * Math.ceil(map.length / models.threads / BAND_PIXELS);
	const cut = (i) => Math.round((i * (height / STRIDE - 1)) / count) * STRIDE;
	const fillBand = async (_, i) => {
		const [top, bottom] = [cut(i), cut(i + 1) + STRIDE];
		const [cx, cy] = pointIn(view, 0, ((top + bottom) / 2 / height - 0.5) * view.height);
		const band = { ...view, cx, cy, height: (view.height * (bottom - top)) / height };
		const pixels = photo.pixels(band, width, bottom - top);
		const { data } = await models.detector({ pixels, width, height: bottom - top });
		const from = i === 0 ? 0 : STRIDE / 2;
		const to = bottom - top - (i === count - 1 ? 0 : STRIDE / 2);
		map.set(data.subarray(from * width, to * width), (top + from) * width);
	};
	await Promise.all(Array.from({ length: count }, fillBand));
	return map;
}

/** The connected areas of a map of text probabilities, which is emptied on the way. */
function findBlobs(map, width) {
	const blobs = [];
	for (let i = 0; i < map.length; i++) if (map[i] > TEXT_PIXEL) blobs.push(takeBlob(map, width, i));
	return blobs;
}

/** Flood fill by runs. The runs' ends are enough of an outline to fit a rectangle to. */
function takeBlob(map, width, seed) {
	const outline = [];
	const pending = [seed];
	let [area, total] = [0, 0];
	while (pending.length > 0) {
		let start = pending.pop();
		if (map[start] <= TEXT_PIXEL) continue;
		const y = Math.floor(start / width);
		const rowStart = y * width;
		while (start > rowStart && map[start - 1] > TEXT_PIXEL) start--;
		let end = start;
		for (; end < rowStart + width && map[end] > TEXT_PIXEL; end++) {
			total += map[end];
			map[end] = 0;
			if (y > 0 && map[end - width] > TEXT_PIXEL) pending.push(end - width);
			if (end + width < map.length && map[end + width] > TEXT_PIXEL) pending.push(end + width);
		}
		area += end - start;
		outline.push([start - rowStart, y + 0.5], [end - rowStart, y + 0.5]);
	}
	return { outline, area, score: total / area };
}
