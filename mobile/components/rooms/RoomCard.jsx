import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { PendingBadge } from "@/components/queue/PendingBadge";
import { Badge, Card, Detail, Icon, Note, Row, Stack, Tap, Text } from "@/components/ui";
import { STATUS_TONES } from "@/constants/rooms";
import { useMoves } from "@/hooks/useMoves";
import { useStaffName } from "@/hooks/useStaffName";
import { useT } from "@/hooks/useT";
import { useProperty } from "@/stores/account";
import { formatMoment } from "@/utils/dates";
import { placeOf } from "@/utils/roomText";
import { spoken } from "@/utils/spoken";
import { MoveButtons } from "./MoveButtons";

/** A room in a list, with the user's next actions on it. */
export const RoomCard = memo(function RoomCard({ room }) {
	const t = useT();
	const { time_zone } = useProperty();
	const moves = useMoves(room);
	const housekeeper = useStaffName(room.property_id, room.assigned_to);
	const title = t("rooms.one", room);
	const status = t(`rooms.statuses.${room.status}`);
	const place = placeOf(t, room);
	const since = t("rooms.since", { time: formatMoment(t, room.status_changed_at, time_zone) });
	return (
		<Card role="group" aria-label={title} stripe={STATUS_TONES[room.status]} style={styles.card}>
			<Tap
				label={spoken(title, status, room.pending && t("offline.pending"), place, since, housekeeper)}
				onPress={() => router.push(`/rooms/${room.id}`)}
			>
				<Stack gap="xs">
					<Row>
						<Row wrap grow>
							<Text variant="large">{title}</Text>
							<Row wrap gap="xs">
								<Badge label={status} tone={STATUS_TONES[room.status]} />
								{room.pending && <PendingBadge />}
							</Row>
						</Row>
						<Icon name="chevron-forward" size={18} />
					</Row>
					<Detail icon="bed-outline">{place}</Detail>
					<Detail icon="time-outline">{since}</Detail>
					<Detail icon="person-outline">{housekeeper}</Detail>
				</Stack>
			</Tap>
			{room.failure_note && <Note tone="warning" title={t("rooms.failed")} message={room.failure_note} />}
			{moves.length > 0 && <MoveButtons key={room.status} room={room} moves={moves} />}
		</Card>
	);
});

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: "space-between" } });
