import { commentService } from "@/services/orders";
import { createRecordStore } from "./recordStore";

export const comments = createRecordStore({
	name: "comments",
	service: commentService,
	matches: (comment, { work_order_id }) => comment.work_order_id === work_order_id,
	compare: (a, b) => Date.parse(a.at) - Date.parse(b.at),
});

/** If an earlier try under this key was saved with other words, the new ones are sent as a comment of their own. */
export async function addComment(orderId, fields, key) {
	const comment = comments.put(await commentService.create(orderId, fields, key));
	if (comment.body !== fields.body) await addComment(orderId, fields, `${key}+`);
}
