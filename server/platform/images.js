import { once } from "node:events";
import { Worker } from "node:worker_threads";
import sharp from "sharp";
import { LIMITS } from "../../rules/limits.js";
import { AppError } from "./errors.js";

// Photos are each seen once, so libvips' cache would only hold memory.
sharp.cache(false);

const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "heif"];
/** A level of green, which stands in for brightness. */
const PALE = 200;

/** A progressive or interlaced file is decoded whole, at several bytes a pixel, so photos above this size take turns. */
const LARGE_PIXELS = 16_000_000;

/** Awaits a sharp pipeline, and reports a failure as the file's fault. */
export async function decoding(pipeline) {
	try {
		return await pipeline;
	} catch (error) {
		throw new AppError(/unsupported image format/.test(error.message) ? "not_an_image" : "image_damaged");
	}
}

/** Gives a function that runs the work it is given one piece at a time, in order. */
function oneAtATime() {
	let last = Promise.resolve();
	return (work) => {
		const result = last.then(work);
		last = result.then(
			() => {},
			() => {},
		);
		return result;
	};
}

const inHeicTurn = oneAtATime();
const inLargePhotoTurn = oneAtATime();

/** Reads only a photo's header, and refuses a file that is no photo or has too many pixels. */
async function inspect(bytes) {
	if (bytes.length === 0) throw new AppError("empty_file");
	const { format, compression, width, height, hasAlpha } = await decoding(
		sharp(bytes, { limitInputPixels: false }).metadata(),
	);
	if (!ACCEPTED_FORMATS.includes(format)) throw new AppError("not_an_image");
	if (width * height > LIMITS.imagePixels) throw new AppError("image_too_large");
	return { isHeic: compression === "hevc", isLarge: width * height > LARGE_PIXELS, hasAlpha };
}

/** sharp has no HEVC decoder. heic-decode blocks its thread and holds the whole bitmap, so photos take turns in a worker. */
async function openHeic(bytes) {
	const decode = () => once(new Worker(new URL("./heic-worker.js", import.meta.url), { workerData: bytes }), "message");
	const [{ width, height, data }] = await decoding(inHeicTurn(decode));
	return sharp(data, { raw: { width, height, channels: 4 } });
}

/** White, unless what shows of a transparent image is itself so pale that it would vanish on white. */
async function backdropFor(image) {
	const pixels = await decoding(
		image.clone().resize(64, 64, { fit: "fill" }).toColourspace("srgb").raw({ depth: "uchar" }).toBuffer(),
	);
	let paleness = 0;
	for (let at = 0; at < pixels.length; at += 4) paleness += (pixels[at + 1] - PALE) * pixels[at + 3];
	return paleness > 0 ? "black" : "white";
}

async function openInspected(bytes, { isHeic, hasAlpha }) {
	// Phone cameras write JPEGs with harmless oddities that sharp's default level of strictness refuses.
	const image = isHeic ? await openHeic(bytes) : sharp(bytes, { failOn: "error", autoOrient: true });
	return image.flatten({ background: hasAlpha ? await backdropFor(image) : "white" }).toColourspace("srgb");
}

/** A photo as a sharp pipeline: upright, in sRGB, and on a plain backdrop where it was transparent. */
export const openImage = async (bytes) => openInspected(bytes, await inspect(bytes));

/** A JPEG no larger than `edge` on either side. It keeps no metadata, so no location. */
export async function shrinkToJpeg(bytes, edge) {
	const header = await inspect(bytes);
	async function shrink() {
		const image = await openInspected(bytes, header);
		return decoding(
			image.resize(edge, edge, { fit: "inside", withoutEnlargement: true }).jpeg({ quality: 85 }).toBuffer(),
		);
	}
	return header.isLarge ? inLargePhotoTurn(shrink) : shrink();
}
