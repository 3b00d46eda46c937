import fc from "fast-check";
import { expect, test } from "vitest";
import { findCaptions } from "./captions.js";

const found = (text) => findCaptions(text).map(({ role, start, end }) => `${role} ${text.slice(start, end)}`);

test.each([
	["MODEL/MODÈLE: AB12", ["model MODEL/MODÈLE"]],
	["MODEL/MODELEAB12", ["model MODEL/MODELE"]],
	["Mod.:E-1510", ["model Mod"]],
	["MOD. EL200", ["model MOD"]],
	["MOD. E-1 B", ["model MOD"]],
	["N.DEM0DEL0:H7", ["model N.DEM0DEL0"]],
	["Type LS 132 M N° 4471", ["model Type", "serial N°"]],
	["MODEL E50", ["model MODEL"]],
	["M0DEL N0. AB12", ["model M0DEL N0"]],
	["NUMERODESERIE12345", ["serial NUMERODESERIE"]],
	["Seral Numbcr 12345", ["serial Seral Numbcr"]],
	["SIN:12345", ["serial SIN"]],
	["AB12S/N12345", ["serial S/N"]],
	["GAS TYPE NATURAL", ["other GAS TYPE"]],
	["Order No. 12345", ["other Order No"]],
	["SERIES 200", ["other SERIES"]],
	["Cable Modem", []],
	["SN1234567", []],
	["SINGLE", []],
])("%s", (text, captions) => expect(found(text)).toEqual(captions));

test("captions are in order and never overlap", () => {
	const word = fc.oneof(fc.string({ maxLength: 5 }), fc.constantFrom("MODEL", "SER", "No", "/", " ", "S/N", "Type"));
	fc.assert(
		fc.property(fc.array(word, { maxLength: 10 }), (words) => {
			const edges = findCaptions(words.join("")).flatMap(({ start, end }) => [start, end]);
			expect(edges).toEqual(edges.toSorted((a, b) => a - b));
		}),
		{ seed: 5 },
	);
});
