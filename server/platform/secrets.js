import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from "node:crypto";
import { link, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { SetupError } from "./errors.js";

const CIPHER = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const KEY_FILE = "secret.key";

/** The key in the data folder, made on first use. It is linked into place, so nobody ever reads half of one. */
async function keptKey(folder) {
	const path = join(folder, KEY_FILE);
	const draft = `${path}.${crypto.randomUUID()}`;
	await writeFile(draft, randomBytes(32).toString("base64url"), { mode: 0o600, flush: true });
	try {
		await link(draft, path);
	} catch (error) {
		if (error.code !== "EEXIST") throw error;
	} finally {
		await rm(draft);
	}
	const key = (await readFile(path, "utf8")).trim();
	if (!key) throw new SetupError(`${path} is empty. Put the key back, or delete the file to make a new one.`);
	return key;
}

/** Encrypts and signs with SECRET_KEY, or else with a key in the data folder. Neither is ever in the database. */
export async function openSecrets(secretKey, dataFolder) {
	const master = secretKey?.trim() ?? (await keptKey(dataFolder));
	const keyFor = (purpose) => Buffer.from(hkdfSync("sha256", master, "hotel-ops", purpose, 32));
	const sealingKey = keyFor("seal");
	const signingKey = keyFor("sign");

	return {
		/** Encrypts a JSON value, so that it opens only for the same `owner`. */
		seal(value, owner) {
			const nonce = randomBytes(NONCE_BYTES);
			const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(owner));
			const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
			return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString("base64");
		},

		/** The sealed value, or null if it was altered, or sealed with another key or for another owner. */
		open(sealed, owner) {
			const bytes = Buffer.from(sealed, "base64");
			try {
				const decipher = createDecipheriv(CIPHER, sealingKey, bytes.subarray(0, NONCE_BYTES), {
					authTagLength: TAG_BYTES,
				});
				decipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
				return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)), decipher.final()]));
			} catch {
				return null;
			}
		},

		/** A secret that belongs to this text and needs no storing. */
		sign: (text) => createHmac("sha256", signingKey).update(text).digest("base64url"),
	};
}
