import { decode, withSpaces } from "./decode.js";
import { grow } from "./geometry.js";

/** The recogniser gives one step of output for this many pixels of input. */
const STEP = 8;
const INPUT_STEPS = { least: 4, most: 200 };

/**
 * Reads one patch as a line of text. Each character's `along` is its distance from the patch's centre.
 * The line is given margins (`along` and `across`, in its own heights), scaled to `height` pixels and widened by `stretch`.
 */
export async function recognise(models, photo, line, { height = 48, stretch = 1, along = 0, across = 0 } = {}) {
	const patch = grow(line, along * line.height, across * line.height);
	const steps = Math.round((height * stretch * patch.width) / patch.height / STEP);
	const width = STEP * Math.min(INPUT_STEPS.most, Math.max(INPUT_STEPS.least, steps));
	const pixels = photo.pixels(patch, width, height);
	const { data, dims } = await models.recogniser({ pixels, width, height });

	const letters = decode(data, models.alphabet);
	const chars = withSpaces(letters).map((char) => ({
		...char,
		along: ((char.step + 0.5) / dims[1] - 0.5) * patch.width,
	}));
	return {
		text: chars.map(({ char }) => char).join(""),
		confidence: letters.reduce((sum, { confidence }) => sum + confidence, 0) / (letters.length || 1),
		chars,
	};
}

/** About how many of a reading's characters are clear. Of two readings of the same text, the better has more. */
export function legibility({ chars }) {
	return chars.reduce((sum, { char, confidence }) => sum + (char === " " ? 0 : confidence ** 4), 0);
}
