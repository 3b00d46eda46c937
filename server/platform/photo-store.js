import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { AwsClient } from "aws4fetch";
import { SetupError } from "./errors.js";
import { writeDurably } from "./files.js";

const S3_TIMEOUT_MS = 20_000;

function folderStore(dataFolder) {
	const pathOf = (key) => join(dataFolder, "photos", key);
	return {
		put: (key, bytes) => writeDurably(pathOf(key), bytes),
		get: (key) => readFile(pathOf(key)).catch((error) => (error.code === "ENOENT" ? null : Promise.reject(error))),
	};
}

function bucketStore({ url, ...account }) {
	if (!account.accessKeyId || !account.secretAccessKey) {
		throw new SetupError("S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY");
	}
	const client = new AwsClient({ ...account, service: "s3", retries: 3 });

	async function call(method, key, options) {
		const response = await client.fetch(`${url}/${key}`, {
			...options,
			method,
			signal: AbortSignal.timeout(S3_TIMEOUT_MS),
		});
		const bytes = Buffer.from(await response.arrayBuffer());
		if (response.ok) return bytes;
		const cause = /<Code>(\w+)</.exec(bytes.toString())?.[1];
		if (cause === "NoSuchKey") return null;
		throw new SetupError(`The photo store at S3_URL answered ${response.status} ${cause ?? ""} to a ${method}`);
	}

	return {
		put: (key, body) => call("PUT", key, { body, headers: { "content-type": "image/jpeg" } }),
		get: (key) => call("GET", key),
	};
}

/**
 * Keeps photos in an S3-compatible bucket, or else as files under the data folder. `get` gives null for a key that is
 * not there. Keys are made by the server, never by a caller.
 */
export const openPhotoStore = (dataFolder, s3) => (s3 ? bucketStore(s3) : folderStore(dataFolder));
