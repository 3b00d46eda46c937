import { orderService } from "@/services/orders";
import { assetNames } from "./assetNames";
import { useStaff } from "./colleagues";
import { orders } from "./orders";
import { createRecord } from "./queueActions";
import { useRoomStore } from "./rooms";

/** Saves changes. An order that the user has handed to someone else is dropped when the stream or a refresh says so. */
export async function updateOrder(id, changes) {
	const order = await orderService.update(id, changes);
	// The stream may have been quicker than this reply.
	return orders.useStore.getState().records[id] ? orders.put(order) : order;
}

/** The names that the server will add to a new order, from what the form's pickers have loaded. */
const namesFor = ({ property_id, room_id, asset_id, assignee_id }) => ({
	room_number: useRoomStore.getState().boards[property_id]?.find(({ id }) => id === room_id)?.number,
	asset_name: assetNames.useStore.getState().records[asset_id]?.name,
	assignee_name: useStaff.getState()[property_id]?.find(({ id }) => id === assignee_id)?.name,
});

/** Queues a new order. The options and the result are those of createRecord. */
export const createOrder = (fields, options) =>
	createRecord("order", fields, { ...options, shown: { status: "open", ...namesFor(fields) } });
