import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { NewOrderButton } from "@/components/orders/NewOrderButton";
import { OrderCard } from "@/components/orders/OrderCard";
import { NO_FILTERS, OrderFilters } from "@/components/orders/OrderFilters";
import { Button, EmptyState, IconButton, PagedList, Screen, Skeleton, Tray } from "@/components/ui";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { useLayout } from "@/hooks/useTheme";
import { useMember } from "@/stores/account";
import { orders } from "@/stores/orders";

export function OrdersScreen({ property }) {
	const t = useT();
	const { wide } = useLayout();
	const member = useMember();
	const [tab, setTab] = useState("open");
	const [showFilters, setShowFilters] = useState(false);
	const { control, reset } = useForm({ defaultValues: NO_FILTERS });
	const filters = Object.entries(useWatch({ control })).filter(([, value]) => value);
	const tabs = {
		open: { state: "open" },
		mine: { state: "open", assignee_id: member.id },
		closed: { state: "closed" },
	};
	const list = useRecordList(orders, { property_id: property.id, ...tabs[tab], ...Object.fromEntries(filters) });

	// Filters are never out of sight while they narrow the list: putting them away clears them.
	function toggleFilters() {
		reset();
		setShowFilters(!showFilters);
	}

	const empty =
		filters.length > 0 ? (
			<EmptyState icon="funnel-outline" title={t("common.noMatches")}>
				<Button variant="secondary" title={t("common.clearFilters")} onPress={() => reset()} />
			</EmptyState>
		) : (
			<NoOrders tab={tab} propertyId={property.id} />
		);
	const actions = (
		<>
			<IconButton
				icon={showFilters ? "funnel" : "funnel-outline"}
				tone={showFilters ? "accent" : "text"}
				label={t("orders.filters")}
				aria-expanded={showFilters}
				onPress={toggleFilters}
			/>
			{wide && <NewOrderButton />}
		</>
	);

	return (
		<Screen
			title={t("orders.title")}
			subtitle={!wide && property.name}
			actions={actions}
			footer={!wide && <NewOrderButton />}
			width="page"
			scroll={false}
		>
			<Tray
				label={t("orders.title")}
				options={Object.keys(tabs).map((value) => ({ value, label: t(`orders.tabs.${value}`) }))}
				value={tab}
				onChange={setTab}
			/>
			{showFilters && <OrderFilters control={control} propertyId={property.id} />}
			<PagedList list={list} empty={empty} renderItem={(order) => <OrderCard order={order} />} />
		</Screen>
	);
}

/** An empty tab. Someone who has no order at all, open or closed, is invited to make the first. */
function NoOrders({ tab, propertyId }) {
	const t = useT();
	const latest = useRecordList(orders, { property_id: propertyId, limit: 1 });
	if (!latest.loaded && !latest.error) return <Skeleton />;
	const key = `orders.empty.${latest.loaded && latest.items.length === 0 ? "first" : tab}`;
	return <EmptyState icon="construct-outline" title={t(key)} message={t(`${key}Hint`)} />;
}
