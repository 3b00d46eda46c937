import { expect, test } from "vitest";
import { detect } from "./detect.js";
import { Photo } from "./photo.js";

const SIDE = 64;
const photo = new Photo(new Int32Array(SIDE * SIDE), SIDE, SIDE);

/** The lines found when the detector marks columns 10 to 49 of these rows. */
function linesFromRows(rows) {
	const data = new Float32Array(SIDE * SIDE);
	for (const row of rows) data.fill(1, row * SIDE + 10, row * SIDE + 50);
	return detect({ threads: 1, detector: async () => ({ data }) }, photo, { view: photo.whole, scale: 1 });
}

test("a marked band becomes a line round it", async () => {
	const lines = await linesFromRows([20, 21, 22, 23]);
	expect(lines).toMatchObject([{ cx: 30, cy: 22, angle: 0 }]);
	expect(lines[0].height).toBeGreaterThan(4);
});

test("a scratch one pixel high is not a line", async () => {
	expect(await linesFromRows([20])).toEqual([]);
});
