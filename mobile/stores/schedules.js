import { scheduleService } from "@/services/schedules";
import { compareNaturally } from "@/utils/search";
import { createRecordStore } from "./recordStore";

export const schedules = createRecordStore({
	name: "schedules",
	service: scheduleService,
	matches: (schedule, query) => Object.entries(query).every(([field, value]) => schedule[field] === value),
	compare: (a, b) => compareNaturally(a.title, b.title),
});

export const updateSchedule = async (id, fields) => schedules.put(await scheduleService.update(id, fields));

/** Creates a schedule at most once for `key`. A retry also sends what the user has changed since the first try. */
export async function createSchedule(fields, { key, retry }) {
	const schedule = await scheduleService.create(fields, key);
	return retry ? updateSchedule(schedule.id, fields) : schedules.put(schedule);
}

/** Runs the scheduler now, and gives how many schedules `created` an order and how many `failed`. */
export const runSchedules = (propertyId) => scheduleService.run(propertyId);
