import { router } from "expo-router";
import { chooseProperty } from "@/stores/account";
import { markRead } from "@/stores/alerts";

/** Opens an alert's room or order, at its own property. If it cannot be marked as read, it simply stays unread. */
export function openAlert({ id, property_id, room_id, work_order_id, unread = true }) {
	if (unread) markRead(id).catch(() => {});
	chooseProperty(property_id);
	router.push(room_id ? `/rooms/${room_id}` : `/orders/${work_order_id}`);
}
