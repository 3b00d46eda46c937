/** Classes that stand for a plain character on a Western label. Full-width forms are left to Unicode's NFKC. */
const LOOKALIKES = {
	一: "-",
	"—": "-",
	"–": "-",
	"−": "-",
	"。": ".",
	"、": ",",
	"“": '"',
	"”": '"',
	"‘": "'",
	"’": "'",
	"∶": ":",
	Ο: "O",
	"【": "[",
	"】": "]",
};
const ON_LABELS = /^[ -~À-ÿ°±®©·•≤≥ΦΩμ]$/;

/**
 * The recogniser's classes that can be on a label: `kept` has their indexes, and `alphabet` the character of each.
 * Several classes may give the same character.
 */
export function readAlphabet(dictionary) {
	// The dictionary leaves out the first class, which is "no character", and the last, which is the space.
	const classes = ["", ...dictionary.replace(/\r?\n$/, "").split(/\r?\n/), " "];
	const plain = classes.map(
		(char) => LOOKALIKES[char] ?? (/\p{No}/u.test(char) && char !== "²" ? char : char.normalize("NFKC")),
	);
	const kept = [...plain.keys()].filter((i) => i === 0 || ON_LABELS.test(plain[i]));
	return { classCount: classes.length, kept, alphabet: kept.map((i) => plain[i]) };
}
