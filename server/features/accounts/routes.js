import sql from "sql-template-tag";
import { z } from "zod";
import {
	LANGUAGES,
	organisationSchema,
	passwordChangeSchema,
	profileSchema,
	ROLES,
	signInSchema,
	signUpSchema,
} from "../../../rules/accounts.js";
import { id } from "../../../rules/fields.js";
import { insertRow } from "../../platform/database/statements.js";
import { PUBLIC } from "../../platform/http/index.js";
import { NO_CONTENT, timestamp } from "../../platform/http/schemas.js";
import { clearAttempts } from "./attempts.js";
import { magicLinkRoutes } from "./magic-links.js";
import { changePassword, hashPassword, signInByPassword } from "./passwords.js";
import { deleteAccount, foundOrganisation, loadProfile, updateProfile } from "./queries.js";
import { BY_ADDRESS, endSignIn, startSignIn, Token } from "./sign-ins.js";

const Member = z.object({
	id,
	user_id: id,
	org_id: id,
	organisation_name: z.string(),
	name: z.string(),
	role: z.enum(ROLES),
	property_ids: z.array(id),
	language: z.enum(LANGUAGES),
	phone: z.string().nullable(),
	sms_consent: z.boolean(),
	sms_consent_at: timestamp.nullable(),
	push_enabled: z.boolean(),
});

const Profile = z.object({
	id,
	email: z.string(),
	name: z.string(),
	password_required: z.boolean(),
	members: z.array(Member),
});

const Organisation = z.object({ id, name: z.string(), created_at: timestamp });

const loadOrganisation = (tx, orgId) => tx.one(sql`select * from organisations where id = ${orgId}`);

export async function accountRoutes(app) {
	const { db, mailer } = app;
	await app.register(magicLinkRoutes);

	app.post("/auth/signup", {
		config: BY_ADDRESS,
		schema: {
			...PUBLIC,
			summary: "Create an organisation and its Admin",
			body: signUpSchema,
			response: { 201: Token },
		},
		async handler({ body }) {
			const passwordHash = await hashPassword(body.password);
			return db.asOwner(async (tx) => {
				const userId = await insertRow(tx, "users", {
					email: body.email,
					name: body.name,
					password_hash: passwordHash,
				});
				await foundOrganisation(tx, userId, { name: body.organisation_name, language: body.language });
				return startSignIn(tx, userId);
			});
		},
	});

	app.post("/auth/login", {
		config: BY_ADDRESS,
		schema: { ...PUBLIC, summary: "Sign in with a password", body: signInSchema, response: { 200: Token } },
		handler: ({ body }) => signInByPassword(db, body),
	});

	app.post("/auth/logout", {
		schema: { summary: "End this sign-in", response: NO_CONTENT },
		async handler(request) {
			await endSignIn(db.owner, request.signInId);
		},
	});

	app.get("/me", {
		schema: { summary: "The signed-in user and their memberships", response: { 200: Profile } },
		handler: (request) => request.read(loadProfile),
	});

	app.patch("/me", {
		schema: {
			summary: "Change one's own name, language or notification settings",
			body: profileSchema,
			response: { 200: Profile },
		},
		handler: (request) => request.write((tx) => updateProfile(tx, request.userId, request.body), loadProfile),
	});

	app.put("/me/password", {
		schema: {
			summary: "Set a new password, and end one's other sign-ins",
			body: passwordChangeSchema,
			response: NO_CONTENT,
		},
		async handler(request) {
			const change = () => changePassword(db, request, request.body);
			await request.writeAfter(change, () => request.userId);
		},
	});

	app.delete("/me", {
		schema: { summary: "Delete one's own account", response: { 200: Profile } },
		async handler(request) {
			const profile = await db.asUser(request.userId, deleteAccount);
			await mailer.forget(profile.email);
			await clearAttempts(db.owner, profile.email);
			return profile;
		},
	});

	app.post("/organisations", {
		schema: {
			summary: "Create an organisation, with oneself as its Admin",
			body: organisationSchema,
			response: { 201: Organisation },
		},
		handler: (request) => request.write((tx) => foundOrganisation(tx, request.userId, request.body), loadOrganisation),
	});
}
