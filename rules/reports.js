import { z } from "zod";
import { PRESENT } from "./fields.js";

const MAX_REPORT_DAYS = 366;
export const DEFAULT_REPORT_DAYS = 30;

/** Open orders are counted in these bands, each of which starts at an age in days. */
export const AGE_BANDS = { under_a_day: 0, under_a_week: 1, under_a_month: 7, older: 30 };

const DAY_MS = 86_400_000;

/** The YYYY-MM-DD date so many days after another. */
export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysInRange = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

/** The range of so many days that ends on a date. */
export const daysUpTo = (to, days) => ({ from: addDays(to, 1 - days), to });

export const date = z.iso.date(PRESENT).regex(/^(19|2\d)/, "invalid");

/** Both dates are included. */
export const rangeSchema = z.object({ from: date, to: date }).superRefine((range, context) => {
	const refuse = (message, maximum) => context.addIssue({ code: "custom", path: ["to"], message, maximum });
	if (daysInRange(range) < 1) refuse("before_start");
	if (daysInRange(range) > MAX_REPORT_DAYS) refuse("range_too_many_days", MAX_REPORT_DAYS);
});
