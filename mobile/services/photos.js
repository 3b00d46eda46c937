import { photoPart } from "./photoFiles";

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
