import { useLocalSearchParams } from "expo-router";
import { EmptyState, ErrorState, Screen, Skeleton } from "@/components/ui";
import { useRoom } from "@/hooks/useRooms";
import { useT } from "@/hooks/useT";

/** Renders `children(room)` for the room that the route names, once it is known. */
export function WithRoom({ property, children }) {
	const t = useT();
	const { id } = useLocalSearchParams();
	const { room, loaded, error, refresh } = useRoom(property.id, id);
	if (room) return children(room);

	const absent = loaded ? <EmptyState icon="bed-outline" title={t("rooms.absent")} /> : <Skeleton count={2} />;
	return (
		<Screen title={property.name} back="/board">
			{error ? <ErrorState error={error} onRetry={refresh} /> : absent}
		</Screen>
	);
}
