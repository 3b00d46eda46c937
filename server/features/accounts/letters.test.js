import { expect, onTestFinished, test, vi } from "vitest";
import { newEmail, PASSWORD } from "../../testing/client.js";
import { startMailServer, tokenIn } from "../../testing/mail.js";
import { useServer } from "../../testing/server.js";
import { NO_TRACES, tracesOf } from "../../testing/traces.js";

const mail = await startMailServer();
const server = useServer({ SMTP_URL: mail.url, MAIL_FROM: "ops@example.com", PUBLIC_URL: "https://ops.example.com" });
const accept = (token) => server.anonymous.post("/auth/invite/accept", { token, name: "Luc", password: PASSWORD });

test("a magic link goes by SMTP in its user's language, and its token is kept nowhere", async () => {
	const { email } = await server.signUp({ language: "es" });
	await server.anonymous.post("/auth/magic-link", { email: ` ${email.toUpperCase()} `, language: "fr" });
	const { recipients, from, subject, text } = mail.received.at(-1);
	expect([recipients, from.text, subject]).toEqual([[email], "ops@example.com", "Tu enlace para entrar en Hotel Ops"]);
	expect(text).toContain("https://ops.example.com/app/link#token=");
	expect(await tracesOf(server, tokenIn(text))).toEqual(NO_TRACES);

	const { token } = await server.anonymous.post("/auth/magic-link/accept", { token: tokenIn(text) });
	expect(await tracesOf(server, token)).toEqual(NO_TRACES);
});

test("an invitation goes by SMTP in its property's language, and its token is kept nowhere", async () => {
	const { admin, property } = await server.openHotel({ default_language: "fr" });
	const invite = await admin.post("/invites", { email: newEmail(), role: "inspector", property_ids: [property.id] });
	const { recipients, subject, text } = mail.received.at(-1);
	expect([recipients, subject]).toEqual([[invite.email], "Rejoignez Harbour Hotels sur Hotel Ops"]);
	expect([invite.delivery, tokenIn(text)]).toEqual(["sent", invite.token]);
	expect(await tracesOf(server, invite.token)).toEqual(NO_TRACES);
	expect(await accept(tokenIn(text))).toHaveProperty("token");
});

test("an organisation's name stays text", async () => {
	const admin = await server.signUp({ organisation_name: "<b>Inn</b>\r\nBcc: other@example.com" });
	const { email } = await admin.post("/invites", { email: newEmail(), role: "manager" });
	expect(mail.received.at(-1)).toMatchObject({
		recipients: [email],
		subject: "Join <b>Inn</b> Bcc: other@example.com on Hotel Ops",
		html: false,
	});
});

test("with mail down the Admin still gets the link, and the log holds neither token nor address", async () => {
	const admin = await server.signUp();
	const warn = vi.spyOn(server.app.log, "warn");
	mail.down = true;
	onTestFinished(() => void (mail.down = false));

	const invite = await admin.post("/invites", { email: newEmail(), role: "manager" });
	expect(invite.delivery).toBe("failed");
	expect(await accept(tokenIn(invite.url))).toHaveProperty("token");
	expect(warn).toHaveBeenCalledOnce();
	expect(JSON.stringify(warn.mock.calls)).not.toMatch(new RegExp(`${invite.token}|${invite.email}`));
	await expect(server.anonymous.post("/auth/magic-link", { email: admin.email })).rejects.toThrow("mail_failed");
});
