import { expect, test } from "vitest";
import { readAlphabet } from "./alphabet.js";
import { decode, withSpaces } from "./decode.js";

const { alphabet, kept } = readAlphabet("A\n电\n0\nO\nＡ\n");
const [BLANK, A, ZERO, O, WIDE_A, SPACE] = alphabet.keys();
const output = (...steps) => Float32Array.from(steps.flatMap((odds) => alphabet.map((_, i) => odds[i] ?? 0)));
const textOf = (...steps) =>
	withSpaces(decode(output(...steps), alphabet))
		.map(({ char }) => char)
		.join("");

test("the alphabet drops Chinese and folds full-width letters", () => {
	expect(kept).toEqual([0, 1, 3, 4, 5, 6]);
	expect(alphabet).toEqual(["", "A", "0", "O", "A", " "]);
});

test("repeats merge unless a blank parts them", () => {
	expect(textOf({ [A]: 1 }, { [A]: 1 }, { [BLANK]: 1 }, { [A]: 1 })).toBe("AA");
});

test("a character's forms add up against its rival", () => {
	const [char] = decode(output({ [A]: 0.25, [WIDE_A]: 0.375, [O]: 0.375 }), alphabet);
	expect(char).toMatchObject({ char: "A", confidence: 0.625, rival: "O", rivalConfidence: 0.375 });
});

test("a space needs only some evidence, and is never at an end", () => {
	const gap = (odds) => ({ [BLANK]: 1 - odds, [SPACE]: odds });
	expect(textOf(gap(0.9), { [A]: 1 }, gap(0.2), { [ZERO]: 1 }, gap(0.01), { [O]: 1 }, gap(0.9))).toBe("A 0O");
});
