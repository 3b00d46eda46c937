import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { drawnPlate, lineAt } from "../../testing/drawn-plate.js";
import { chooseFields } from "./choose.js";

function chosen(...rows) {
	const { model, serial } = chooseFields(drawnPlate(...rows));
	return [model[0]?.value.text ?? null, serial[0]?.value.text ?? null];
}

const cases = (table) =>
	test.each(table)("%s", (_, rows, model, serial) => expect(chosen(...rows)).toEqual([model, serial]));

describe("positions", () => {
	cases([
		["beside", ["MODEL NO.     KBN285", "SERIAL NO.    H1234567"], "KBN285", "H1234567"],
		["under", ["MODEL", "KBN285", "SERIAL", "H1234567"], "KBN285", "H1234567"],
		["captions under their values", ["KBN285", "MODEL", "H1234567", "SERIAL"], "KBN285", "H1234567"],
		[
			"a row of captions under a row of values",
			["Springfield Plant 2", "WTW5000DW1    C81234567    120", "MODEL         SERIAL       VOLTS"],
			"WTW5000DW1",
			"C81234567",
		],
		[
			"a table",
			[
				"MODEL NUMBER   CAPACITY US GAL   GAS TYPE   ITEM ID",
				" GPX-40 200          40          NATURAL    100234567",
				"INPUT BTU/HR   SERIAL NUMBER",
				"   40000       1911113456789",
			],
			"GPX-40 200",
			"1911113456789",
		],
		["pairs on one line", ["MODEL 38MAQB12 SERIAL 2219V10432 VOLTS 230"], "38MAQB12", "2219V10432"],
		["touching, and running into the next caption", ["MODELGSX130361SERIALNO.1605123456"], "GSX130361", "1605123456"],
		["after dot leaders", ["Typ........ TTK 75 ECO", "Serien-Nr.......20394857"], "TTK 75 ECO", "20394857"],
		[
			"beyond a barcode",
			["SERIAL NO.", "[[unread]]", "", "*Q031412345*", "MODEL XE40M06ST45U1"],
			"XE40M06ST45U1",
			"Q031412345",
		],
		[
			"stacked languages",
			["MODEL", "MODÈLE    FFTR1821TS", "SERIAL NO.", "NO DE SÉRIE    BA93412345"],
			"FFTR1821TS",
			"BA93412345",
		],
		[
			"no captions",
			["Commercial Ice Maker", "KM-515MAH", "[[F01234567K]]", "F01234567K", "115V 60Hz"],
			"KM-515MAH",
			"F01234567K",
		],
		[
			"captions set on two lines",
			["Model             Serial", "No.  SWT921WN     No.  1104027719"],
			"SWT921WN",
			"1104027719",
		],
		["after a barcode's data identifier", ["MODEL (1P)YCJD36S41", "SERIAL (S)W1H2098765"], "YCJD36S41", "W1H2098765"],
		["only in a barcode", ["MODEL AB-200", "S/N  [[99120345]]"], "AB-200", "99120345"],
	]);
});

