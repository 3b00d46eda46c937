/** Pieces that the routes' schemas share. */
import { z } from "zod";
import { id, text } from "../../../rules/fields.js";
import { LIMITS } from "../../../rules/limits.js";
import { invalidInput } from "../errors.js";

export const idParams = z.object({ id });

const limit = z.coerce.number().int().min(1);

export const pageQuery = z.object({
	// A larger page is cut to the limit, not refused: its `next_cursor` leads to the rest.
	limit: limit.default(50).transform((asked) => Math.min(asked, LIMITS.pageSize)),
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

/** For a short list, which comes whole unless the caller asks for pages. */
export const shortListQuery = z.object({ limit, cursor: id }).partial();

/** One page of a short list. The cursor is the id of the last record given. */
export function pageOf(records, { limit = records.length, cursor }) {
	const start = records.findIndex((record) => record.id === cursor) + 1;
	if (cursor && start === 0) throw invalidInput([{ field: "cursor", code: "invalid" }]);
	const items = records.slice(start, start + limit);
	return { items, next_cursor: start + limit < records.length ? items.at(-1).id : null };
}

/** The `response` of a route that has nothing to say. */
export const NO_CONTENT = { 204: z.undefined().describe("Done") };
