import sql from "sql-template-tag";

/**
 * Refuses with 404 or 403 unless the user works at the property, in one of `roles` if any are given. Admins always
 * pass. Row security is what guards the data; this makes the refusal plain where it would give an empty list.
 */
export const requireRole = (tx, propertyId, roles = null) =>
	tx.query(sql`select require_role(${propertyId}, variadic ${roles}::member_role[])`);
