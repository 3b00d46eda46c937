// Preloaded into a server under test. Notes the name of each file that is really synced, in the file FSYNC_LOG.
const fs = require("node:fs");

const { openSync, fsyncSync } = fs;
const paths = new Map();

fs.openSync = (path, ...rest) => {
	const descriptor = openSync(path, ...rest);
	paths.set(descriptor, path);
	return descriptor;
};

fs.fsyncSync = (descriptor) => {
	fsyncSync(descriptor);
	fs.appendFileSync(process.env.FSYNC_LOG, `${paths.get(descriptor)}\n`);
};
