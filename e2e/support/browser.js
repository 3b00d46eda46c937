import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium } from "playwright-core";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { findBrowser } from "../../scripts/find-browser.js";
import { appPage } from "./app-page.js";
import "./matchers.js";

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

const QUIET = ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-quic"];

/** Chromium's flags for a camera that shows this JPEG, or for a user who refuses every permission. */
async function cameraFlags(camera, folder) {
	if (!camera) return ["--use-fake-device-for-media-stream", "--deny-permission-prompts"];
	const film = join(folder, "camera.mjpeg");
	await writeFile(film, camera);
	return [
		"--use-fake-device-for-media-stream",
		"--use-fake-ui-for-media-stream",
		`--use-file-for-fake-video-capture=${film}`,
	];
}

/**
 * Fails the test on any console error, and on any request that leaves the machine. Chromium itself logs an error for
 * each refused or failed call, so a test that causes one passes its pattern to the function that this returns.
 */
function watchForFaults(context) {
	const faults = [];
	const expected = [];
	context.on(
		"console",
		(message) => message.type() === "error" && faults.push(`${message.text()} ${message.location().url}`),
	);
	context.on("weberror", (error) => faults.push(error.error().stack));
	const checkAddress = (call) => {
		const { protocol, hostname } = new URL(call.url());
		if (/^(http|ws)/.test(protocol) && hostname !== "127.0.0.1") faults.push(`Left the machine: ${call.url()}`);
	};
	context.on("request", checkAddress).on("page", (page) => page.on("websocket", checkAddress));

	onTestFinished(async () => {
		const unexpected = faults.filter((fault) => !expected.some((pattern) => pattern.test(fault)));
		await context.close();
		expect(unexpected).toEqual([]);
	});
	return (pattern) => expected.push(pattern);
}

/** Runs Chromium for the tests of one file. `camera` is the JPEG that its camera shows; with none, access is denied. */
export function useBrowser(server, { camera } = {}) {
	let browser, folder;
	beforeAll(async () => {
		folder = await mkdtemp(join(tmpdir(), "hotel-ops-browser-"));
		browser = await chromium.launch({
			executablePath: findBrowser(),
			args: [...QUIET, ...(await cameraFlags(camera, folder))],
		});
	});
	afterAll(async () => {
		await browser?.close();
		await rm(folder, { recursive: true });
	});

	/** The app on a device of its own, at the sign-in screen. `options` are those of a Playwright context. */
	async function open(options) {
		const context = await browser.newContext({ viewport: PHONE, locale: "en-GB", ...options });
		const allowError = watchForFaults(context);
		const app = appPage(await context.newPage(), allowError);
		await app.page.goto(server.url);
		return app;
	}

	/** The app with this user signed in and this property open. */
	async function openAs(user, property, options) {
		const app = await open(options);
		await app.signIn(user, property);
		return app;
	}

	return { open, openAs };
}
