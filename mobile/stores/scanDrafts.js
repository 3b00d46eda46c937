import { newId } from "@/utils/newId";
import { translate } from "@/locales";
import { assetService } from "@/services/assets";
import { dropPhoto, keepPhoto } from "@/services/photoFiles";
import { toFormValues } from "@/utils/assetForm";
import { changedFields, mergeReading } from "@/utils/reading";
import { createRecord } from "./queueActions";
import { createUserStore } from "./userStore";

/**
 * The scan in progress in each property, by the property's id:
 *
 * - `key`: the id of its change in the queue; `queued` while the queue has it, and the form awaits the answer
 * - `photo`: the kept photo
 * - `values`: the form; `touched` names the fields that the user has typed in or confirmed
 * - `status`: "reading", "read" or "failed", with the last `reading` and the `failure`
 * - `reviewing`: whether the form is open
 */
export const useScanDrafts = createUserStore("scan-drafts", { drafts: {} }, ({ drafts }) => ({
	drafts: Object.fromEntries(
		Object.entries(drafts)
			.filter(([, draft]) => !draft.queued)
			.map(([id, draft]) => [id, afterRestart(draft)]),
	),
}));

export const useScanDraft = (propertyId) => useScanDrafts((state) => state.drafts[propertyId]);

const failed = (failure) => ({ status: "failed", failure, reviewing: true });

/** A reading does not outlive the app, so it is saved as one that was cut short. */
const afterRestart = (draft) => (draft.status === "reading" ? { ...draft, ...failed({ code: "cancelled" }) } : draft);

const draftOf = (propertyId) => useScanDrafts.getState().drafts[propertyId];

const setDraft = (propertyId, draft) =>
	useScanDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [propertyId]: draft } }));

const removeDraft = (propertyId) =>
	useScanDrafts.setState(({ drafts: { [propertyId]: _removed, ...drafts } }) => ({ drafts }));

function patchDraft(propertyId, changes) {
	const draft = draftOf(propertyId);
	if (draft) setDraft(propertyId, { ...draft, ...changes });
}

/** The reading under way for each draft's key. Only that one may write to the draft. */
const readings = new Map();

function abortReading({ key }) {
	readings.get(key)?.abort();
	readings.delete(key);
}

/** Reads the draft's photo and fills the fields that the user has left alone. A failure is kept in the draft. */
export async function readLabel(propertyId) {
	const started = draftOf(propertyId);
	const controller = new AbortController();
	abortReading(started);
	readings.set(started.key, controller);
	patchDraft(propertyId, { status: "reading", failure: null });

	const { reading, error } = await assetService.scan(started.photo, controller.signal).then(
		(reading) => ({ reading }),
		(error) => ({ error }),
	);
	if (readings.get(started.key) !== controller) return;
	readings.delete(started.key);

	const draft = draftOf(propertyId);
	if (draft?.key !== started.key) return;
	if (error) return patchDraft(propertyId, failed({ code: error.code, hint: error.hint }));
	patchDraft(propertyId, { status: "read", reading, reviewing: true, values: mergeReading(draft, reading, translate) });
}

/** Keeps a new photo and starts reading it. After a retake, the draft keeps what the user typed. */
export async function scanPhoto(propertyId, picked) {
	const photo = await keepPhoto(picked);
	const earlier = draftOf(propertyId);
	const draft = earlier ?? { key: newId(), values: toFormValues({}), touched: [], reviewing: false };
	setDraft(propertyId, { ...draft, photo });
	readLabel(propertyId);
	if (earlier) await dropPhoto(earlier.photo);
}

/** Opens the form without waiting for the reading, which goes on. */
export const openForm = (propertyId) => patchDraft(propertyId, { reviewing: true });

export function stopReading(propertyId) {
	abortReading(draftOf(propertyId));
	patchDraft(propertyId, failed({ code: "cancelled" }));
}

/** Records the form's values. `confirmed` names a field that the user has checked and found right. */
export function editDraft(propertyId, changes, confirmed) {
	const draft = draftOf(propertyId);
	if (!draft) return;
	const values = { ...draft.values, ...changes };
	const touched = [...changedFields(draft.values, values), ...(confirmed ? [confirmed] : [])];
	if (touched.length) patchDraft(propertyId, { values, touched: [...new Set([...draft.touched, ...touched])] });
}

export async function discardDraft(propertyId) {
	const draft = draftOf(propertyId);
	if (!draft) return;
	abortReading(draft);
	removeDraft(propertyId);
	await dropPhoto(draft.photo);
}

/** Hands the asset and its photo to the queue. If the server refuses it at once, the draft stays. */
export async function saveDraft(propertyId, fields) {
	if (draftOf(propertyId).status === "reading") stopReading(propertyId);
	const { key, photo, reading } = draftOf(propertyId);
	const patchThisDraft = (changes) => draftOf(propertyId)?.key === key && patchDraft(propertyId, changes);
	try {
		const asset = await createRecord(
			"asset",
			{ ...fields, property_id: propertyId, scan_confidence: reading?.confidence },
			{ id: key, photos: [photo], onStored: () => patchThisDraft({ queued: true }) },
		);
		if (draftOf(propertyId)?.key === key) removeDraft(propertyId);
		return asset;
	} catch (error) {
		patchThisDraft({ queued: false });
		throw error;
	}
}
