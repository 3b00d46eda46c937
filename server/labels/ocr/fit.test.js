import fc from "fast-check";
import { expect, test } from "vitest";
import { fitPatch } from "./fit.js";
import { leanBetween, pointIn } from "./geometry.js";

const between = (min, max) => fc.double({ min, max, noNaN: true });

function outlineOf(patch) {
	const alongs = Array.from({ length: 41 }, (_, i) => (i / 40 - 0.5) * patch.width);
	return alongs.flatMap((along) => [-0.5, 0.5].map((side) => pointIn(patch, along, side * patch.height)));
}

test("finds a line's angle and thickness, straight or curved round a tank", () => {
	const sags = fc.oneof(fc.constant(0), between(8, 25), between(-25, -8));
	fc.assert(
		fc.property(between(-Math.PI, Math.PI), between(300, 600), sags, (angle, width, sag) => {
			const line = { cx: 700, cy: 500, width, height: 12, angle, curve: sag / (width / 2) ** 2 };
			const fitted = fitPatch(outlineOf(line), 0);
			expect(Math.abs(leanBetween(fitted.angle, angle))).toBeLessThan(0.02);
			expect(fitted.height).toBeLessThan(1.4 * line.height);
		}),
		{ seed: 1 },
	);
});
