import { router } from "expo-router";
import { RoomOrders } from "@/components/orders/RoomOrders";
import { PendingBadge } from "@/components/queue/PendingBadge";
import { HousekeeperRow } from "@/components/rooms/HousekeeperRow";
import { MoveButtons } from "@/components/rooms/MoveButtons";
import { RoomHistory } from "@/components/rooms/RoomHistory";
import { WithRoom } from "@/components/rooms/WithRoom";
import { Card, IconButton, ListRow, Note, Screen } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { STATUS_TONES } from "@/constants/rooms";
import { useMoves } from "@/hooks/useMoves";
import { useT } from "@/hooks/useT";
import { useRole } from "@/stores/account";
import { formatMoment } from "@/utils/dates";
import { placeOf } from "@/utils/roomText";

export function RoomScreen({ property }) {
	return <WithRoom property={property}>{(room) => <RoomDetail room={room} timeZone={property.time_zone} />}</WithRoom>;
}

function RoomDetail({ room, timeZone }) {
	const t = useT();
	const moves = useMoves(room);
	const tone = STATUS_TONES[room.status];
	const edit = MANAGER_ROLES.includes(useRole()) && (
		<IconButton icon="create-outline" label={t("rooms.edit")} onPress={() => router.push(`/rooms/${room.id}/edit`)} />
	);
	const footer = moves.length > 0 && <MoveButtons key={room.status} room={room} moves={moves} />;

	return (
		<Screen title={t("rooms.one", room)} subtitle={placeOf(t, room)} back="/board" actions={edit} footer={footer}>
			{room.failure_note && <Note tone="warning" title={t("rooms.failed")} message={room.failure_note} />}
			<Card flush stripe={tone}>
				<ListRow
					icon="radio-button-on"
					tone={tone}
					title={t(`rooms.statuses.${room.status}`)}
					subtitle={t("rooms.since", { time: formatMoment(t, room.status_changed_at, timeZone) })}
					trailing={room.pending && <PendingBadge />}
				/>
				<HousekeeperRow room={room} />
			</Card>
			<RoomOrders room={room} />
			{/* The key reloads the history with each move, once it is saved. */}
			<RoomHistory key={room.revision} room={room} timeZone={timeZone} />
		</Screen>
	);
}
