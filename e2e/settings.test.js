import { expect, test } from "vitest";
import { PASSWORD } from "../server/testing/client.js";
import { smallJpeg } from "../server/testing/images.js";
import { useServer } from "../server/testing/server.js";
import { useBrowser } from "./support/browser.js";

const server = useServer();
const browser = useBrowser(server);

test("the theme and the text size apply at once, and survive a reload", async () => {
	const { admin, property } = await server.openHotel();
	const app = await browser.openAs(admin, property);
	await app.goTo();
	const look = () =>
		app.text("Text size").evaluate((label) => {
			const { colorScheme, fontSize } = label.ownerDocument.defaultView.getComputedStyle(label);
			return { colorScheme, size: parseFloat(fontSize) };
		});
	const before = await look();
	for (const name of ["Light", "Largest"]) await app.page.getByRole("radio", { name }).click();
	await expect.poll(async () => (await look()).size).toBeGreaterThan(before.size);
	const after = await look();
	expect([before.colorScheme, after.colorScheme]).toEqual(["dark", "light"]);

	await app.page.reload();
	await expect.poll(look).toEqual(after);
});

test("a property whose reply was lost is made once, with what was edited since, and can be edited later", async () => {
	const admin = await server.signUp();
	const names = async () => (await admin.get("/properties")).items.map(({ name }) => name);
	const app = await browser.openAs(admin);
	await app.tap("Create property");
	await app.loseNextReply("POST", "/properties");
	await app.fill({ Name: "Harbor" });
	await app.tap("Create property");
	await expect(app.text("Server not reached")).toBeVisible();
	await app.fill({ Name: "Harbour" });
	await app.tap("Create property");
	await app.goTo("Edit property");
	expect(await names()).toEqual(["Harbour"]);

	await app.fill({ Name: "Harbour Inn" });
	await app.tap("Save");
	await expect(app.text("Harbour Inn")).toBeVisible();
	expect(await names()).toEqual(["Harbour Inn"]);
});

test("My account changes the name and the password, and tells the last Admin why they must stay", async () => {
	const { admin, property } = await server.openHotel();
	const app = await browser.openAs(admin, property);
	await app.goTo("My account");
	await app.fill({ "Your name": "Ana" });
	await app.tap("Save name");
	await expect(app.text("Name saved")).toBeVisible();
	await app.fill({ "Current password": PASSWORD, "New password": "a new password" });
	await app.tap("Save password");
	await expect(app.text("Password saved")).toBeVisible();
	const { token } = await server.anonymous.post("/auth/login", { email: admin.email, password: "a new password" });
	expect((await server.anonymous.get("/me", undefined, { authorization: `Bearer ${token}` })).name).toBe("Ana");

	app.allowError(/409.*\/me/);
	await app.tap("Delete my account");
	await app.tap("Delete");
	await expect(app.text("Make someone else an Admin first")).toBeVisible();
});

test("deleting an account says what goes and what stays, and leaves nothing of it on the device", async () => {
	const { property } = await server.openHotel();
	const leaver = await server.hire(property, "technician", { name: "Quillfeather" });
	const app = await browser.openAs(leaver, property);
	// Calls that are under way when the account goes are refused.
	app.allowError(/status of 401/);
	const stored = async () => JSON.stringify(await app.page.context().storageState({ indexedDB: true }));
	await app.goTo("Scan");
	await app.choosePhoto("Choose from library", smallJpeg);
	await expect.poll(stored).toContain("Lochinvar");
	await app.page.goto(`${server.url}/app/account`);

	await app.tap("Delete my account");
	await expect(app.text(/What goes: your name.*What stays: .*Former staff/s)).toBeVisible();
	await app.tap("Delete");
	await expect(app.text("Your account was deleted")).toBeVisible();
	await expect(app.button("Sign in")).toBeVisible();
	expect(await stored()).not.toMatch(new RegExp(`Quillfeather|${leaver.email}|${leaver.userId}`));
	expect((await leaver.call("GET", "/me")).status).toBe(401);
});
