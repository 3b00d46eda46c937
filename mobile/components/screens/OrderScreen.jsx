import { router } from "expo-router";
import { FactList } from "@/components/assets/FactList";
import { Comments } from "@/components/orders/Comments";
import { OrderActions, OrderSteps } from "@/components/orders/OrderActions";
import { OrderBadges } from "@/components/orders/OrderCard";
import { OrderPhotos } from "@/components/orders/OrderPhotos";
import { WithOrder } from "@/components/orders/WithOrder";
import { Card, IconButton, ListRow, Note, Screen, Stack, Text } from "@/components/ui";
import { ASSET_ROLES } from "@/constants/roles";
import { useOrderProperty } from "@/hooks/useOrderProperty";
import { useT } from "@/hooks/useT";
import { formatMoment } from "@/utils/dates";
import { placeOf } from "@/utils/orders";

export function OrderScreen() {
	return <WithOrder>{(order) => <OrderDetail order={order} />}</WithOrder>;
}

function OrderDetail({ order }) {
	const t = useT();
	const { timeZone, member } = useOrderProperty(order);
	const open = !order.closed_at;
	const lowered = ["low", "medium"].includes(order.priority);
	const edit = (
		<IconButton
			icon="create-outline"
			label={t("common.edit")}
			onPress={() => router.push(`/orders/${order.id}/edit`)}
		/>
	);

	return (
		<Screen title={t("orders.one")} back="/orders" actions={open && edit} footer={open && <OrderSteps order={order} />}>
			<Stack gap="sm">
				<Text role="heading" aria-level={2} variant="heading" selectable>
					{order.title}
				</Text>
				<OrderBadges order={order} />
				{order.description && <Text selectable>{order.description}</Text>}
			</Stack>
			{order.priority_auto_raised && <Note message={t(lowered ? "orders.autoRaisedLowered" : "orders.autoRaised")} />}
			{order.resolution && <Note tone="success" title={t("orders.fields.resolution")} message={order.resolution} />}
			<Places order={order} role={member.role} />
			<OrderPhotos order={order} />
			<FactList facts={factsOf(t, order, timeZone)} />
			{open && <OrderActions order={order} />}
			<Comments orderId={order.id} timeZone={timeZone} />
		</Screen>
	);
}

/** Where the fault is, leading to the room and, for those who may open it, the asset. */
function Places({ order, role }) {
	const t = useT();
	const place = placeOf(t, order);
	if (!place && !order.asset_id) return null;
	// A closed order's room may have been deleted since.
	const openRoom = order.room_id && !order.closed_at ? () => router.push(`/rooms/${order.room_id}`) : undefined;
	const openAsset = ASSET_ROLES.includes(role) ? () => router.push(`/equipment/${order.asset_id}`) : undefined;
	return (
		<Card flush>
			{place ? <ListRow icon="location-outline" title={place} onPress={openRoom} /> : null}
			{order.asset_id && <ListRow icon="cube-outline" title={order.asset_name} onPress={openAsset} />}
		</Card>
	);
}

function factsOf(t, order, timeZone) {
	const reporter = order.created_by_name ?? t(order.pm_schedule_id ? "orders.bySchedule" : "formerStaff");
	return [
		[t("orders.fields.assignee"), order.assignee_name ?? t("orders.unassigned")],
		[t("orders.fields.due"), formatMoment(t, order.due_at, timeZone)],
		[t("orders.reportedBy"), reporter],
		[t("orders.createdAt"), formatMoment(t, order.created_at, timeZone)],
		[t("orders.closedAt"), formatMoment(t, order.closed_at, timeZone)],
	].filter(([, value]) => value);
}
