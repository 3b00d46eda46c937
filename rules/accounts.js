import { z } from "zod";
import { id, oneOf, optionalText, PRESENT, requiredText } from "./fields.js";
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

export const linkRequestSchema = z.object({ email, language: language.optional() });

/** The token of a magic link or an invitation. */
export const linkSchema = z.object({ token: requiredText(200) });

/** What a new address gives with its magic link. Someone who waits for an invitation names no organisation. */
export const linkSignUpSchema = z.object({ name: requiredText(), organisation_name: optionalText() });

export const linkSignInSchema = linkSchema.extend({
	...linkSignUpSchema.partial().shape,
	language: language.optional(),
});

/** What an invited person with no account gives. */
export const newcomerSchema = signUpSchema.pick({ name: true, password: true });

export const joinSchema = linkSchema.extend({ ...newcomerSchema.partial().shape, language: language.optional() });

export const passwordChangeSchema = z.object({ current_password: password.optional(), password: newPassword });

export const organisationSchema = z.object({ name: requiredText(), language: language.optional() });

export const accessSchema = z.object({ role: oneOf(ROLES), property_ids: z.array(id, PRESENT) });

export const inviteSchema = accessSchema.extend({
	email,
	property_ids: accessSchema.shape.property_ids.default([]),
	org_id: id.optional(),
});

export const profileSchema = z
	.object({
		name: requiredText(),
		language,
		phone: optionalText(40),
		sms_consent: z.boolean(PRESENT),
		push_enabled: z.boolean(PRESENT),
	})
	.partial();

/** Offsets ("+02:00") and abbreviations ("IST") are refused: PostgreSQL ignores their daylight saving or misreads them. */
function isTimeZone(timeZone) {
	try {
		new Intl.DateTimeFormat("en", { timeZone });
		return /\/|^(UTC|GMT)$/i.test(timeZone);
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
