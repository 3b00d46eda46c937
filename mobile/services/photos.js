import { photoPart } from "./photoFiles";
import { request } from "./request";

const UPLOAD_TIMEOUT_MS = 60_000;

const REFUSALS = [
	"empty_file",
	"not_an_image",
	"image_damaged",
	"image_too_large",
	"too_large",
	"photo_limit",
	"photo_missing",
];

/** Whether the fault is in the photo itself, so that sending it again cannot help. */
export const isRefusedPhoto = (error) => REFUSALS.includes(error.code);

/** A multipart body for a kept photo. The server reads the fields first, so the file goes last. */
export async function photoForm(photo, fields = {}) {
	const form = new FormData();
	for (const [name, value] of Object.entries(fields)) form.append(name, value);
	form.append("photo", await photoPart(photo));
	return form;
}

/** Attaches a kept photo to a record, such as `{ asset_id }`. Sending it twice attaches it once. */
export const uploadPhoto = async (photo, record) =>
	request("POST", "/photos", { body: await photoForm(photo, record), key: photo.id, timeout: UPLOAD_TIMEOUT_MS });
