import { LoadFailure } from "@/components/queue/LoadFailure";
import { Button, Card, Icon, Row, Section, Skeleton, Stack, Text } from "@/components/ui";
import { STATUS_TONES } from "@/constants/rooms";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { roomEvents } from "@/stores/rooms";
import { formatMoment } from "@/utils/dates";

export function RoomHistory({ room, timeZone }) {
	const t = useT();
	const list = useRecordList(roomEvents, { room_id: room.id });
	return (
		<Section title={t("rooms.history")}>
			<LoadFailure list={list} />
			{!list.loaded && !list.error && <Skeleton count={1} />}
			{list.loaded && (
				<Card>
					{list.items.map((event) => (
						<Event key={event.id} event={event} timeZone={timeZone} />
					))}
					{list.items.length === 0 && <Text tone="muted">{t("rooms.noHistory")}</Text>}
					{list.hasMore && <Button variant="quiet" title={t("rooms.earlier")} onPress={list.loadMore} />}
				</Card>
			)}
		</Section>
	);
}

function Event({ event, timeZone }) {
	const t = useT();
	const actor = event.source === "hms" ? t("rooms.hotelSystem") : (event.actor_name ?? t("formerStaff"));
	return (
		<Row gap="md">
			<Icon name="ellipse" size={10} tone={STATUS_TONES[event.to]} />
			<Stack grow gap={null}>
				<Text bold>{`${t(`rooms.statuses.${event.from}`)} → ${t(`rooms.statuses.${event.to}`)}`}</Text>
				<Text variant="small" tone="muted">{`${actor} · ${formatMoment(t, event.at, timeZone)}`}</Text>
				{event.note && <Text variant="small">{event.note}</Text>}
			</Stack>
		</Row>
	);
}
