import { z } from "zod";
import { id, instant, oneOf, PRESENT, requiredText } from "./fields.js";

export const TRIGGERS = ["calendar", "hours"];

const MAX_DAYS = 3660;
const MAX_HOURS = 1_000_000;
const HOUR_MS = 3_600_000;

export const intervalDays = z
	.number(PRESENT)
	.positive("above_zero")
	.max(MAX_DAYS, "at_most")
	.refine(Number.isInteger, "whole_number");

export const intervalHours = z.number(PRESENT).positive("above_zero").max(MAX_HOURS, "at_most");

export const meterHours = z.number(PRESENT).min(0, "not_a_number").max(MAX_HOURS, "at_most");

export const readingSchema = z.object({ hours: meterHours, meter_replaced: z.boolean().default(false) });

/** The fields that a manager can edit. The database asks for the ones that the trigger needs, and drops the others. */
export const scheduleFields = z.object({
	title: requiredText(),
	trigger: oneOf(TRIGGERS),
	interval_days: intervalDays.nullish(),
	next_due_at: instant.nullish(),
	interval_hours: intervalHours.nullish(),
	default_assignee: id.nullish(),
	active: z.boolean().optional(),
});

export const newScheduleSchema = scheduleFields.extend({ asset_id: id });

/** `{ run, passed }` in hours if a reading says that the machine ran for longer than the time since the last one. */
export function impossibleJump({ hour_meter, hour_meter_at }, { hours, meter_replaced }, now = Date.now()) {
	if (!hour_meter_at) return null;
	const run = meter_replaced ? hours : hours - hour_meter;
	const passed = Math.max(0, now - Date.parse(hour_meter_at)) / HOUR_MS;
	return run > passed ? { run, passed } : null;
}
