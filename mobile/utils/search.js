/** Comparing text as the server's `searchable` and `natural_order` do, so that a cached list agrees with a loaded one. */

const withoutAccents = (text) =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase();

/** Text without case, accents, spaces or punctuation. */
const searchable = (text) => withoutAccents(text).replace(/[\s!-/:-@[-`{-~\u2010-\u2027]/g, "");

/** Whether each word of `search` stands in one of `texts`, so that "sao paulo" finds "America/Sao_Paulo". */
export function hasWords(texts, search) {
	const haystack = texts.filter(Boolean).map(searchable).join(" ");
	return search.split(/\s+/).every((word) => haystack.includes(searchable(word)));
}

const sortKey = (text) => withoutAccents(text).replace(/\d+/g, (digits) => digits.padStart(12, "0"));

/** Orders as people do: "Pump 2" before "Pump 10". */
export function compareNaturally(a, b) {
	const [first, second] = [sortKey(a), sortKey(b)];
	return Number(first > second) - Number(first < second);
}
