import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "vitest";
import { plainImage } from "../server/testing/images.js";
import { useServer } from "../server/testing/server.js";
import { DESKTOP, useBrowser } from "./support/browser.js";
import { boiler, openScanTab } from "./support/scan.js";

const server = useServer({ LABEL_READER: "" });
const browser = useBrowser(server, { camera: boiler.photo });
const { manufacturer, model, serial } = boiler.truth;

test("check 7, scan success: a boiler's label fills the form, and saving adds the asset to the list", async () => {
	const app = await openScanTab(server, browser);
	const release = await app.holdCalls("/assets/scan");
	await app.tap("Take photo");
	await expect(app.text("Reading label…")).toBeVisible();
	release();

	await expect(app.field("Manufacturer")).toHaveValue(manufacturer);
	await expect(app.field("Model")).toHaveValue(model);
	await expect(app.field("Serial number")).toHaveValue(serial);
	await expect(app.field("Name")).toHaveValue("Lochinvar boiler");
	await app.fill({ Location: "Plant room" });
	await app.tap("Save");

	await app.page.getByRole("button", { name: "Lochinvar boiler" }).click();
	await expect(app.text(serial)).toBeVisible();
	await expect(app.button("Enlarge photo")).toBeVisible();
	expect(await app.savedAssets()).toMatchObject([
		{
			manufacturer,
			model,
			serial,
			location: "Plant room",
			specs: { btu: boiler.truth.specs.btu },
			photo_ids: [expect.any(String)],
		},
	]);
});

test("Save and scan next returns to the camera, and the same serial then warns and links to its asset", async () => {
	const app = await openScanTab(server, browser, { viewport: DESKTOP });
	await app.tap("Take photo");
	await app.fill({ Name: "Boiler 1" });
	await app.tap("Save and scan next");

	await app.tap("Take photo");
	await expect(app.text("This serial number is already in this property")).toBeVisible();
	await app.tap("Open that asset");
	await expect(app.page.getByRole("heading", { name: "Boiler 1" })).toBeVisible();
});

test("the photo zooms", async () => {
	const app = await openScanTab(server, browser);
	await app.tap("Take photo");
	await expect(app.field("Model")).toHaveValue(model);
	await app.tap("Enlarge photo");
	const widest = () =>
		app.page
			.locator("img")
			.evaluateAll((images) => Math.max(...images.map((image) => image.getBoundingClientRect().width)));
	await expect(app.button("Zoom in")).toBeVisible();
	const before = await widest();
	await app.tap("Zoom in");
	await expect.poll(widest).toBeGreaterThan(before * 1.2);
});

test("a photo with no label opens the empty form with a hint, and a retake keeps what was typed", async () => {
	const app = await openScanTab(server, browser);
	app.allowError(/422.*assets\/scan/);
	await app.choosePhoto("Choose from library", await plainImage(800, 600).jpeg().toBuffer());
	await expect(app.text("Couldn't read label")).toBeVisible();
	await expect(app.text(/retake it/i)).toBeVisible();
	await expect(app.labelPhoto).toBeVisible();

	await app.fill({ Name: "Boiler by the door" });
	await app.tap("Retake");
	await app.tap("Take photo");
	await expect(app.field("Serial number")).toHaveValue(serial);
	await expect(app.field("Name")).toHaveValue("Boiler by the door");
});

test.each([
	[
		"sideways with an EXIF orientation",
		() => sharp(boiler.photo).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
	],
	["in WebP", () => sharp(boiler.photo).webp().toBuffer()],
	["in CMYK", () => sharp(boiler.photo).toColourspace("cmyk").jpeg().toBuffer()],
	["of 48 megapixels", () => sharp(boiler.photo).resize(8000, 6000).jpeg().toBuffer()],
	["in HEIC", () => readFile(new URL("../server/testing/boiler.heic", import.meta.url))],
])("a library photo %s is read, shown and saved", async (_name, makePhoto) => {
	const app = await openScanTab(server, browser);
	await app.choosePhoto("Choose from library", await makePhoto());
	await expect(app.field("Model")).toHaveValue(model);
	await expect
		.poll(() => app.labelPhoto.evaluate((image) => image.naturalWidth / image.naturalHeight))
		.toBeGreaterThan(1);
	await app.tap("Save");
	await expect.poll(app.savedAssets).toMatchObject([{ model, photo_ids: [expect.any(String)] }]);
});

test("a file that is no image is named as the cause", async () => {
	const app = await openScanTab(server, browser);
	app.allowError(/415/);
	await app.choosePhoto("Choose from library", Buffer.from("a note"), "note.jpg");
	await expect(app.text("Couldn't read label")).toBeVisible();
	await expect(app.text(/not a JPEG/)).toBeVisible();
});
