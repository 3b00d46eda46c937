import { decoding, openImage } from "../../platform/images.js";
import { halve, resample } from "./resample.js";

/** Larger photos cost time to decode and read no better. */
const LONGEST_EDGE = 2048;

/** A decoded photo, from which patches are cut at any angle and resampled to any `width` and `height`. */
export class Photo {
	/** The bitmap at full size, then at half size and so on, made when first needed. */
	#levels;

	static async open(bytes) {
		const image = (await openImage(bytes)).resize(LONGEST_EDGE, LONGEST_EDGE, {
			fit: "inside",
			withoutEnlargement: true,
		});
		const { data, info } = await decoding(
			image.ensureAlpha().raw({ depth: "uchar" }).toBuffer({ resolveWithObject: true }),
		);
		return new Photo(new Int32Array(data.buffer, data.byteOffset, info.width * info.height), info.width, info.height);
	}

	constructor(pixels, width, height) {
		this.#levels = [{ pixels, width, height }];
		this.whole = { cx: width / 2, cy: height / 2, width, height, angle: 0 };
	}

	/** A patch's pixels, each an integer with red, green and blue in its low three bytes. */
	pixels(patch, width, height) {
		const shrink = Math.min(patch.width / width, patch.height / height);
		const depth = Math.max(0, Math.floor(Math.log2(shrink) + 0.25));
		return resample(this.#level(depth), 2 ** depth, patch, width, height);
	}

	/** A patch as grey levels from 0 to 255. Green stands in for brightness. */
	grey(patch, width, height) {
		const pixels = this.pixels(patch, width, height);
		const grey = new Uint8Array(pixels.length);
		for (let i = 0; i < grey.length; i++) grey[i] = pixels[i] >> 8;
		return grey;
	}

	#level(depth) {
		return (this.#levels[depth] ??= halve(this.#level(depth - 1)));
	}
}
