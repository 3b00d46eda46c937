import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { askPermission, ASKS_UNPROMPTED, readPermission } from "@/services/notifier";

const ASKED_KEY = "notifications-asked";

/** Whether this device lets the app notify, as services/notifier.js names it. Null until it is first read. */
export const useNotificationPermission = create(() => ({ permission: null }));

export const askToNotify = async () => useNotificationPermission.setState({ permission: await askPermission() });

/** Reads the permission, which the user can change outside the app. A phone also asks for it, once. */
export async function checkPermission() {
	const permission = await readPermission();
	useNotificationPermission.setState({ permission });
	if (permission !== "undetermined" || !ASKS_UNPROMPTED || (await AsyncStorage.getItem(ASKED_KEY))) return;
	await AsyncStorage.setItem(ASKED_KEY, "yes");
	await askToNotify();
}
