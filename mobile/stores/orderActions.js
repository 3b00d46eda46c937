import { orderService } from "@/services/orders";
import { changesTo } from "@/utils/orders";
import { attachPhotos } from "./orderPhotos";
import { orders } from "./orders";

/** Saves changes. An order that the user has handed to someone else is dropped when the stream or a refresh says so. */
export async function updateOrder(id, changes) {
	const order = await orderService.update(id, changes);
	// The stream may have been quicker than this reply.
	return orders.useStore.getState().records[id] ? orders.put(order) : order;
}

/**
 * Creates an order at most once for `key`, and then starts to send its kept photos, which cannot fail it.
 * If an earlier try was saved and only its reply was lost, a retry goes on to send what the user has changed since.
 */
export async function createOrder(fields, photos, { key, retry }) {
	let order = orders.put(await orderService.create(fields, key));
	if (retry) {
		const changes = changesTo(order, fields);
		// That difference is the server's doing, not the user's.
		if (order.priority_auto_raised && changes.priority !== "urgent") delete changes.priority;
		if (Object.keys(changes).length > 0) order = await updateOrder(order.id, changes);
	}
	attachPhotos(order.id, photos);
	return order;
}
