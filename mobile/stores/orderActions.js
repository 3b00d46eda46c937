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

/**
 * The names that the server will add to a new order, from what the form's pickers have loaded. What they lack, such as a
 * room since deleted, is what the form opened with, and keeps the name that it had `before`.
 */
function namesFor({ property_id, room_id, asset_id, assignee_id }, before = {}) {
	const room = useRoomStore.getState().boards[property_id]?.find(({ id }) => id === room_id);
	const asset = assetNames.useStore.getState().records[asset_id];
	const assignee = useStaff.getState()[property_id]?.find(({ id }) => id === assignee_id);
	return {
		room_number: room_id && (room?.number ?? before.room_number),
		asset_name: asset_id && (asset?.name ?? before.asset_name),
		assignee_name: assignee_id && (assignee?.name ?? before.assignee_name),
	};
}

/** Queues a new order, perhaps in place of a `refused` change. The other options and the result are createRecord's. */
export const createOrder = (fields, { refused, ...options }) =>
	createRecord("order", fields, {
		...options,
		id: refused?.id,
		shown: { status: "open", ...namesFor(fields, refused?.shown) },
	});
