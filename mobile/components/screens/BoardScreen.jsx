import { router } from "expo-router";
import { FloorFilter } from "@/components/board/FloorFilter";
import { RoomGrid } from "@/components/board/RoomGrid";
import { StatusFilter } from "@/components/board/StatusFilter";
import { NoRooms } from "@/components/rooms/NoRooms";
import { Button, EmptyState, ErrorNote, ErrorState, Note, Screen, Skeleton, Tray } from "@/components/ui";
import { useBoard } from "@/hooks/useBoard";
import { useT } from "@/hooks/useT";
import { useLayout } from "@/hooks/useTheme";
import { useOnline } from "@/stores/connection";

const SCOPES = ["mine", "unassigned", "all"];

export function BoardScreen({ property }) {
	const t = useT();
	const { wide } = useLayout();
	const board = useBoard(property.id);
	const { list, next } = board;

	const footer = next && (
		<Button icon="arrow-forward" title={t("board.next", next)} onPress={() => router.push(`/rooms/${next.id}`)} />
	);
	return (
		<Screen title={t("tabs.board")} subtitle={!wide && property.name} footer={footer} width="page" scroll={false}>
			{!list.loaded && (list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : <Skeleton />)}
			{list.loaded && (list.items.length > 0 ? <Board board={board} /> : <NoRooms />)}
		</Screen>
	);
}

function Board({ board }) {
	const t = useT();
	const online = useOnline();
	const { list, filters, filter, floors } = board;

	// These scroll away with the rooms, which leaves a small phone its screen.
	const header = (
		<>
			{board.isHousekeeper && (
				<Tray
					label={t("board.scope")}
					options={SCOPES.map((value) => ({ value, label: t(`board.scopes.${value}`) }))}
					value={filters.scope}
					onChange={(scope) => filter({ scope })}
				/>
			)}
			{floors.length > 1 && (
				<FloorFilter floors={floors} value={filters.floor} onChange={(floor) => filter({ floor })} />
			)}
			{online && <ErrorNote error={list.error} onRetry={list.refresh} />}
			{board.failed.map((room) => (
				<Note key={room.id} tone="warning" title={t("board.failed", room)} message={room.failure_note} />
			))}
		</>
	);
	return (
		<>
			<StatusFilter counts={board.counts} value={filters.status} onChange={(status) => filter({ status })} />
			<RoomGrid rooms={board.shown} header={header} empty={<NoneShown board={board} />} onRefresh={list.refresh} />
		</>
	);
}

function NoneShown({ board: { filters, filter } }) {
	const t = useT();
	if (filters.scope === "mine" && !filters.status) {
		return (
			<EmptyState icon="bed-outline" title={t("board.noneOfMine")}>
				<Button title={t("board.showUnassigned")} onPress={() => filter({ scope: "unassigned" })} />
			</EmptyState>
		);
	}
	const showAll = () => filter(filters.status ? { status: null, floor: null } : { scope: "all" });
	return (
		<EmptyState icon="funnel-outline" title={t("common.noMatches")}>
			<Button variant="secondary" title={t("common.clearFilters")} onPress={showAll} />
		</EmptyState>
	);
}
