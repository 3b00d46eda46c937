/** How a label's reading fills the asset form. */
import { SCANNED_FIELDS, SURE } from "@rules/assets";
import { LIMITS } from "@rules/limits";
import { toFormValues } from "./assetForm";

export const changedFields = (before, after) =>
	Object.keys(after).filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));

/** "Lochinvar boiler" where the label tells the kind of machine; otherwise its maker and model. */
export function suggestName({ kind, manufacturer, model }, t) {
	let name = [manufacturer, model].filter(Boolean).join(" ");
	if (kind) {
		const noun = t(`kinds.${kind}`);
		name = name
			? t("scan.suggestedName", { kind: noun, lowerKind: noun.toLowerCase(), maker: manufacturer ?? model })
			: noun;
	}
	return name.slice(0, LIMITS.name);
}

/** The form's values after a reading. What the user has typed, cleared or confirmed always stays. */
export function mergeReading({ values, touched, reading: earlier }, reading, t) {
	const read = toFormValues(reading);
	const merged = { ...values };
	for (const field of [...SCANNED_FIELDS, "specs"]) {
		if (!touched.includes(field)) merged[field] = read[field];
	}
	if (touched.includes("specs")) {
		// A spec that was read before and is gone now was removed on purpose.
		const known = [...values.specs.map((row) => row.key), ...Object.keys(earlier?.specs ?? {})];
		merged.specs = [...values.specs, ...read.specs.filter((row) => !known.includes(row.key))];
	}
	if (!touched.includes("name")) {
		merged.name = suggestName(
			{ kind: reading.kind, manufacturer: merged.manufacturer || null, model: merged.model },
			t,
		);
	}
	return merged;
}

/**
 * What the reader was unsure of in a field, as `{ crop, candidates }`, or null if it was sure or had nothing to offer.
 * A reading with no confidence for each field is judged by its overall one.
 */
export function doubtAbout(reading, field) {
	if (!reading || !SCANNED_FIELDS.includes(field)) return null;
	const { crop, alternatives = [] } = reading.doubts?.[field] ?? {};
	const candidates = [...new Set([reading[field], ...alternatives].filter(Boolean))];
	const sure = reading[field] && (reading.field_confidence?.[field] ?? reading.confidence) >= SURE;
	return sure || !candidates.length ? null : { crop, candidates };
}
