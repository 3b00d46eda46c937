import { createEngine } from "../../hms/engine.js";
import { openSecrets } from "../../platform/secrets.js";
import { mappingRoutes } from "./mapping-routes.js";
import { integrationRoutes } from "./routes.js";
import { webhookRoutes } from "./webhook-routes.js";

/** A sync mostly waits on its provider, so several hotels' can run at once. */
const SIMULTANEOUS_SYNCS = 4;

export async function integrations(app) {
	const secrets = await openSecrets(app.config.secretKey, app.dataFolder);
	const engine = createEngine({ db: app.db, config: app.config, secrets, log: app.log });
	app.addHook("onClose", engine.close);

	app.jobs.define("hms-sync", ({ id }) => engine.sync(id), { concurrency: SIMULTANEOUS_SYNCS });
	app.jobs.define("hms-poll", engine.poll, { cron: "*/5 * * * *" });

	for (const routes of [integrationRoutes, mappingRoutes, webhookRoutes]) await app.register(routes, { engine });
}
