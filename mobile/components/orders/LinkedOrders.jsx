import { Section } from "@/components/ui";
import { ListEnd } from "./ListEnd";
import { NewOrderButton } from "./NewOrderButton";
import { OrderCard } from "./OrderCard";

/** The orders of a room or an asset on its own screen. */
export function LinkedOrders({ title, list, emptyText, link, children }) {
	return (
		<Section title={title}>
			<NewOrderButton variant="secondary" link={link} />
			{list.items.map((order) => (
				<OrderCard key={order.id} order={order} />
			))}
			{children}
			<ListEnd list={list} emptyText={emptyText} />
		</Section>
	);
}
