import sharp from "sharp";
import { beforeAll, expect, test } from "vitest";
import { LIMITS } from "../../../rules/limits.js";
import { photoForm } from "../../testing/client.js";
import { plainImage, smallJpeg } from "../../testing/images.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
let admin, property;
beforeAll(async () => ({ admin, property } = await server.openHotel()));

const newAsset = () => admin.post("/assets", { property_id: property.id, name: "Boiler" });
const upload = (asset, bytes, headers) =>
	admin.call("POST", "/photos", photoForm(bytes, { asset_id: asset.id }), headers);

test("a photo is stored upright, at 1600 px, with no location", async () => {
	const sideways = await plainImage(4000, 2000)
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
		.jpeg()
		.toBuffer();
	const { body } = await upload(await newAsset(), sideways);
	const { width, height, exif } = await sharp(await admin.get(`/photos/${body.id}`)).metadata();
	expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });
	expect((await sharp(await admin.get(`/photos/${body.id}?size=thumb`)).metadata()).height).toBe(320);
});

test("a repeated upload makes one photo", async () => {
	const asset = await newAsset();
	const key = { "idempotency-key": "photo-1" };
	const [first] = await Promise.all([upload(asset, smallJpeg, key), upload(asset, smallJpeg, key)]);
	expect((await admin.get(`/assets/${asset.id}`)).photo_ids).toEqual([first.body.id]);
});

test("a preview gives any accepted format back as a JPEG of its own size", async () => {
	const preview = await admin.post("/photos/preview", photoForm(await plainImage(90, 60).webp().toBuffer()));
	expect(await sharp(preview).metadata()).toMatchObject({ format: "jpeg", width: 90 });
});

test.each([
	["an empty file", () => Buffer.alloc(0), 400, "empty_file"],
	["text", () => Buffer.from("not a photo"), 415, "not_an_image"],
	[
		"a drawing",
		() => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
		415,
		"not_an_image",
	],
	[
		"a cut-off JPEG",
		async () => (await plainImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
		400,
		"image_damaged",
	],
	["over 100 megapixels", () => plainImage(10_100, 10_000).jpeg().toBuffer(), 413, "image_too_large"],
	["over 20 MB", () => Buffer.alloc(LIMITS.uploadBytes + 1), 413, "too_large"],
])("%s is refused, and adds no photo", async (_name, makeFile, status, code) => {
	const asset = await newAsset();
	expect(await upload(asset, await makeFile())).toMatchObject({ status, body: { code } });
	expect((await admin.get(`/assets/${asset.id}`)).photo_ids).toEqual([]);
});

test("a call with no file says how to send one", async () => {
	expect((await admin.call("POST", "/photos", {})).body.code).toBe("photo_required");
	expect((await admin.call("POST", "/photos", new FormData())).status).toBe(400);
});
