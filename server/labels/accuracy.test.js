import { beforeAll, expect, test } from "vitest";
import { generateSet } from "../../bench/plates/sets.js";
import { formatMiss, score } from "../../bench/scoring.js";
import { loadOcr } from "./ocr/index.js";
import { readLabel } from "./read-label.js";

const PLATES = { split: "tune", count: 40 };
const READING_TIME_LIMIT = 900_000;

// Counts, set a little short of what the reader gets, since inference differs slightly between processors.
const FLOORS = { fields: 108, sureRight: 96, specs: 206, nonLabels: 2 };
const CEILINGS = { sureWrong: 1, specsWrong: 3 };

let result;

function nullIfRefused(error) {
	if (error.code === "unreadable_label") return null;
	throw error;
}

beforeAll(async () => {
	const ocr = await loadOcr();
	const readings = [];
	for await (const { photo, truth } of generateSet(PLATES)) {
		readings.push({ truth, reply: await readLabel(ocr, photo).catch(nullIfRefused) });
	}
	result = score(readings);
}, READING_TIME_LIMIT);

const misses = () => result.misses.map(formatMiss).join("\n");

test.each(Object.entries(FLOORS))("%s is at least %i on the fixed plates", (name, floor) => {
	expect(result.measures[name].hits, misses()).toBeGreaterThanOrEqual(floor);
});

test.each(Object.entries(CEILINGS))("%s is at most %i on the fixed plates", (name, ceiling) => {
	expect(result.measures[name].hits, misses()).toBeLessThanOrEqual(ceiling);
});
