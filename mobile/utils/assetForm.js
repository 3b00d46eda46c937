import { newId } from "@/utils/newId";
import { z } from "zod";
import { assetFields, SPEC_KEYS } from "@rules/assets";
import { text } from "@rules/fields";

export const TEXT_FIELDS = ["name", "manufacturer", "model", "serial", "location"];

export const specRow = (key = "", value = "") => ({ id: newId(), key, value });

export const specLabel = (t, key) => (SPEC_KEYS.includes(key) ? t(`specs.${key}`) : key);

/** Specs as `[key, value]`: the known ones in their usual order, then the user's own. */
export function orderedSpecs(specs) {
	const rank = ([key]) => (SPEC_KEYS.includes(key) ? SPEC_KEYS.indexOf(key) : SPEC_KEYS.length);
	return Object.entries(specs ?? {}).sort((a, b) => rank(a) - rank(b));
}

/** An asset or a reading as the form holds it: text for every field, and specs as rows. */
export const toFormValues = (asset) => ({
	...Object.fromEntries(TEXT_FIELDS.map((field) => [field, asset[field] ?? ""])),
	specs: orderedSpecs(asset.specs).map(([key, value]) => specRow(key, String(value))),
});

function checkSpecNames(rows, context) {
	const seen = new Set();
	rows.forEach(({ key, value }, index) => {
		if (!value) return;
		if (!key || seen.has(key.toLowerCase()))
			context.addIssue({ code: "custom", path: [index, "key"], message: key ? "repeated" : "required" });
		seen.add(key.toLowerCase());
	});
}

/** Checks the form's values and turns them into an asset's fields. A row with no value is left out. */
export const assetFormSchema = assetFields.extend({
	specs: z
		.array(z.object({ key: text(), value: text() }))
		.superRefine(checkSpecNames)
		.transform((rows) => Object.fromEntries(rows.filter((row) => row.value).map((row) => [row.key, row.value]))),
});
