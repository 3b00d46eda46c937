import { distanceBetween } from "../fields/layout.js";
import { listedIn, nearestSpelling } from "./listed.js";
import { namesIn } from "./unlisted.js";
import { keyOf, withoutTown, wordsOf } from "./words.js";

/** How often one sighting alone names the maker, by its role in the line. A pair is for small and large type. */
const WEIGHTS = {
	distinct: { logo: [0.92, 0.98], company: 0.95, web: 0.92, heading: 0.9, mention: 0.85, owner: 0.6, part: 0.45 },
	// Garbled small print spells four-letter names by chance.
	short: { logo: [0.85, 0.98], company: 0.95, web: 0.92, heading: 0.82, mention: 0.55, owner: 0.5 },
	ordinary: { logo: [0.6, 0.93], company: 0.92, web: 0.9, heading: [0, 0.65], owner: 0.4 },
	initials: { logo: [0.65, 0.93], company: 0.92, web: 0.9, heading: [0.44, 0.85], owner: 0.4 },
	misread: { logo: [0.5, 0.88], company: 0.88, web: 0.8, heading: 0.35 },
	// One edit turns many a short word into a brand.
	misreadShort: { logo: [0.2, 0.75], company: 0.72, web: 0.6 },
	unlisted: { logo: [0.1, 0.65], company: 0.65, web: 0.5, echo: 0.4 },
};

export const LEAST_WEIGHT = 0.3;
/** A line this many times the page's usual height is fully "large". */
const LARGE_TYPE = 1.6;
const LETTERS_PER_EDIT = 6;
/** What is left of a sighting of a parts maker, unless it is a large logo. */
const COMPONENT_SHARE = 0.6;

function weigh(kind, role, size) {
	const weight = WEIGHTS[kind][role] ?? 0;
	return Array.isArray(weight) ? weight[0] + (weight[1] - weight[0]) * size : weight;
}

function kindOf({ spelling: { key, ordinary }, edits }) {
	if (edits === 0 && ordinary) return key.length > 3 ? "ordinary" : "initials";
	if (edits === 0) return key.length > 4 ? "distinct" : "short";
	return ordinary || key.length / edits < LETTERS_PER_EDIT ? "misreadShort" : "misread";
}

function listedSighting(match, size) {
	const { spelling, role } = match;
	const isPart = spelling.brand.component && !(role === "logo" && size > 0.5);
	const weight = weigh(kindOf(match), role, size) * (isPart ? COMPONENT_SHARE : 1);
	return { name: spelling.brand.name, brand: spelling.brand, role, weight };
}

/** How surely the faintest letter of a name was read. An unlisted name has no other check on its spelling. */
function clarityOf(name, { text, chars }) {
	const start = text.toLowerCase().indexOf(name.toLowerCase());
	const letters = chars.filter((_, i) => i >= start && i < start + name.length && /\p{L}/u.test(text[i]));
	return Math.min(1, ...letters.map(({ confidence }) => confidence));
}

function sightingsIn(line, size, isRepeated) {
	const text = withoutTown(line.text);
	// A name that two lines spell alike was not misread: it is another maker's.
	const isCredible = (match) =>
		match && !(match.edits > 0 && isRepeated(match.read) && !isRepeated(match.spelling.key, 1));
	const listed = listedIn(text)
		.filter(isCredible)
		.map((match) => listedSighting(match, size))
		.filter(({ weight }) => weight >= LEAST_WEIGHT);
	if (listed.length > 0) return listed;
	return namesIn(text).flatMap(({ name, role }) => {
		const near = role === "logo" ? null : nearestSpelling(keyOf(name));
		if (isCredible(near)) return listedSighting({ ...near, role }, size);
		const clarity = clarityOf(name, line);
		const weight = weigh("unlisted", role, size) * line.confidence;
		// A logo's word often comes again, in a model's name or an address.
		const echoes = role === "logo" && weight > 0.2 && keyOf(name).length > 3 && isRepeated(keyOf(name));
		return [
			{ name, role, weight, clarity },
			...(echoes ? [{ name, role: "echo", weight: Math.min(weight, WEIGHTS.unlisted.echo) }] : []),
		];
	});
}

function joined(first, second) {
	const [x, y] = [Math.min(first.x, second.x), Math.min(first.y, second.y)];
	const width = Math.max(first.x + first.width, second.x + second.width) - x;
	const height = Math.max(first.y + first.height, second.y + second.height) - y;
	return { x, y, width, height };
}

/** Logos that OCR gives as two boxes, side by side or stacked: BRADFORD over WHITE. */
function splitLogos(lines, sizeOf) {
	const words = lines.filter(({ text }) => /^\D{2,16}$/.test(text) && wordsOf(text).length <= 2);
	return words.flatMap((first) =>
		words.flatMap((second) => {
			const follows = second.x > first.x + first.width / 2 || second.y > first.y + first.height / 2;
			if (!follows || distanceBetween(first, second) > 2.5) return [];
			const keys = [keyOf(first.text), keyOf(second.text)];
			const near =
				keys.every((key) => key.length > 1) && nearestSpelling(keys.join(""), { leastLoose: 9, mostEdits: 1 });
			if (!near || !/\W/.test(near.spelling.brand.name)) return [];
			return {
				...listedSighting({ ...near, role: "logo" }, sizeOf(first)),
				box: joined(first, second),
				parts: [first, second],
			};
		}),
	);
}

/** Every sign of a maker on a page, as `{ name, brand, role, weight, box }`. Unlisted makers have a `clarity` and no brand. */
export function findSightings(lines) {
	const heights = lines.map(({ height }) => height).sort((a, b) => a - b);
	const usual = heights[Math.floor((heights.length - 1) / 2)];
	const sizeOf = (line) => (line.sideways ? 0 : Math.min(1, Math.max(0, (line.height / usual - 1) / (LARGE_TYPE - 1))));
	const keys = lines.map(({ text }) => keyOf(text));
	const isRepeated = (key, times = 2) => keys.filter((other) => other.includes(key)).length >= times;

	const split = splitLogos(lines, sizeOf);
	const whole = lines.filter((line) => !split.some(({ parts }) => parts.includes(line)));
	return [
		...split,
		...whole.flatMap((line) => {
			const { x, y, width, height } = line;
			return sightingsIn(line, sizeOf(line), isRepeated).map((sighting) => ({
				...sighting,
				box: { x, y, width, height },
			}));
		}),
	];
}
