/** Pieces that the routes' schemas share. */
import { z } from "zod";
import { id, text } from "../../../rules/fields.js";
import { LIMITS } from "../../../rules/limits.js";

export const idParams = z.object({ id });

export const pageQuery = z.object({
	// A larger page is cut to the limit, not refused: its `next_cursor` leads to the rest.
	limit: z.coerce
		.number()
		.int()
		.min(1)
		.default(50)
		.transform((limit) => Math.min(limit, LIMITS.pageSize)),
	// It holds a sort key, and normalising a name can make it many times as long.
	cursor: text(8000).optional(),
});

export const propertyPageQuery = pageQuery.extend({ property_id: id.optional() });

export const timestamp = z.string().meta({ format: "date-time" });

export const listOf = (item) => z.object({ items: z.array(item), next_cursor: z.string().nullable() });

/** The schema of a list that belongs to the record in the path. */
export const pagesOf = (item) => ({ params: idParams, querystring: pageQuery, response: { 200: listOf(item) } });

/** A list that always fits one page. */
export const wholeList = (items) => ({ items, next_cursor: null });

/** The `response` of a route that has nothing to say. */
export const NO_CONTENT = { 204: z.undefined().describe("Done") };
