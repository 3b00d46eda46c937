import { z } from "zod";
import { id, oneOf, PRESENT, requiredText } from "./fields.js";
import { LIMITS } from "./limits.js";

export const ROLES = ["admin", "manager", "inspector", "housekeeper", "technician"];
export const LANGUAGES = ["en", "es", "fr"];

export const language = oneOf(LANGUAGES);

export const email = requiredText(254)
	.toLowerCase()
	.regex(/^[^\s@,;<>"()]+@[^\s@,;<>"().]+(\.[^\s@,;<>"().]+)+$/, "invalid_email");

const password = z.string(PRESENT).max(LIMITS.passwordMax, "too_long");
export const newPassword = password.min(LIMITS.passwordMin, "password_too_short");

export const signInSchema = z.object({ email, password: password.min(1, "required") });

export const signUpSchema = z.object({
	name: requiredText(),
	organisation_name: requiredText(),
	email,
	password: newPassword,
	language: language.optional(),
});

export const profileSchema = z.object({ name: requiredText(), language }).partial();

/** Offsets such as "+02:00" are refused: they ignore daylight saving, and PostgreSQL reads their sign in reverse. */
function isTimeZone(timeZone) {
	try {
		new Intl.DateTimeFormat("en", { timeZone });
		return /^[a-z]/i.test(timeZone);
	} catch {
		return false;
	}
}

export const propertySchema = z.object({
	name: requiredText(),
	time_zone: requiredText().refine(isTimeZone, "invalid_time_zone"),
	default_language: language.optional(),
	org_id: id.optional(),
});
