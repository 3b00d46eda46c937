import { distance } from "fastest-levenshtein";
import { listedIn, nearestSpelling } from "./listed.js";
import { namesIn } from "./unlisted.js";
import { keyOf, withoutTown } from "./words.js";

/** How often one sighting alone names the maker, by its role in the line. A logo's pair is for small and large type. */
const WEIGHTS = {
	distinct: { logo: [0.92, 0.98], company: 0.95, web: 0.92, heading: 0.9, mention: 0.85, owner: 0.6, part: 0.45 },
	ordinary: { logo: [0.6, 0.93], company: 0.92, web: 0.9, heading: 0, mention: 0, owner: 0.4 },
	misread: { logo: [0.5, 0.88], company: 0.88, web: 0.8, heading: 0.35 },
	unlisted: { logo: [0.1, 0.6], company: 0.65, web: 0.5, echo: 0.4 },
};

/** A line this many times the page's usual height is fully "large". */
const LARGE_TYPE = 1.6;
const LEAST_CONFIDENCE = 0.3;
const MOST_CONFIDENCE = 0.99;

function weigh(kind, role, size) {
	const weight = WEIGHTS[kind][role] ?? 0;
	return Array.isArray(weight) ? weight[0] + (weight[1] - weight[0]) * size : weight;
}

function listedSighting({ spelling, edits, role }, size) {
	const { brand, key, ordinary } = spelling;
	let weight = weigh(edits ? "misread" : ordinary ? "ordinary" : "distinct", role, size);
	// One edit turns many a short word into a brand, and two letters alone are as often a unit or a mark.
	if (edits && (ordinary || key.length / edits < 6) && role !== "company") weight *= 0.4 + 0.45 * size;
	if (key.length === 2 && role === "logo") weight *= key === "HP" ? 0 : 0.9;
	if (brand.component && !(role === "logo" && size > 0.5)) weight *= 0.6;
	return { name: brand.name, brand, role, weight };
}

function sightingsIn(line, size) {
	const text = withoutTown(line.text);
	const listed = listedIn(text).map((match) => listedSighting(match, size));
	if (listed.some(({ weight }) => weight >= LEAST_CONFIDENCE)) return listed;
	const others = namesIn(text).map(({ name, role }) => {
		const near = role === "logo" ? null : nearestSpelling(keyOf(name));
		if (near) return listedSighting({ ...near, role }, size);
		return { name, role, weight: weigh("unlisted", role, size) * line.confidence };
	});
	return [...listed, ...others];
}

/** Whether two unlisted names are one maker, as a logo, its company line and its web address are. */
function agree(one, other) {
	const [short, long] = [keyOf(one), keyOf(other)].sort((a, b) => a.length - b.length);
	if (short.length < 3) return false;
	return (
		long.startsWith(short) ||
		(short.length >= 5 && (long.includes(short) || distance(short, long.slice(0, short.length)) <= 1))
	);
}

/** An unlisted logo whose word comes again in another line, as in a model's name or an address. */
function echoesOf(sightings, lines) {
	const isRepeated = ({ name, line }) =>
		lines.some((other) => other !== line && keyOf(other.text).includes(keyOf(name)));
	return sightings
		.filter(
			(one) => !one.brand && one.role === "logo" && keyOf(one.name).length >= 4 && one.weight > 0.2 && isRepeated(one),
		)
		.map((one) => ({ ...one, role: "echo", weight: Math.min(one.weight, WEIGHTS.unlisted.echo) }));
}

function groupByMaker(sightings) {
	const groups = [];
	for (const sighting of sightings.toSorted((a, b) => b.weight - a.weight)) {
		const group = groups.find(([first]) =>
			first.brand && sighting.brand ? first.brand === sighting.brand : agree(first.name, sighting.name),
		);
		if (group) group.push(sighting);
		else groups.push([sighting]);
	}
	return groups;
}

/** A listed name as listed; otherwise the logo's words, when another line spells them the same way. */
function bestName(group) {
	const listed = group.find(({ brand }) => brand);
	const logo = group.find(({ role }) => role === "logo");
	const company = group.find(({ role }) => role === "company");
	const confirmed = logo && group.some((other) => other !== logo && keyOf(other.name).includes(keyOf(logo.name)));
	return listed ?? (confirmed ? logo : (company ?? group[0]));
}

function toCandidate(group) {
	const { name, brand } = bestName(group);
	// Different roles are independent evidence; the same role twice is not.
	const strongest = new Map(group.toReversed().map(({ role, weight }) => [role, weight]));
	let doubt = [...strongest.values()].reduce((product, weight) => product * (1 - weight), 1);
	if (!brand && strongest.size - Number(strongest.has("echo")) > 1) doubt *= 0.55;
	return { name, brand, belief: 1 - doubt, hasLogo: strongest.has("logo"), line: group[0].line };
}

const owns = (parent, child) => Boolean(parent.brand && child.brand?.parents.has(parent.name));

/** Ranks a brand above its parent and a logo above small print. */
function standing(candidate, all) {
	const outranked = all.some((other) => owns(candidate, other) && other.belief >= 0.55);
	return (outranked ? 0.45 : 1) * candidate.belief + (candidate.hasLogo && candidate.belief > 0.7 ? 0.06 : 0);
}

function confidenceOf(candidate, index, ranked) {
	if (index > 0) return Math.min(candidate.belief, 0.5);
	const rival = ranked.find((other) => other !== candidate && !owns(other, candidate));
	const contested = rival && rival.belief > (candidate.hasLogo ? 0.9 : 0.45) && rival.belief > candidate.belief - 0.45;
	return Math.min(candidate.belief, contested ? 0.75 : MOST_CONFIDENCE);
}

/** The makers named on a label, best first, as `{ value, confidence, box }`. Empty when it names none. */
export function findMakers(lines) {
	const heights = lines.map(({ height }) => height).sort((a, b) => a - b);
	const usual = heights[Math.floor((heights.length - 1) / 2)];
	const sightings = lines.flatMap((line) => {
		const size = line.sideways ? 0 : Math.min(1, Math.max(0, (line.height / usual - 1) / (LARGE_TYPE - 1)));
		return sightingsIn(line, size).map((sighting) => ({ ...sighting, line }));
	});
	const candidates = groupByMaker([...sightings, ...echoesOf(sightings, lines)].filter(({ weight }) => weight > 0))
		.map(toCandidate)
		.filter(({ belief }) => belief >= LEAST_CONFIDENCE);
	return candidates
		.toSorted((a, b) => standing(b, candidates) - standing(a, candidates))
		.map((candidate, index, ranked) => {
			const { x, y, width, height } = candidate.line;
			return {
				value: candidate.name,
				confidence: confidenceOf(candidate, index, ranked),
				box: { x, y, width, height },
			};
		});
}
