import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { newEmail, PASSWORD, signedInClient } from "../../testing/client.js";
import { outboxFor, requestLink, tokenIn } from "../../testing/mail.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
const post = (path, body) => server.anonymous.call("POST", path, body);
const tokenFor = async (email) => tokenIn(await requestLink(server, email));
const accept = (token, fields) => post("/auth/magic-link/accept", { token, ...fields });
const signInByLink = async (email, fields) =>
	signedInClient(server.url, (await accept(await tokenFor(email), fields)).body.token);
const loginStatus = async (email, password) => (await post("/auth/login", { email, password })).status;

test("known and unknown addresses get the same answers, up to the same limit", async () => {
	async function answersFor(email) {
		const replies = await Promise.all(Array.from({ length: 7 }, () => post("/auth/magic-link", { email })));
		expect(await outboxFor(server, email)).toHaveLength(5);
		return replies.map(({ status, body }) => `${status} ${body.code}`).sort();
	}
	const { email } = await server.signUp();
	const known = await answersFor(email);
	expect(known).toEqual([...Array(5).fill("202 undefined"), ...Array(2).fill("429 too_many_links")]);
	expect(await answersFor(newEmail())).toEqual(known);
	expect(await loginStatus(email, PASSWORD)).toBe(200);
});

test("a link survives being looked at, and then works once, even when used twice at once", async () => {
	const { email } = await server.signUp();
	const token = await tokenFor(email);
	expect((await post("/auth/magic-link/preview", { token })).body).toEqual({ email, has_account: true });
	const replies = await Promise.all([accept(token), accept(token)]);
	expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test("a link lasts 10 minutes", async () => {
	const { email } = await server.signUp();
	const token = await tokenFor(email);
	const age = (by) =>
		server.db.owner.query(sql`update magic_links set expires_at = expires_at - ${by}::interval where email = ${email}`);
	await age("8 minutes");
	expect((await post("/auth/magic-link/preview", { token })).status).toBe(200);
	await age("2 minutes");
	expect((await accept(token)).body.code).toBe("link_expired");
});

test("a link signs up a new address, and is not used up by a missing name", async () => {
	const token = await tokenFor(newEmail());
	expect((await accept(token)).body.message).toBe("name is required");
	const { body } = await accept(token, { name: "Ana", organisation_name: "Costa Hotels", language: "es" });
	expect(await (await signedInClient(server.url, body.token)).get("/me")).toMatchObject({
		name: "Ana",
		password_required: false,
		members: [{ role: "admin", organisation_name: "Costa Hotels", language: "es" }],
	});
});

test("the first link shuts out whoever registered the address, and later links shut out nobody", async () => {
	const squatter = await server.signUp();
	const owner = await signInByLink(squatter.email);
	expect((await squatter.call("GET", "/me")).status).toBe(401);
	expect(await loginStatus(owner.email, PASSWORD)).toBe(401);
	expect((await owner.get("/me")).password_required).toBe(true);

	await owner.put("/me/password", { password: "a new password" });
	await signInByLink(owner.email);
	expect((await owner.get("/me")).password_required).toBe(false);
	expect(await loginStatus(owner.email, "a new password")).toBe(200);
});

test("no password sign-in that races the first link outlives it", async () => {
	const { email, userId } = await server.signUp();
	const token = await tokenFor(email);
	const logins = Array.from({ length: 8 }, () => loginStatus(email, PASSWORD));
	await Promise.race(logins);
	await Promise.all([accept(token), ...logins]);
	expect(await server.db.owner.rows(sql`select from sign_ins where user_id = ${userId}`)).toHaveLength(1);
});

test("a link replaces a forgotten password, but only soon after it is used", async () => {
	const first = await signInByLink(newEmail(), { name: "Ana" });
	await first.put("/me/password", { password: "soon forgotten" });
	await (await signInByLink(first.email)).put("/me/password", { password: "easier to recall" });
	expect(await loginStatus(first.email, "easier to recall")).toBe(200);

	const later = await signInByLink(first.email);
	await server.db.owner.query("update sign_ins set resets_password_until = now() - interval '1 second'");
	await expect(later.put("/me/password", { password: "someone else's" })).rejects.toThrow(
		"current_password is required",
	);
});

test("changing a password takes the current one, and ends the other sign-ins", async () => {
	const phone = await server.signUp();
	const { body } = await post("/auth/login", { email: phone.email, password: PASSWORD });
	const desk = await signedInClient(server.url, body.token);
	const change = (current_password) => phone.put("/me/password", { current_password, password: "a new password" });
	await expect(change("a guess")).rejects.toThrow("is not your current password");
	await change(PASSWORD);
	expect((await desk.call("GET", "/me")).status).toBe(401);
	expect((await phone.call("GET", "/me")).status).toBe(200);
	expect(await loginStatus(phone.email, PASSWORD)).toBe(401);
});
