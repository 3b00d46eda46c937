import sql from "sql-template-tag";
import { z } from "zod";
import { id } from "../../../rules/fields.js";

const Run = z.object({ created: z.number(), failed: z.number() });

/** Raises the orders that are due: each hour, at each start, and when a manager asks. */
export async function scheduler(app) {
	async function run(tx, outcomesQuery) {
		const outcomes = await tx.rows(outcomesQuery);
		const failures = outcomes.filter((outcome) => outcome.failure);
		for (const { schedule_id, failure } of failures) app.log.error({ schedule_id }, `PM scheduler: ${failure}`);
		return { created: outcomes.filter((outcome) => outcome.order_id).length, failed: failures.length };
	}

	app.jobs.define("pm-scheduler", () => run(app.db.owner, "select * from run_schedules()"), { cron: "0 * * * *" });

	app.post("/pm-schedules/run", {
		schema: { summary: "Run the scheduler now", body: z.object({ property_id: id }), response: { 200: Run } },
		async handler(request) {
			const { property_id } = request.body;
			// A repeated Idempotency-Key runs nothing.
			let counts = { created: 0, failed: 0 };
			await request.write(async (tx) => {
				counts = await run(tx, sql`select * from run_my_schedules(${property_id})`);
				return property_id;
			});
			return counts;
		},
	});
}
