/** The invited person's side of an invitation. */
import sql from "sql-template-tag";
import { z } from "zod";
import { joinSchema, linkSchema, newcomerSchema, ROLES } from "../../../rules/accounts.js";
import { insertRow } from "../../platform/database/statements.js";
import { AppError, parseInput } from "../../platform/errors.js";
import { PUBLIC } from "../../platform/http/index.js";
import { hashToken } from "../../platform/tokens.js";
import { languageOf } from "../accounts/letters.js";
import { hashPassword } from "../accounts/passwords.js";
import { bearerToken, BY_ADDRESS, findSignIn, startSignIn, Token } from "../accounts/sign-ins.js";

const Preview = z.object({
	email: z.string(),
	organisation_name: z.string(),
	role: z.enum(ROLES),
	has_account: z.boolean(),
});

async function findInvite(owner, token) {
	const invite = await owner.first(sql`
		select i.*, o.name as organisation_name, u.id as user_id, u.id is not null as has_account,
			(select default_language from properties where id = i.property_ids[1])
		from invites i join organisations o on o.id = i.org_id left join users u on u.email = i.email
		where i.token_hash = ${hashToken(token)} and i.expires_at > now()`);
	if (!invite) throw new AppError("link_expired");
	return invite;
}

/** Uses the invitation up. Of several tries at once, only one finds it still there. */
async function claim(tx, invite) {
	const { rowCount } = await tx.query(sql`delete from invites where token_hash = ${invite.token_hash}`);
	if (rowCount === 0) throw new AppError("link_expired");
}

const addMember = (tx, { org_id, role, property_ids, default_language }, userId, language) =>
	insertRow(tx, "members", {
		user_id: userId,
		org_id,
		role,
		property_ids,
		language: language ?? default_language ?? "en",
	});

/** An Admin can copy the link, so for an existing account it counts only together with that account's own sign-in. */
async function joinWithAccount(db, invite, token) {
	const signIn = token && (await findSignIn(db.owner, token));
	if (!signIn) throw new AppError("sign_in_to_join");
	if (signIn.user_id !== invite.user_id) throw new AppError("invite_for_another");
	await db.asOwner(async (tx) => {
		await claim(tx, invite);
		await addMember(tx, invite, invite.user_id, await languageOf(tx, invite.email));
	});
	return { token };
}

async function joinAsNewcomer(db, invite, body) {
	const { name, password } = parseInput(newcomerSchema, body);
	const passwordHash = await hashPassword(password);
	return db.asOwner(async (tx) => {
		await claim(tx, invite);
		const userId = await insertRow(tx, "users", { email: invite.email, name, password_hash: passwordHash });
		await addMember(tx, invite, userId, body.language);
		return startSignIn(tx, userId);
	});
}

export async function joiningRoutes(app) {
	const { db } = app;

	app.post("/auth/invite/preview", {
		config: BY_ADDRESS,
		schema: {
			...PUBLIC,
			summary: "What an invitation offers, without using it up",
			body: linkSchema,
			response: { 200: Preview },
		},
		handler: ({ body }) => findInvite(db.owner, body.token),
	});

	app.post("/auth/invite/accept", {
		config: BY_ADDRESS,
		schema: {
			...PUBLIC,
			summary: "Accept an invitation, with a name and password or as the signed-in owner of its address",
			body: joinSchema,
			response: { 200: Token },
		},
		async handler(request) {
			const invite = await findInvite(db.owner, request.body.token);
			return invite.has_account
				? joinWithAccount(db, invite, bearerToken(request))
				: joinAsNewcomer(db, invite, request.body);
		},
	});
}