describe("rating plates", () => {
	cases([
		[
			"water heater",
			[
				"Model No: RG240T6N",
				"Serial No: MK36123456   Dash No: 394",
				"Cap: 40 (gal.) Gas: NATURAL",
				"ANSI Z21.10.1-2014",
			],
			"RG240T6N",
			"MK36123456",
		],
		[
			"condenser",
			["SERIAL  1419E12345", "PROD    24ACC636A0030011", "MODEL   24ACC636A300", "METERING  TXV"],
			"24ACC636A300",
			"1419E12345",
		],
		[
			"condenser with a date",
			["MFR DATE 3/2015", "MOD. NO. 4TTR4036L1000AA VOLTS 208/230", "SERIAL NO. 15123ABC3F PH 1 HZ 60"],
			"4TTR4036L1000AA",
			"15123ABC3F",
		],
		["furnace", ["M/N ML180UH090E48B-01", "S/N 5919D12345"], "ML180UH090E48B-01", "5919D12345"],
		[
			"bilingual",
			["MODEL NO./ MODELE N° RA1436AJ1NA   MFD./FAB 03/2018", "SERIAL NO./ N° DE SÉRIE W101812345"],
			"RA1436AJ1NA",
			"W101812345",
		],
		["washer", ["MOD. WTW4816FW2    TYPE 589-02", "SER. C92071234"], "WTW4816FW2", "C92071234"],
		["dishwasher", ["E-Nr. SMS46KI01E/45 FD 9803 00123", "Type SD6P1B"], "SMS46KI01E/45", "9803 00123"],
		["oven", ["Mod. EOB3400AOX  Type 61 CDA 06 AO", "PNC 949 496 006 01  Ser.No. 61234567"], "EOB3400AOX", "61234567"],
		[
			"motor with a catalogue number",
			["CAT. NO.  EM3615T", "SPEC.     36G271S268G1", "FRAME  184T   SER.  F1203151234", "SER. F.  1.15"],
			"EM3615T",
			"F1203151234",
		],
		["IEC motor", ["3~Mot. 1LA7096-4AA10", "No. 0609/7012345", "IP55  90L  IM B3"], "1LA7096-4AA10", "0609/7012345"],
		[
			"boiler",
			["Typ Vitodens 200-W", "Herstell-Nr. 7570775601234567", "CE-0085CN0050"],
			"Vitodens 200-W",
			"7570775601234567",
		],
		["Italian", ["Modello  LB 40", "Matricola  21/04567", "Anno 2021"], "LB 40", "21/04567"],
		["Spanish", ["MODELO: FI-48", "N.º DE SERIE: 8100234567"], "FI-48", "8100234567"],
		["the kind of machine and No.", ["Type CR 10-04", "PUMP No. 4471209"], "CR 10-04", "4471209"],
		["a model that starts like a caption's end", ["MODEL NR98-SV", "SERIAL N1234567"], "NR98-SV", "N1234567"],
		["a model that starts like a rating's caption", ["MODEL HP-50", "SERIAL PH2034567"], "HP-50", "PH2034567"],
		[
			"a rating after the value",
			["MODEL LW8016ER 115V 60Hz", "S/N 803TAXY01234 MADE IN CHINA"],
			"LW8016ER",
			"803TAXY01234",
		],
		[
			"SERIES beside SERIAL, in French too",
			["MODEL / MODELE 59SC5A060S17--14", "SERIES / SERIE 100200", "SERIAL / SERIE 1234A12345"],
			"59SC5A060S17--14",
			"1234A12345",
		],
		[
			"one caption for two languages",
			["MODEL NO. DE MODÈLE  WRS325FDAM04", "SERIAL NO. DE SÉRIE  HR12345678"],
			"WRS325FDAM04",
			"HR12345678",
		],
		["a tight table read as two lines", ["MODEL NO.  SERIAL NO.", "WTW5000DW1 C81234567"], "WTW5000DW1", "C81234567"],
		["dropped spaces", ["SerialNo:MK36123456DashNo:394", "ModelNo:MI40T6FBN"], "MI40T6FBN", "MK36123456"],
		[
			"a compressor's model beside the unit's",
			["COMPRESSOR MODEL ZR42K5-PFV", "MODEL GSX140361KA"],
			"GSX140361KA",
			null,
		],
		["damaged captions", ["ModeI: PTH153G", "SERNC 1807123456"], "PTH153G", "1807123456"],
	]);
});

