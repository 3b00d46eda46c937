import { router } from "expo-router";
import { Button, Section } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { ListEnd } from "./ListEnd";
import { OrderCard } from "./OrderCard";

/** The orders of a room or an asset on its own screen. `link` is what a new order made from here starts with. */
export function LinkedOrders({ title, list, emptyText, link, children }) {
	const t = useT();
	return (
		<Section title={title}>
			<Button
				variant="secondary"
				icon="construct-outline"
				title={t("orders.create")}
				onPress={() => router.push({ pathname: "/orders/new", params: link })}
			/>
			{list.items.map((order) => (
				<OrderCard key={order.id} order={order} />
			))}
			{children}
			<ListEnd list={list} emptyText={emptyText} />
		</Section>
	);
}
