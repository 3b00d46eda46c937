import sql from "sql-template-tag";
import { updateRow } from "../../platform/database/statements.js";
import { AppError } from "../../platform/errors.js";
import { updateAlertPreferences } from "../alerts/preferences.js";

/** Makes an organisation with this user as its Admin. */
export async function foundOrganisation(tx, userId, { name, language = null }) {
	const { id } = await tx.one(sql`select found_organisation(${userId}, ${name}, ${language}) as id`);
	return id;
}

export async function loadProfile(tx) {
	const user = await tx.one("select id, email, name, password_required from users");
	const members = await tx.rows(`
		select m.*, o.name as organisation_name,
			array(select p.id from properties p where p.org_id = m.org_id order by p.id) as property_ids
		from members m join organisations o on o.id = m.org_id
		order by m.created_at`);
	return { ...user, members: members.map((member) => ({ ...member, name: user.name })) };
}

export async function updateProfile(tx, userId, { name, language, ...preferences }) {
	if (name) await updateRow(tx, "users", userId, { name });
	if (language) await tx.query(sql`update members set language = ${language}`);
	await updateAlertPreferences(tx, preferences);
	return userId;
}

/** Deletes the user, and gives the profile that they had. */
export async function deleteAccount(tx) {
	const profile = await loadProfile(tx);
	await tx.query("select delete_my_account()");
	return profile;
}

/** The organisation that an Admin's call is about: the one it names, or the only one that the user runs. */
export async function administeredOrganisation(tx, orgId) {
	const memberships = await tx.rows("select org_id, role from members");
	const named = memberships.filter((member) => !orgId || member.org_id === orgId.toLowerCase());
	if (orgId && named.length === 0) throw new AppError("not_found");
	const administered = named.filter((member) => member.role === "admin");
	if (administered.length === 0) throw new AppError("not_allowed");
	if (administered.length > 1) throw new AppError("organisation_required");
	return administered[0].org_id;
}
