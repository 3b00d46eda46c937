/**
 * Photos that are not on the server yet, as files in their owner's folder. A kept photo is `{ id, owner }`,
 * small enough to sit in a draft or a queue.
 */
import { newId } from "@/utils/newId";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { currentSession, ownerOf } from "@/stores/session";
import { fitPhoto, JPEG_QUALITY } from "@/utils/photoSize";
import { ApiError } from "./http";

// The documents folder moves when iOS updates the app, so its path is never stored.
const folderOf = (owner) => new Directory(Paths.document, "photos", owner);
const fileOf = ({ id, owner }) => new File(folderOf(owner), `${id}.jpg`);

/** Keeps what the camera or the library gave, as an upright JPEG of at most 1600 px. */
export async function keepPhoto({ uri }) {
	const photo = { id: newId(), owner: ownerOf(currentSession()) };
	// Measured once decoded, since pickers may report the size before EXIF rotation.
	const original = await ImageManipulator.manipulate(uri).renderAsync();
	const image = await ImageManipulator.manipulate(original).resize(fitPhoto(original)).renderAsync();
	const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
	original.release();
	image.release();

	folderOf(photo.owner).create({ intermediates: true, idempotent: true });
	new File(saved.uri).move(fileOf(photo));
	return photo;
}

export async function dropPhoto(photo) {
	const file = fileOf(photo);
	if (file.exists) file.delete();
}

export async function dropPhotosOf(owner) {
	const folder = folderOf(owner);
	if (folder.exists) folder.delete();
}

/** The photo as this platform's FormData takes it. */
export async function photoPart(photo) {
	const file = fileOf(photo);
	if (!file.exists) throw new ApiError("photo_missing");
	return { uri: file.uri, name: "photo.jpg", type: "image/jpeg" };
}
