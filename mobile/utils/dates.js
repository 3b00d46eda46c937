/** Times are stored as instants, and are shown and picked on the clock of the property's time zone. */
import { DateTime } from "luxon";

/** "6 Jan, 09:00" in the language of `t`, with the year when it is not this one. */
export function formatMoment(t, instant, zone) {
	if (!instant) return null;
	const moment = DateTime.fromISO(instant, { zone, locale: t("dates.locale") });
	const year = moment.year === DateTime.now().setZone(zone).year ? undefined : "numeric";
	return moment.toLocaleString({ year, month: "short", day: "numeric", hour: "numeric", minute: "2-digit" });
}

/** An instant as `{ day: "2027-01-06", time: "09:00" }`. Both are empty for no instant. */
export function toWallClock(instant, zone) {
	const moment = DateTime.fromISO(instant ?? "", { zone });
	return moment.isValid ? { day: moment.toISODate(), time: moment.toFormat("HH:mm") } : { day: "", time: "" };
}

/** The instant at which a zone's clocks show this day and time, or null if these are not a day and a time. */
export const fromWallClock = ({ day, time }, zone) => DateTime.fromISO(`${day}T${time}`, { zone }).toUTC().toISO();

export const isPast = (instant) => Boolean(instant) && Date.parse(instant) < Date.now();
