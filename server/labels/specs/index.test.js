import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { SPEC_KEYS } from "../../../rules/assets.js";
import { drawnPlate, lineAt } from "../../testing/drawn-plate.js";
import { readSpecs } from "./index.js";

const read = (...rows) => readSpecs(drawnPlate(...rows).lines);
const cases = (table) => test.each(table)("%s", (rows, specs) => expect(read(...rows.split("\n"))).toEqual(specs));
const supply = (voltage, phase, frequency) => ({ voltage, phase, frequency });

describe("notations", () => {
	cases([
		["208-230/1/60", supply("208-230", "1", "60")],
		["V/HZ/PH 115-60-1", supply("115", "1", "60")],
		["208/230-3-60", supply("208/230", "3", "60")],
		["VOLTS 460  PH/HZ 3/60", supply("460", "3", "60")],
		["3x400V 50Hz", supply("3x400", "3", "50")],
		["400 V 3N~ 50 Hz", supply("400", "3", "50")],
		["1/N/PE ~ 230 V 50 Hz", supply("230", "1", "50")],
		["120 VOLTS 60 CYCLES SINGLE PHASE", supply("120", "1", "60")],
		["220-240V~50Hz 2000-2400W", { voltage: "220-240", frequency: "50", power: "2000-2400 W" }],
		["AC 120V/240V 16A/32A", { voltage: "120/240", amps: "16/32" }],
		["kW(HP-cv) 7.5(10)", { power: "7.5 kW", hp: "10" }],
		["120/240V 3W 26A", { voltage: "120/240", amps: "26" }],
		["1 1/2 HP", { hp: "1 1/2" }],
		["H.P. ¾", { hp: "3/4" }],
		["HP .75", { hp: "0.75" }],
		["2,2 kW 0,39 A", { power: "2.2 kW", amps: "0.39" }],
		["40.000 BTU/h", { btu: "40000" }],
		["12 000 BTU/h", { btu: "12000" }],
		["INPUT 285 MBH", { btu: "285000" }],
		["12V 500mA", { voltage: "12", amps: "0.5" }],
		["Leistung......0,4kW", { power: "0.4 kW" }],
		["R134a 4.5 oz", { refrigerant: "R-134a" }],
		["DATE OF MANUFACTURE MAR 2014", { manufactured: "MAR 2014" }],
	]);
});

describe("damaged captions and units", () => {
	cases([
		["230/460", { voltage: "230/460" }],
		["V115/230", { voltage: "115/230" }],
		["115U 60HZ", { voltage: "115", frequency: "60" }],
		["H\n60", { frequency: "60" }],
		["H  56", {}],
		["MAWP 160PST", { pressure: "160 PSI" }],
		["MAWP BO PSI", { pressure: "80 PSI" }],
		["PSI  MAX TEMP 210 F", {}],
		["REFRIGERANT  404A 1 LB", { refrigerant: "R-404A" }],
	]);
});

describe("positions", () => {
	cases([
		["VOLTS 230 HZ 60 PH 1", supply("230", "1", "60")],
		["230 VOLTS 60 HZ 1 PH", supply("230", "1", "60")],
		["VOLTS    PH   HZ\n208/230  1    60", supply("208/230", "1", "60")],
		["VOLTS PHASE HERTZ\n 230    1    60", supply("230", "1", "60")],
		[
			"230    1   60\nVOLTS  PH  HZ\n4500   50\nWATTS  GAL",
			{ ...supply("230", "1", "60"), power: "4500 W", capacity: "50 gal" },
		],
		["TEST PRESSURE (PSI) MAX PRESSURE (PSI)\n300                 150", { pressure: "150 PSI" }],
		["Max. pressure    bar    6", { pressure: "6 bar" }],
		["TEST          MAX WORKING\nPRESSURE PSI  PRESSURE PSI\n300           150", { pressure: "150 PSI" }],
		["MODEL  BUILD DATE\nAB12   01/20/2017", { manufactured: "01/20/2017" }],
	]);
});

test("a figure stamped off its caption's row is still read", () => {
	expect(readSpecs([lineAt("VOLTS"), lineAt("230/460", 8, 0.5)])).toEqual({ voltage: "230/460" });
});

test("captions keep their own figures when the rows slope", () => {
	const { lines } = drawnPlate(
		"AMPS                12",
		"HP                  5",
		"RPM                 1750",
		"HZ                  60",
	);
	const sloped = lines.map((line) => ({ ...line, y: line.y + line.x * 0.05 }));
	expect(readSpecs(sloped)).toEqual({ amps: "12", hp: "5", rpm: "1750", frequency: "60" });
});

test("figures of two columns that were read as one are parted", () => {
	const { text, chars, ...box } = lineAt("3   0.38", 0, 1);
	const merged = { ...box, text: "30.38", chars: chars.filter((_, index) => text[index] !== " ") };
	expect(readSpecs([lineAt("AMPS", 4), merged])).toEqual({ amps: "0.38" });
});

