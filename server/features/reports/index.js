import { z } from "zod";
import { id } from "../../../rules/fields.js";
import { date, DEFAULT_REPORT_DAYS, daysUpTo, rangeSchema } from "../../../rules/reports.js";
import { requireRoleInScope } from "../properties/access.js";
import { loadReport } from "./queries.js";

const counts = z.record(z.string(), z.number());

const Report = z.object({
	from: date,
	to: date,
	rooms_by_status: counts,
	turnovers: z.object({
		count: z.number(),
		median_minutes: z.number().nullable(),
		by_day: z.array(z.object({ date, count: z.number() })),
	}),
	inspections: z.object({ inspected: z.number(), passed_first_time: z.number() }),
	open_orders: z.object({ count: z.number(), by_priority: counts, by_age: counts }),
	pm: z.object({ due: z.number(), on_time: z.number() }),
});

function withDefaultRange({ from, to = new Date().toISOString().slice(0, 10), ...query }) {
	return { ...query, from: from ?? daysUpTo(to, DEFAULT_REPORT_DAYS).from, to };
}

const reportQuery = z
	.object({ property_id: id.optional(), from: date.optional(), to: date.optional() })
	.transform(withDefaultRange)
	.pipe(rangeSchema.safeExtend({ property_id: id.optional() }));

export async function reports(app) {
	app.get("/reports", {
		schema: {
			summary: "Figures for a range of days, at one property or all that the user manages",
			querystring: reportQuery,
			response: { 200: Report },
		},
		handler: (request) =>
			request.read(async (tx) => {
				await requireRoleInScope(tx, request.query.property_id, ["manager"]);
				return loadReport(tx, request.query);
			}),
	});
}
