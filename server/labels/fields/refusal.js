import { SURE } from "../../../rules/assets.js";

/**
 * Most photos hold some text, so one weak find does not make a label. It takes a captioned model or serial,
 * or two kinds of lesser evidence.
 */
export function isLabel({ candidates, maker, specs, barcodes }) {
	const chosen = [candidates.model[0], candidates.serial[0]].filter(Boolean);
	if (chosen.some(({ caption, score }) => caption && score >= 0.6)) return true;
	const ratings = Object.keys(specs).filter((key) => key !== "manufactured").length;
	const signs =
		chosen.length +
		Math.min(2, ratings) +
		Number(maker?.confidence >= SURE) +
		Number(candidates.hasCaptions || (barcodes.length > 0 && chosen.length > 0));
	return signs >= 2;
}

/** What the user could do about a photo that gave no label. */
export function hintFor({ lines, measureQuality }) {
	const quality = measureQuality();
	if (quality.brightness < 0.18) return "dark";
	if (quality.glare > 0.15) return "glare";
	if (lines.length > 0 && quality.textHeight < 12) return "closer";
	if (quality.sharpness < 0.1) return "blur";
	return "no_label";
}
