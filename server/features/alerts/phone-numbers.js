import { getCountries, parsePhoneNumberFromString } from "libphonenumber-js";
import { invalidInput } from "../../platform/errors.js";

/** Node 20 has the property, and later releases the method. */
function zonesOf(country) {
	const locale = new Intl.Locale("und", { region: country });
	return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

function countryOf(timeZone) {
	const canonical = new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
	return getCountries().find((country) => zonesOf(country).includes(canonical));
}

/**
 * A number as someone typed it, in E.164. One with no country code is read as a number of the country where they work,
 * provided that their hotels' time zones all lie in one.
 */
export function readPhoneNumber(typed, timeZones) {
	const text = typed
		.normalize("NFKC")
		.replace(/\p{Cf}/gu, "")
		.replace(/^\(?(\+|00)/, "+");
	const isInternational = text.startsWith("+");
	const countries = isInternational ? [] : [...new Set(timeZones.map(countryOf))];
	const defaultCountry = countries.length === 1 ? countries[0] : undefined;

	const number = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
	if (number?.isValid() && !number.ext) return number.number;
	const code = isInternational || defaultCountry || !/\d/.test(text) ? "invalid_phone" : "country_code_required";
	throw invalidInput([{ field: "phone", code }]);
}
