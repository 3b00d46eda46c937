import { expect, test } from "vitest";
import { newEmail } from "../server/testing/client.js";
import { linkIn, outboxFor, requestLink } from "../server/testing/mail.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);

test("a magic link outlives a mail scanner's visit, signs in on a tap, and asks for a new password", async () => {
	const { admin } = await server.openHotel();
	const app = await browser.open();
	await app.tap("Sign in with an e-mail link");
	await app.fill({ "E-mail address": admin.email });
	await app.tap("Send link");
	await expect(app.text("Check your e-mail")).toBeVisible();
	const link = linkIn((await outboxFor(server, admin.email))[0]);

	const scanner = await browser.open();
	await scanner.page.goto(link);
	await expect(scanner.text(`Continue as ${admin.email}`)).toBeVisible();

	await app.page.goto(link);
	await app.tap("Sign in");
	await app.fill({ "New password": "a new password" });
	await app.tap("Save password");
	await expect(app.button("Harbour Inn, Harbour Hotels · Admin")).toBeVisible();
	const login = await server.anonymous.call("POST", "/auth/login", { email: admin.email, password: "a new password" });
	expect(login.status).toBe(200);
});

test("a magic link signs up a new address, in place of whoever was signed in", async () => {
	const { admin, property } = await server.openHotel();
	const app = await browser.openAs(admin, property);
	const email = newEmail();
	await app.page.goto(linkIn(await requestLink(server, email)));
	await app.fill({ "Your name": "Ana", Organisation: "Costa Hotels" });
	await app.tap("Sign up");
	await expect(app.button("Create property")).toBeVisible();
	await expect(app.text(email)).toBeVisible();
	await expect(app.text("Harbour Inn")).toBeHidden();
});
