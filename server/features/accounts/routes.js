import { z } from "zod";
import { LANGUAGES, profileSchema, ROLES, signInSchema, signUpSchema } from "../../../rules/accounts.js";
import { id } from "../../../rules/fields.js";
import { insertRow } from "../../platform/database/statements.js";
import { PUBLIC } from "../../platform/http/index.js";
import { checkPassword, hashPassword } from "./passwords.js";
import { foundOrganisation, loadProfile, updateProfile } from "./queries.js";
import { endSignIn, startSignIn } from "./sign-ins.js";

const Token = z.object({ token: z.string() });

const Member = z.object({
	id,
	user_id: id,
	org_id: id,
	organisation_name: z.string(),
	name: z.string(),
	role: z.enum(ROLES),
	property_ids: z.array(id),
	language: z.enum(LANGUAGES),
});

const Profile = z.object({ id, email: z.string(), name: z.string(), members: z.array(Member) });

// Generous, because a hotel's whole staff shares one address. Guessing is limited by account.
const BY_ADDRESS = { rateLimit: { max: 600, timeWindow: "1 minute" } };

export async function accountRoutes(app) {
	const { db } = app;

	app.post("/auth/signup", {
		config: BY_ADDRESS,
		schema: {
			...PUBLIC,
			summary: "Create an organisation and its Admin",
			body: signUpSchema,
			response: { 201: Token },
		},
		async handler({ body }, reply) {
			const passwordHash = await hashPassword(body.password);
			reply.code(201);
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
		handler: async ({ body }) => startSignIn(db.owner, await checkPassword(db.owner, body)),
	});

	app.post("/auth/logout", {
		schema: { summary: "End this sign-in" },
		async handler(request, reply) {
			await endSignIn(db.owner, request.signInId);
			reply.code(204);
		},
	});

	app.get("/me", {
		schema: { summary: "The signed-in user and their memberships", response: { 200: Profile } },
		handler: (request) => request.read(loadProfile),
	});

	app.patch("/me", {
		schema: { summary: "Change one's own name or language", body: profileSchema, response: { 200: Profile } },
		handler: (request) => request.write((tx) => updateProfile(tx, request.userId, request.body), loadProfile),
	});
}
