/** The daily tidying of the database. */
export async function upkeep({ config, db, jobs }) {
	async function tidy() {
		for (const table of ["sign_ins", "magic_links", "invites"]) {
			await db.owner.query(`delete from ${table} where expires_at < now()`);
		}
		// The embedded engine has no autovacuum and no checkpointer.
		if (config.databaseUrl) return;
		await db.owner.query("vacuum analyze");
		await db.owner.query("checkpoint");
	}
	jobs.define("upkeep", tidy, { cron: "17 3 * * *" });
}
