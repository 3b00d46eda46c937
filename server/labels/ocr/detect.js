import { enclose, grow, pointIn } from "./geometry.js";

/** The detector takes sizes in steps of this many pixels. */
const STRIDE = 32;
const TEXT_PIXEL = 0.25;
const TEXT_BLOB = 0.5;
/** The detector marks only the core of a line. This is PP-OCR's ratio for growing it back. */
const UNCLIP = 1.6;

/** The lines of text in `view` (a patch of the photo) when it is looked at `scale` times its size, as patches. */
export async function detect(models, photo, view, scale) {
	const [width, height] = [view.width, view.height].map((side) => Math.max(1, Math.round((side * scale) / STRIDE)) * STRIDE);
	const { data } = await models.detector(photo.planes(view, width, height), width, height);
	const toPhoto = ([x, y]) => pointIn(view, (x / width - 0.5) * view.width, (y / height - 0.5) * view.height);
	return findBlobs(data, width)
		.filter(({ score, area }) => score >= TEXT_BLOB && area >= 10)
		.map(({ outline, score }) => {
			const core = tightestPatch(outline.map(toPhoto), view.angle);
			return { ...grow(core, (UNCLIP * core.width * core.height) / (2 * (core.width + core.height))), score };
		});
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

/** The patch of least area round the points, found by trying angles from coarse to fine. */
function tightestPatch(points, startAngle) {
	let best = enclose(points, startAngle);
	for (const step of [9, 1.5, 0.25].map((degrees) => (degrees * Math.PI) / 180)) {
		const around = best.angle;
		for (let i = -5; i <= 5; i++) {
			const patch = enclose(points, around + i * step);
			if (patch.width * patch.height < best.width * best.height) best = patch;
		}
	}
	return best;
}
