import sql from "sql-template-tag";
import { z } from "zod";
import { id } from "../../../rules/fields.js";
import { commentSchema } from "../../../rules/work-orders.js";
import { insertRow, selectPage } from "../../platform/database/statements.js";
import { idParams, pagesOf, timestamp } from "../../platform/http/schemas.js";

const Comment = z.object({
	id,
	work_order_id: id,
	author_id: id.nullable(),
	author_name: z.string().nullable(),
	body: z.string(),
	at: timestamp,
});

const COLUMNS = sql`id, work_order_id, author_id, member_name(author_id) as author_name, body, at`;

const loadComment = (tx, commentId) => tx.one(sql`select ${COLUMNS} from comments where id = ${commentId}`);

async function addComment(tx, orderId, { body }) {
	const author = await tx.one(sql`select my_member(property_id) as id from work_orders where id = ${orderId}`);
	return insertRow(tx, "comments", { work_order_id: orderId, author_id: author.id, body });
}

async function listComments(tx, orderId, page) {
	await tx.one(sql`select from work_orders where id = ${orderId}`);
	const filters = [sql`work_order_id = ${orderId}`];
	return selectPage(tx, { columns: COLUMNS, from: sql`comments`, filters, order: ["at", "id"] }, page);
}

export async function commentRoutes(app) {
	app.get("/work-orders/:id/comments", {
		schema: { summary: "A work order's comments, oldest first", ...pagesOf(Comment) },
		handler: (request) => request.read((tx) => listComments(tx, request.params.id, request.query)),
	});

	app.post("/work-orders/:id/comments", {
		schema: { summary: "Comment on a work order", params: idParams, body: commentSchema, response: { 201: Comment } },
		handler: (request) => request.write((tx) => addComment(tx, request.params.id, request.body), loadComment),
	});
}
