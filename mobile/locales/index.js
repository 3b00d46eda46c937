import { I18n } from "i18n-js";
import { LANGUAGES } from "@rules/accounts";
import { usePreferences } from "@/stores/preferences";
import en from "./en";
import es from "./es";
import fr from "./fr";

export const i18n = new I18n({}, { defaultLocale: "en", enableFallback: true });

// Storing merges deeply, so each area's file can add its own codes under `errors` and `fieldErrors`.
for (const [language, areas] of Object.entries({ en, es, fr })) {
	for (const strings of areas) i18n.store({ [language]: strings });
}

/** A `t(key, values)` for each language. Components get theirs from useT. */
export const translators = Object.fromEntries(
	LANGUAGES.map((locale) => [locale, (key, values) => i18n.t(key, { ...values, locale })]),
);

/** `t` for code outside components. */
export const translate = (key, values) => translators[usePreferences.getState().language](key, values);

/** Why a call failed. A code from a newer server, or a fault of the app's own, gets a general message. */
export const errorText = (t, { code }) => t(`errors.${code}`, { defaults: [{ scope: "errors.unknown" }] });

/** A form field's error, whose `type` is a field error or an API error that the form sent to that field. */
export const fieldErrorText = (t, { type, limit }) =>
	t(`fieldErrors.${type}`, { limit, defaults: [{ scope: `errors.${type}` }, { scope: "fieldErrors.invalid" }] });
