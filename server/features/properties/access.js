import sql from "sql-template-tag";
import { AppError } from "../../platform/errors.js";

/**
 * Refuses with 404 or 403 unless the user works at the property, in one of `roles` if any are given. Admins always
 * pass. Row security is what guards the data; this makes the refusal plain where it would give an empty list.
 */
export const requireRole = (tx, propertyId, roles = null) =>
	tx.query(sql`select require_role(${propertyId}, variadic ${roles}::member_role[])`);

/** Whether the user is an Admin or has one of `roles` at the property or, with no property, at any. */
export async function hasRole(tx, propertyId, roles) {
	const { ids } = await tx.one(sql`select my_properties(variadic ${roles}::member_role[])::text[] as ids`);
	return propertyId ? ids.includes(propertyId.toLowerCase()) : ids.length > 0;
}

/** `requireRole` for a call that covers all of the user's properties unless it names one. */
export async function requireRoleInScope(tx, propertyId, roles) {
	if (propertyId) return requireRole(tx, propertyId, roles);
	if ((await hasRole(tx, null, null)) && !(await hasRole(tx, null, roles))) throw new AppError("not_allowed");
}
