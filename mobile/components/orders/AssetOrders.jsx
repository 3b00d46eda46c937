import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { orders } from "@/stores/orders";
import { LinkedOrders } from "./LinkedOrders";

/** An asset's work orders, latest first. */
export function AssetOrders({ asset }) {
	const t = useT();
	const list = useRecordList(orders, { property_id: asset.property_id, asset_id: asset.id, limit: 10 });
	return (
		<LinkedOrders
			title={t("orders.history")}
			list={list}
			emptyText={t("orders.noneYet")}
			link={{ asset_id: asset.id, asset_name: asset.name }}
		/>
	);
}
