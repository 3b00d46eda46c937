import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { orderFields } from "@rules/work-orders";
import { OrderFields } from "@/components/orders/OrderFields";
import { PhotoStrip } from "@/components/orders/PhotoStrip";
import { WithOrder } from "@/components/orders/WithOrder";
import { Note, Screen, Submit } from "@/components/ui";
import { useDraftPhotos } from "@/hooks/useDraftPhotos";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { asRecord } from "@/queue/changes";
import { createOrder, updateOrder } from "@/stores/orderActions";
import { toast } from "@/stores/overlays";
import { useChanges } from "@/stores/queue";
import { reasonOf, savedToast } from "@/utils/changeText";
import { goBack, recordPath } from "@/utils/navigation";
import { changesTo, toOrderForm } from "@/utils/orders";
import { UnsentScreen } from "./UnsentScreen";

const showOrder = (order) => router.replace(recordPath("order", order));

export function NewOrderScreen({ property }) {
	const t = useT();
	const { room_id, asset_id, asset_name } = useLocalSearchParams();
	const draft = useDraftPhotos();

	async function save(fields) {
		try {
			return await createOrder(
				{ ...fields, property_id: property.id },
				{ photos: draft.photos, onStored: draft.handOver },
			);
		} catch (error) {
			draft.takeBack();
			throw error;
		}
	}

	return (
		<OrderForm
			title={t("orders.new")}
			order={{ property_id: property.id, room_id, asset_id, asset_name }}
			back="/orders"
			draft={draft}
			save={save}
			onSaved={showOrder}
		/>
	);
}

/** The form of a new order that the server refused, with all that was typed and photographed. */
export function RefusedOrderScreen() {
	const { id } = useLocalSearchParams();
	const change = useChanges().find((other) => other.id === id);
	// The queue is read after a reload, and the change leaves it during the save.
	const [opened, setOpened] = useState(null);
	if (!opened && change?.kind === "order" && change.error) setOpened(change);
	return opened ? <RefusedOrder change={opened} /> : <UnsentScreen />;
}

function RefusedOrder({ change }) {
	const t = useT();
	const draft = useDraftPhotos(change.photos);
	const order = asRecord(change);
	const save = (fields) =>
		createOrder(
			{ ...fields, property_id: order.property_id },
			{ refused: change, photos: draft.photos, onStored: draft.handOver },
		);

	return (
		<OrderForm
			title={t("orders.edit")}
			order={order}
			back="/orders"
			draft={draft}
			refusal={reasonOf(t, change)}
			save={save}
			onSaved={showOrder}
		/>
	);
}

export function EditOrderScreen() {
	return <WithOrder>{(order) => <EditOrder order={order} />}</WithOrder>;
}

function EditOrder({ order }) {
	const t = useT();
	const [opened] = useState(order);
	const back = `/orders/${order.id}`;
	const sent = useRef({});

	function save(fields) {
		// An earlier try may have been saved, so a field that is back at its first value may be a change too.
		const changes = { ...changesTo({ ...opened, ...sent.current }, fields), ...changesTo(opened, fields) };
		sent.current = changes;
		return Object.keys(changes).length > 0 && updateOrder(order.id, changes);
	}

	return <OrderForm title={t("orders.edit")} order={opened} back={back} save={save} onSaved={() => goBack(back)} />;
}

/**
 * `draft` holds a new order's photos. Those of a saved one are added on its detail. `refusal` says why the order was not
 * saved, until the next try.
 */
function OrderForm({ title, order, back, draft, refusal, save, onSaved }) {
	const t = useT();
	const form = useForm({
		schema: orderFields,
		defaults: toOrderForm(order),
		async onSubmit(fields) {
			const saved = await save(fields);
			toast(...savedToast(t, saved, "orders.saved"));
			leave(() => onSaved(saved));
		},
	});
	const leave = useLeaveGuard(form.dirty || Boolean(draft?.dirty));

	const photos = draft && (
		<PhotoStrip
			photos={draft.photos.map((photo) => ({ photo }))}
			disabled={form.busy}
			onAdd={draft.add}
			onRemove={draft.remove}
		/>
	);
	return (
		<Screen title={title} back={back} footer={<Submit form={form} />}>
			{refusal && form.formState.submitCount === 0 && <Note tone="danger" message={refusal} />}
			<OrderFields control={form.control} order={order} photos={photos} />
		</Screen>
	);
}
