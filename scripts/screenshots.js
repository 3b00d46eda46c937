/** `npm run screenshots`: the README's pictures, taken from the real app, the sample hotel and the real label reader. */
import { mkdir } from "node:fs/promises";
import { chromium } from "playwright-core";
import sharp from "sharp";
import { drawBoilerPlate } from "../bench/plates/index.js";
import { appPage } from "../e2e/support/app-page.js";
import { PASSWORD } from "../server/demo/hotel.js";
import { addSampleHotel } from "../server/demo/sample.js";
import { startServer } from "../server/index.js";
import { readConfig } from "../server/platform/config.js";
import { findBrowser } from "./find-browser.js";

const FOLDER = "docs/images";
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };
const GAP = 20;
const CORNER = 24;
const SETTLE_MS = 1000;

const server = await startServer(readConfig({ PORT: "0", DATA_DIR: "memory", LOG_LEVEL: "warn" }));
const browser = await chromium.launch({ executablePath: findBrowser() });

async function openAs(role, viewport) {
	const page = await browser.newPage({ viewport, locale: "en-GB" });
	const app = appPage(page);
	await page.goto(server.url);
	await app.fill({ "E-mail address": `${role}@example.com`, Password: PASSWORD });
	await app.tap("Sign in");
	await page.getByRole("button", { name: "Harbour Inn" }).click();
	return app;
}

/** A picture of the screen once `text` shows and its photos have faded in. */
async function shoot(app, text) {
	await app.text(text).first().waitFor();
	await app.page.mouse.move(0, 0);
	await app.page.waitForTimeout(SETTLE_MS);
	return app.page.screenshot();
}

async function phoneScreens() {
	const manager = await openAs("manager", PHONE);
	const board = await shoot(manager, "101");
	await manager.goTo("Orders");
	const orders = await shoot(manager, "Shower drains slowly");
	await manager.goTo("Scan");
	await manager.choosePhoto("Choose from library", (await drawBoilerPlate()).photo);
	const scan = await shoot(manager, "Label read");

	const inspector = await openAs("inspector", PHONE);
	await inspector.goTo("Settings");
	for (const name of ["Light", "Français"]) await inspector.page.getByRole("radio", { name }).click();
	await inspector.tab("Inspection").click();
	return [board, scan, orders, await shoot(inspector, "Valider")];
}

async function sideBySide(screens) {
	const { width, height } = PHONE;
	const mask = Buffer.from(
		`<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER}"/></svg>`,
	);
	const place = async (screen, index) => ({
		input: await sharp(screen)
			.composite([{ input: mask, blend: "dest-in" }])
			.toBuffer(),
		left: index * (width + GAP),
		top: 0,
	});
	const canvas = { width: screens.length * (width + GAP) - GAP, height, channels: 4, background: "transparent" };
	return sharp({ create: canvas }).composite(await Promise.all(screens.map(place)));
}

async function save(picture, name) {
	const { size } = await picture.png({ palette: true, dither: 0.5 }).toFile(`${FOLDER}/${name}`);
	console.log(`${FOLDER}/${name}: ${Math.round(size / 1000)} kB`);
}

try {
	await addSampleHotel(server.db);
	await mkdir(FOLDER, { recursive: true });
	await save(sharp(await shoot(await openAs("manager", DESKTOP), "101")), "desktop.png");
	await save(await sideBySide(await phoneScreens()), "phone.png");
} finally {
	await browser.close();
	await server.close();
}
