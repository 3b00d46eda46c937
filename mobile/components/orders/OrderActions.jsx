import { useState } from "react";
import { Button, Row } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useOrderProperty } from "@/hooks/useOrderProperty";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { updateOrder } from "@/stores/orderActions";
import { confirm, toast } from "@/stores/overlays";
import { NEXT_STEPS } from "@/utils/orders";
import { CompleteDialog, ReassignDialog } from "./OrderDialogs";

function useStatusChange(order) {
	const t = useT();
	const [busy, setBusy] = useState(false);
	async function moveTo(status) {
		setBusy(true);
		await updateOrder(order.id, { status }).catch((error) => toast(errorText(t, error), "danger"));
		setBusy(false);
	}
	return { busy, moveTo };
}

/** What moves an open order on. The likelier of the two steps is the main button. */
export function OrderSteps({ order }) {
	const t = useT();
	const { busy, moveTo } = useStatusChange(order);
	const [completing, setCompleting] = useState(false);
	const step = NEXT_STEPS[order.status];
	const started = order.status === "in_progress";
	return (
		<Row wrap>
			<Button
				grow
				variant={started ? "secondary" : "primary"}
				icon={step.icon}
				title={t(step.label)}
				busy={busy}
				onPress={() => moveTo(step.status)}
			/>
			<Button
				grow
				variant={started ? "primary" : "secondary"}
				icon="checkmark"
				title={t("orders.complete")}
				onPress={() => setCompleting(true)}
			/>
			{completing && <CompleteDialog order={order} onClose={() => setCompleting(false)} />}
		</Row>
	);
}

/** The rarer changes to an open order. */
export function OrderActions({ order }) {
	const t = useT();
	const { member } = useOrderProperty(order);
	const { busy, moveTo } = useStatusChange(order);
	const [reassigning, setReassigning] = useState(false);

	async function cancel() {
		const question = {
			title: t("orders.cancelTitle"),
			message: t("orders.cancelMessage"),
			action: t("orders.cancel"),
			cancel: t("orders.keep"),
			danger: true,
		};
		if (await confirm(question)) await moveTo("cancelled");
	}

	const button = { grow: true, variant: "secondary", disabled: busy };
	return (
		<Row wrap>
			<Button {...button} icon="person-outline" title={t("orders.reassign")} onPress={() => setReassigning(true)} />
			{order.status === "open" && (
				<Button {...button} icon="pause" title={t("orders.hold")} onPress={() => moveTo("on_hold")} />
			)}
			{MANAGER_ROLES.includes(member.role) && (
				<Button {...button} variant="danger" title={t("orders.cancel")} onPress={cancel} />
			)}
			{reassigning && <ReassignDialog order={order} onClose={() => setReassigning(false)} />}
		</Row>
	);
}
