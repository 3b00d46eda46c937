import { expect, test } from "vitest";
import { EQUIPMENT_KINDS } from "../../rules/assets.js";
import { drawnPlate } from "../testing/drawn-plate.js";
import { findKind } from "./kinds.js";

const kindOf = (...rows) => findKind(drawnPlate(...rows).lines);

test.each([
	[["AUTOMATIC STORAGE WATERHEATER"], "water_heater"],
	[["Chaudière gaz à condensation"], "boiler"],
	[["Bomba de calor"], "heat_pump"],
	[["Geschirrspüler"], "dishwasher"],
	[["Microwave oven"], "microwave"],
	[["COMPRESSOR RLA 13.5", "FAN MOTOR 1/4 HP", "CENTRAL AIR CONDITIONER"], "air_conditioner"],
	[["COMPRESSOR RLA 13.5", "FAN MOTOR 1/4 HP", "R-410A"], null],
	[["INDUCTION MOTOR", "TOTALLY ENCLOSED FAN COOLED"], "motor"],
	[["PROVEN QUALITY", "MODEL AB-100"], null],
])("%j is %s", (rows, kind) => expect(kindOf(...rows)).toBe(kind));

test("every kind is found from its English name", () => {
	const names = EQUIPMENT_KINDS.map((kind) => kind.replace("_", " "));
	expect(names.map((name) => kindOf(name))).toEqual(EQUIPMENT_KINDS);
});
