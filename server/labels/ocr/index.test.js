import bwip from "bwip-js";
import sharp from "sharp";
import { expect, test } from "vitest";
import { drawBoilerPlate } from "../../../bench/plates/index.js";
import { loadOcr } from "./index.js";

delete process.env.ORT_DISABLE_TELEMETRY;
const ocr = await loadOcr();
const { photo, truth } = await drawBoilerPlate();
const turned = (image, degrees) => sharp(image).rotate(degrees, { background: "white" }).toBuffer();
const lineWith = (page, text) => page.lines.find((line) => line.text.includes(text));

test("turns off onnxruntime's telemetry", () => {
	expect(process.env.ORT_DISABLE_TELEMETRY).toBe("1");
});

test("gives a turned plate's lines in a level frame, with their spaces and characters' places", async () => {
	const page = await ocr.read(await turned(photo, 200));
	const [title, model, serial] = ["HOT WATER BOILER", truth.model, truth.serial].map((text) => lineWith(page, text));
	expect(title.y).toBeLessThan(model.y);
	expect(model.y).toBeLessThan(serial.y);

	const places = serial.chars.map(({ x }) => x);
	expect(places).toHaveLength(serial.text.length);
	expect(places).toEqual(places.toSorted((a, b) => a - b));
	expect(places[0]).toBeGreaterThan(serial.x);
	expect(places.at(-1)).toBeLessThan(serial.x + serial.width);
});

test("rereads and crops a box of that frame", async () => {
	const page = await ocr.read(await turned(photo, 110));
	const line = lineWith(page, truth.serial);
	const holdsSerial = { text: expect.stringContaining(truth.serial) };
	expect(await page.reread(line)).toMatchObject([holdsSerial, holdsSerial]);

	const jpeg = Buffer.from((await page.crop(line)).replace("data:image/jpeg;base64,", ""), "base64");
	const framed = await sharp(jpeg)
		.extend({ top: 300, bottom: 300, left: 200, right: 200, extendWith: "copy" })
		.toBuffer();
	expect((await ocr.read(framed)).lines).toContainEqual(expect.objectContaining(holdsSerial));
});

test("decodes a barcode on a turned label", async () => {
	const bars = await bwip.toBuffer({
		bcid: "code128",
		text: "ZX-20419",
		scale: 3,
		padding: 12,
		backgroundcolor: "FFFFFF",
	});
	const label = await sharp(photo)
		.composite([{ input: bars, gravity: "south" }])
		.toBuffer();
	expect((await ocr.read(await turned(label, 35))).barcodes).toMatchObject([{ text: "ZX-20419", format: "Code128" }]);
});

test("runs no more of the models once its signal is aborted", async () => {
	const cancel = new AbortController();
	const page = await ocr.read(photo, { signal: cancel.signal });
	const underWay = ocr.read(photo, { signal: cancel.signal });
	cancel.abort();
	await expect(underWay).rejects.toBe(cancel.signal.reason);
	await expect(page.reread(page.lines[0])).rejects.toBe(cancel.signal.reason);
});
