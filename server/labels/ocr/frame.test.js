import fc from "fast-check";
import { expect, test } from "vitest";
import { middleY } from "../fields/layout.js";
import { Frame } from "./frame.js";
import { rotate } from "./geometry.js";

const PHOTO = { cx: 0, cy: 0, width: 1600, height: 1200, angle: 0 };
const LINE = { width: 160, height: 24 };
const ROWS = [-160, -80, 0, 80, 160];

const between = (min, max) => fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
const views = fc.record({ angle: between(-3, 3), recedes: between(-0.0005, 0.0005), bow: between(-0.0002, 0.0002) });

/** The patch of a line at a place on the plate, seen turned, from one side and bowed. */
function seen(x, y, { angle, recedes, bow }) {
	const project = (along) =>
		rotate(along / (1 + recedes * along), (y + bow * along ** 2) / (1 + recedes * along), angle);
	const [[cx, cy], [nextX, nextY]] = [project(x), project(x + 1)];
	return { ...LINE, cx, cy, angle: Math.atan2(nextY - cy, nextX - cx) };
}

const rowsIn = (view) => ROWS.map((y) => [-350, 0, 350].map((x) => seen(x, y, view)));

function expectLevel(frame, rows) {
	for (const row of rows) {
		const levels = row.map((patch) => middleY(frame.boxOf(patch)));
		expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(LINE.height / 3);
	}
}

test("the lines of a row come out level with each other, from any side", () => {
	fc.assert(
		fc.property(views, (view) => expectLevel(new Frame(PHOTO, view.angle, rowsIn(view).flat()), rowsIn(view))),
		{ seed: 5 },
	);
});

test("a crooked sticker does not bend the rows", () => {
	const rows = rowsIn({ angle: 0, recedes: 0, bow: 0 });
	const sticker = [220, 250].map((cy) => ({ ...LINE, cx: 300, cy, angle: 0.3 }));
	expectLevel(new Frame(PHOTO, 0, [...rows.flat(), ...sticker]), rows);
});

test("a box leads back to its piece of the photo", () => {
	fc.assert(
		fc.property(views, (view) => {
			const lines = rowsIn(view).flat();
			const frame = new Frame(PHOTO, view.angle, lines);
			for (const line of lines) {
				const { cx, cy } = frame.patchOf(frame.boxOf(line));
				expect(Math.hypot(cx - line.cx, cy - line.cy)).toBeLessThan(LINE.height / 6);
			}
		}),
		{ seed: 5 },
	);
});
