/**
 * Building blocks for input schemas. A failed check carries a code from FIELD_ERRORS as its message,
 * which forms translate and the server spells out.
 */
import { z } from "zod";
import { FIELD_ERRORS } from "./errors.js";
import { LIMITS } from "./limits.js";

/** One of zod's issues as `{ field, code, limit }`. */
export function describeIssue(issue) {
	return {
		field: issue.path.join("."),
		code: Object.hasOwn(FIELD_ERRORS, issue.message) ? issue.message : "invalid",
		limit: issue.maximum ?? issue.minimum,
	};
}

/** Options for a zod type that tell a missing value from one of the wrong kind. */
export const PRESENT = { error: ({ input }) => ([undefined, null, ""].includes(input) ? "required" : "invalid") };

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (max = LIMITS.name) =>
	z
		.string(PRESENT)
		.trim()
		.max(max, "too_long")
		.refine((value) => !UNSTORABLE.test(value), "invalid");

export const requiredText = (max) => text(max).min(1, "required");

/** Text that may be left out; blank text is stored as null. */
export const optionalText = (max) =>
	text(max)
		.transform((value) => value || null)
		.nullish();

export const id = z.guid(PRESENT);

export const oneOf = (values) => z.enum(values, PRESENT);

/** A time with its offset, so that it means the same in every zone. A year far from ours is a slip of the finger. */
export const instant = z.iso.datetime({ ...PRESENT, offset: true }).regex(/^(19|2\d)/, "invalid");
