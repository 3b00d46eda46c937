import { fileURLToPath } from "node:url";
import Postgrator from "postgrator";
import { SetupError } from "../errors.js";

const FOLDER = fileURLToPath(new URL("../../migrations", import.meta.url)).replaceAll("\\", "/");

/** The migrations, to be run in this transaction. */
export const migrationsOn = (tx) =>
	new Postgrator({
		driver: "pg",
		migrationPattern: `${FOLDER.replace(/[()[\]{}*?!]/g, "\\$&")}/*.sql`,
		newline: "LF",
		execQuery: tx.query,
	});

async function applyMissing(tx) {
	const migrations = migrationsOn(tx);
	if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
		throw new SetupError("This data was written by a newer release of Hotel Ops. Upgrade before opening it.");
	}
	await migrations.migrate();
}

/** Applies the missing migrations, all or none. */
export const migrate = (db) => db.takingTurns(() => db.asOwner(applyMissing));
