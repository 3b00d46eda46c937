import { NewOrderButton } from "@/components/orders/NewOrderButton";
import { OrderCard } from "@/components/orders/OrderCard";
import { RoomCard } from "@/components/rooms/RoomCard";
import { EmptyState, PagedList, Screen } from "@/components/ui";
import { useRecordList } from "@/hooks/useRecords";
import { useRooms } from "@/hooks/useRooms";
import { useT } from "@/hooks/useT";
import { useLayout } from "@/hooks/useTheme";
import { useMember } from "@/stores/account";
import { orders } from "@/stores/orders";
import { arrangeTasks } from "@/utils/tasks";

/** The rooms and the open work orders that are assigned to the user. */
export function TasksScreen({ property }) {
	const t = useT();
	const { wide } = useLayout();
	const member = useMember();
	const rooms = useRooms(property.id);
	const jobs = useRecordList(orders, { property_id: property.id, state: "open", assignee_id: member.id });
	const myRooms = rooms.items.filter((room) => room.assigned_to === member.id);
	const list = {
		...jobs,
		items: arrangeTasks(myRooms, jobs.items),
		loaded: jobs.loaded && rooms.loaded,
		error: jobs.error ?? rooms.error,
		refresh: () => Promise.all([jobs.refresh(), rooms.refresh()]),
	};
	const report = <NewOrderButton variant="secondary" />;

	return (
		<Screen
			title={t("tabs.tasks")}
			subtitle={!wide && property.name}
			actions={wide && report}
			footer={!wide && report}
			width="page"
			scroll={false}
		>
			<PagedList
				list={list}
				empty={
					<EmptyState icon="checkmark-done" tone="success" title={t("tasks.empty")} message={t("tasks.emptyHint")} />
				}
				renderItem={({ room, order }) => (room ? <RoomCard room={room} /> : <OrderCard order={order} />)}
			/>
		</Screen>
	);
}
