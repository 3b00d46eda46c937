import { newId } from "@/utils/newId";
import { translate } from "@/locales";
import { assetService } from "@/services/assets";
import { dropPhoto, keepPhoto } from "@/services/photoFiles";
import { isRefusedPhoto, uploadPhoto } from "@/services/photos";
import { toFormValues } from "@/utils/assetForm";
import { changedFields, mergeReading } from "@/utils/reading";
import { assets, createAsset } from "./assets";
import { createUserStore } from "./userStore";

/**
 * The scan in progress in each property, by the property's id:
 *
 * - `key`: the save's Idempotency-Key; `tried` once a save has been sent
 * - `photo`: the kept photo, whose id is its upload's key
 * - `values`: the form; `touched` names the fields that the user has typed in or confirmed
 * - `status`: "reading", "read" or "failed", with the last `reading` and the `failure`
 * - `reviewing`: whether the form is open
 */
export const useScanDrafts = createUserStore("scan-drafts", { drafts: {} }, ({ drafts }) => ({
	drafts: Object.fromEntries(Object.entries(drafts).map(([id, draft]) => [id, afterRestart(draft)])),
}));

export const useScanDraft = (propertyId) => useScanDrafts((state) => state.drafts[propertyId]);

const failed = (failure) => ({ status: "failed", failure, reviewing: true });

/** A reading does not outlive the app, so it is saved as one that was cut short. */
const afterRestart = (draft) => (draft.status === "reading" ? { ...draft, ...failed({ code: "cancelled" }) } : draft);

const draftOf = (propertyId) => useScanDrafts.getState().drafts[propertyId];

const setDraft = (propertyId, draft) =>
	useScanDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [propertyId]: draft } }));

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
	useScanDrafts.setState(({ drafts: { [propertyId]: _discarded, ...drafts } }) => ({ drafts }));
	await dropPhoto(draft.photo);
}

/**
 * Saves the asset, then its photo. The draft stays until both are safe, and any number of tries make one of each.
 * A file that the server can never accept does not hold the asset back: it comes back as `photoError`.
 */
export async function saveDraft(propertyId, fields) {
	if (draftOf(propertyId).status === "reading") stopReading(propertyId);
	const { key, tried, photo, reading } = draftOf(propertyId);
	patchDraft(propertyId, { tried: true });

	const asset = await createAsset(
		{ ...fields, property_id: propertyId, scan_confidence: reading?.confidence },
		{ key, retry: tried },
	);
	let photoError;
	try {
		const { id } = await uploadPhoto(photo, { asset_id: asset.id });
		assets.put({ ...asset, photo_ids: [...new Set([...asset.photo_ids, id])] });
	} catch (error) {
		if (!isRefusedPhoto(error)) throw error;
		photoError = error;
	}
	await discardDraft(propertyId);
	return { asset, photoError };
}
