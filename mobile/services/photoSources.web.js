import { photoPart } from "./photoFiles";
import { photoForm } from "./photos";
import { request } from "./request";

const sourceOf = (blob) => ({ uri: URL.createObjectURL(blob) });

export async function keptSource(photo) {
	if (!photo.undecoded) return sourceOf(await photoPart(photo));
	return sourceOf(await request("POST", "/photos/preview", { body: await photoForm(photo), as: "blob" }));
}

// An <img> cannot send the bearer header, so the photo is fetched first.
export const storedSource = async (id, size) =>
	sourceOf(await request("GET", `/photos/${id}`, { query: { size }, as: "blob" }));

export const releaseSource = ({ uri }) => URL.revokeObjectURL(uri);
