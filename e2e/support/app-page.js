import { PASSWORD } from "../../server/testing/client.js";

/** The app as a user works it: controls are found by their role and name. */
export function appPage(page, allowError) {
	/** Lets such calls reach the server and loses their replies: `most` of them, or until the returned function is called. */
	async function loseReplies(method, path, most = Infinity) {
		allowError(/ERR_CONNECTION_RESET/);
		let left = most;
		await page.route(
			(url) => url.pathname === path,
			async (route) => {
				if (left === 0 || route.request().method() !== method) return route.fallback();
				left -= 1;
				await route.fetch();
				await route.abort("connectionreset");
			},
		);
		return () => (left = 0);
	}

	const byRole = (role) => (name) => page.getByRole(role, { name, exact: true }).filter({ visible: true });
	const app = {
		page,
		allowError,
		button: byRole("button"),
		tab: byRole("tab"),
		field: (name) => page.getByLabel(name, { exact: true }).filter({ visible: true }),
		text: (text) => page.getByText(text).filter({ visible: true }),
		tap: (name) => app.button(name).last().click(),

		/** Opens a tab, or a screen that is listed under the last tab (More or Settings). With no name, that last tab. */
		async goTo(name) {
			const lastTab = page.getByRole("tab", { name: /^(More|Settings)$/ }).filter({ visible: true });
			await lastTab.waitFor();
			const tab = name && page.getByRole("tablist").filter({ has: lastTab }).getByRole("tab", { name, exact: true });
			if (await tab?.isVisible()) return tab.click();
			await lastTab.click();
			if (name) await app.tap(name);
		},

		async fill(values) {
			for (const [name, value] of Object.entries(values)) await app.field(name).fill(value);
		},

		async signIn({ email }, property) {
			await app.fill({ "E-mail address": email, Password: PASSWORD });
			await app.tap("Sign in");
			if (property) await page.getByRole("button", { name: property.name }).click();
		},

		/** Taps a button that opens the photo library, and chooses these bytes. */
		async choosePhoto(buttonName, buffer, name = "label.jpg") {
			const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(buttonName)]);
			await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
		},

		setOffline(offline) {
			allowError(/ERR_INTERNET_DISCONNECTED/);
			return page.context().setOffline(offline);
		},

		/** Lets the next such call reach the server, and loses its reply. */
		loseNextReply: (method, path) => loseReplies(method, path, 1),
		loseReplies,

		/** Holds calls to a path until the returned function is called. */
		async holdCalls(path) {
			let release;
			const released = new Promise((resolve) => (release = resolve));
			await page.route(
				(url) => url.pathname === path,
				(route) => released.then(() => route.fallback()),
			);
			return release;
		},
	};
	return app;
}
