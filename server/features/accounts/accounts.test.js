import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { apiClient, newEmail, PASSWORD } from "../../testing/client.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
const signIn = (email, password = PASSWORD) => server.anonymous.call("POST", "/auth/login", { email, password });

test("signing up makes an organisation and its Admin, with no property", async () => {
	const admin = await server.signUp({ name: " Ana ", organisation_name: "Costa Hotels", language: "es" });
	expect(await admin.get("/me")).toMatchObject({
		name: "Ana",
		members: [{ role: "admin", organisation_name: "Costa Hotels", language: "es", property_ids: [] }],
	});
	expect((await admin.get("/properties")).items).toEqual([]);
});

test("an address ignores case and outer spaces", async () => {
	const email = newEmail();
	await server.signUp({ email: ` ${email.toUpperCase()}` });
	expect((await signIn(`${email} `)).status).toBe(200);
	await expect(server.signUp({ email })).rejects.toThrow("email_taken");
});

test("a short password and a bad address are each named", async () => {
	const account = { email: "nobody", password: "seven77", name: "A", organisation_name: "B" };
	const { status, body } = await server.anonymous.call("POST", "/auth/signup", account);
	expect(status).toBe(400);
	expect(body.message).toBe("email is not an e-mail address; password must have at least 8 characters");
});

test("a wrong password and an unknown address get the same answer", async () => {
	const { email } = await server.signUp();
	const [wrong, unknown] = [await signIn(email, "not the password"), await signIn(newEmail())];
	expect([wrong.status, wrong.body.code]).toEqual([401, "wrong_password"]);
	expect(unknown.body).toEqual(wrong.body);
});

test("guesses lock one account for a while, even when sent at once, and no other", async () => {
	const [target, colleague] = [await server.signUp(), await server.signUp()];
	const guesses = await Promise.all(Array.from({ length: 15 }, () => signIn(target.email, "a guess")));
	expect(guesses.filter((guess) => guess.status === 401)).toHaveLength(10);
	expect((await signIn(target.email)).body.code).toBe("too_many_sign_ins");
	expect((await signIn(colleague.email)).status).toBe(200);

	await server.db.owner.query("update sign_in_attempts set expires_at = now() - interval '1 second'");
	expect((await signIn(target.email)).status).toBe(200);
});

test("signing out ends that token and no other", async () => {
	const phone = await server.signUp();
	const desk = apiClient(server.url, (await signIn(phone.email)).body.token);
	await phone.post("/auth/logout");
	expect((await phone.call("GET", "/me")).status).toBe(401);
	expect((await desk.call("GET", "/me")).status).toBe(200);
});

test("passwords and tokens are stored only as hashes, which users cannot read", async () => {
	const admin = await server.signUp();
	const stored = await server.db.owner.one(sql`
		select password_hash, token_hash from users u join sign_ins on user_id = u.id where u.id = ${admin.userId}`);
	expect(stored.password_hash).toMatch(/^\$argon2id\$/);
	expect(stored.token_hash).not.toContain(admin.token);
	await expect(server.sqlAs(admin, "select password_hash from users")).rejects.toThrow("Not allowed");
	await expect(server.sqlAs(admin, "select from sign_ins")).rejects.toThrow("Not allowed");
});

test("a member can change their name and language, and not their role", async () => {
	const { property } = await server.openHotel();
	const technician = await server.hire(property, "technician");
	expect(await technician.patch("/me", { name: "Luc", language: "fr", role: "admin" })).toMatchObject({
		name: "Luc",
		members: [{ language: "fr", role: "technician" }],
	});
	await expect(server.sqlAs(technician, "update members set role = 'admin'")).rejects.toThrow("Not allowed");
});
