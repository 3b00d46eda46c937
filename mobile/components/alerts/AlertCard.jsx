import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge, Card, Icon, Row, Stack, Text } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { useAccount } from "@/stores/account";
import { openAlert } from "@/utils/alerts";
import { formatMoment } from "@/utils/dates";
import { spoken } from "@/utils/spoken";

const ICONS = {
	wo_created: "construct-outline",
	wo_assigned: "person-add-outline",
	wo_updated: "sync-outline",
	inspection_requested: "eye-outline",
	room_status_changed: "bed-outline",
};

export const AlertCard = memo(function AlertCard({ alert }) {
	const t = useT();
	const zone = useAccount(({ properties }) => properties?.find(({ id }) => id === alert.property_id)?.time_zone);
	const { unread } = alert;
	const moment = formatMoment(t, alert.created_at, zone);
	return (
		<Card
			label={spoken(alert.title, alert.body, moment, unread && t("alerts.new"))}
			stripe={unread ? "accent" : undefined}
			onPress={() => openAlert(alert)}
		>
			<Row gap="md" style={styles.row}>
				<Icon name={ICONS[alert.event]} size={22} tone={unread ? "accent" : "muted"} />
				<Stack grow gap="xs">
					<Text bold={unread}>{alert.title}</Text>
					<Text variant="small" tone="muted" numberOfLines={3}>
						{alert.body}
					</Text>
					<Row wrap>
						<Text variant="small" tone="muted">
							{moment}
						</Text>
						{unread && <Badge tone="accent" label={t("alerts.new")} />}
					</Row>
				</Stack>
			</Row>
		</Card>
	);
});

const styles = StyleSheet.create({ row: { alignItems: "flex-start" } });
