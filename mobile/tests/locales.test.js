import { expect, test } from "@jest/globals";
import { LANGUAGES, ROLES } from "@rules/accounts";
import { EQUIPMENT_KINDS, SCAN_HINTS, SPEC_KEYS } from "@rules/assets";
import { ERRORS, FIELD_ERRORS } from "@rules/errors";
import { SETTINGS_MENU } from "@/constants/settingsMenu";
import { TAB_ICONS } from "@/constants/tabs";
import { APP_FIELD_ERRORS } from "@/hooks/useForm";
import { errorText, i18n, translators } from "@/locales";
import { CLIENT_ERRORS } from "@/services/http";

const STRINGS = i18n.translations;

const keysOf = (strings, prefix = "") =>
	Object.entries(strings).flatMap(([name, value]) =>
		typeof value === "string" ? prefix + name : keysOf(value, `${prefix}${name}.`),
	);

const placeholdersOf = (language, key) =>
	key
		.split(".")
		.reduce((strings, name) => strings[name], STRINGS[language])
		.match(/%\{\w+\}/g)
		?.sort();

const english = keysOf(STRINGS.en);

test.each(LANGUAGES.filter((language) => language !== "en"))(
	"%s has every English string, with its placeholders, and no other",
	(language) => {
		expect(keysOf(STRINGS[language]).sort()).toEqual([...english].sort());
		// Only English needs the kind of machine in lower case, after the maker's name.
		for (const key of english.filter((key) => key !== "scan.suggestedName")) {
			expect([key, placeholdersOf(language, key)]).toEqual([key, placeholdersOf("en", key)]);
		}
	},
);

test.each([
	["errors.", [...Object.keys(ERRORS), ...CLIENT_ERRORS]],
	["fieldErrors.", [...Object.keys(FIELD_ERRORS), ...APP_FIELD_ERRORS]],
	["roles.", ROLES],
	["specs.", SPEC_KEYS],
	["kinds.", EQUIPMENT_KINDS],
	["scan.hints.", SCAN_HINTS],
	["tabs.", Object.keys(TAB_ICONS)],
	["", SETTINGS_MENU.map(({ label }) => label)],
])("every code under '%s' has a string", (prefix, codes) => {
	expect(codes.filter((code) => !english.includes(prefix + code))).toEqual([]);
});

test("a missing string falls back to English", () => {
	i18n.store({ en: { onlyInEnglish: "Hello" } });
	expect(translators.fr("onlyInEnglish")).toBe("Hello");
});

test("an unknown error gets a general message", () => {
	expect(errorText(translators.es, { code: "from_a_newer_server" })).toBe("Algo salió mal");
});
