import { newId } from "@/utils/newId";
import { del, delMany, get, keys, set } from "idb-keyval";
import { currentSession, ownerOf } from "@/stores/session";
import { PALETTES } from "@/constants/tokens";
import { fitPhoto, JPEG_QUALITY } from "@/utils/photoSize";
import { ApiError } from "./http";

const keyOf = ({ id, owner }) => `${owner}/${id}`;

async function shrink(image) {
	const bitmap = await createImageBitmap(image);
	const { width, height } = fitPhoto(bitmap);
	const canvas = new OffscreenCanvas(width, height);
	const context = canvas.getContext("2d");
	// JPEG has no transparency, and what was transparent would otherwise turn black.
	context.fillStyle = PALETTES.light.card;
	context.fillRect(0, 0, width, height);
	context.imageSmoothingQuality = "high";
	context.drawImage(bitmap, 0, 0, width, height);
	bitmap.close();
	return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
}

/**
 * Keeps a file or a camera frame in IndexedDB. A file that this browser cannot decode, such as HEIC,
 * is kept whole for the server to judge.
 */
export async function keepPhoto(image) {
	const owner = ownerOf(currentSession());
	const shrunk = await shrink(image).catch(() => null);
	const photo = { id: newId(), owner, undecoded: !shrunk };
	// Bytes, because Safari's private windows refuse to store a Blob.
	await set(keyOf(photo), await (shrunk ?? image).arrayBuffer());
	return photo;
}

export const dropPhoto = (photo) => del(keyOf(photo));

export const dropPhotosOf = async (owner) => delMany((await keys()).filter((key) => key.startsWith(`${owner}/`)));

export async function photoPart(photo) {
	const bytes = await get(keyOf(photo));
	if (!bytes) throw new ApiError("photo_missing");
	return new File([bytes], "photo", { type: photo.undecoded ? "application/octet-stream" : "image/jpeg" });
}
