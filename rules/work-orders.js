import { z } from "zod";
import { id, instant, oneOf, optionalText, requiredText, text } from "./fields.js";
import { LIMITS } from "./limits.js";

export const PRIORITIES = ["low", "medium", "high", "urgent"];
export const ORDER_STATUSES = ["open", "in_progress", "on_hold", "completed", "cancelled"];

/** A priority's place in a list, most pressing first. The column `urgency` holds the same. */
export const urgencyOf = (priority) => PRIORITIES.length - 1 - PRIORITIES.indexOf(priority);

/** The fields of the form. */
export const orderFields = z.object({
	title: requiredText(),
	description: optionalText(LIMITS.longText),
	room_id: id.nullish(),
	area: optionalText(),
	asset_id: id.nullish(),
	priority: oneOf(PRIORITIES).optional(),
	assignee_id: id.nullish(),
	due_at: instant.nullish(),
});

const progress = { status: oneOf(ORDER_STATUSES).optional(), resolution: optionalText(LIMITS.longText) };

export const newOrderSchema = orderFields.extend({ property_id: id, ...progress });

export const orderChangesSchema = orderFields.extend(progress).partial();

export const completionSchema = z.object({ resolution: text(LIMITS.longText).min(1, "resolution_required") });

export const commentSchema = z.object({ body: requiredText(LIMITS.longText) });
