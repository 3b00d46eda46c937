import { expect, test } from "vitest";
import { LANGUAGES } from "../../../rules/accounts.js";
import { wordAlert, WORDING } from "./wording.js";

const keysOf = (words) => Object.entries(words).map(([group, entries]) => [group, Object.keys(entries)]);

test.each(LANGUAGES)("%s has every phrase", (language) => {
	expect(keysOf(WORDING[language])).toEqual(keysOf(WORDING.en));
});

test("a long note is cut, so that the message fits a push", () => {
	const alert = { language: "en", room_id: "id", room_number: "7", kind: "room_failed", property_name: "Inn" };
	expect(wordAlert({ ...alert, facts: { note: "🧹".repeat(500) } }).body).toBe(`${"🧹".repeat(200)}… · Inn`);
});
