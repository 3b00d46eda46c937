const INPUT_HEIGHT = 48;
/** The recogniser gives one step of output for this many pixels of input. */
const STEP = 8;
const WIDEST_INPUT = 1600;

/**
 * Reads one patch as a line of text. Each character's `along` is its distance from the patch's centre.
 * `stretch` under 1 squeezes the line, which is quicker.
 */
export async function recognise(models, photo, patch, stretch = 1) {
	const natural = (INPUT_HEIGHT * stretch * patch.width) / patch.height;
	const width = Math.min(WIDEST_INPUT, Math.max(4, Math.round(natural / STEP)) * STEP);
	const { data, dims } = await models.recogniser(photo.planes(patch, width, INPUT_HEIGHT), width, INPUT_HEIGHT);
	const steps = dims[1];
	const chars = decode(data, models.alphabet).map(({ step, ...char }) => ({
		...char,
		along: ((step + 0.5) / steps - 0.5) * patch.width,
	}));
	const letters = chars.filter(({ char }) => char !== " ");
	return {
		text: chars.map(({ char }) => char).join(""),
		confidence: letters.reduce((sum, char) => sum + char.confidence, 0) / (letters.length || 1),
		chars,
	};
}

/** Greedy CTC decoding: the likeliest class of each step, with repeats merged and blanks dropped. */
function decode(probabilities, alphabet) {
	const chars = [];
	let previous = 0;
	for (let step = 0; step * alphabet.length < probabilities.length; step++) {
		const row = probabilities.subarray(step * alphabet.length, (step + 1) * alphabet.length);
		let best = 0;
		for (let i = 1; i < row.length; i++) if (row[i] > row[best]) best = i;
		if (best !== 0) {
			let rival = best === 1 ? 2 : 1;
			for (let i = 1; i < row.length; i++) if (i !== best && row[i] > row[rival]) rival = i;
			const char = { char: alphabet[best], step, confidence: row[best], rival: alphabet[rival], rivalConfidence: row[rival] };
			if (best !== previous) chars.push(char);
			else if (char.confidence > chars.at(-1).confidence) chars[chars.length - 1] = char;
		}
		previous = best;
	}
	while (chars[0]?.char === " ") chars.shift();
	while (chars.at(-1)?.char === " ") chars.pop();
	return chars;
}
