import { features } from "./features/index.js";
import { openLabelReader } from "./features/scans/reader.js";
import { openDataFolder } from "./platform/data-folder.js";
import { openDatabase } from "./platform/database/index.js";
import { migrate } from "./platform/database/migrate.js";
import { SetupError } from "./platform/errors.js";
import { createHttpServer } from "./platform/http/index.js";
import { createJobs } from "./platform/jobs.js";
import { openMailer } from "./platform/mail.js";
import { openPhotoStore } from "./platform/photo-store.js";

async function listen(app, { host, port }) {
	try {
		await app.listen({ host, port });
	} catch (error) {
		if (error.syscall !== "listen") throw error;
		throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST to another.`);
	}
	return `http://${host.includes(":") ? `[${host}]` : host}:${app.server.address().port}`;
}

/** Opens every part in order, and listens. `close` finishes the calls under way, then closes the parts in reverse. */
export async function startServer(config) {
	const opened = [];
	const keep = (part) => (opened.push(part), part);
	async function close() {
		while (opened.length > 0) await opened.pop().close();
	}

	try {
		const dataFolder = keep(await openDataFolder(config));
		const db = keep(await openDatabase(config));
		await migrate(db);
		const labelReader = keep(openLabelReader(config));

		const app = keep(await createHttpServer(config));
		app.decorate("config", config);
		app.decorate("db", db);
		app.decorate("dataFolder", dataFolder.path);
		app.decorate("photoStore", openPhotoStore(dataFolder.path, config.s3));
		app.decorate("mailer", await openMailer(config, dataFolder.path, app.log));
		app.decorate("labelReader", labelReader);
		app.decorate("jobs", createJobs(db, app.log));
		await app.register(features);
		await keep(app.jobs).start();

		const url = await listen(app, config);
		config.publicUrl ??= url;
		return { app, db, url, close };
	} catch (error) {
		await close();
		throw error;
	}
}
