import { readingRoutes } from "./readings.js";
import { scheduler } from "./scheduler.js";
import { scheduleRoutes } from "./schedules.js";

/** Preventive maintenance. Its rules are in the migrations for PM schedules, meter readings and the scheduler. */
export async function maintenance(app) {
	for (const part of [scheduleRoutes, readingRoutes, scheduler]) await app.register(part);
}
