const BLANK = "";
const SPACE = " ";
/** The model learnt on Chinese, which has no spaces, so it rates a real one far under even odds. */
const LIKELY_SPACE = 0.07;

/**
 * Turns the recogniser's output (for each step along the line, a probability for each class of `alphabet`) into
 * characters: `{ char, step, confidence, rival, rivalConfidence, spaceBefore }`. This is greedy CTC decoding, but
 * spaces are left out, and `spaceBefore` is the highest probability of one since the previous character.
 */
export function decode(probabilities, alphabet) {
	const chars = [];
	let previous = BLANK;
	let spaceBefore = 0;
	for (let step = 0; step * alphabet.length < probabilities.length; step++) {
		const odds = oddsAt(probabilities.subarray(step * alphabet.length), alphabet);
		const ranked = [...odds].sort((a, b) => b[1] - a[1]);
		const [char, confidence] = ranked[0];
		if (char === BLANK || char === SPACE) {
			spaceBefore = Math.max(spaceBefore, odds.get(SPACE) ?? 0);
		} else {
			const [rival, rivalConfidence] = ranked.find(([other]) => ![char, BLANK, SPACE].includes(other)) ?? [BLANK, 0];
			const reading = { confidence: Math.min(1, confidence), rival, rivalConfidence };
			if (char !== previous) chars.push({ char, step, spaceBefore, ...reading });
			else if (confidence > chars.at(-1).confidence) Object.assign(chars.at(-1), reading, { step });
			spaceBefore = 0;
		}
		previous = char;
	}
	return chars;
}

/** Decoded characters with the spaces put between them. */
export function withSpaces(letters) {
	return letters.flatMap((letter, i) => {
		if (i === 0 || letter.spaceBefore < LIKELY_SPACE) return [letter];
		const step = (letters[i - 1].step + letter.step) / 2;
		return [{ char: SPACE, step, confidence: letter.spaceBefore, rival: BLANK, rivalConfidence: 0 }, letter];
	});
}

/** Each character's probability at one step, less the many that are next to nothing. */
function oddsAt(row, alphabet) {
	const odds = new Map([[BLANK, 0]]);
	for (let i = 0; i < alphabet.length; i++) {
		if (row[i] > 1e-5) odds.set(alphabet[i], (odds.get(alphabet[i]) ?? 0) + row[i]);
	}
	return odds;
}
