import { useCallback, useState } from "react";
import { Card, ListRow } from "@/components/ui";
import { useRecordList } from "@/hooks/useRecords";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { orderService } from "@/services/orders";
import { useRole } from "@/stores/account";
import { orders } from "@/stores/orders";
import { LinkedOrders } from "./LinkedOrders";

const TITLE_READERS = ["housekeeper", "inspector"];

/** The open orders of a room that the user may not open, for the roles that are told their titles. */
function useOthersTitles(roomId) {
	const [titles, setTitles] = useState([]);
	const allowed = TITLE_READERS.includes(useRole());
	const known = orders.useStore((state) => state.records);
	useRefresh(useCallback(async () => allowed && setTitles(await orderService.openTitles(roomId)), [allowed, roomId]));
	return titles.filter(({ id }) => !known[id]);
}

/** A room's open work orders. */
export function RoomOrders({ room }) {
	const t = useT();
	const list = useRecordList(orders, { property_id: room.property_id, state: "open", room_id: room.id });
	const others = useOthersTitles(room.id);
	return (
		<LinkedOrders
			title={t("orders.openOrders")}
			list={list}
			emptyText={others.length === 0 && t("orders.noneOpen")}
			link={{ room_id: room.id }}
		>
			{others.length > 0 && (
				<Card flush>
					{others.map(({ id, title }) => (
						<ListRow key={id} icon="construct-outline" title={title} subtitle={t("orders.alreadyReported")} />
					))}
				</Card>
			)}
		</LinkedOrders>
	);
}
