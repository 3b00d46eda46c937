/** Random histories of runs, readings, voids, closes and meter changes, on a movable clock and the real database. */
import fc from "fast-check";
import { DateTime } from "luxon";
import { beforeAll, expect, test } from "vitest";
import { addMachine, setClock, stopHourlyJob } from "../../testing/maintenance.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
beforeAll(() => stopHourlyJob(server));
const SETTINGS = { seed: 1, numRuns: 15 };

const step = (kind, amount = fc.constant(0)) => fc.record({ kind: fc.constant(kind), amount });
const history = (...steps) => fc.array(fc.oneof(...steps), { minLength: 8, maxLength: 20 });
const SHARED_STEPS = [step("run"), step("in_progress"), step("completed"), step("cancelled")];

/** Moves the schedule's open order, if it has one, to this status. Tells whether that closed it. */
async function moveIfOpen(machine, schedule, status) {
	if ((await machine.openOrders(schedule)).length === 0) return false;
	await machine.moveOrder(schedule, status);
	return status !== "in_progress";
}

test("a calendar schedule keeps its days and its hour, with one open order and no chain of late ones", () =>
	fc.assert(
		fc.asyncProperty(
			fc.constantFrom("Europe/Paris", "America/New_York", "Australia/Lord_Howe", "Asia/Calcutta"),
			fc.integer({ min: 1, max: 45 }),
			history(...SHARED_STEPS, step("run"), step("wait", fc.nat(72)), step("wait", fc.nat(4000))),
			async (zone, days, steps) => {
				const machine = await addMachine(server, await server.openHotel({ time_zone: zone }));
				const dueDate = (index) => DateTime.fromISO("2022-02-20T09:00", { zone }).plus({ days: index * days });
				const expected = { next: 0, open: 0, raised: 0 };
				let now = dueDate(0);
				await setClock(server, now.toJSDate());
				const schedule = await machine.everyDays(days, now.toISO());

				for (const { kind, amount } of steps) {
					if (kind === "wait") {
						now = now.plus({ hours: amount });
						await setClock(server, now.toJSDate());
					} else if (kind === "run") {
						await Promise.all([machine.run(), machine.run()]);
						if (!expected.open && dueDate(expected.next) <= now) {
							Object.assign(expected, { next: expected.next + 1, open: 1, raised: expected.raised + 1 });
						}
					} else if (await moveIfOpen(machine, schedule, kind)) {
						expected.open = 0;
						while (dueDate(expected.next + 1) <= now) expected.next += 1;
					}
					const orders = await machine.orders(schedule);
					expect(orders).toHaveLength(expected.raised);
					expect(orders.filter((order) => !order.closed_at)).toHaveLength(expected.open);
					expect((await machine.reload(schedule)).next_due_at).toBe(dueDate(expected.next).toUTC().toISO());
				}
			},
		),
		SETTINGS,
	));

test("an hours schedule never has two open orders, and is never silenced", () =>
	fc.assert(
		fc.asyncProperty(
			history(
				...SHARED_STEPS,
				step("read", fc.nat(400)),
				step("read", fc.nat(20_000)),
				step("replace", fc.nat(300)),
				step("void"),
				step("schedule"),
			),
			async (steps) => {
				const machine = await addMachine(server, await server.openHotel());
				const schedules = [await machine.everyHours(500)];
				const readings = [];
				const meter = () => readings.at(-1) ?? 0;

				async function take({ kind, amount }) {
					if (kind === "read") readings.push((await machine.read(meter() + amount)).hour_meter);
					else if (kind === "replace") readings.push((await machine.replaceMeter(amount)).hour_meter);
					else if (kind === "schedule") schedules.push(await machine.everyHours(500));
					else if (kind === "run") await machine.run();
					else if (kind !== "void") for (const each of schedules) await moveIfOpen(machine, each, kind);
					else if (readings.pop() !== undefined) expect((await machine.voidLatest()).hour_meter ?? 0).toBe(meter());
				}

				for (const next of steps) {
					await take(next);
					for (const schedule of schedules) {
						const open = await machine.openOrders(schedule);
						const hoursRun = meter() - (await machine.reload(schedule)).last_generated_hours;
						expect(open.length).toBeLessThanOrEqual(1);
						expect(hoursRun).toBeGreaterThanOrEqual(0);
						if (hoursRun >= 500) expect(open).toHaveLength(1);
					}
				}

				// Whatever came before, one more interval of running leaves each schedule with an order.
				await take({ kind: "read", amount: 0 });
				await take({ kind: "completed" });
				await take({ kind: "read", amount: 500 });
				for (const schedule of schedules) expect(await machine.openOrders(schedule)).toHaveLength(1);
			},
		),
		SETTINGS,
	));
