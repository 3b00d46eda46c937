import { numbersOf, tidyFigure } from "./figures.js";

/** Supplies come in few voltages, which rules out misread figures and the limits printed beside them (197, 253). */
const MAINS_VOLTAGES = new Set([
	100, 110, 115, 120, 125, 127, 190, 200, 208, 220, 230, 240, 250, 255, 265, 277, 347, 380, 400, 415, 420, 440, 460,
	480, 500, 525, 550, 575, 600, 660, 690, 720,
]);
const LOW_VOLTAGES = new Set([3.3, 5, 6, 7.5, 9, 12, 15, 18, 19, 19.5, 20, 24, 36, 48, 54, 90, 180]);

export const isMains = (volts) => MAINS_VOLTAGES.has(volts);
const between = (least, most) => (number) => number >= least && number <= most;

/** What each number of a figure can be, by unit where the key has several. */
const RANGES = {
	voltage: (volts) => isMains(volts) || LOW_VOLTAGES.has(volts),
	phase: (phases) => phases === 1 || phases === 3,
	frequency: (hertz) => hertz === 50 || hertz === 60,
	amps: between(0.01, 999),
	mA: between(10, 9000),
	btu: between(2000, 2e7),
	MBH: between(10, 2e4),
	hp: between(0.01, 600),
	rpm: between(300, 7200),
	W: between(1, 1e5),
	kW: between(0.01, 3000),
	kVA: between(0.1, 3000),
	PSI: between(10, 800),
	bar: between(1, 60),
	MPa: between(0.1, 6),
	kPa: between(100, 6000),
	capacity: between(0.5, 50000),
};

const WHOLE = new Set(["btu", "rpm", "W"]);
const SCALES = { mA: 0.001, MBH: 1000 };
const WIDEST_RANGE = 25;
const MOST_NUMBERS = { phase: 2, frequency: 2, voltage: 4, amps: 4 };

/** The stored value of a printed figure read as `term`, or null when no plate would mean that. */
export function valueOf(printed, { key, unit }) {
	const fits = RANGES[unit] ?? RANGES[key];
	if (!fits || /(?<![\d.,] ?)0\d/.test(printed)) return null;
	const figure = tidyFigure(printed, { whole: WHOLE.has(unit ?? key) });
	const numbers = numbersOf(figure);
	if (numbers.length > (MOST_NUMBERS[key] ?? 3) || !numbers.every(fits)) return null;
	const isFraction = figure.includes(" ") || Math.max(...numbers) > WIDEST_RANGE * Math.min(...numbers);
	if (isFraction && key !== "hp") return null;
	if (unit in SCALES)
		return figure.replace(/[\d.]+/g, (number) => String(Number((number * SCALES[unit]).toPrecision(8))));
	return unit ? `${figure} ${unit}` : figure;
}
