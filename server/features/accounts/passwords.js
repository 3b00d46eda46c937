import { hash, verify } from "@node-rs/argon2";
import sql from "sql-template-tag";
import { AppError } from "../../platform/errors.js";
import { hashToken, newToken } from "../../platform/tokens.js";

const ATTEMPTS_ALLOWED = 10;
const ATTEMPTS_LAST = "15 minutes";

/** argon2id. Keyboards differ in how they compose an accented letter, so the text is normalised first. */
export const hashPassword = (password) => hash(password.normalize("NFKC"));

// Checked in place of a missing hash, so that an unknown address takes as long as a known one.
const NOBODYS_HASH = await hashPassword(newToken());

/** An attempt counts before it is checked, so that guesses sent at once cannot pass the limit together. */
async function countAttempt(owner, emailHash) {
	await owner.query("delete from sign_in_attempts where expires_at < now()");
	const { attempts } = await owner.one(sql`
		insert into sign_in_attempts as earlier (email_hash, attempts, expires_at)
		values (${emailHash}, 1, now() + ${ATTEMPTS_LAST}::interval)
		on conflict (email_hash) do update set attempts = earlier.attempts + 1
		returning attempts`);
	if (attempts > ATTEMPTS_ALLOWED) throw new AppError("too_many_sign_ins");
}

/** The id of the user with this address and password. */
export async function checkPassword(owner, { email, password }) {
	const emailHash = hashToken(email);
	await countAttempt(owner, emailHash);
	const user = await owner.first(sql`select id, password_hash from users where email = ${email}`);
	if (!(await verify(user?.password_hash ?? NOBODYS_HASH, password.normalize("NFKC")))) {
		throw new AppError("wrong_password");
	}
	await owner.query(sql`delete from sign_in_attempts where email_hash = ${emailHash}`);
	return user.id;
}
