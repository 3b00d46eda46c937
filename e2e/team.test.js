import { expect, test } from "vitest";
import { newEmail, PASSWORD } from "../server/testing/client.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);

test("an invited technician accepts by the copied link, and gets a technician's tabs", async () => {
	const { admin, property } = await server.openHotel();
	const desk = await browser.openAs(admin, property);
	await desk.goTo("Team");
	await desk.tap("Invite someone");
	await desk.fill({ "E-mail address": newEmail() });
	await desk.field("Role").selectOption("technician");
	await desk.tap("Send invitation");
	const link = await desk.field("Invitation link").inputValue();

	const phone = await browser.open();
	await phone.page.goto(link);
	await expect(phone.text("is invited to join Harbour Hotels. Role: Technician.")).toBeVisible();
	await phone.fill({ "Your name": "Luc", Password: PASSWORD });
	await phone.tap("Accept invitation");
	await phone.tap(/^Harbour Inn,/);
	await expect(phone.tab("Scan")).toBeVisible();
	await phone.goTo();
	await expect(phone.button("My account")).toBeVisible();
	await expect(phone.button("Team")).toBeHidden();

	await desk.tap("Done");
	await expect(desk.button("Luc, Technician · Harbour Inn")).toBeVisible();
});

test("a revoked invitation says that its link no longer works", async () => {
	const { admin, property } = await server.openHotel();
	const { email, url } = await admin.post("/invites", { email: newEmail(), role: "manager" });
	const app = await browser.openAs(admin, property);
	await app.goTo("Team");
	await app.tap(`Revoke the invitation for ${email}`);
	await app.tap("Revoke");
	await expect(app.button(`Revoke the invitation for ${email}`)).toBeHidden();

	app.allowError(/404.*invite\/preview/);
	await app.page.goto(url);
	await expect(app.text("This link has expired or was already used")).toBeVisible();
});

test("someone with an account signs in to join, and switches between organisations and roles", async () => {
	const { admin: owner } = await server.openHotel({ name: "Own Lodge" });
	const { admin, property } = await server.openHotel();
	const { url } = await admin.post("/invites", {
		email: owner.email,
		role: "housekeeper",
		property_ids: [property.id],
	});
	const app = await browser.open();
	await app.page.goto(url);
	await expect(app.text("This address already has an account")).toBeVisible();
	await app.fill({ Password: PASSWORD });
	await app.tap("Sign in");
	await app.tap("Accept invitation");

	await app.tap(/^Harbour Inn,/);
	await app.goTo();
	await expect(app.text("Housekeeper")).toBeVisible();
	await expect(app.tab("Scan")).toBeHidden();
	await app.tap("Switch property");
	await app.tap(/^Own Lodge,/);
	await expect(app.tab("Scan")).toBeVisible();
});

test("a change of role reaches the member's open app, and so does their removal", async () => {
	const { admin, property } = await server.openHotel();
	const phone = await browser.openAs(await server.hire(property, "housekeeper", { name: "Rosa" }), property);
	// Calls that are under way when access ends are refused.
	phone.allowError(/status of 40[34]/);
	const desk = await browser.openAs(admin, property);
	await desk.goTo("Team");
	await desk.tap(/^Rosa,/);
	await desk.field("Role").selectOption("technician");
	await desk.tap("Save");
	await expect(desk.text("Technician · Harbour Inn")).toBeVisible();
	await expect(phone.tab("Scan")).toBeVisible();

	await desk.tap(/^Rosa,/);
	await desk.tap("Remove from team");
	await desk.tap("Remove");
	await expect(desk.button("Invite someone")).toBeVisible();
	await expect(desk.button(/^Rosa,/)).toBeHidden();
	await expect(phone.text("You are not in a team")).toBeVisible();

	await phone.tap("Create organisation");
	await phone.fill({ Name: "Rosa's Rooms" });
	await phone.tap("Create organisation");
	await expect(phone.button("Create property")).toBeVisible();
});
