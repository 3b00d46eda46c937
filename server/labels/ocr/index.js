import { findBarcodes, loadBarcodeReader } from "./barcodes.js";
import { readLines } from "./lines.js";
import { locateText } from "./locate.js";
import { loadModels } from "./models.js";
import { Page } from "./page.js";
import { Photo } from "./photo.js";
import { measureQuality } from "./quality.js";
import { THREADS } from "./threads.js";

/** Loads the models. `read` gives a photo's Page; once its `signal` is aborted, it and that page's rereads reject. */
export async function loadOcr({ modelDir, threads = THREADS } = {}) {
	const [modelsFor] = await Promise.all([loadModels({ modelDir, threads }), loadBarcodeReader()]);
	return { read: (bytes, { signal } = {}) => readPage(modelsFor(signal), bytes) };
}

async function readPage(models, bytes) {
	const photo = await Photo.open(bytes);
	const { view, lines } = await locateText(models, photo);
	const [readings, barcodes] = await Promise.all([
		readLines(models, photo, lines, view.angle),
		findBarcodes(photo, view),
	]);
	return new Page({
		models,
		photo,
		angle: view.angle,
		readings,
		barcodes,
		measureQuality: () => measureQuality(photo, view, lines),
	});
}
