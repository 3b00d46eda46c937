import { LANGUAGES } from "@rules/accounts";
import { usePreferences } from "@/stores/preferences";

function numbersIn(language) {
	const formatter = (options) => new Intl.NumberFormat(language, options).format;
	return {
		language,
		format: formatter({ maximumFractionDigits: 2 }),
		percent: formatter({ style: "percent" }),
		/** For a text field, whose content must read back as the same number. */
		editable: formatter({ useGrouping: false, maximumFractionDigits: 20 }),
	};
}

const NUMBERS = Object.fromEntries(LANGUAGES.map((language) => [language, numbersIn(language)]));

/** Ways to write a number in the user's language. */
export const useNumbers = () => usePreferences((state) => NUMBERS[state.language]);
