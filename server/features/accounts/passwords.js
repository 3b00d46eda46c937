import { hash, verify } from "@node-rs/argon2";
import sql from "sql-template-tag";
import { AppError, invalidInput } from "../../platform/errors.js";
import { newToken } from "../../platform/tokens.js";
import { clearAttempts, countAttempt, PASSWORD_GUESSES } from "./attempts.js";
import { startSignIn } from "./sign-ins.js";

/** argon2id. Keyboards differ in how they compose an accented letter, so the text is normalised first. */
export const hashPassword = (password) => hash(password.normalize("NFKC"));

// Checked in place of a missing hash, so that an unknown address takes as long as a known one.
const NOBODYS_HASH = await hashPassword(newToken());

/** The user with this address and password. */
async function checkPassword(owner, { email, password }) {
	await countAttempt(owner, PASSWORD_GUESSES, email);
	const user = await owner.first(sql`select id, password_hash from users where email = ${email}`);
	if (!(await verify(user?.password_hash ?? NOBODYS_HASH, password.normalize("NFKC")))) {
		throw new AppError("wrong_password");
	}
	await clearAttempts(owner, email);
	return user;
}

export async function signInByPassword(db, credentials) {
	const { id, password_hash } = await checkPassword(db.owner, credentials);
	return db.asOwner(async (tx) => {
		// Checking is slow. A password replaced meanwhile must not start a sign-in just after the others were ended.
		const unchanged = await tx.first(
			sql`select from users where id = ${id} and password_hash = ${password_hash} for share`,
		);
		if (!unchanged) throw new AppError("wrong_password");
		return startSignIn(tx, id);
	});
}

/** Sets a password and ends the user's other sign-ins. It takes the current one, or a sign-in just made by magic link. */
export async function changePassword(db, { userId, signInId }, { password, current_password }) {
	const { email, needs_current } = await db.owner.one(sql`
		select email, password_hash is not null and (resets_password_until > now()) is not true as needs_current
		from users u join sign_ins s on s.user_id = u.id where s.id = ${signInId}`);
	if (needs_current) {
		if (!current_password) throw invalidInput([{ field: "current_password", code: "required" }]);
		await checkPassword(db.owner, { email, password: current_password }).catch((error) => {
			throw error.code === "wrong_password"
				? invalidInput([{ field: "current_password", code: "not_current" }])
				: error;
		});
	}
	const passwordHash = await hashPassword(password);
	await db.asOwner(async (tx) => {
		await tx.query(
			sql`update users set password_hash = ${passwordHash}, password_required = false where id = ${userId}`,
		);
		// A magic link may have ended this sign-in meanwhile, and its owner must keep the account.
		const own = await tx.query(sql`update sign_ins set resets_password_until = null where id = ${signInId}`);
		if (own.rowCount === 0) throw new AppError("not_signed_in");
		await tx.query(sql`delete from sign_ins where user_id = ${userId} and id <> ${signInId}`);
	});
}
