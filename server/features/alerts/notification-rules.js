import sql from "sql-template-tag";
import { z } from "zod";
import { ROLES } from "../../../rules/accounts.js";
import { ALERT_CHANNELS, ALERT_EVENTS, ruleChangeSchema, ruleSchema } from "../../../rules/alerts.js";
import { id } from "../../../rules/fields.js";
import { updateRow } from "../../platform/database/statements.js";
import { idParams, listOf, pageOf } from "../../platform/http/schemas.js";
import { administeredOrganisation } from "../accounts/queries.js";
import { organisationQuery } from "../team/schemas.js";

const Rule = z.object({
	id,
	org_id: id,
	event: z.enum(ALERT_EVENTS),
	roles: z.array(z.enum(ROLES)),
	channels: z.array(z.enum(ALERT_CHANNELS)),
});

const RULES = sql`select id, org_id, event, roles::text[], channels::text[] from notification_rules`;

const loadRule = (tx, ruleId) => tx.one(sql`${RULES} where id = ${ruleId}`);

async function listRules(tx, { org_id, ...page }) {
	const orgId = await administeredOrganisation(tx, org_id);
	return pageOf(await tx.rows(sql`${RULES} where org_id = ${orgId} order by event`), page);
}

/** An organisation has exactly one rule for each event, so a new one takes the place of the old. */
async function replaceRule(tx, { org_id, event, ...changes }) {
	const orgId = await administeredOrganisation(tx, org_id);
	const rule = await tx.one(sql`${RULES} where org_id = ${orgId} and event = ${event}`);
	return updateRow(tx, "notification_rules", rule.id, changes);
}

export async function ruleRoutes(app) {
	app.get("/notification-rules", {
		schema: {
			summary: "An organisation's rule for each event, for its Admins",
			querystring: organisationQuery,
			response: { 200: listOf(Rule) },
		},
		handler: (request) => request.read((tx) => listRules(tx, request.query)),
	});

	app.post("/notification-rules", {
		schema: { summary: "Set the rule for an event, in place of the last", body: ruleSchema, response: { 201: Rule } },
		handler: (request) => request.write((tx) => replaceRule(tx, request.body), loadRule),
	});

	app.patch("/notification-rules/:id", {
		schema: {
			summary: "Change a rule's roles or channels",
			params: idParams,
			body: ruleChangeSchema.partial(),
			response: { 200: Rule },
		},
		handler: (request) =>
			request.write((tx) => updateRow(tx, "notification_rules", request.params.id, request.body), loadRule),
	});
}
