import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { writeDurably } from "./files.js";

/** Keeps photos as files under the data folder. Keys are made by the server, never by a caller. */
export function openPhotoStore(dataFolder) {
	const pathOf = (key) => join(dataFolder, "photos", key);
	return {
		put: (key, bytes) => writeDurably(pathOf(key), bytes),
		get: (key) => readFile(pathOf(key)),
	};
}
