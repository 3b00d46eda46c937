import { findBarcodes, loadBarcodeReader } from "./barcodes.js";
import { align, turn } from "./geometry.js";
import { locateText } from "./locate.js";
import { loadModels } from "./models.js";
import { Page } from "./page.js";
import { Photo } from "./photo.js";
import { measureQuality } from "./quality.js";
import { recognise } from "./recognise.js";

export async function loadOcr({ modelDir, threads = 2 } = {}) {
	const [models] = await Promise.all([loadModels({ modelDir, threads }), loadBarcodeReader()]);
	return { read: (bytes) => readPage(models, bytes) };
}

async function readPage(models, bytes) {
	const photo = await Photo.open(bytes);
	const { view, patches } = await locateText(models, photo);
	const readings = [];
	for (const found of patches) {
		const level = align(found, view.angle);
		const ways = level.height > 1.8 * level.width ? [turn(level, 1), turn(level, -1)] : [level];
		let best;
		for (const patch of ways) {
			const reading = { patch, ...(await recognise(models, photo, patch)) };
			if (!best || reading.confidence > best.confidence) best = reading;
		}
		if (best.confidence > 0.4) readings.push(best);
	}
	const barcodes = await findBarcodes(photo, view);
	return new Page({ models, photo, angle: view.angle, readings, barcodes, quality: measureQuality(photo, view, patches) });
}
