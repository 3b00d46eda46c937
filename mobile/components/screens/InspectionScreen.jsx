import { RoomCard } from "@/components/rooms/RoomCard";
import { EmptyState, PagedList, Screen } from "@/components/ui";
import { useColleagues } from "@/hooks/useColleagues";
import { useRooms } from "@/hooks/useRooms";
import { useT } from "@/hooks/useT";
import { waitingIn } from "@/utils/board";

export function InspectionScreen({ property }) {
	const t = useT();
	const list = useRooms(property.id);
	useColleagues(property.id);
	const items = waitingIn(list.items, "inspection");
	const subtitle = items.length > 0 && t("rooms.count", { count: items.length });
	const empty = (
		<EmptyState
			icon="checkmark-done"
			tone="success"
			title={t("inspection.empty")}
			message={t("inspection.emptyHint")}
		/>
	);
	return (
		<Screen title={t("inspection.title")} subtitle={subtitle} width="page" scroll={false}>
			<PagedList list={{ ...list, items }} empty={empty} renderItem={(room) => <RoomCard room={room} />} />
		</Screen>
	);
}
