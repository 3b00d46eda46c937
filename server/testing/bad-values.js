/** Values that a field should not get, chosen by its JSON schema so that many pass the first checks. */
import { randomUUID } from "node:crypto";

const WRONG_TYPES = [null, true, -1, "", "text", [], [null], { a: {} }, JSON.parse('{"__proto__":{"a":1}}')];

const TEXTS = [
	" \t\n",
	"a\0b",
	"\ud83d",
	"\u202e\u200b\ufeff",
	"💧İßﬃ",
	// Each grows when it is normalised for sorting.
	Array.from({ length: 120 }, (_, index) => "ﷺ㌖⒛ﷻ"[(index * index + (index >> 3)) % 4]).join(""),
	"'\"\\%_$1{}",
	"constructor",
	"9".repeat(20),
	"x".repeat(10_001),
];

const NUMBERS = [0, -0.5, 1.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308, "1e999", "NaN"];

const DAYS = ["0000-00-00", "0001-01-01", "1900-01-01", "2027-02-30", "2999-12-31", "9999-12-31", "infinity"];
const MOMENTS = [
	...DAYS.map((day) => `${day}T23:59:59Z`),
	"2027-01-01T00:00:00+23:59",
	"2027-01-01T00:00:60Z",
	`2027-01-01T00:00:00.${"9".repeat(200)}Z`,
	"2027-01-01T00:00",
];

const IDS = [randomUUID(), "00000000-0000-0000-0000-000000000000", randomUUID().replaceAll("-", ""), "a\0b"];

/** Cursors of the right form, with one to four sort keys that no list could have given. */
const CURSORS = ["x", "-1", "infinity", "9".repeat(30), randomUUID()].flatMap((key) =>
	[1, 2, 3, 4].map((count) => Buffer.from(Array(count).fill(key).join("\0")).toString("base64url")),
);

/** `realIds` are those of records that exist, most of them of the wrong kind for the field. */
function likelyValues(name, schema, realIds) {
	const inner = (part) => badValues("", part ?? {}, realIds);
	if (schema.anyOf) return schema.anyOf.flatMap((option) => likelyValues(name, option, realIds));
	if (name === "cursor") return CURSORS;
	if (schema.enum) return [...schema.enum, "constructor"];
	if (schema.format === "uuid") return [...IDS, ...realIds, realIds[0].toUpperCase()];
	if (schema.format === "date-time") return MOMENTS;
	if (schema.format === "date") return DAYS;

	const byType = {
		string: () => TEXTS,
		number: () => NUMBERS,
		integer: () => NUMBERS,
		array: () => inner(schema.items).map((item) => [item, item]),
		object: () => [
			...TEXTS.flatMap((key) => [{ [key]: "a" }, { [key]: realIds[0] }]),
			...inner(schema.additionalProperties).map((value) => ({ key: value })),
		],
	};
	return [schema.type].flat().flatMap((type) => byType[type]?.() ?? []);
}

export const badValues = (name, schema, realIds) => [...WRONG_TYPES, ...likelyValues(name, schema, realIds)];

const JSON_TYPE = "application/json";
const FORM_TYPE = "multipart/form-data; boundary=b";
const part = (disposition, content, type = "image/jpeg") =>
	`--b\r\nContent-Disposition: form-data; ${disposition}\r\nContent-Type: ${type}\r\n\r\n${content}\r\n`;
const FILE = part('name="photo"; filename="a.jpg"', "bytes");
const END = "--b--\r\n";

/** Whole bodies, as `[content type, text]`. */
export const BAD_BODIES = [
	...["", "{", "null", "[]", "0", '"text"', '{"constructor":{"prototype":{}}}'].map((text) => [JSON_TYPE, text]),
	[JSON_TYPE, "[".repeat(50_000) + "]".repeat(50_000)],
	[JSON_TYPE, Buffer.from([0xff, 0xfe, 0x7b, 0x00])],
	["text/plain", "text"],
	["application/x-www-form-urlencoded", "name=a"],
	[";;", "{}"],
	["multipart/form-data", FILE + END],
	[FORM_TYPE, ""],
	[FORM_TYPE, END],
	[FORM_TYPE, FILE],
	[FORM_TYPE, FILE.slice(0, 30)],
	[FORM_TYPE, FILE + FILE + END],
	[FORM_TYPE, part('name="photo"', "not a file", "text/plain") + END],
	[FORM_TYPE, part('filename="a.jpg"', "no name") + END],
	[FORM_TYPE, part('name="__proto__"', "a", "text/plain") + FILE + END],
	[FORM_TYPE, part('name="asset_id"', "{", JSON_TYPE) + FILE + END],
	[FORM_TYPE, part('name="a"', "a", "text/plain").repeat(50) + FILE + END],
];

export const BAD_HEADERS = [
	{ authorization: "Bearer" },
	{ authorization: "Bearer \xff\xfe" },
	{ "idempotency-key": "k".repeat(5000) },
	{ "idempotency-key": "'\xff\\" },
	{ "content-encoding": "gzip", accept: "nonsense", range: "bytes=9-1", origin: "null" },
	{ cookie: "c".repeat(20_000) },
];