describe("decoys", () => {
	cases([
		["part numbers", ["PART NO. 100234567", "P/N: 54626-03", "MODEL  VS500Z"], "VS500Z", null],
		[
			"prose",
			["Quote the model and serial number when you call 1-800-555-0134", "For use with model KIT-200 only"],
			null,
			null,
		],
		["a blank serial above a part number", ["MODEL  AB-100", "SERIAL", "PART NO. 12345678"], "AB-100", null],
		[
			"another product's model",
			["MODEL NUMBER", "AZ45E09DAB", "", "AIR CONDITIONER.USEWITH MODEL RAB71 WALL CASE"],
			"AZ45E09DAB",
			null,
		],
		["prose with no spaces", ["WHENORDERINGPARTSGIVEMODELANDSERIALNUMBER"], null, null],
		["a state that reads like M/N", ["Plymouth, MN 55441"], null, null],
		["flue types and a gas category", ["Type C13, C33, C53", "Cat. II2H3P"], null, null],
		["captions a letter or two from SERIAL NO. and MOD. NO.", ["SEAL NO. 186862LF", "MOLD NO. 7741"], null, null],
		["small print under a blank serial", ["MODEL  AB-100", "SERIAL", "CSA LR67745"], "AB-100", null],
		["a service factor", ["SER. FACT. 1.15", "SER.F 1.25"], null, null],
		[
			"addresses, files and standards",
			["MAC 00:1A:2B:3C:4D:5E", "Benton Harbor, MI 49022", "E123456", "UL 1995", "R410A"],
			null,
			null,
		],
	]);
});

test("a value that was boxed word by word is whole", () => {
	const { model } = chooseFields({ lines: [lineAt("Type UPS"), lineAt("25-40", 9)], barcodes: [] });
	expect(model[0].value.text).toBe("UPS 25-40");
});

test("rows that slope keep their own values", () => {
	const rows = [
		["Typ", "GA 771"],
		["Serien-Nr.", "76120069"],
		["Bestell-Nr.", "40131313"],
		["Spannung", "230 V"],
	];
	const lines = rows.flatMap(([caption, value], row) => [
		lineAt(caption, 0, row),
		lineAt(value, 20 + 6 * row, row - 0.6 - 0.2 * row),
	]);
	const { model, serial } = chooseFields({ lines, barcodes: [] });
	expect([model[0].value.text, serial[0].value.text]).toEqual(["GA 771", "76120069"]);
});

test("any value is found as printed, whatever its caption and place", () => {
	const model = fc.stringMatching(/^[BGKWX]{2,4}[- ]?[1-9]\d{2,3}([/.-][BGKWX]\d)?$/);
	const serial = fc.stringMatching(/^[BGKWX]?[1-9]\d{6,11}$/);
	const captions = fc.constantFrom(
		["MODEL", "SERIAL"],
		["Model No.:", "S/N:"],
		["MODÈLE", "N° DE SÉRIE"],
		["Typ", "Fabr.-Nr."],
	);
	const layouts = fc.constantFrom(
		([a, b], m, s) => [`${a} ${m}`, `${b} ${s}`],
		([a, b], m, s) => [`${a} ${m} ${b} ${s}`],
		([a, b], m, s) => [a.padEnd(20) + b, m.padEnd(20) + s],
		([a, b], m, s) => [a.padEnd(20) + m, b.padEnd(20) + s],
	);
	fc.assert(
		fc.property(model, serial, captions, layouts, (m, s, pair, layout) => {
			expect(chosen(...layout(pair, m, s), "PART NO. 7741203")).toEqual([m, s]);
		}),
		{ seed: 3, numRuns: 200 },
	);
});

test("whatever the text, a candidate is something printed on the plate", () => {
	const word = fc.oneof(
		fc.string({ unit: "grapheme", maxLength: 8 }),
		fc.constantFrom("MODEL", "S/N", "No.", "  ", "A12345"),
	);
	const row = fc.array(word, { maxLength: 6 }).map((words) => words.join(" "));
	fc.assert(
		fc.property(fc.array(row, { maxLength: 5 }), (rows) => {
			const { model, serial } = chooseFields(drawnPlate(...rows));
			for (const { value } of [...model, ...serial]) expect(rows.join("\n")).toContain(value.text);
		}),
		{ seed: 3, numRuns: 200 },
	);
});
