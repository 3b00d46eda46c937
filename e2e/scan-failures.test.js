import { describe, expect, test } from "vitest";
import { smallJpeg } from "../server/testing/images.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";
import { boiler, openScanTab } from "./support/scan.js";

async function expectEmptyFormWithPhoto(app) {
	await expect(app.text("Couldn't read label")).toBeVisible();
	await expect(app.labelPhoto).toBeVisible();
	for (const name of ["Manufacturer", "Model", "Serial number"]) await expect(app.field(name)).toHaveValue("");
}

describe("with the failing reader", () => {
	const server = useServer({ LABEL_READER: "failing", LOG_LEVEL: "silent" });
	const browser = useBrowser(server, { camera: boiler.photo });

	test("check 8, scan failure: the empty form opens with the photo attached and a note", async () => {
		const app = await openScanTab(server, browser);
		app.allowError(/500.*assets\/scan/);
		await app.tap("Take photo");
		await expectEmptyFormWithPhoto(app);

		await app.fill({ Name: "Boiler" });
		await app.tap("Save");
		await expect
			.poll(app.savedAssets)
			.toMatchObject([{ name: "Boiler", model: null, photo_ids: [expect.any(String)] }]);
	});
});

describe("with the stand-in reader, and camera access denied", () => {
	const server = useServer();
	const browser = useBrowser(server);
	const scanFromLibrary = (app) => app.choosePhoto("Choose from library", boiler.photo);

	test("Scan explains, and offers Open settings and the library", async () => {
		const app = await openScanTab(server, browser);
		await expect(app.text("Camera access is off")).toBeVisible();
		await app.tap("Open settings");
		await expect(app.text("allow the camera")).toBeVisible();
		await scanFromLibrary(app);
		await expect(app.field("Model")).toHaveValue("KBN285");
	});

	test("30 seconds of silence opens the empty form", async () => {
		const app = await openScanTab(server, browser);
		await app.page.clock.install();
		await app.holdCalls("/assets/scan");
		await Promise.all([app.page.waitForRequest("**/assets/scan"), scanFromLibrary(app)]);
		await app.page.clock.fastForward(30_000);
		await expectEmptyFormWithPhoto(app);
		await expect(app.text("no answer in 30 seconds")).toBeVisible();
	});

	test("with no connection the empty form opens, and Try again fills only what was not typed", async () => {
		const app = await openScanTab(server, browser);
		await app.setOffline(true);
		await scanFromLibrary(app);
		await expectEmptyFormWithPhoto(app);
		await expect(app.text("Offline")).toBeVisible();

		await app.fill({ Model: "TYPED-1" });
		await app.setOffline(false);
		await app.tap("Try again");
		await expect(app.field("Serial number")).toHaveValue("H1234567");
		await expect(app.field("Model")).toHaveValue("TYPED-1");
	});

	test("a late reading never overwrites what was typed", async () => {
		const app = await openScanTab(server, browser);
		const release = await app.holdCalls("/assets/scan");
		await scanFromLibrary(app);
		await app.tap("Start typing");
		await app.fill({ "Serial number": "TYPED-2" });
		release();
		await expect(app.field("Model")).toHaveValue("KBN285");
		await expect(app.field("Serial number")).toHaveValue("TYPED-2");
	});

	test("Cancel ends the call", async () => {
		const app = await openScanTab(server, browser);
		await app.holdCalls("/assets/scan");
		await Promise.all([app.page.waitForRequest("**/assets/scan"), scanFromLibrary(app)]);
		const [ended] = await Promise.all([app.page.waitForEvent("requestfailed"), app.tap("Cancel")]);
		expect(ended.url()).toContain("/assets/scan");
		await expect(app.text("Reading label…")).toBeHidden();
	});

	test("a doubtful field shows its piece of the photo, with another reading one tap away", async () => {
		const app = await openScanTab(server, browser);
		// The reply is scripted, so that this test does not depend on what the model finds hard.
		const json = {
			manufacturer: "Lochinvar",
			model: null,
			serial: "H12O4",
			specs: {},
			confidence: 0.5,
			field_confidence: { manufacturer: 0.97, model: 0, serial: 0.55 },
			doubts: { serial: { crop: `data:image/jpeg;base64,${smallJpeg.toString("base64")}`, alternatives: ["H1204"] } },
		};
		await app.page.route("**/assets/scan", (route) => route.fulfill({ json }));
		await scanFromLibrary(app);
		await expect(app.page.getByRole("img", { name: "Serial number as printed on the label" })).toBeVisible();
		expect(await app.text("Check this").count()).toBe(1);
		await expect(app.text("Not read")).toBeVisible();

		await app.tap("Use H1204");
		await expect(app.field("Serial number")).toHaveValue("H1204");
		await expect(app.text("Check this")).toBeHidden();
	});

	test("a draft and its photo survive a restart, and are hidden from the next user", async () => {
		const app = await openScanTab(server, browser);
		await scanFromLibrary(app);
		await app.fill({ Location: "Roof" });
		await app.page.reload();
		await expect(app.field("Location")).toHaveValue("Roof");
		await expect(app.labelPhoto).toBeVisible();

		async function handOverTo(user) {
			await app.goTo();
			await app.tap("Sign out");
			if (user === app.admin) await app.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
			await app.signIn(user, app.property);
			await app.tab("Scan").click();
		}
		await handOverTo(app.admin);
		await expect(app.text("Camera access is off")).toBeVisible();
		await handOverTo(app.technician);
		await expect(app.field("Location")).toHaveValue("Roof");
	});

	test("a save whose reply is lost makes one asset, with one photo", async () => {
		const app = await openScanTab(server, browser);
		await scanFromLibrary(app);
		await app.fill({ Name: "Boiler" });
		await app.loseNextReply("POST", "/assets");
		await app.tap("Save");
		await expect.poll(app.savedAssets).toMatchObject([{ name: "Boiler", photo_ids: [expect.any(String)] }]);
	});

	test("a scan saved offline is pending in the list, and is sent with its photo on reconnecting", async () => {
		const app = await openScanTab(server, browser);
		await scanFromLibrary(app);
		await app.fill({ Name: "Boiler" });
		await app.setOffline(true);
		await app.tap("Save");
		await expect(app.button("Boiler, Lochinvar · KBN285, H1234567, Pending")).toBeVisible();
		await expect(app.text("Finish your scan")).toBeHidden();

		await app.setOffline(false);
		await expect(app.text("Pending")).toBeHidden();
		await expect.poll(app.savedAssets).toMatchObject([{ name: "Boiler", photo_ids: [expect.any(String)] }]);
	});
});
