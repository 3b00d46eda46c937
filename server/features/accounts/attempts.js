/** Limits on what may be tried for one e-mail address, whether or not it has an account. */
import sql from "sql-template-tag";
import { AppError } from "../../platform/errors.js";
import { hashToken } from "../../platform/tokens.js";

export const PASSWORD_GUESSES = { prefix: "", allowed: 10, refusal: "too_many_sign_ins" };
export const LINK_REQUESTS = { prefix: "link ", allowed: 5, refusal: "too_many_links" };

const ATTEMPTS_LAST = "15 minutes";

/** An attempt counts before it is checked, so that many sent at once cannot pass the limit together. */
export async function countAttempt(owner, { prefix, allowed, refusal }, email) {
	await owner.query("delete from sign_in_attempts where expires_at < now()");
	const { attempts } = await owner.one(sql`
		insert into sign_in_attempts as earlier (email_hash, attempts, expires_at)
		values (${hashToken(prefix + email)}, 1, now() + ${ATTEMPTS_LAST}::interval)
		on conflict (email_hash) do update set attempts = earlier.attempts + 1
		returning attempts`);
	if (attempts > allowed) throw new AppError(refusal);
}

/** Starts both counts afresh, once the address's owner has proved who they are. */
export function clearAttempts(owner, email) {
	const hashes = [PASSWORD_GUESSES, LINK_REQUESTS].map(({ prefix }) => hashToken(prefix + email));
	return owner.query(sql`delete from sign_in_attempts where email_hash = any (${hashes})`);
}
