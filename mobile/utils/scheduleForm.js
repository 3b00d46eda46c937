/** A PM schedule as its form holds it, where intervals are text. */
import { z } from "zod";
import { instant } from "@rules/fields";
import { intervalDays, intervalHours, newScheduleSchema } from "@rules/maintenance";
import { typedNumber } from "@rules/numbers";

/** Checks the fields of the chosen trigger, and leaves out whatever was typed for the other. */
export function scheduleFormSchema(language) {
	const shared = newScheduleSchema.omit({ interval_days: true, next_due_at: true, interval_hours: true });
	return z.discriminatedUnion("trigger", [
		shared.extend({
			trigger: z.literal("calendar"),
			interval_days: typedNumber(language, intervalDays),
			next_due_at: instant,
		}),
		shared.extend({ trigger: z.literal("hours"), interval_hours: typedNumber(language, intervalHours) }),
	]);
}

export const toScheduleForm = (schedule, numbers) => ({
	asset_id: schedule.asset_id ?? null,
	title: schedule.title ?? "",
	trigger: schedule.trigger ?? "calendar",
	interval_days: schedule.interval_days ? numbers.editable(schedule.interval_days) : "",
	next_due_at: schedule.next_due_at ?? null,
	interval_hours: schedule.interval_hours ? numbers.editable(schedule.interval_hours) : "",
	default_assignee: schedule.default_assignee ?? null,
	active: schedule.active ?? true,
});
