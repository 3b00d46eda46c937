import sql from "sql-template-tag";
import { addDays, AGE_BANDS, daysInRange } from "../../../rules/reports.js";
import { ROOM_STATUSES } from "../../../rules/rooms.js";
import { PRIORITIES } from "../../../rules/work-orders.js";
import { where } from "../../platform/database/statements.js";

/** The properties in the report, each with the moments at which the range starts and ends on its own clock. */
const scopeOf = ({ property_id, from, to }) => sql`(
	select id, time_zone,
		${from}::date::timestamp at time zone time_zone as starts,
		(${to}::date + 1)::timestamp at time zone time_zone as ends
	from properties
	${where(sql`id = any ((select my_properties('manager'))::uuid[])`, property_id && sql`id = ${property_id}`)}
)`;

/** `{ key: count }` for every key, from rows that have one in `column`. */
function tally(keys, rows, column) {
	const counts = Object.fromEntries(keys.map((key) => [key, 0]));
	for (const row of rows) counts[row[column]] += row.count;
	return counts;
}

async function roomFigures(tx, scope) {
	const rows = await tx.rows(sql`
		select status, count(*) from ${scope} p join rooms r on r.property_id = p.id where r.deleted_at is null group by status`);
	return { rooms_by_status: tally(ROOM_STATUSES, rows, "status") };
}

// "offset 0" keeps each property's dates as conditions on the index, however the planner would order the join.
async function turnoverFigures(tx, scope, range) {
	const [whole, ...days] = await tx.rows(sql`
		select (finished_at at time zone p.time_zone)::date as date, count(*),
			percentile_cont(0.5) within group (order by extract(epoch from finished_at - started_at) / 60) as median_minutes,
			count(*) filter (where inspected) as inspected,
			count(*) filter (where inspected and not failed_first) as passed_first_time
		from ${scope} p, lateral (
			select * from turnovers where property_id = p.id and finished_at >= p.starts and finished_at < p.ends offset 0
		) t
		group by rollup (1) order by 1 nulls first`);
	const dates = Array.from({ length: daysInRange(range) }, (_, index) => addDays(range.from, index));
	return {
		turnovers: {
			count: whole.count,
			median_minutes: whole.median_minutes,
			by_day: Object.entries(tally(dates, days, "date")).map(([date, count]) => ({ date, count })),
		},
		inspections: { inspected: whole.inspected, passed_first_time: whole.passed_first_time },
	};
}

async function openOrderFigures(tx, scope) {
	const bands = Object.keys(AGE_BANDS);
	const rows = await tx.rows(sql`
		select priority, count(*), (${bands}::text[])[
			width_bucket(greatest(extract(epoch from now() - created_at) / 86400, 0), ${Object.values(AGE_BANDS)}::numeric[])
		] as age
		from ${scope} p join work_orders o on o.property_id = p.id where o.closed_at is null group by priority, age`);
	return {
		open_orders: {
			count: rows.reduce((sum, row) => sum + row.count, 0),
			by_priority: tally(PRIORITIES, rows, "priority"),
			by_age: tally(bands, rows, "age"),
		},
	};
}

/**
 * Leaves out cancelled orders, and open ones that can still be done in time. The outer bounds hold in every time zone
 * and are constants: without them the planner cannot tell that the range is narrow, and reads every generated order.
 */
async function maintenanceFigures(tx, scope, { from, to }) {
	const pm = await tx.one(sql`
		select count(*) as due, count(*) filter (where completed_at <= due_at) as on_time
		from ${scope} p join work_orders o on o.property_id = p.id and due_at >= p.starts and due_at < p.ends
		where pm_schedule_id is not null and due_at between ${addDays(from, -2)} and ${addDays(to, 3)}
			and (status = 'completed' or (status <> 'cancelled' and due_at < now()))`);
	return { pm };
}

/** Rooms and open orders are counted as they are now; the other figures cover the days `from` and `to`, inclusive. */
export async function loadReport(tx, query) {
	const scope = scopeOf(query);
	const report = { from: query.from, to: query.to };
	for (const figures of [roomFigures, turnoverFigures, openOrderFigures, maintenanceFigures]) {
		Object.assign(report, await figures(tx, scope, query));
	}
	return report;
}
