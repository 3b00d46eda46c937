import en from "../../mobile/locales/en/index.js";
import es from "../../mobile/locales/es/index.js";
import fr from "../../mobile/locales/fr/index.js";
import { PASSWORD } from "../../server/testing/client.js";

const translator = (language) => (key) =>
	({ en, es, fr })[language].map((area) => key.split(".").reduce((part, name) => part?.[name], area)).find(Boolean);

/** Matches a name that is this text, or has it as one of its parts: "Room: 101", "Marta, Assign housekeeper". */
const withPart = (text) => new RegExp(`(^|, )${text}($|[,:])`);

/** Opens the app with these preferences, for the tour. `look(name)` waits for the screen, and calls `visit(name, page)`. */
export async function openTourist({ server, browser }, { viewport, ...preferences }, visit) {
	const localStorage = [{ name: "preferences", value: JSON.stringify({ state: preferences, version: 0 }) }];
	const app = await browser.open({
		viewport,
		storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
	});
	const { page } = app;
	const t = translator(preferences.language);
	await app.button(t("auth.signIn")).waitFor();

	/** Moves within the loaded app, as the browser's own buttons do. Loading the page for each stop is far slower. */
	function moveTo(path) {
		return page.evaluate((address) => {
			if (globalThis.location.pathname.replace(/^\/app/, "") === address) return;
			globalThis.history.pushState(null, "", address);
			globalThis.dispatchEvent(new Event("popstate"));
		}, path);
	}

	async function look(name) {
		await page.evaluate(() => new Promise((drawn) => globalThis.requestAnimationFrame(() => setTimeout(drawn, 50))));
		await page.getByRole("progressbar").filter({ visible: true }).first().waitFor({ state: "hidden" });
		await page.mouse.move(0, 0);
		await visit(name, page);
	}

	const wayOut = new RegExp(`^(${t("common.cancel")}|${t("common.close")})$`);

	/** Taps the first of these buttons, looks at its dialog, goes on with the others there, and closes it. */
	async function lookAtDialogs(name, [key, ...others], depth = 0) {
		const dialog = page.locator("[aria-modal]").nth(depth);
		await app
			.button(withPart(t(key)))
			.first()
			.click();
		await dialog.waitFor();
		await look(`${name} ${key}`);
		if (others.length > 0) await lookAtDialogs(name, others, depth + 1);
		await dialog.getByRole("button", { name: wayOut }).click();
		await dialog.waitFor({ state: "detached" });
	}

	async function stopAt(stop) {
		const [path, ...buttons] = [stop].flat();
		await moveTo(path);
		await (buttons.length > 0 ? lookAtDialogs(path, buttons) : look(path));
	}

	async function signIn({ email }, property) {
		await app.fill({ [t("auth.email")]: email, [t("auth.password")]: PASSWORD });
		await app.tap(t("auth.signIn"));
		await page.getByRole("button", { name: property.name }).click();
		await page.getByRole("tablist").first().waitFor();
	}

	return { ...app, t, moveTo, look, lookAtDialogs, stopAt, signIn };
}
