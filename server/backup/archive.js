/**
 * The backup's format: a gzipped tar of
 *
 *   manifest.json             { app, format, release, schema_version, created_at }
 *   tables/<table>/<n>.json   arrays of rows
 *   photos/<key>              one for each photo
 *   end.json                  { entries }, the number of entries before it
 *
 * gzip's checksum shows a changed byte, and end.json a file that stops short.
 */
import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";
import { pipeline as piped } from "node:stream/promises";
import { promisify } from "node:util";
import { createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { SetupError } from "../platform/errors.js";

const APP = "hotel-ops";
const FORMAT = 1;

const TABLE_ENTRY = /^tables\/(\w+)\/\d+\.json$/;
const PHOTO_ENTRY = /^photos\/(\w+\/[\w-]+\.jpg)$/;

/** Writes an archive to a stream. `fill` gets the functions that add to it, and calls `addManifest` first. */
export async function writeArchive(output, fill) {
	const pack = tar.pack();
	const written = piped(pack, createGzip({ level: 3 }), output);
	let entries = 0;
	function add(name, content) {
		entries += 1;
		return promisify(pack.entry).call(pack, { name }, content);
	}

	async function addAll() {
		await fill({
			addManifest: (fields) => add("manifest.json", JSON.stringify({ app: APP, format: FORMAT, ...fields })),
			addRows: (table, json) => add(`tables/${table}/${entries}.json`, json),
			addPhoto: (key, bytes) => add(`photos/${key}`, bytes),
		});
		await add("end.json", JSON.stringify({ entries }));
		pack.finalize();
	}
	await Promise.all([written, addAll().catch((error) => pack.destroy(error))]);
}

async function* entriesOf(file) {
	// A failure of any stream reaches the loop below through the last.
	const extract = pipeline(createReadStream(file), createGunzip(), tar.extract(), () => {});
	for await (const entry of extract) yield [entry.header.name, await buffer(entry)];
}

function readManifest(name, content) {
	const manifest = name === "manifest.json" && JSON.parse(content);
	if (manifest?.app !== APP) throw new Error("it has no manifest");
	if (manifest.format > FORMAT)
		throw new SetupError("This backup is from a newer release of Hotel Ops. Upgrade first.");
	return manifest;
}

/** An archive's parts in order: `{ manifest }`, each `{ table, json }`, then each `{ key, bytes }`. */
export async function* readArchive(file) {
	let count = 0;
	let isWhole = false;
	try {
		for await (const [name, content] of entriesOf(file)) {
			if (count === 0) yield { manifest: readManifest(name, content) };
			else if (TABLE_ENTRY.test(name)) yield { table: TABLE_ENTRY.exec(name)[1], json: content.toString() };
			else if (PHOTO_ENTRY.test(name)) yield { key: PHOTO_ENTRY.exec(name)[1], bytes: content };
			else if (name !== "end.json") throw new Error(`it has an unknown entry, ${name}`);
			isWhole = name === "end.json" && JSON.parse(content).entries === count;
			count += 1;
		}
		if (!isWhole) throw new Error("it stops short");
	} catch (error) {
		if (error instanceof SetupError || error.syscall) throw error;
		throw new SetupError(`${file} is damaged, or is not a Hotel Ops backup (${error.message}).`);
	}
}
