import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";
import { orderFields } from "@rules/work-orders";
import { OrderFields } from "@/components/orders/OrderFields";
import { PhotoStrip } from "@/components/orders/PhotoStrip";
import { WithOrder } from "@/components/orders/WithOrder";
import { Screen, Submit } from "@/components/ui";
import { useDraftPhotos } from "@/hooks/useDraftPhotos";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { createOrder, updateOrder } from "@/stores/orderActions";
import { toast } from "@/stores/overlays";
import { savedToast } from "@/utils/changeText";
import { goBack, recordPath } from "@/utils/navigation";
import { changesTo, toOrderForm } from "@/utils/orders";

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
			onSaved={(order) => router.replace(recordPath("order", order))}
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

/** `draft` holds a new order's photos. Those of a saved one are added on its detail. */
function OrderForm({ title, order, back, draft, save, onSaved }) {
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
	const leave = useLeaveGuard(form.dirty || draft?.photos.length > 0);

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
			<OrderFields control={form.control} order={order} photos={photos} />
		</Screen>
	);
}
