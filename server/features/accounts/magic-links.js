import sql from "sql-template-tag";
import { z } from "zod";
import { linkRequestSchema, linkSchema, linkSignInSchema } from "../../../rules/accounts.js";
import { insertRow } from "../../platform/database/statements.js";
import { AppError, invalidInput } from "../../platform/errors.js";
import { PUBLIC } from "../../platform/http/index.js";
import { hashToken, newToken } from "../../platform/tokens.js";
import { clearAttempts, countAttempt, LINK_REQUESTS } from "./attempts.js";
import { languageOf, linkTo, magicLinkLetter } from "./letters.js";
import { foundOrganisation } from "./queries.js";
import { BY_ADDRESS, startSignIn, Token } from "./sign-ins.js";

const isLive = (token) => sql`token_hash = ${hashToken(token)} and expires_at > now()`;

/** Known and unknown addresses take the same steps and get the same mail, so the answer tells nothing. */
async function sendLink({ db, config, mailer }, { email, language = "en" }) {
	await countAttempt(db.owner, LINK_REQUESTS, email);
	const token = newToken();
	await db.owner.query(sql`insert into magic_links (token_hash, email) values (${hashToken(token)}, ${email})`);
	const letter = magicLinkLetter({
		to: email,
		language: (await languageOf(db.owner, email)) ?? language,
		url: linkTo(config, "link", token),
	});
	if (!(await mailer.send(letter))) throw new AppError("mail_failed");
}

async function previewLink(owner, token) {
	const link = await owner.first(sql`
		select email, exists (select from users u where u.email = l.email) as has_account
		from magic_links l where ${isLive(token)}`);
	if (!link) throw new AppError("link_expired");
	return link;
}

async function signUp(tx, email, { name, organisation_name, language }) {
	if (!name) throw invalidInput([{ field: "name", code: "required" }]);
	const userId = await insertRow(tx, "users", { email, name, email_verified: true });
	if (organisation_name) await foundOrganisation(tx, userId, { name: organisation_name, language });
	return userId;
}

/** Anyone could have registered this address, so its first proof shuts out whoever knew the password. */
async function claimAccount(tx, user) {
	if (user.email_verified) return user.id;
	await tx.query(sql`
		update users set email_verified = true, password_required = password_hash is not null, password_hash = null
		where id = ${user.id}`);
	await tx.query(sql`delete from sign_ins where user_id = ${user.id}`);
	return user.id;
}

async function signInByLink(tx, { token, ...newcomer }) {
	const link = await tx.first(sql`delete from magic_links where ${isLive(token)} returning email`);
	if (!link) throw new AppError("link_expired");
	const user = await tx.first(sql`select id, email_verified from users where email = ${link.email} for no key update`);
	const userId = await (user ? claimAccount(tx, user) : signUp(tx, link.email, newcomer));
	await clearAttempts(tx, link.email);
	return startSignIn(tx, userId, { byLink: true });
}

export async function magicLinkRoutes(app) {
	app.post("/auth/magic-link", {
		config: BY_ADDRESS,
		schema: {
			...PUBLIC,
			summary: "E-mail a link that signs in or up",
			body: linkRequestSchema,
			response: { 202: z.object({}) },
		},
		async handler({ body }) {
			await sendLink(app, body);
			return {};
		},
	});

	app.post("/auth/magic-link/preview", {
		config: BY_ADDRESS,
		schema: {
			...PUBLIC,
			summary: "Whom a magic link is for, without using it up",
			body: linkSchema,
			response: { 200: z.object({ email: z.string(), has_account: z.boolean() }) },
		},
		handler: ({ body }) => previewLink(app.db.owner, body.token),
	});

	app.post("/auth/magic-link/accept", {
		config: BY_ADDRESS,
		schema: { ...PUBLIC, summary: "Use a magic link", body: linkSignInSchema, response: { 200: Token } },
		handler: ({ body }) => app.db.asOwner((tx) => signInByLink(tx, body)),
	});
}
