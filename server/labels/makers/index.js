import { distance } from "fastest-levenshtein";
import { findSightings, LEAST_WEIGHT } from "./sightings.js";
import { keyOf } from "./words.js";

const MOST_CONFIDENCE = { alone: 0.99, contested: 0.75, runnerUp: 0.5 };
/** What is left of the doubt about an unlisted name when a logo, company line or web address confirms another. */
const AGREEMENT = 0.55;
/** An unlisted name with a letter read less surely than this may be misspelt. */
const CLEAR = 0.8;
const BELIEF = { mostIfUnclear: 0.75, onlyCompany: 0.85 };

/** Whether two names are one maker's, as its logo, its company line and its web address are. */
function agree(one, other) {
	if (one.brand && other.brand) return one.brand === other.brand;
	const [short, long] = [keyOf(one.name), keyOf(other.name)].sort((a, b) => a.length - b.length);
	if (short.length < 5) return short.length >= 3 && long.startsWith(short);
	return long.includes(short) || distance(short, long.slice(0, short.length)) <= 1;
}

/** Groups of sightings of one maker, each with its strongest first. */
function groupByMaker(sightings) {
	const groups = [];
	for (const sighting of sightings.toSorted((a, b) => b.weight - a.weight)) {
		const group = groups.find(([first]) => agree(first, sighting));
		if (group) group.push(sighting);
		else groups.push([sighting]);
	}
	return groups;
}

/** The sighting whose spelling is given: a listed name, or a logo that another line confirms, or the company line. */
function bestSpelled(group) {
	const withRole = (wanted) => group.find(({ role }) => role === wanted);
	const logo = withRole("logo");
	const isConfirmed = logo && group.some(({ name, role }) => role !== "logo" && keyOf(name).includes(keyOf(logo.name)));
	return group.find(({ brand }) => brand) ?? (isConfirmed ? logo : (withRole("company") ?? group[0]));
}

function toCandidate(group) {
	const { name, brand, box, clarity } = bestSpelled(group);
	// Different roles are independent evidence; the same role twice is not.
	const strongest = new Map(group.toReversed().map(({ role, weight }) => [role, weight]));
	const sources = [...strongest.keys()].filter((role) => role !== "echo").length;
	const doubt = [...strongest.values()].reduce(
		(product, weight) => product * (1 - weight),
		!brand && sources > 1 ? AGREEMENT : 1,
	);
	const belief = 1 - doubt;
	return {
		name,
		brand,
		box,
		clarity,
		belief,
		isCompany: strongest.has("company"),
		hasLogo: strongest.has("logo") && belief > 0.7,
	};
}

const owns = (parent, child) => Boolean(parent.brand && child.brand?.parents.has(parent.name));

/** Ranks a logo above small print, and a brand above its parent unless only the parent has a logo. */
function standing(candidate, all) {
	const yields = all.some(
		(other) => owns(candidate, other) && other.belief >= 0.55 && (other.hasLogo || !candidate.hasLogo),
	);
	return candidate.belief * (yields ? 0.45 : 1) + (candidate.hasLogo ? 0.06 : 0);
}

/** Whether an unrelated maker has too good a claim for the leader to be sure. */
function isContested([leader, ...others]) {
	const rival = others.find((other) => !other.brand?.component && !owns(other, leader) && !owns(leader, other));
	// A lone large word is seldom a second maker when a listed one is plainly named.
	const least = leader.hasLogo ? 0.9 : leader.brand && !rival?.brand ? 0.66 : 0.45;
	return rival?.belief > least && rival.belief > leader.belief - 0.45;
}

/** An unlisted name is doubted unless it was read clearly. Then a company line is enough, if no listed maker is named. */
function confidenceIn({ brand, belief, clarity, isCompany }, all) {
	if (brand) return belief;
	if (clarity < CLEAR) return Math.min(belief, BELIEF.mostIfUnclear);
	return isCompany && !all.some((other) => other.brand) ? Math.max(belief, BELIEF.onlyCompany) : belief;
}

/** The makers named on a label, best first, as `{ value, confidence, box }`. Empty when it names none. */
export function findMakers(lines) {
	const candidates = groupByMaker(findSightings(lines))
		.map(toCandidate)
		.filter(({ belief }) => belief >= LEAST_WEIGHT);
	const ranked = candidates.toSorted((a, b) => standing(b, candidates) - standing(a, candidates));
	return ranked.map((candidate, index) => {
		const place = index > 0 ? "runnerUp" : isContested(ranked) ? "contested" : "alone";
		const confidence = Math.min(confidenceIn(candidate, ranked), MOST_CONFIDENCE[place]);
		return { value: candidate.name, confidence, box: candidate.box };
	});
}
