import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { afterAll } from "vitest";

export const linkIn = (text) => text.match(/http\S+#token=\S+/)[0];
export const tokenIn = (text) => linkIn(text).split("#token=")[1];

/** The local outbox's messages to an address, oldest first. */
export async function outboxFor({ app }, address) {
	const { outbox } = app.mailer;
	const names = (await readdir(outbox)).sort();
	const messages = await Promise.all(names.map((name) => readFile(join(outbox, name), "utf8")));
	return messages.filter((message) => message.startsWith(`To: ${address}\n`));
}

/** Asks for a magic link, and gives the message that carries it. */
export async function requestLink(server, email) {
	await server.anonymous.post("/auth/magic-link", { email });
	return (await outboxFor(server, email)).at(-1);
}

/** A real SMTP server on loopback for one file's tests. It keeps what it `received`, and refuses all while `down`. */
export async function startMailServer() {
	const mail = { received: [], down: false };
	const smtp = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		onConnect: (_session, done) => done(mail.down ? new Error("Out of service") : null),
		async onData(stream, { envelope }, done) {
			const recipients = envelope.rcptTo.map(({ address }) => address);
			mail.received.push({ ...(await simpleParser(stream)), recipients });
			done();
		},
	});
	await new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve));
	afterAll(() => new Promise((resolve) => smtp.close(resolve)));
	return Object.assign(mail, { url: `smtp://127.0.0.1:${smtp.server.address().port}` });
}
