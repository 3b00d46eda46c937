import sql from "sql-template-tag";
import { z } from "zod";
import { id } from "../../../rules/fields.js";
import { newScheduleSchema, scheduleFields, TRIGGERS } from "../../../rules/maintenance.js";
import { insertRow, selectPage, updateRow } from "../../platform/database/statements.js";
import { idParams, listOf, propertyPageQuery, timestamp } from "../../platform/http/schemas.js";
import { MAINTAINERS, requireAssetRole } from "../assets/queries.js";
import { requireRoleInScope } from "../properties/access.js";

const Schedule = z.object({
	id,
	property_id: id,
	asset_id: id,
	asset_name: z.string(),
	title: z.string(),
	trigger: z.enum(TRIGGERS),
	interval_days: z.number().nullable(),
	next_due_at: timestamp.nullable(),
	interval_hours: z.number().nullable(),
	last_generated_hours: z.number().nullable(),
	default_assignee: id.nullable(),
	default_assignee_name: z.string().nullable(),
	active: z.boolean(),
	open_order_id: id.nullable(),
});

const COLUMNS = sql`
	s.*, member_name(s.default_assignee) as default_assignee_name,
	(select name from assets a where a.id = s.asset_id) as asset_name,
	(select id from work_orders o where o.pm_schedule_id = s.id and o.closed_at is null) as open_order_id`;

const loadSchedule = (tx, scheduleId) => tx.one(sql`select ${COLUMNS} from pm_schedules s where s.id = ${scheduleId}`);

async function createSchedule(tx, fields) {
	const { property_id } = await requireAssetRole(tx, fields.asset_id, ["manager"]);
	return insertRow(tx, "pm_schedules", { ...fields, property_id });
}

async function listSchedules(tx, { property_id, asset_id, ...page }) {
	await requireRoleInScope(tx, property_id, MAINTAINERS);
	const filters = [property_id && sql`s.property_id = ${property_id}`, asset_id && sql`s.asset_id = ${asset_id}`];
	return selectPage(tx, { columns: COLUMNS, from: sql`pm_schedules s`, filters, order: ["sort_title", "id"] }, page);
}

export async function scheduleRoutes(app) {
	app.get("/pm-schedules", {
		schema: {
			summary: "List PM schedules, by title",
			querystring: propertyPageQuery.extend({ asset_id: id.optional() }),
			response: { 200: listOf(Schedule) },
		},
		handler: (request) => request.read((tx) => listSchedules(tx, request.query)),
	});

	app.post("/pm-schedules", {
		schema: { summary: "Add a PM schedule", body: newScheduleSchema, response: { 201: Schedule } },
		handler: (request) => request.write((tx) => createSchedule(tx, request.body), loadSchedule),
	});

	app.get("/pm-schedules/:id", {
		schema: { summary: "One PM schedule", params: idParams, response: { 200: Schedule } },
		handler: (request) => request.read((tx) => loadSchedule(tx, request.params.id)),
	});

	app.patch("/pm-schedules/:id", {
		schema: {
			summary: "Edit or pause a PM schedule",
			params: idParams,
			body: scheduleFields.partial(),
			response: { 200: Schedule },
		},
		handler: (request) =>
			request.write((tx) => updateRow(tx, "pm_schedules", request.params.id, request.body), loadSchedule),
	});
}
