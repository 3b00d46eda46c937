import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The browser for tests: CHROMIUM_PATH, one on the PATH, or Playwright's own. Undefined if there is none. */
export function findBrowser() {
	const onPath = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
	const playwrights = createRequire(import.meta.url)("playwright-core").chromium.executablePath();
	return process.env.CHROMIUM_PATH ?? [...onPath, playwrights].find((path) => existsSync(path));
}
