import { valueOf } from "./values.js";

const VOLTS = String.raw`(?<voltage>\d{3}(?:[/-]\d{3}){0,3})V?`;
const PHASE = String.raw`(?<phase>[13])(?:PH|N?~|N|Ø)?`;
const HERTZ = String.raw`(?<frequency>50[/-]60|60/50|[56]0)`;

/** Voltage, phase and frequency run together, in each order that plates use: 208-230/1/60, 115-60-1, 3/400/50. */
const RUNS = [
	[VOLTS, PHASE, HERTZ],
	[VOLTS, HERTZ, PHASE],
	[PHASE, VOLTS, HERTZ],
	[PHASE, HERTZ, VOLTS],
	[VOLTS, `${HERTZ}(?= ?HZ|$)`],
].map((parts) => new RegExp(String.raw`(?<![\d.,/-])${parts.join(" ?[/~-] ?")}(?![\d.,]\d|\d)`));

/** Phase and frequency alone, under a caption that names both. */
const SHORT_RUN = new RegExp(String.raw`PH(?:ASE)?\.? ?[/-] ?HZ\W*${PHASE}[/-]${HERTZ}(?!\d)`);
const SHORT_RUN_REVERSED = new RegExp(String.raw`HZ ?[/-] ?PH(?:ASE)?\W*${HERTZ}[/-]${PHASE}(?!\d)`);

/** A motor's power in both of its units: "kW(HP) 7.5(10)". */
const TWIN_POWER = /(KW|HP) ?\((?:KW|HP)[A-Z -]*\)[ :]*([\d.,/]+) ?\(([\d.,/]+)\)/;

function twinPowerIn(text) {
	const [, firstUnit, ...figures] = text.match(TWIN_POWER) ?? [];
	if (!firstUnit) return [];
	const [kilowatts, horsepower] = firstUnit === "KW" ? figures : figures.toReversed();
	return [
		{ key: "power", value: valueOf(kilowatts, { key: "power", unit: "kW" }) },
		{ key: "hp", value: valueOf(horsepower, { key: "hp" }) },
	].filter(({ value }) => value);
}

const PHASE_MARKS = [
	[
		"1",
		/SINGLE[ -]?PH|MONO(?:F|PH)AS|EINPHAS|\b1\/?N\/?PE|(?<![\dA-Z.,])1 ?(?:N ?)?(?:~(?!\d(?!\d\d))|X ?[12]\d\d(?!\d| ?MM))/,
	],
	[
		"3",
		/THREE[ -]?PH|TRI(?:F|PH)AS|DREIPHAS|^~ ?3(?![\d.,])|DREHSTROM|\b3\/?N?\/?PE|(?<![\dA-Z.,])3 ?(?:N ?)?(?:~(?!\d(?!\d\d))|X ?[2-6]\d\d(?!\d| ?MM)|-? ?MOT\b|N? ?AC ?\d{3})/,
	],
];

/** Voltages as plates pair them. Nothing else is printed so, which tells them when a small caption went unread. */
const VOLTAGE_PAIR =
	/^(?:11[05]\/(?:208-)?2[23]0|230\/(?:115|208|400|460)|208[/-]2[34]0(?:\/460)?|220-240|380-415|400\/690)$/;

export const isVoltagePair = (text) => VOLTAGE_PAIR.test(text.trim());

/** A voltage with the count of phases that is printed as part of it, as in 3x400 V. */
export function withPhaseCount(voltage, texts) {
	const counted = texts.flatMap((text) => [...text.matchAll(/(?<![\dA-Z.,])([13]) ?X ?(\d{3}(?:[/-]\d{3})*)/g)]);
	const phases = counted.find(([, , volts]) => volts === voltage)?.[1];
	return phases ? `${phases}x${voltage}` : voltage;
}

/** What a cleaned line says of the supply in notations that need no caption, as `{ key, value }`. */
export function supplyIn(text) {
	const run = RUNS.map((pattern) => text.match(pattern)?.groups).find(
		(groups) => groups && valueOf(groups.voltage, { key: "voltage" }),
	);
	return [
		...Object.entries(run ?? (text.match(SHORT_RUN) ?? text.match(SHORT_RUN_REVERSED))?.groups ?? {}).map(
			([key, value]) => ({ key, value }),
		),
		...twinPowerIn(text),
		...PHASE_MARKS.filter(([, mark]) => mark.test(text)).map(([value]) => ({ key: "phase", value })),
	];
}
