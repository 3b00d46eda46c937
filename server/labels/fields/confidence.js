/** The value at `x` of the line through `points`, level beyond its ends. */
function along(points, x) {
	const next = points.findIndex(([at]) => at >= x);
	if (next === 0) return points[0][1];
	if (next < 0) return points.at(-1)[1];
	const [[x0, y0], [x1, y1]] = [points[next - 1], points[next]];
	return y0 + ((y1 - y0) * (x - x0)) / (x1 - x0);
}

// Each curve turns one measure into the share of fields that it leaves right. docs/label-reader.md has the check.
const BY_SCORE = [
	[0.4, 0.55],
	[0.7, 0.79],
	[0.76, 0.92],
	[0.9, 0.99],
];
const BY_MARGIN = [
	[0, 0.6],
	[0.1, 0.85],
	[0.18, 1],
];
const BY_AGREEMENT = [
	[0.34, 0.3],
	[0.75, 0.72],
	[1, 1],
];
const BY_WEAKEST_CHARACTER = [
	[0.4, 0.55],
	[0.86, 0.8],
	[0.92, 0.95],
	[0.98, 0.99],
];
const WHEN_SUSPECT = 0.6;

/** The chance that a field is right: that the right text was chosen, and that it was then read right. */
export function fieldConfidence([chosen, ...others], reading) {
	// "RF28HMEDBSR/AA" beside "RF28HMEDBSR" is the same model with its variant, and no rival.
	const isVariant = ({ value }) => {
		const [short, long] = [value.text, chosen.value.text].sort((a, b) => a.length - b.length);
		return long.startsWith(short) && /^[/.-]/.test(long.slice(short.length));
	};
	const runnerUp = others.find((other) => !isVariant(other));
	const choice = along(BY_SCORE, chosen.score) * along(BY_MARGIN, chosen.score - (runnerUp?.score ?? 0));
	if (reading.byBarcode) return choice;
	return (
		choice *
		along(BY_AGREEMENT, reading.agreement) *
		along(BY_WEAKEST_CHARACTER, reading.weakestCharacter) *
		(reading.isSuspect ? WHEN_SUSPECT : 1)
	);
}