describe("misreadings", () => {
	cases([
		["V0LTS 23O 6OH2 IPH", supply("230", "1", "60")],
		["INPUT 4O,OOO 8TU/HR", { btu: "40000" }],
		["REFRIGERANT R-41OA", { refrigerant: "R-410A" }],
		["VOLTS 730", {}],
		["HERIZ 60", { frequency: "60" }],
		["115V 29A", { voltage: "115" }],
		["/2 HP", {}],
		["115V 178A", { voltage: "115" }],
	]);

	test("a figure with a barely legible digit is left out", () => {
		expect(readSpecs([lineAt("12.5 AMPS", 0, 0, 0.3)])).toEqual({});
	});
});

describe("decoys", () => {
	cases([
		["OUTPUT 32,000 BTU/HR INPUT 40,000 BTU/HR", { btu: "40000" }],
		["MINIMUM INPUT 19,900 BTU/HR\nMAXIMUM INPUT 199,000 BTU/HR", { btu: "199000" }],
		["300 PSI TEST 150 PSI WORKING", { pressure: "150 PSI" }],
		["TEST PRESSURE 300 PSI (2068 kPa)", {}],
		["Output: 12V 2A\nInput: 100-240V 0.5A", { voltage: "100-240", amps: "0.5" }],
		["MAX FUSE 30 AMPS\nLRA 77\nMIN VOLTS 197 MAX VOLTS 253", {}],
		["MANIFOLD 4.0 IN W.C.\nRECOVERY 40.4 GAL/HR\nWEIGHT 54 KG\nANSI Z21.10.1-2014", {}],
		["MODEL 24ABC636A003\nSERIAL 123A\nXE50T06ST45U1 GSX130361A P360W24V\nMAC-04715383A14A", {}],
		["INSTALLATION DATE 03/2019", {}],
	]);
});

const PLATES = {
	"gas water heater": [
		[
			"Cap: 40 (gal.) / 151.4 (liters)  Gas: NATURAL",
			"Input: 40000 Btu/hr  Recovery: 43 GPH",
			"Press: Test 300 (psi), Working 150 (psi)",
			"Manifold: 4.0 in. w.c.",
		],
		{ btu: "40000", pressure: "150 PSI", capacity: "40 gal" },
	],
	"electric water heater": [
		[
			"Mfg. Date: 14JUN2018",
			"Cap. U.S. Gals.   50",
			"Volts AC          240/208",
			"1 PH 50/60 HZ",
			"Upper Watts       3800/2850",
			"Total Watts       4500/3380",
			"MAXIMUM WORKING PRESSURE 150 P.S.I.",
		],
		{
			...supply("240/208", "1", "50/60"),
			power: "4500/3380 W",
			pressure: "150 PSI",
			capacity: "50 US gal",
			manufactured: "14JUN2018",
		},
	],
	"water heater with a table": [
		[
			"VOLTS AC  PHASE   WATTS   WATTS   TOTAL WATTS  CAPACITY",
			"                  UPPER   LOWER   CONNECTED    US GAL",
			"  240       1     3500    3500    4500         40",
		],
		{ voltage: "240", phase: "1", power: "4500 W", capacity: "40 US gal" },
	],
	condenser: [
		[
			"FACTORY CHARGED R-410A",
			"5.37 LBS  2.44 KG",
			"POWER SUPPLY 208/230 VOLTS AC",
			"1 PH  60 HZ",
			"PERMISSIBLE VOLTAGE AT UNIT",
			"253 MAX  197 MIN",
			"COMPRESSOR",
			"14.1 RLA  77.0 LRA",
			"FAN MOTOR",
			"1/4 HP  1.4 FLA",
			"MINIMUM CIRCUIT AMPS 19.0",
			"MAX FUSE 30 A",
		],
		{ ...supply("208/230", "1", "60"), amps: "14.1", hp: "1/4", refrigerant: "R-410A" },
	],
	furnace: [
		[
			"115 VOLTS 60 HZ 1 PHASE  MAX. UNIT AMPS 9.8",
			"INPUT BTU/HR     80,000",
			"OUTPUT BTU/HR    64,000",
			"TEMP. RISE 35-65 F",
			"MAX. GAS SUPPLY PRESSURE 13.6 IN. W.C.",
		],
		{ ...supply("115", "1", "60"), amps: "9.8", btu: "80000" },
	],
	"NEMA motor": [
		[
			"CAT. NO. M3546  SPEC. 35A11-82",
			"FRAME 56 HP 1 PH 3",
			"VOLTS  208-230/460",
			"AMPS   3.7-3.4/1.7",
			"R.P.M. 1725  HZ 60 CLASS B",
			"SER. F. 1.15  S.F. AMPS 4.2",
			"RATING 40C AMB-CONT",
		],
		{ ...supply("208-230/460", "3", "60"), amps: "3.7-3.4/1.7", hp: "1", rpm: "1725" },
	],
	"IEC motor": [
		[
			"3~Mot. 90L  IP55",
			"V          Hz  kW    A        cos   min-1",
			"230D/400Y  50  1,5   5,7/3,3  0,81  1420",
			"460Y       60  1,75  3,2      0,82  1720",
		],
		{ ...supply("230/400", "3", "50"), amps: "5.7/3.3", power: "1.5 kW", rpm: "1420" },
	],
	fridge: [
		["115V~ 60Hz 1.4A", "DEFROST HEATER 180W  LAMP 15W", "REFRIGERANT: R600a 1.94 OZ", "TOTAL VOLUME 18.1 CU.FT."],
		{ voltage: "115", frequency: "60", amps: "1.4", capacity: "18.1 cu ft", refrigerant: "R-600a" },
	],
	German: [
		[
			"Nennspannung  230 V",
			"Nennleistung  2,2 kW",
			"Prüfdruck  9 bar",
			"Betriebsdruck  0,6 MPa (6 bar)",
			"Inhalt  150 l",
			"Baujahr 2014",
		],
		{ voltage: "230", power: "2.2 kW", pressure: "6 bar", capacity: "150 L", manufactured: "2014" },
	],
	French: [
		[
			"Tension : 400 V triphasé",
			"Intensité : 26 A",
			"Capacité : 18 kg",
			"Poids : 200 kg",
			"Année de fabrication : 2020",
		],
		{ voltage: "400", phase: "3", amps: "26", capacity: "18 kg", manufactured: "2020" },
	],
	Spanish: [
		[
			"Tensión 127",
			"Frecuencia 60",
			"Fases 1",
			"Presión de prueba 1,2 MPa",
			"Presión de trabajo 0,6 MPa",
			"Capacidad 38 litros",
		],
		{ ...supply("127", "1", "60"), pressure: "0.6 MPa", capacity: "38 L" },
	],
};

