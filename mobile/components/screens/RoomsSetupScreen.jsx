import { router } from "expo-router";
import { memo, useState } from "react";
import { NoRooms } from "@/components/rooms/NoRooms";
import { Button, Card, EmptyState, ListRow, PagedList, Screen, SearchInput } from "@/components/ui";
import { useRooms } from "@/hooks/useRooms";
import { useT } from "@/hooks/useT";
import { placeOf } from "@/utils/roomText";
import { hasWords } from "@/utils/search";

export function RoomsSetupScreen({ property }) {
	const t = useT();
	const list = useRooms(property.id);
	const [search, setSearch] = useState("");
	const items = search ? list.items.filter((room) => hasWords([room.number, room.type], search)) : list.items;
	const hasRooms = list.items.length > 0;

	return (
		<Screen
			title={t("menu.rooms")}
			subtitle={list.loaded && `${property.name} · ${t("rooms.count", { count: list.items.length })}`}
			back="/settings"
			footer={hasRooms && <Button icon="add" title={t("rooms.add")} onPress={() => router.push("/rooms/new")} />}
			width="page"
			scroll={false}
		>
			{hasRooms && <SearchInput label={t("rooms.search")} value={search} onChangeText={setSearch} />}
			<PagedList
				list={{ ...list, items }}
				itemWidth={260}
				empty={hasRooms ? <EmptyState icon="search" title={t("common.noMatches")} /> : <NoRooms />}
				renderItem={(room) => <SetupRow room={room} />}
			/>
		</Screen>
	);
}

const SetupRow = memo(function SetupRow({ room }) {
	const t = useT();
	return (
		<Card flush>
			<ListRow
				icon="bed-outline"
				title={t("rooms.one", room)}
				subtitle={placeOf(t, room)}
				onPress={() => router.push(`/rooms/${room.id}/edit`)}
			/>
		</Card>
	);
});
