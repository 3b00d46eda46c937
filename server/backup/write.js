import { migrationsOn } from "../platform/database/migrate.js";
import { SetupError } from "../platform/errors.js";
import { VERSION } from "../platform/version.js";
import { writeArchive } from "./archive.js";
import { listTables, readRows } from "./tables.js";

/** Adds every table as it stood at one moment, and gives the keys of that moment's photos. */
async function addTables(tx, archive) {
	await tx.query("set transaction isolation level repeatable read, read only");
	const version = await migrationsOn(tx).getDatabaseVersion();
	if (version === 0) throw new SetupError("This database holds no Hotel Ops data. Check DATABASE_URL.");
	await archive.addManifest({ release: VERSION, schema_version: version, created_at: new Date() });
	for (const [table, columns] of await listTables(tx)) {
		for await (const json of readRows(tx, table, columns)) await archive.addRows(table, json);
	}
	return (await tx.rows("select storage_path from photos")).map((photo) => photo.storage_path);
}

/**
 * Writes a backup to a stream. Photos never change, so they are copied after the transaction has ended.
 * One lost file must not make every backup fail, so it is left out, and the command reports it.
 */
export function writeBackup({ db, photoStore }, output) {
	return writeArchive(output, async (archive) => {
		for (const key of await db.asOwner((tx) => addTables(tx, archive))) {
			const bytes = await photoStore.get(key);
			if (bytes) await archive.addPhoto(key, bytes);
		}
	});
}
