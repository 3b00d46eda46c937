/** The cores that a scan uses. The rest are left to the API and the database. */
export const THREADS = 2;
