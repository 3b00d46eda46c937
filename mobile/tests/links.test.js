import { beforeEach, expect, test } from "@jest/globals";
import { currentSession } from "@/stores/session";
import { launch, screen, signIn, tap } from "@/testing/app";
import { ADDRESS, callsTo, server } from "@/testing/server";
import { appLink, readLink } from "@/utils/links";

const OTHER = "https://elsewhere.example.com";

const openLink = (address) => launch(appLink("link", { server: address, token: "secret" }).replace("hotelops:/", ""));

beforeEach(async () => {
	server.routes["POST /auth/magic-link/preview"] = () => ({ email: "kim@example.com", has_account: true });
	server.routes["POST /auth/magic-link/accept"] = () => ({ token: "kim@example.com" });
	await signIn();
	server.calls = [];
});

test("a link to the app's own server signs in on a tap, and not before", async () => {
	await openLink(ADDRESS);
	expect(screen.getByText("Continue as kim@example.com.")).toBeOnTheScreen();
	expect(callsTo("POST /auth/magic-link/accept")).toEqual([]);
	await tap("Sign in");
	expect(callsTo("POST /auth/magic-link/accept")).toMatchObject([{ body: { token: "secret" } }]);
	expect(currentSession().email).toBe("kim@example.com");
	expect(screen).toHavePathname("/properties");
});

test("a link to another server shows its address, and waits for the user to agree", async () => {
	await openLink(OTHER);
	expect(screen.getByText(OTHER)).toBeOnTheScreen();
	expect(callsTo("POST /auth/magic-link/preview")).toEqual([]);
	await tap("Use this server");
	expect(currentSession().server).toBe(ADDRESS);
	await tap("Sign in");
	expect(currentSession().server).toBe(OTHER);
});

test("a web page ignores a server named in its address", () => {
	expect(readLink({ server: OTHER, "#": "token=secret" }, ADDRESS)).toEqual({ server: ADDRESS, token: "secret" });
});
