import sql from "sql-template-tag";
import { ALERT_DAYS } from "../../../rules/alerts.js";
import { sendDueDeliveries } from "./deliveries.js";
import { deviceRoutes } from "./devices.js";
import { inboxRoutes } from "./inbox.js";
import { localPushService } from "./local-push.js";
import { localSmsRoutes, localSmsService } from "./local-sms.js";
import { ruleRoutes } from "./notification-rules.js";

export async function pruneAlerts({ owner }) {
	const cutOff = sql`now() - make_interval(days => ${ALERT_DAYS})`;
	await owner.query(sql`delete from alerts where created_at < ${cutOff}`);
	await owner.query(sql`delete from sms_messages where created_at < ${cutOff}`);
}

/** Triggers write the alerts (see the alert-triggers migration). This serves them, and sends those that go by push or SMS. */
export async function alerts(app) {
	const { db, jobs, log } = app;

	// A vendor plugs in here, as an object with the same `send`.
	const services = { push: localPushService(db, log), sms: localSmsService(db, log) };

	// The schedule picks up retries, and whatever a restore or a crash left without a job.
	jobs.define("alert-deliveries", () => sendDueDeliveries(db, services, log, jobs.closing), { cron: "* * * * *" });
	jobs.define("alert-pruning", () => pruneAlerts(db), { cron: "7 3 * * *" });

	for (const routes of [inboxRoutes, ruleRoutes, deviceRoutes, localSmsRoutes]) await app.register(routes);
}
