/** The `backup` and `restore` commands. */
import { createWriteStream, existsSync, statSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { openDataFolder } from "../platform/data-folder.js";
import { openDatabase } from "../platform/database/index.js";
import { migrationsOn } from "../platform/database/migrate.js";
import { SetupError } from "../platform/errors.js";
import { syncToDisk } from "../platform/files.js";
import { openPhotoStore } from "../platform/photo-store.js";
import { readArchive } from "./archive.js";
import { backupFromRunningServer } from "./relay.js";
import { startLoading } from "./tables.js";
import { writeBackup } from "./write.js";

async function withStorage(config, work) {
	const photoStore = openPhotoStore((await openDataFolder(config)).path, config.s3);
	const db = await openDatabase(config);
	return work({ db, photoStore }).finally(db.close);
}

function requireLastingData({ dataDir }) {
	if (!dataDir) throw new SetupError("DATA_DIR=memory keeps nothing, so it cannot be backed up or restored to.");
}

/** Reads a whole backup, which finds any damage. `lostPhotos` counts the photos that have a row and no file. */
async function inspect(file) {
	const photoRows = [];
	let schemaVersion;
	let photos = 0;
	for await (const { manifest, table, json, key } of readArchive(file)) {
		if (manifest) schemaVersion = manifest.schema_version;
		if (table === "photos") photoRows.push(json);
		if (key) photos += 1;
	}
	// Parsed only now, since the checksum comes at the end of the file.
	const listed = photoRows.reduce((count, json) => count + JSON.parse(json).length, 0);
	return { schemaVersion, photos, lostPhotos: listed - photos };
}

/** Writes a backup beside its place, reads it back, and only then gives it its name. */
export async function backUp(config, file) {
	requireLastingData(config);
	if (statSync(file, { throwIfNoEntry: false })?.size) throw new SetupError(`${file} exists. Choose another name.`);
	if (!config.databaseUrl && !existsSync(join(config.dataDir, "database"))) {
		throw new SetupError(`There is no Hotel Ops data in ${config.dataDir}. Check DATA_DIR.`);
	}

	const draft = `${file}.${process.pid}.part`;
	const openDraft = () => createWriteStream(draft, { mode: 0o600, flush: true });
	try {
		const relayed = !config.databaseUrl && (await backupFromRunningServer(config.dataDir));
		await (relayed
			? pipeline(relayed, openDraft())
			: withStorage(config, (storage) => writeBackup(storage, openDraft())));
		const summary = await inspect(draft);
		await rename(draft, file);
		await syncToDisk(dirname(file));
		return summary;
	} finally {
		await rm(draft, { force: true });
	}
}

/** Brings an empty database to the schema that the backup was made on. */
async function prepareSchema(tx, version) {
	const migrations = migrationsOn(tx);
	if (version > (await migrations.getMaxVersion())) {
		throw new SetupError("This backup is from a newer release of Hotel Ops. Upgrade first.");
	}
	const current = await migrations.getDatabaseVersion();
	if (current > 0) {
		// So that nobody signs up between this check and the load.
		await tx.query("lock users, organisations");
		if (current > version || (await tx.first("select from users union all select from organisations limit 1"))) {
			throw new SetupError("Restore does not overwrite data. Point DATA_DIR or DATABASE_URL at a new, empty one.");
		}
	}
	await migrations.migrate(String(version));
}

/** Loads a backup into an empty install and migrates it, all or nothing. */
export async function restore(config, file) {
	requireLastingData(config);
	const summary = await inspect(file);
	await withStorage(config, ({ db, photoStore }) =>
		db.asOwner(async (tx) => {
			await prepareSchema(tx, summary.schemaVersion);
			const loading = await startLoading(tx);
			for await (const { table, json, key, bytes } of readArchive(file)) {
				if (table) await loading.addRows(table, json);
				if (key) await photoStore.put(key, bytes);
			}
			await loading.finish();
			await migrationsOn(tx).migrate();
		}),
	);
	return summary;
}
