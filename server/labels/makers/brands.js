import { readFileSync } from "node:fs";
import { keyOf } from "./words.js";

const ORDINARY_UP_TO = 3;

/**
 * Parses the format described at the top of brands.txt into `{ key, ordinary, brand }` spellings,
 * where brand is `{ name, parents, component }`.
 */
export function parseBrands(source) {
	const brands = new Map();
	const spellings = new Map();

	function add(entry) {
		const written = entry.split("=").map((spelling) => spelling.trim());
		const name = written[0].replace(/^\+|\?$/g, "");
		if (!brands.has(name)) brands.set(name, { name, parents: new Set(), component: written[0].startsWith("+") });
		const brand = brands.get(name);
		for (const spelling of written) {
			const key = keyOf(spelling);
			const ordinary = spelling.endsWith("?") || key.length <= ORDINARY_UP_TO;
			if (!spellings.has(key)) spellings.set(key, { key, ordinary, brand });
		}
		return brand;
	}

	for (const line of source.split("\n")) {
		if (!line.trim() || line.startsWith("#")) continue;
		const [members, owner] = line.split(":").reverse();
		const parent = owner && add(owner);
		for (const brand of members.split(",").map(add)) if (parent) brand.parents.add(parent.name);
	}
	return [...spellings.values()];
}

export const SPELLINGS = parseBrands(readFileSync(new URL("brands.txt", import.meta.url), "utf8"));
