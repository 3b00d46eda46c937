import sql from "sql-template-tag";
import { z } from "zod";
import { AppError } from "../../platform/errors.js";
import { hashToken, newToken } from "../../platform/tokens.js";

const SIGN_IN_LASTS = "180 days";
const LINK_RESETS_PASSWORD_FOR = "30 minutes";

export const Token = z.object({ token: z.string() });

// Generous, because a hotel's whole staff shares one network address. Guessing is limited by account.
export const BY_ADDRESS = { rateLimit: { max: 600, timeWindow: "1 minute" } };

/** Signs a user in, and gives the reply that carries the token. */
export async function startSignIn(owner, userId, { byLink = false } = {}) {
	const token = newToken();
	const resetsFor = byLink ? LINK_RESETS_PASSWORD_FOR : null;
	await owner.query(sql`
		insert into sign_ins (token_hash, user_id, expires_at, resets_password_until)
		values (${hashToken(token)}, ${userId}, now() + ${SIGN_IN_LASTS}::interval, now() + ${resetsFor}::interval)`);
	return { token };
}

export const endSignIn = (owner, signInId) => owner.query(sql`delete from sign_ins where id = ${signInId}`);

/** The live sign-in that a token stands for, as `{ id, user_id }`. */
export const findSignIn = (owner, token) =>
	owner.first(sql`select id, user_id from sign_ins where token_hash = ${hashToken(token)} and expires_at > now()`);

export const bearerToken = (request) => /^bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];

/** Sets `request.userId` and `request.signInId`, or refuses before the body is read. */
export function requireSignIn(app) {
	app.decorateRequest("userId");
	app.decorateRequest("signInId");
	app.addHook("onRequest", async (request) => {
		if (request.routeOptions.schema?.security?.length === 0) return;
		const token = bearerToken(request);
		const signIn = token && (await findSignIn(app.db.owner, token));
		if (!signIn) throw new AppError("not_signed_in");
		request.userId = signIn.user_id;
		request.signInId = signIn.id;
	});
}
