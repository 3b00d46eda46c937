import axe from "axe-core";
import { beforeAll, expect, test } from "vitest";
import { useMockedServer } from "../server/testing/hms/use-mock.js";
import { DESKTOP, useBrowser } from "./support/browser.js";
import { boiler } from "./support/scan.js";
import { prepareTour, takeTour } from "./support/tour.js";

const SMALL_PHONE = { width: 360, height: 740 };
const PATIENCE = { timeout: 600_000 };

const { server, mock } = await useMockedServer();
const browser = useBrowser(server, { camera: boiler.photo });
let hotel;
beforeAll(async () => void (hotel = await prepareTour(server)));

const AXE_OPTIONS = { resultTypes: ["violations"] };

async function seriousViolations(page) {
	if (!(await page.evaluate(() => "axe" in globalThis))) await page.evaluate(axe.source);
	const { violations } = await page.evaluate((options) => globalThis.axe.run(options), AXE_OPTIONS);
	return violations
		.filter(({ impact }) => ["serious", "critical"].includes(impact))
		.map(({ id, nodes: [first] }) => `${id}: ${first.html} ${first.failureSummary}`);
}

/** Runs in the page. Text past the edge is a fault unless it is in a strip made to scroll, as the floor filter is. */
function pageFaults() {
	const { document, innerWidth, getComputedStyle } = globalThis;
	const inStrip = (node) => node && (getComputedStyle(node).overflowX === "auto" || inStrip(node.parentElement));
	const pastTheEdge = [...document.querySelectorAll("[dir=auto]")]
		.filter((text) => text.getBoundingClientRect().right > innerWidth + 1 && !inStrip(text))
		.map((text) => `past the edge: ${text.textContent}`);
	const untranslated = document.body.innerText.match(/\[missing .*?\]|%\{\w+\}/g) ?? [];
	const sideways = document.documentElement.scrollWidth > innerWidth ? ["scrolls sideways"] : [];
	const lostFocus = document.activeElement.closest("[aria-hidden=true]") ? ["the focus is on something hidden"] : [];
	return [...pastTheEdge, ...untranslated, ...sideways, ...lostFocus];
}

test.for([
	{ size: "phone", viewport: SMALL_PHONE, language: "fr", mode: "light", textSize: "largest" },
	{ size: "phone", viewport: SMALL_PHONE, language: "es", mode: "dark", textSize: "largest" },
	{ size: "desktop", viewport: DESKTOP, language: "en", mode: "light", textSize: "normal" },
	{ size: "desktop", viewport: DESKTOP, language: "fr", mode: "dark", textSize: "largest" },
])("every screen is accessible, translated and fits: $size, $language, $mode, $textSize", PATIENCE, async (look) => {
	const faults = [];
	await takeTour({ server, browser, mock, hotel }, look, async (name, page) => {
		const found = [...(await page.evaluate(pageFaults)), ...(await seriousViolations(page))];
		faults.push(...found.map((fault) => `${name}: ${fault}`));
	});
	expect(faults).toEqual([]);
});
