import { useEffect } from "react";
import { commentSchema } from "@rules/work-orders";
import { Button, Card, ErrorNote, Field, Section, Stack, Text } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { onStream } from "@/services/stream";
import { addComment, comments } from "@/stores/comments";
import { formatMoment } from "@/utils/dates";
import { ListEnd } from "./ListEnd";

/** An order's thread, oldest first, and the box that adds to it. */
export function Comments({ orderId, timeZone }) {
	const t = useT();
	const list = useRecordList(comments, { work_order_id: orderId });
	const { refresh } = list;
	useEffect(() => onStream("work_order", ({ id }) => id === orderId && refresh()), [orderId, refresh]);

	return (
		<Section title={t("orders.comments.title")}>
			{list.items.map(({ id, author_name, body, at }) => (
				<Card key={id}>
					<Stack gap="xs">
						<Text variant="small" tone="muted">
							{author_name ?? t("formerStaff")} · {formatMoment(t, at, timeZone)}
						</Text>
						<Text selectable>{body}</Text>
					</Stack>
				</Card>
			))}
			<ListEnd list={list} />
			<CommentBox orderId={orderId} />
		</Section>
	);
}

function CommentBox({ orderId }) {
	const t = useT();
	const { control, submit, busy, dirty, error, reset } = useForm({
		schema: commentSchema,
		defaults: { body: "" },
		async onSubmit(fields, { key }) {
			await addComment(orderId, fields, key);
			reset();
		},
	});
	useLeaveGuard(dirty);
	return (
		<>
			<Field control={control} name="body" label={t("orders.comments.add")} multiline />
			<ErrorNote error={error} title={t("common.saveFailed")} />
			<Button variant="secondary" title={t("orders.comments.send")} disabled={!dirty} busy={busy} onPress={submit} />
		</>
	);
}
