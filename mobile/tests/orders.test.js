import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { ORDER_STATUSES, PRIORITIES } from "@rules/work-orders";
import { i18n, translators } from "@/locales";
import { formatMoment, fromWallClock, toWallClock } from "@/utils/dates";
import { compareOrders } from "@/utils/orders";
import { arrangeTasks } from "@/utils/tasks";

const ZONES = ["Europe/Paris", "America/St_Johns", "Pacific/Kiritimati", "Australia/Lord_Howe"];

test("a due date reads the same however often it is shown and picked again", () => {
	const minutes = fc.integer({ min: 28_000_000, max: 35_000_000 });
	fc.assert(
		fc.property(minutes, fc.constantFrom(...ZONES), (minute, zone) => {
			const clock = toWallClock(new Date(minute * 60_000).toISOString(), zone);
			expect(toWallClock(fromWallClock(clock, zone), zone)).toEqual(clock);
		}),
		{ seed: 1 },
	);
});

test("a time is shown on the property's clock, in the user's language", () => {
	expect(formatMoment(translators.fr, "2001-06-30T22:30:00.000Z", "Europe/Paris")).toMatch(/^1 juil\. 2001.*0:30$/);
	expect(fromWallClock({ day: "2031-07-01", time: "" }, "Europe/Paris")).toBeNull();
});

test("open orders go by priority, then due date, then age", () => {
	const sorted = [
		{ priority: "urgent", due_at: null, created_at: "2031-01-04" },
		{ priority: "low", due_at: "2031-02-01", created_at: "2031-01-03" },
		{ priority: "low", due_at: null, created_at: "2031-01-01" },
		{ priority: "low", due_at: null, created_at: "2031-01-02" },
	];
	expect([...sorted].reverse().sort((a, b) => compareOrders(a, b, { state: "open" }))).toEqual(sorted);
});

test("My tasks puts urgent orders first, then the room that has waited longest", () => {
	const room = (id, status, hour) => ({ id, status, status_changed_at: `2031-01-01T${hour}:00:00Z` });
	const rooms = [room("101", "ready", "07"), room("102", "turning", "11"), room("103", "turning", "09")];
	const orders = [
		{ id: "flood", priority: "urgent" },
		{ id: "bulb", priority: "low" },
	];
	expect(arrangeTasks(rooms, orders).map(({ id }) => id)).toEqual(["flood", "103", "102", "bulb", "101"]);
});

test("every priority and status has a name", () => {
	const { priorities, statuses } = i18n.translations.en.orders;
	expect([Object.keys(priorities), Object.keys(statuses)]).toEqual([PRIORITIES, ORDER_STATUSES]);
});
