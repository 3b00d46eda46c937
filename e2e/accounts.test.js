import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { newEmail, PASSWORD } from "../server/testing/client.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);

test("a new Admin signs up, creates a property, stays signed in after a reload, and signs out", async () => {
	const app = await browser.open({ timezoneId: "America/Toronto" });
	const email = newEmail();
	await app.tap("Create an account");
	await app.fill({ "Your name": "Ana", Organisation: "Harbour Hotels", "E-mail address": email, Password: PASSWORD });
	await app.tap("Sign up");
	await expect(app.text("No properties yet")).toBeVisible();

	await app.tap("Create property");
	await app.fill({ Name: "Harbour Inn" });
	await app.tap("Create property");
	await expect(app.tab("Board")).toBeVisible();
	expect(await server.db.owner.rows("select name, time_zone from properties")).toEqual([
		{ name: "Harbour Inn", time_zone: "America/Toronto" },
	]);

	await app.page.reload();
	await app.goTo();
	await app.tap("Sign out");
	await expect(app.button("Sign in")).toBeVisible();
});

test("a wrong password and an unreachable server have different messages", async () => {
	const { email } = await server.signUp();
	const app = await browser.open();
	app.allowError(/401.*auth\/login/);
	await app.fill({ "E-mail address": email, Password: "not the password" });
	await app.tap("Sign in");
	await expect(app.text("Wrong e-mail address or password")).toBeVisible();

	await app.setOffline(true);
	await app.field("Password").press("Enter");
	await expect(app.text("Server not reached")).toBeVisible();
	await expect(app.text("Offline")).toBeVisible();
});

test("a sign-in with no answer gives up after 15 seconds, and can be tried again", async () => {
	const admin = await server.signUp();
	const app = await browser.open();
	await app.page.clock.install();
	const release = await app.holdCalls("/auth/login");
	await Promise.all([app.page.waitForRequest("**/auth/login"), app.signIn(admin)]);
	await app.page.clock.fastForward(15_000);
	await expect(app.button("Try again")).toBeVisible();

	release();
	await app.tap("Try again");
	await expect(app.text("No properties yet")).toBeVisible();
});

test("a 401 returns to Sign in", async () => {
	const { admin, property } = await server.openHotel();
	const app = await browser.openAs(admin, property);
	app.allowError(/status of 401/);
	await server.db.owner.query(sql`delete from sign_ins where user_id = ${admin.userId}`);
	await app.page.reload();
	await expect(app.text("You were signed out")).toBeVisible();
});

test.each([
	["fr-CA", "Se connecter"],
	["es-MX", "Iniciar sesión"],
	["de-DE", "Sign in"],
])("a %s browser's first screen says %s", async (locale, signIn) => {
	await expect((await browser.open({ locale })).button(signIn)).toBeVisible();
});
