import { z } from "zod";
import { id, oneOf, optionalText, PRESENT, requiredText } from "./fields.js";
import { LIMITS } from "./limits.js";

/** In the order of a turnover. */
export const ROOM_STATUSES = ["occupied", "turning", "inspection", "ready"];

const NUMBER_LENGTH = 20;
const NOTE_LENGTH = 1000;
const FLOORS = { lowest: -20, highest: 200 };

/** Text, so that `007` and `12A` keep their form. A JSON integer is taken too. */
const roomNumber = z.preprocess(
	(value) => (Number.isInteger(value) ? String(value) : value),
	requiredText(NUMBER_LENGTH),
);

/** A JSON integer, or one as a form holds it. */
const floor = z.preprocess(
	(value) => (typeof value === "string" && /^\s*-?\d+\s*$/.test(value) ? Number(value) : value),
	z
		.int({ error: (issue) => (PRESENT.error(issue) === "required" ? "required" : "invalid_floor") })
		.min(FLOORS.lowest, "invalid_floor")
		.max(FLOORS.highest, "invalid_floor"),
);

/** Splits a number around its last digits: `B012a` is `B`, `012`, `a`. */
const NUMBER_PARTS = /^(.*?)(\d+)(\D*)$/;

/** The numbers from one to another as `{ numbers }`, with leading zeros kept, or `{ problem }`. */
export function expandRange(from, to) {
	const [, prefix, first, suffix] = NUMBER_PARTS.exec(from) ?? [];
	const [, lastPrefix, last, lastSuffix] = NUMBER_PARTS.exec(to) ?? [];
	const alike = (a, b) => a.toLowerCase() === b.toLowerCase();
	if (!first || !last || !alike(prefix, lastPrefix) || !alike(suffix, lastSuffix)) return { problem: "invalid_range" };

	const length = Number(BigInt(last) - BigInt(first)) + 1;
	if (length < 1) return { problem: "range_backwards" };
	if (length > LIMITS.roomsInRange) return { problem: "range_too_large" };
	const digitsAt = (step) => String(BigInt(first) + BigInt(step)).padStart(first.length, "0");
	return { numbers: Array.from({ length }, (_, step) => prefix + digitsAt(step) + suffix) };
}

/** A typed range as `{ from, to }`. It is parted at its middle hyphen or dash, so `A-1 – A-9` works too. */
function splitRange(typed) {
	const dashes = [...typed.matchAll(/[-\u2010-\u2015\u2212]/g)];
	if (dashes.length % 2 === 0) return { from: typed.trim(), to: "" };
	const { index } = dashes[(dashes.length - 1) / 2];
	return { from: typed.slice(0, index).trim(), to: typed.slice(index + 1).trim() };
}

export const roomFields = z.object({ number: roomNumber, floor, type: optionalText() });

export const newRoomSchema = roomFields.extend({ property_id: id });

export const roomChanges = roomFields.extend({ assigned_to: id.nullable() }).partial();

const placeFields = roomFields.omit({ number: true });

function checkRange({ from, to }, context, path) {
	const { problem } = expandRange(from, to);
	if (problem) context.addIssue({ code: "custom", message: problem, path });
}

export const roomRangeSchema = placeFields
	.extend({ property_id: id, from: roomNumber, to: roomNumber })
	.superRefine((range, context) => checkRange(range, context, ["to"]));

/** The same range as the form takes it, in one field. */
export const typedRangeFields = placeFields.extend({
	range: requiredText(2 * NUMBER_LENGTH)
		.transform(splitRange)
		.superRefine((range, context) => checkRange(range, context, [])),
});

export const moveSchema = z.object({
	to: oneOf(ROOM_STATUSES),
	version: z.int32(PRESENT),
	note: optionalText(NOTE_LENGTH),
});

export const failureSchema = z.object({ note: requiredText(NOTE_LENGTH) });
