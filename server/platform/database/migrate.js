import { fileURLToPath } from "node:url";
import Postgrator from "postgrator";
import { SetupError } from "../errors.js";

const FOLDER = fileURLToPath(new URL("../../migrations", import.meta.url)).replaceAll("\\", "/");

/** Applies the missing migrations, all or none. Servers that start together take turns. */
export function migrate(db) {
	return db.asOwner(async (tx) => {
		await tx.query("select pg_advisory_xact_lock(hashtext('hotel-ops migrations'))");
		const postgrator = new Postgrator({
			driver: "pg",
			migrationPattern: `${FOLDER.replace(/[()[\]{}*?!]/g, "\\$&")}/*.sql`,
			newline: "LF",
			execQuery: tx.query,
		});
		if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
			throw new SetupError("This data was written by a newer release of Hotel Ops. Upgrade before opening it.");
		}
		await postgrator.migrate();
	});
}
