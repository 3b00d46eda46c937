import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { pointIn } from "./geometry.js";

const FORMATS = ["Code128", "Code39", "Code93", "ITF", "EAN13", "UPCA", "QRCode", "DataMatrix", "PDF417"];
const MOST_PIXELS = 1_500_000;

/** Left alone, zxing-wasm would fetch its binary from a CDN. */
export async function loadBarcodeReader() {
	const wasmBinary = await readFile(createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"));
	await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
}

/** The barcodes in a patch, with their corners in the photo. Bars are only found when the patch is about level with them. */
export async function findBarcodes(photo, view) {
	const scale = Math.min(2, Math.sqrt(MOST_PIXELS / (view.width * view.height)));
	const [width, height] = [view.width, view.height].map((side) => Math.ceil(side * scale));
	// A PGM file is the only way to hand zxing one byte for each pixel.
	const pgm = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), photo.grey(view, width, height)]);
	const found = await readBarcodes(pgm, { formats: FORMATS, tryInvert: false, textMode: "Plain" });
	return found.map(({ text, format, position }) => ({
		text,
		format,
		corners: Object.values(position).map(({ x, y }) =>
			pointIn(view, x / scale - view.width / 2, y / scale - view.height / 2),
		),
	}));
}
