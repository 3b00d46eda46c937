import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { EmptyState, ErrorState, Screen, Skeleton } from "@/components/ui";
import { useRecord } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { orders } from "@/stores/orders";

/** Renders `children(order)` for the order that the route names, for as long as the user may read it. */
export function WithOrder({ children }) {
	const t = useT();
	const { id } = useLocalSearchParams();
	const { record, error, refresh } = useRecord(orders, id);
	const [shown, setShown] = useState(false);
	if (record && !shown) setShown(true);
	if (record) return children(record);

	const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton count={2} />;
	return (
		<Screen title={t("orders.one")} back="/orders">
			{shown ? <EmptyState icon="person-outline" title={t("orders.handedOver")} /> : waiting}
		</Screen>
	);
}
