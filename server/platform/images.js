import { once } from "node:events";
import { Worker } from "node:worker_threads";
import sharp from "sharp";
import { LIMITS } from "../../rules/limits.js";
import { AppError } from "./errors.js";

// Photos are each seen once, so libvips' cache would only hold memory.
sharp.cache(false);

const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "heif"];

/** Awaits a sharp pipeline, and reports a failure as the file's fault. */
export async function decoding(pipeline) {
	try {
		return await pipeline;
	} catch (error) {
		throw new AppError(/unsupported image format/.test(error.message) ? "not_an_image" : "image_damaged");
	}
}

/** A photo as a sharp pipeline: upright, in sRGB, and on white where it was transparent. */
export async function openImage(bytes) {
	if (bytes.length === 0) throw new AppError("empty_file");
	const { format, compression, width, height } = await decoding(sharp(bytes, { limitInputPixels: false }).metadata());
	if (!ACCEPTED_FORMATS.includes(format)) throw new AppError("not_an_image");
	if (width * height > LIMITS.imagePixels) throw new AppError("image_too_large");

	// Phone cameras write JPEGs with harmless oddities that sharp's default level of strictness refuses.
	const image = compression === "hevc" ? await openHeic(bytes) : sharp(bytes, { failOn: "error", autoOrient: true });
	return image.flatten({ background: "white" }).toColourspace("srgb");
}

let heicQueue = Promise.resolve();

/** sharp has no HEVC decoder. heic-decode blocks its thread and holds the whole bitmap, so photos take turns in a worker. */
async function openHeic(bytes) {
	const decoded = heicQueue.then(() =>
		once(new Worker(new URL("./heic-worker.js", import.meta.url), { workerData: bytes }), "message"),
	);
	heicQueue = decoded.then(
		() => {},
		() => {},
	);
	const [{ width, height, data }] = await decoding(decoded);
	return sharp(data, { raw: { width, height, channels: 4 } });
}

/** A JPEG no larger than `edge` on either side. It keeps no metadata, so no location. */
export async function shrinkToJpeg(bytes, edge) {
	const image = await openImage(bytes);
	return decoding(
		image.resize(edge, edge, { fit: "inside", withoutEnlargement: true }).jpeg({ quality: 85 }).toBuffer(),
	);
}
