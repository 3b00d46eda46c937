import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { pendingBadge } from "@/components/queue/PendingBadge";
import { Badge, Card, Detail, Row, Stack, Text } from "@/components/ui";
import { useOrderProperty } from "@/hooks/useOrderProperty";
import { useT } from "@/hooks/useT";
import { formatMoment, isPast } from "@/utils/dates";
import { recordPath } from "@/utils/navigation";
import { ORDER_STATUS_TONES, placeOf, PRIORITY_TONES } from "@/utils/orders";
import { spoken } from "@/utils/spoken";

function badgesOf(t, order) {
	return [
		{ label: t(`orders.priorities.${order.priority}`), tone: PRIORITY_TONES[order.priority] },
		{ label: t(`orders.statuses.${order.status}`), tone: ORDER_STATUS_TONES[order.status] },
		!order.closed_at && isPast(order.due_at) && { label: t("orders.overdue"), tone: "danger" },
		order.pm_schedule_id && { label: t("orders.preventive"), tone: "review" },
		order.pending && pendingBadge(t),
	].filter(Boolean);
}

export function OrderBadges({ order }) {
	const t = useT();
	return (
		<Row wrap gap="xs">
			{badgesOf(t, order).map((badge) => (
				<Badge key={badge.label} {...badge} />
			))}
		</Row>
	);
}

export const OrderCard = memo(function OrderCard({ order }) {
	const t = useT();
	const { timeZone } = useOrderProperty(order);
	const place = placeOf(t, order);
	const when = formatMoment(t, order.closed_at ?? order.due_at, timeZone);
	const timing = when && t(order.closed_at ? "orders.closedOn" : "orders.dueOn", { when });
	const assignee = order.assignee_name ?? (!order.closed_at && t("orders.unassigned"));
	const badges = badgesOf(t, order).map(({ label }) => label);
	return (
		<Card
			stripe={order.closed_at ? ORDER_STATUS_TONES[order.status] : PRIORITY_TONES[order.priority]}
			label={spoken(order.title, ...badges, place, order.asset_name, assignee, timing)}
			onPress={() => router.push(recordPath("order", order))}
			style={styles.card}
		>
			<Stack gap="sm">
				<Text variant="large" numberOfLines={2}>
					{order.title}
				</Text>
				<OrderBadges order={order} />
			</Stack>
			<Stack gap="xs">
				<Detail icon="location-outline">{place}</Detail>
				<Detail icon="cube-outline">{order.asset_name}</Detail>
				<Detail icon="person-outline">{assignee}</Detail>
				<Detail icon="time-outline">{timing}</Detail>
			</Stack>
		</Card>
	);
});

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
