/** Who is offered what. The database enforces the same limits; these only keep the app from offering a refusal. */
export const ASSET_ROLES = ["admin", "manager", "technician"];
