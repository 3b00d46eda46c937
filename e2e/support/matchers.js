import { expect } from "vitest";

const PATIENCE = { timeout: 30_000 };

// Screens that are not in view stay in the page, so only visible matches count.
const waitFor = (locator, state) =>
	locator
		.filter({ visible: true })
		.first()
		.waitFor({ state, ...PATIENCE })
		.then(
			() => true,
			() => false,
		);

async function becomes(locator, state) {
	const pass = await waitFor(locator, state);
	const shown = pass || (await locator.page().locator("body").innerText());
	return { pass, message: () => `${locator} did not become ${state}. The page shows:\n${shown}` };
}

/** Matchers that wait for a Playwright locator. Each must be awaited, and none works with `.not`. */
expect.extend({
	toBeVisible: (locator) => becomes(locator, "visible"),
	toBeHidden: (locator) => becomes(locator, "hidden"),
	async toHaveValue(locator, value) {
		await expect.poll(() => locator.inputValue(), PATIENCE).toBe(value);
		return { pass: true, message: () => `${locator} has the value ${value}` };
	},
});
