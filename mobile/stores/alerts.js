import { alertService } from "@/services/alerts";
import { createRecordStore } from "./recordStore";
import { createUserStore } from "./userStore";

export const alerts = createRecordStore({
	name: "alerts",
	service: alertService,
	matches: (alert, { unread }) => !unread || alert.unread,
	compare: (a, b) => Date.parse(b.created_at) - Date.parse(a.created_at) || b.id.localeCompare(a.id),
});

export const useUnread = createUserStore("unread", { count: 0 });

export const refreshUnread = async () => useUnread.setState(await alertService.unread());

export async function markRead(id) {
	alerts.put(await alertService.markRead(id));
	await refreshUnread();
}

export const markAllRead = async () => useUnread.setState(await alertService.markAllRead());