describe.each(Object.entries(PLATES))("%s plate", (_, [rows, specs]) => {
	test("as printed", () => expect(read(...rows)).toEqual(specs));

	test("with its spaces dropped", () => {
		const lines = drawnPlate(...rows).lines.map((line) => ({
			...line,
			text: line.text.replaceAll(" ", ""),
			chars: line.chars.filter((_, index) => line.text[index] !== " "),
		}));
		expect(readSpecs(lines)).toEqual(specs);
	});
});

describe("properties", () => {
	const rating = (key, word, values) => fc.record({ key: fc.constant(key), word: fc.constant(word), value: values });
	const ratings = fc
		.tuple(
			rating("voltage", "VOLTS", fc.constantFrom("115", "208/230", "460", "220-240")),
			rating("phase", "PH", fc.constantFrom("1", "3")),
			rating("frequency", "HZ", fc.constantFrom("50", "60", "50/60")),
			rating(
				"amps",
				"AMPS",
				fc.integer({ min: 1, max: 999 }).map((tenths) => String(tenths / 10)),
			),
			rating("hp", "HP", fc.constantFrom("1/2", "3/4", "1", "3", "7.5", "60")),
			rating("rpm", "RPM", fc.integer({ min: 700, max: 3600 }).map(String)),
		)
		.chain((all) => fc.shuffledSubarray(all, { minLength: 1 }));
	const columns = (list, part) => list.map((one) => one[part].padEnd(10)).join("");
	const layouts = {
		"captions first": (list) => [list.map(({ word, value }) => `${word} ${value}`).join(" ")],
		"units last": (list) => [list.map(({ word, value }) => `${value} ${word}`).join(" ")],
		"a list": (list) => list.map(({ word, value }) => word.padEnd(10) + value),
		"a header row": (list) => [columns(list, "word"), columns(list, "value")],
		"units under figures": (list) => [columns(list, "value"), columns(list, "word")],
	};

	test.each(Object.entries(layouts))("any ratings in any order are read back from %s", (_, draw) => {
		const readsBack = (list) => {
			expect(read(...draw(list))).toEqual(Object.fromEntries(list.map(({ key, value }) => [key, value])));
		};
		fc.assert(fc.property(ratings, readsBack), { seed: 1 });
	});

	test("any text gives only known keys, each with a figure", () => {
		const scraps = fc.constantFrom(..."V A HZ PH kW BTU R22 DATE / - , . ~ 0 1 60 230 ½ ß 中".split(" "), " ");
		const text = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: scraps, maxLength: 20 }));
		const isWellFormed = (rows) =>
			Object.entries(read(...rows)).every(([key, value]) => SPEC_KEYS.includes(key) && /\d/.test(value));
		fc.assert(fc.property(fc.array(text, { maxLength: 6 }), isWellFormed), { seed: 2, numRuns: 300 });
	});
});
