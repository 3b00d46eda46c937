/** A queued change in the user's words. */
import { SCANNED_FIELDS } from "@rules/assets";
import { errorText, fieldErrorText } from "@/locales";
import { orderedSpecs, specLabel } from "./assetForm";
import { formatMoment } from "./dates";
import { placeOf } from "./orders";

const KINDS = {
	move: {
		title: (t, { body, shown }) => t("rooms.moved", { number: shown.number, status: t(`rooms.statuses.${body.to}`) }),
		facts: (t, { body }) => [[t("inspection.note"), body.note]],
	},
	order: {
		title: (_t, { body }) => body.title,
		facts: (t, { body, shown }, timeZone) => [
			[t("orders.fields.description"), body.description],
			[t("offline.place"), placeOf(t, { ...body, ...shown })],
			[t("orders.fields.priority"), t(`orders.priorities.${body.priority}`)],
			[t("orders.fields.asset"), shown.asset_name],
			[t("orders.fields.assignee"), shown.assignee_name],
			[t("orders.fields.due"), formatMoment(t, body.due_at, timeZone)],
		],
	},
	asset: {
		title: (_t, { body }) => body.name,
		facts: (t, { body }) => [
			...[...SCANNED_FIELDS, "location"].map((field) => [t(`assets.${field}`), body[field]]),
			...orderedSpecs(body.specs).map(([key, value]) => [specLabel(t, key), value]),
		],
	},
	photo: { title: (t, { shown }) => t("offline.photoOf", { name: shown.name }), facts: () => [] },
};

export const titleOf = (t, change) => KINDS[change.kind].title(t, change);

/** What was typed, as `[label, value]`. */
export const factsOf = (t, change, timeZone) =>
	KINDS[change.kind].facts(t, change, timeZone).filter(([, value]) => value);

/** Why the server refused. A field's own fault says more than "not valid". */
export function reasonOf(t, { error }) {
	const field = error.fields?.[0];
	return field ? fieldErrorText(t, { type: field.code, limit: field.limit }) : errorText(t, error);
}

/** The toast after a form's save, as its text and tone. */
export const savedToast = (t, record, savedKey) => (record.pending ? [t("offline.queued"), "info"] : [t(savedKey)]);
