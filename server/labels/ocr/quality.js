import { quantile } from "./geometry.js";

const SAMPLE_EDGE = 192;
const BURNT_OUT = 250;

/**
 * Cheap measures for advice on a failed scan, taken from `view`, the part of the photo with the text:
 * `textHeight` is the median line's in pixels, `brightness` the mean level and `glare` the burnt-out share (0 to 1),
 * and `sharpness` is the steepest edges' step as a share of the contrast, from near 0 (blurred) to 1.
 */
export function measureQuality(photo, view, patches) {
	const grey = photo.grey(view, SAMPLE_EDGE, SAMPLE_EDGE).sort();
	const levelAt = (levels, share) => levels[Math.floor(share * (levels.length - 1))];
	const middle = {
		...view,
		width: Math.min(view.width, 3 * SAMPLE_EDGE),
		height: Math.min(view.height, 3 * SAMPLE_EDGE),
	};
	const detail = photo.grey(middle, SAMPLE_EDGE, SAMPLE_EDGE);
	const steps = detail.map((level, i) => (i % SAMPLE_EDGE ? Math.abs(level - detail[i - 1]) : 0)).sort();
	const contrast = levelAt(detail.sort(), 0.995) - levelAt(detail, 0.005);
	return {
		textHeight: patches.length > 0 ? quantile(patches, 0.5, (patch) => Math.min(patch.width, patch.height)) : 0,
		sharpness: Math.min(1, levelAt(steps, 0.995) / Math.max(contrast, 16)),
		brightness: grey.reduce((sum, level) => sum + level, 0) / grey.length / 255,
		glare: 1 - (grey.findLastIndex((level) => level < BURNT_OUT) + 1) / grey.length,
	};
}
