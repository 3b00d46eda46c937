/** Who is offered what. The database enforces the same limits; these only keep the app from offering a refusal. */
export const ADMIN_ROLES = ["admin"];
export const MANAGER_ROLES = ["admin", "manager"];
export const INSPECTION_ROLES = [...MANAGER_ROLES, "inspector"];
export const ASSET_ROLES = [...MANAGER_ROLES, "technician"];
