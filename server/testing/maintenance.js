import pg from "pg";
import sql from "sql-template-tag";
import { vi } from "vitest";

/** Stops the scheduler's clock at a moment, by replacing the one function through which it reads the time. */
export const setClock = (server, moment) =>
	server.db.owner.query(`
		create or replace function scheduler_clock() returns timestamptz language sql stable
		return ${pg.escapeLiteral(new Date(moment).toISOString())}::timestamptz`);

/** Leaves the scheduler to the test: its hourly job would otherwise join in whenever the real clock strikes. */
export async function stopHourlyJob({ db }) {
	await db.owner.query("delete from pgboss.schedule where name = 'pm-scheduler'");
	const pending = "select from pgboss.job where 'pm-scheduler' in (name, data ->> 'name') and state < 'completed'";
	await vi.waitUntil(async () => !(await db.owner.first(pending)), { timeout: 60_000, interval: 100 });
}

/** A new asset of a hotel, with its Admin's ways to maintain it. */
export async function addMachine(server, { admin, property }) {
	const asset = await admin.post("/assets", { property_id: property.id, name: "Boiler" });
	const path = `/assets/${asset.id}`;
	const addSchedule = (fields) => admin.post("/pm-schedules", { asset_id: asset.id, title: "Service", ...fields });
	const readings = async () => (await admin.get(`${path}/readings`)).items;
	const orders = (schedule) =>
		server.db.owner.rows(sql`
			select id, status, closed_at, due_at, assignee_id, created_by, title, asset_id
			from work_orders where pm_schedule_id = ${schedule.id} order by created_at`);
	const openOrders = async (schedule) => (await orders(schedule)).filter((order) => !order.closed_at);

	return {
		asset,
		path,
		readings,
		orders,
		openOrders,
		everyDays: (interval_days, next_due_at, fields) =>
			addSchedule({ trigger: "calendar", interval_days, next_due_at, ...fields }),
		everyHours: (interval_hours, fields) => addSchedule({ trigger: "hours", interval_hours, ...fields }),
		reload: (schedule) => admin.get(`/pm-schedules/${schedule.id}`),
		run: () => admin.post("/pm-schedules/run", { property_id: property.id }),
		read: (hours) => admin.post(`${path}/readings`, { hours }),
		replaceMeter: (hours) => admin.post(`${path}/readings`, { hours, meter_replaced: true }),
		async voidLatest() {
			const latest = (await readings()).find((reading) => !reading.voided_at);
			return admin.post(`${path}/readings/${latest.id}/void`);
		},
		/** Gives the schedule's open order this status. */
		async moveOrder(schedule, status) {
			const [order] = await openOrders(schedule);
			return admin.patch(`/work-orders/${order.id}`, { status, ...(status === "completed" && { resolution: "Done" }) });
		},
	};
}
