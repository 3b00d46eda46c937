/** The system's own notifications. A permission is "granted", "denied", "undetermined" or "unavailable". */
import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

const CHANNEL = "alerts";

// Importing the library throws in Expo Go on Android, so it is loaded on first use, and never there.
const isAvailable = () => !(Platform.OS === "android" && isRunningInExpoGo());
const library = () => require("expo-notifications");

/** A phone may ask unprompted. A browser asks only in answer to a tap. */
export const ASKS_UNPROMPTED = true;

function describe({ granted, canAskAgain }) {
	if (granted) return "granted";
	return canAskAgain ? "undetermined" : "denied";
}

export const readPermission = async () =>
	isAvailable() ? describe(await library().getPermissionsAsync()) : "unavailable";

export const askPermission = async () => describe(await library().requestPermissionsAsync());

/**
 * Readies notifications, and calls `onOpen(data)` when one is tapped. `name` is their heading in Android's settings.
 * The returned function also clears those that are showing, which are not for the next user of the phone.
 */
export function startNotifier({ name, onOpen }) {
	if (!isAvailable()) return () => {};
	const notifications = library();
	notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	if (Platform.OS === "android") {
		notifications.setNotificationChannelAsync(CHANNEL, { name, importance: notifications.AndroidImportance.HIGH });
	}
	const taps = notifications.addNotificationResponseReceivedListener(({ notification }) =>
		onOpen(notification.request.content.data),
	);
	return () => {
		taps.remove();
		notifications.dismissAllNotificationsAsync();
	};
}

/** Resolves to whether the system shows it. */
export async function notify({ title, body, data }) {
	if ((await readPermission()) !== "granted") return false;
	await library().scheduleNotificationAsync({
		identifier: data.id,
		content: { title, body, data, sound: true },
		trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
	});
	return true;
}
