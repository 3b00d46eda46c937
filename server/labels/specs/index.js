import { SPEC_KEYS } from "../../../rules/assets.js";
import { toCells, toRows } from "./cells.js";
import { pairDamagedHertz, pairDownColumns } from "./columns.js";
import { contextOf } from "./context.js";
import { manufacturedIn } from "./manufactured.js";
import { rankOf } from "./ranks.js";
import { refrigerantIn } from "./refrigerant.js";
import { pairAlongRow, pairOffRow } from "./rows.js";
import { isVoltagePair, supplyIn, withPhaseCount } from "./supply.js";
import { valueOf } from "./values.js";

/** A figure with a character read less surely than this is left out. */
const LEAST_CHARACTER_CONFIDENCE = 0.4;

function isLegible({ cell, start, end }) {
	return cell.chars
		.slice(start, end)
		.every(({ confidence }, index) => !/\d/.test(cell.text[start + index]) || confidence >= LEAST_CHARACTER_CONFIDENCE);
}

function readingsOf(cell, row, cells) {
	const paired = cell.tokens.flatMap((figure) => {
		const value = figure.term && isLegible(figure) && valueOf(figure.printed, figure.term);
		return value ? { key: figure.term.key, unit: figure.term.unit, value, context: contextOf(figure, row, cells) } : [];
	});
	return [...supplyIn(cell.text).map((reading) => ({ ...reading, context: "" })), ...paired];
}

/** Of equally good readings the first wins, since plates put their main rating first. */
function bestValue(key, readings) {
	const ranked = readings
		.filter((reading) => reading.key === key)
		.map((reading) => ({ ...reading, rank: rankOf(reading, readings) }))
		.filter(({ rank }) => rank >= 0);
	return ranked.sort((a, b) => b.rank - a.rank)[0]?.value;
}

/** The ratings on a label, under SPEC_KEYS. A spec in doubt is left out. */
export function readSpecs(lines) {
	const cells = toCells(lines.filter(({ text }) => text.trim()));
	const rows = toRows(cells);
	rows.forEach(pairAlongRow);
	pairDownColumns(rows);
	pairOffRow(cells);
	pairDamagedHertz(cells);
	const readings = rows.flatMap((row) => row.flatMap((cell) => readingsOf(cell, row, cells)));
	const texts = cells.map(({ text }) => text);
	const voltage = bestValue("voltage", readings) ?? texts.find(isVoltagePair)?.trim();
	const named = {
		voltage: withPhaseCount(voltage, texts),
		refrigerant: refrigerantIn(texts),
		manufactured: manufacturedIn(rows),
	};
	const entries = SPEC_KEYS.map((key) => [key, named[key] ?? bestValue(key, readings)]);
	return Object.fromEntries(entries.filter(([, value]) => value));
}
