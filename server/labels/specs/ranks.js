import { numbersOf } from "./figures.js";
import { isMains } from "./values.js";

const OUTPUT = /OUTPUT|SALIDA|SORTIE|AUSGANG|SECONDARY/;
const INPUT = /INPUT|ENTRADA|ENTREE|EINGANG|AUFNAHME|CONSUM|ABSORB/;
const RATED = /RATED|RATING|NOMINAL|NENN|TOTAL|SUPPLY|ALIMENTA/;
const MINIMUM = /(?<!AD|LU|TER|NO|LA)MIN(?!AL|PUT|LET)/;
const COMPONENT = /COMPR|FAN|BLOWER|VENTILA|OUTDOORMOTOR/;
const CAPACITY =
	/CAPACI|CAP(?:LB|KG|L$|GAL|US|CU)|VOLUM|INHALT|CONTENANCE|STORAGE|TANK|LOAD|CARGA|CHARGEUTILE|TRAGKRAFT|TRAGFAHIG/;
const DECOY = -9;

/** For each key, how the words around a figure raise or lower it. A figure that ends below zero is never given. */
const CLUES = {
	voltage: [
		[INPUT, 2],
		[RATED, 1],
		[OUTPUT, -2.5],
		[COMPONENT, -1],
		[MINIMUM, DECOY],
		[/MAX(?:IMUM)?VOLT|PERMISS|CAPACITOR|CONTROL|TOGROUND|USABLE|ISOLA|INSUL|COIL|BATTER/, -2.5],
	],
	frequency: [[OUTPUT, -1]],
	phase: [[COMPONENT, -1]],
	amps: [
		[INPUT, 2],
		[/RATED|RATING|NOMINAL|NENN|TOTAL/, 2],
		[/RLA/, 1.5],
		[/FULLLOAD/, 0.5],
		[/COMPR/, -0.5],
		[/FAN|BLOWER|VENTILA|OUTDOORMOTOR/, -1.5],
		[OUTPUT, -1.5],
		[/MCA|AMPACITY|MIN(?:IMUM)?(?:CIRC|CKT|SUPPLY)/, -1],
		[/FUS(?:E|IBLE)|BREAKER|BKR|BRKR|HACR|MOC?P|OVERCURRENT|PROTECT|SICHERUNG|DISJONCT|BRANCH|OUTLET|RECEPT/, DECOY],
		[/LRA|LOCKED|START|ARRANQUE|DEMARRAGE|ANLAUF|SFA|SERVICEFACTOR|NOLOAD|SHORTCIRC|SCCR/, DECOY],
	],
	power: [
		[INPUT, 2],
		[/TOTAL/, 2],
		[/RATED|NOMINAL|NENN|POWER|POTENCIA|PUISSANCE|LEISTUNG/, 1],
		[/OUTPUT|CAPACI|COOLING|HEATING/, -1.5],
		[/DEFROST|LAMP|BULB|LIGHT|STANDBY|VEILLE|ANTISWEAT|ABTAU/, DECOY],
		[MINIMUM, -1.5],
	],
	btu: [
		[INPUT, 2],
		[/COOLING/, 1],
		[/HEATINGCAP/, -1],
		[/OUTPUT|SALIDA|SORTIE|NET|GROSS|ALTITUDE|RELIEF/, -2.5],
		[MINIMUM, DECOY],
	],
	hp: [[COMPONENT, -1]],
	rpm: [[/MAX|SAFE/, -1]],
	pressure: [
		[/WORK|MAWP|OPERATING|SERVICE|TRABAJO|BETRIEB|PMS|(?<!O)WP/, 2],
		[/MAX|DESIGN|HIGH/, 1],
		[/LOW(?!A)|RELIEF/, -1],
		[/TEST|PRUEBA|ESSAI|EPREUVE|PRUF|PROOF|BURST|MANIFOLD|GAS|GAZ/, DECOY],
		[MINIMUM, DECOY],
	],
	capacity: [
		[CAPACITY, 2],
		[/TOTAL|RATED|NOMINAL/, 0.5],
		[
			/RECOVERY|AIRFLOW|LUFTMENGE|FIRSTHOUR|WEIGHT|PESO|POIDS|GEWICHT|MASS|REFRIGERANT|FACTORYCHARGE|OIL|GAS(?!WATER)/,
			DECOY,
		],
	],
};

const START = 2;

/** Weights and flows are capacities only when the plate calls them so; metric twins yield to what they convert. */
const BY_UNIT = { kg: -3.5, lb: -3.5, ton: -1, GPM: -1, "m³/h": -0.5, L: -0.2, kPa: -0.5, MPa: -0.2, kVA: -0.5 };

/** Figures that look like a rating but, given the plate's other readings, are something else. */
const LOOKALIKES = [
	// On a motor's plate, 90L is the frame size.
	({ unit, context }, has) => unit === "L" && has("rpm") && !CAPACITY.test(context),
	// On a plate with a current, 3W counts the supply's wires.
	({ value }, has) => /^[234] W$/.test(value) && has("amps", /^\d\d/),
	// No plug-in machine draws over 20 A, so 29 A at 115 V was 2.9.
	({ key, value }, has) =>
		key === "amps" &&
		/^\d+$/.test(value) &&
		value > 20 &&
		has("voltage", /^1\d\d(?:[/-]1\d\d)?$/) &&
		!has("voltage", /[2-6]\d\d/),
	// Three-digit currents belong to three-phase machines; elsewhere a decimal point was lost.
	({ key, value }, has) => key === "amps" && numbersOf(value).some((amps) => amps >= 100) && !has("phase", /3/),
];

/** How strongly a reading `{ key, unit, value, context }` claims to be the rated figure, among the plate's `readings`. */
export function rankOf(reading, readings) {
	const { key, unit, value, context } = reading;
	const has = (wanted, pattern = /./) => readings.some((other) => other.key === wanted && pattern.test(other.value));
	if (LOOKALIKES.some((applies) => applies(reading, has))) return DECOY;
	const clues = CLUES[key].reduce((sum, [pattern, weight]) => sum + (pattern.test(context) ? weight : 0), 0);
	const mains = key === "voltage" && numbersOf(value).every(isMains) ? 1 : 0;
	return START + clues + mains + (BY_UNIT[unit] ?? 0);
}
