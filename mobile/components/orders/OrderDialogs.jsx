import { completionSchema, orderFields } from "@rules/work-orders";
import { Button, Dialog, ErrorNote, Field } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useT } from "@/hooks/useT";
import { updateOrder } from "@/stores/orderActions";
import { AssigneePicker } from "./AssigneePicker";

/** A dialog whose form changes an order. A tap outside it does not throw away what was typed. */
function ChangeDialog({ order, title, action, schema, defaults, also, onClose, children }) {
	const t = useT();
	const { control, submit, busy, dirty, error } = useForm({
		schema,
		defaults,
		async onSubmit(fields) {
			await updateOrder(order.id, { ...fields, ...also });
			onClose();
		},
	});
	const actions = (
		<>
			<Button grow variant="secondary" title={t("common.cancel")} onPress={onClose} />
			<Button grow title={action} busy={busy} onPress={submit} />
		</>
	);
	return (
		<Dialog title={title} actions={actions} onClose={() => dirty || onClose()}>
			{children(control)}
			<ErrorNote error={error} title={t("common.saveFailed")} />
		</Dialog>
	);
}

export function CompleteDialog(props) {
	const t = useT();
	return (
		<ChangeDialog
			{...props}
			title={t("orders.completeTitle")}
			action={t("orders.complete")}
			schema={completionSchema}
			defaults={{ resolution: "" }}
			also={{ status: "completed" }}
		>
			{(control) => (
				<Field
					control={control}
					name="resolution"
					label={t("orders.fields.resolution")}
					placeholder={t("orders.resolutionExample")}
					multiline
					autoFocus
				/>
			)}
		</ChangeDialog>
	);
}

const assignmentSchema = orderFields.pick({ assignee_id: true });

export function ReassignDialog({ order, onClose }) {
	const t = useT();
	return (
		<ChangeDialog
			order={order}
			onClose={onClose}
			title={t("orders.reassign")}
			action={t("common.save")}
			schema={assignmentSchema}
			defaults={{ assignee_id: order.assignee_id }}
		>
			{(control) => (
				<AssigneePicker
					control={control}
					name="assignee_id"
					label={t("orders.fields.assignee")}
					propertyId={order.property_id}
					chosenLabel={order.assignee_name}
				/>
			)}
		</ChangeDialog>
	);
}
