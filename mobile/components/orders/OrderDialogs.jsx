import { completionSchema, orderFields } from "@rules/work-orders";
import { Field, FormDialog } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useT } from "@/hooks/useT";
import { updateOrder } from "@/stores/orderActions";
import { AssigneePicker } from "./AssigneePicker";

/** A dialog whose form changes an order. */
function ChangeDialog({ order, title, action, schema, defaults, also, onClose, children }) {
	const form = useForm({
		schema,
		defaults,
		async onSubmit(fields) {
			await updateOrder(order.id, { ...fields, ...also });
			onClose();
		},
	});
	return (
		<FormDialog form={form} title={title} action={action} onClose={onClose}>
			{children(form.control)}
		</FormDialog>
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
