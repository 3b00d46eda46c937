import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import { drawBoilerPlate } from "../../bench/plates/index.js";
import { plainImage } from "../testing/images.js";
import { createLabelReader } from "./index.js";

const reader = createLabelReader();
afterAll(() => reader.close());

const { photo, truth } = await drawBoilerPlate();
const FIELDS = { manufacturer: truth.manufacturer, model: truth.model, serial: truth.serial };
const plate = () => sharp(photo);
const read = async (image) => reader.read(await image.toBuffer());

describe("reads the plate", () => {
	// How the pixels are stored for each tag. sharp mirrors before it turns.
	test.each([
		[1, false, 0],
		[2, true, 0],
		[3, false, 180],
		[4, true, 180],
		[5, true, 270],
		[6, false, 270],
		[7, true, 90],
		[8, false, 90],
	])("with EXIF orientation %i", async (orientation, mirrored, degrees) => {
		const stored = await plate().flop(mirrored).rotate(degrees).toBuffer();
		expect(await read(sharp(stored).withMetadata({ orientation }))).toMatchObject(FIELDS);
	});

	test.each([8, 45, 90, 133, 180, 217, 270, 322])("turned by %i degrees", async (degrees) => {
		expect(await read(plate().rotate(degrees, { background: "grey" }))).toMatchObject(FIELDS);
	});

	test.each([
		["WebP", () => plate().webp()],
		["a greyscale JPEG", () => plate().toColourspace("b-w")],
		["a CMYK JPEG", () => plate().toColourspace("cmyk")],
		["a progressive JPEG", () => plate().jpeg({ progressive: true })],
		["a 16-bit PNG", () => plate().toColourspace("rgb16").png()],
		["a 48 MP JPEG", () => plate().resize(8000, 6000)],
		["light print on dark", () => plate().negate()],
		["a small part of the frame", () => plate().resize(520).extend({ left: 900, top: 700, right: 180, bottom: 110 })],
	])("as %s", async (_, convert) => {
		expect(await read(convert())).toMatchObject(FIELDS);
	});

	test.each([
		["black", 0],
		["white", 255],
	])("as a PNG of %s print on nothing", async (_, level) => {
		const ink = await plate().negate().toColourspace("b-w").png().toBuffer();
		const colour = await plate().linear(0, level).png().toBuffer();
		expect(await read(sharp(colour).joinChannel(ink).png())).toMatchObject(FIELDS);
	});

	// The fixture is the same plate at 800 px, encoded by libheif's heif-enc, since sharp can't write HEIC.
	test("as HEIC", async () => {
		expect(await reader.read(await readFile(new URL("../testing/boiler.heic", import.meta.url)))).toMatchObject(FIELDS);
	});
});

describe("refuses", () => {
	test.each([
		["an empty file", "empty_file", () => Buffer.alloc(0)],
		["a cut-off JPEG", "image_damaged", () => photo.subarray(0, photo.length / 2)],
		["a text file", "not_an_image", () => Buffer.from("MODEL FTX725N")],
		["over 100 megapixels", "image_too_large", () => plainImage(10_001, 10_000).jpeg().toBuffer()],
		["a blank wall", "unreadable_label", () => plainImage(800, 600).jpeg().toBuffer()],
		["a single pixel", "unreadable_label", () => plainImage(1, 1).png().toBuffer()],
		["a strip one pixel high", "unreadable_label", () => plainImage(2000, 1).png().toBuffer()],
	])("%s as %s", async (_, code, makeFile) => {
		await expect(reader.read(await makeFile())).rejects.toMatchObject({ name: "AppError", code });
	});
});
