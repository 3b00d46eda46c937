import { findCaptions } from "../fields/captions.js";
import { LEGAL_FORMS, namesCertifier, resemblesCommon, isCommon } from "./vocabulary.js";
import { keyOf, wordsOf } from "./words.js";

const dotted = (form) => (form.length <= 3 ? [...form].join("\\.?") : form);
const SPACED_FORM = `[\\s,]+(?:${LEGAL_FORMS.map(dotted).join("|")}|A/S)(?![\\p{L}\\d-])`;
const TOUCHING_FORM =
	"(?:GMBH|CORPORATION|COMPANY|CO\\.?,? ?LTD|LTD|LLC|INC\\.|INC$|CORP\\.|CORP$|S\\.P\\.A|S\\.R\\.L)(?![a-z]{1,4}\\b)";
const COMPANY = new RegExp(`^(.{2,60}?)(?:${SPACED_FORM}|${TOUCHING_FORM})`, "iu");
const MAKER_CAPTION =
	/(?:^by\s(?=\p{L}{4})|(?:manufactured|made|mf[dg]\.?|built)\s*(?:by|for)|fabriqu[eé]\s*par|fabricado\s*por|(?:manufacturer|hersteller|fabricante?|brand|marca|marque)\s*:)[\s:]*(.+)/iu;
const WEB_ADDRESS =
	/(?:w{2,3}[.,]\s?|https?:\/\/|@)(?!www)([a-z][a-z\d-]{2,30})[.,]|\b(?!www)([a-z][a-z\d-]{2,30})\.(?:com|net)\b/i;
/** Firms that put their own stickers on equipment. */
const OTHER_FIRM =
	/plumb|mechanical|contract|insurance|hotel|resort|rental|\bservices?\b|installed|sold\s?by|distribu|importe[rd]|importado/i;
const MOST_NAME_WORDS = 5;

const tidy = (name) => name.replace(/^(?:[^\p{L}]|copyright|the\s)+|[^\p{L}]+$/giu, "");
const isName = (name) =>
	keyOf(name).length >= 2 &&
	!/\d{2}/.test(name) &&
	wordsOf(name).length <= MOST_NAME_WORDS &&
	!wordsOf(name).every(isCommon);

/** Sentences mention companies too: "call the gas company". A name has a capital in its last word. */
const isProse = (name) =>
	/^\p{Ll}{1,3}$/u.test(name) || /\s\p{Ll}{3,}$/u.test(name) || /\b(?:the|your|this|call|contact)\b/i.test(name);

function companyIn(text) {
	const captioned = text.match(MAKER_CAPTION)?.[1];
	const name = (captioned ?? text).match(COMPANY)?.[1] ?? captioned;
	if (!name) return null;
	const clauses = name
		.split(/[,:;|·•]|\s-\s|\.[a-z]{2,3}$/)
		.map(tidy)
		.filter(Boolean);
	const clause = captioned ? clauses[0] : clauses.at(-1);
	return clause && isName(clause) && !isProse(clause) ? clause : null;
}

function siteIn(text) {
	const [, prefixed, bare] = text.match(WEB_ADDRESS) ?? [];
	const site = prefixed ?? bare;
	return site && isName(site) ? site[0].toUpperCase() + site.slice(1).toLowerCase() : null;
}

function logoIn(text) {
	const name = text.replace(/[™®©]|^[^\p{Script=Latin}\d]+|^\S (?=\S{4})/gu, "").trim();
	if (!/^\p{Script=Latin}[\p{Script=Latin}&.' -]{2,24}$/u.test(name)) return null;
	if (findCaptions(name).some(({ start, end }) => end - start >= name.length - 1)) return null;
	const words = wordsOf(name);
	return words.length <= 3 && !resemblesCommon(words[0]) && !isCommon(words.join("")) ? tidy(name) : null;
}

/** What one line says about a maker without the help of the brand list: `{ name, role }` for each role it plays. */
export function namesIn(text) {
	if (OTHER_FIRM.test(text)) return [];
	const company = companyIn(text);
	const names = { company, web: siteIn(text), logo: company ? null : logoIn(text) };
	return Object.entries(names)
		.filter(([, name]) => name && !namesCertifier(name))
		.map(([role, name]) => ({ name, role }));
}
