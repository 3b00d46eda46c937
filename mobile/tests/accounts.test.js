import { describe, expect, test } from "@jest/globals";
import { launch, pass, restart, screen, signIn, tap, type, valueOf } from "@/testing/app";
import { phone } from "@/testing/phone";
import { callsTo, refusal, server, silence, unreachable } from "@/testing/server";

async function fillSignIn(email, password = "right password") {
	await type("Server address", "ops.example.com");
	await type("E-mail address", email);
	await type("Password", password);
	await tap("Sign in");
}

describe("signing in", () => {
	test("leads through the property picker to the first tab, with the token in the keychain", async () => {
		await launch();
		await fillSignIn(" Sam@Example.com ");
		await tap("Harbour Inn, Harbour Group · Technician");
		expect(screen).toHavePathname("/tasks");
		expect(JSON.parse(phone.keychain.get("session")).token).toBe("sam@example.com");
	});

	test.each([
		["Server not reached", unreachable],
		["This is not a Hotel Ops server", () => new Response("<html>")],
		["The server took too long to answer", silence],
	])("says %s, and sends no password", async (message, health) => {
		server.routes["GET /health"] = health;
		await launch();
		await fillSignIn("sam@example.com");
		await pass(15_000);
		expect(screen.getByText(message)).toBeOnTheScreen();
		expect(callsTo("POST /auth/login")).toEqual([]);
	});

	test("names a wrong password, and keeps what was typed", async () => {
		await launch();
		await fillSignIn("sam@example.com", "another");
		expect(screen.getByText("Wrong e-mail address or password")).toBeOnTheScreen();
		expect(valueOf("E-mail address")).toBe("sam@example.com");
	});
});

test("a draft survives a 401, and is never shown to the next user", async () => {
	await signIn();
	await launch("/scan");
	await tap("Take photo");
	server.routes["POST /assets/scan"] = () => refusal(401, "not_signed_in");
	await tap("Retake");
	await tap("Take photo");
	expect(screen).toHavePathname("/sign-in");
	expect(phone.keychain.size).toBe(0);

	await fillSignIn("kim@example.com");
	await tap("Harbour Inn, Harbour Group · Technician");
	await tap("Assets", "tab");
	expect(screen.queryByText("Finish your scan")).toBeNull();
	await tap("Settings", "tab");
	await tap("Sign out");

	await fillSignIn("sam@example.com");
	await tap("Assets", "tab");
	await tap("Finish your scan");
	expect(valueOf("Model")).toBe("KBN285");
});

test("offline, the app starts from its cache under the banner, which clears when the server is back", async () => {
	server.assets.push({ id: "id-1", property_id: "harbour", name: "Pool pump" });
	await signIn();
	await launch("/equipment");
	server.down = true;
	await restart("/equipment");
	expect(screen.getByText("Pool pump")).toBeOnTheScreen();
	expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

	server.down = false;
	await pass(5000);
	expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("a housekeeper has no Scan tab, and a link to it is not allowed", async () => {
	server.role = "housekeeper";
	await signIn();
	await launch("/scan");
	expect(screen.getByText("Not allowed")).toBeOnTheScreen();
	expect(screen.queryByRole("tab", { name: "Scan" })).toBeNull();
});

test("a language chosen offline applies at once and is sent on reconnecting", async () => {
	server.routes["PATCH /me"] = server.routes["GET /me"];
	await signIn();
	server.down = true;
	await launch("/settings");
	await tap("Español", "radio");
	expect(screen.getByRole("tab", { name: "Equipos" })).toBeOnTheScreen();

	Object.assign(server, { down: false, calls: [] });
	await pass(5000);
	expect(callsTo("PATCH /me")).toMatchObject([{ body: { language: "es" } }]);
});
