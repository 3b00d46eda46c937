import { z } from "zod";
import { profileSchema, ROLES } from "./accounts.js";
import { id, oneOf, PRESENT, requiredText } from "./fields.js";

export const ALERT_EVENTS = ["wo_created", "wo_assigned", "wo_updated", "inspection_requested", "room_status_changed"];
export const ALERT_CHANNELS = ["push", "sms"];

/** Unread alerts are counted no further than this, which the bell shows as "99+". */
export const MOST_UNREAD = 100;

/** How long alerts, and the local SMS service's records, are kept. */
export const ALERT_DAYS = 30;

/** Some of these values, each once and in their usual order. */
const someOf = (values) =>
	z.array(oneOf(values), PRESENT).transform((chosen) => values.filter((value) => chosen.includes(value)));

export const ruleChangeSchema = z.object({ roles: someOf(ROLES), channels: someOf(ALERT_CHANNELS) });

export const ruleSchema = ruleChangeSchema.extend({ event: oneOf(ALERT_EVENTS), org_id: id.optional() });

export const smsSchema = profileSchema.pick({ phone: true, sms_consent: true });

export const deviceSchema = z.object({ token: requiredText(1000), platform: oneOf(["ios", "android", "web"]) });
