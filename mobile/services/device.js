/** What the app needs of the device, where a phone and a browser differ. */
import NetInfo from "@react-native-community/netinfo";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import * as SystemUI from "expo-system-ui";
import { Appearance } from "react-native";

// Left on, NetInfo polls an outside address. The app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A phone has no fixed server: its user types the address. */
export const FIXED_SERVER = null;

export const secrets = {
	get: SecureStore.getItemAsync,
	set: SecureStore.setItemAsync,
	remove: SecureStore.deleteItemAsync,
};

export const onNetworkChange = (listener) => NetInfo.addEventListener(listener);

/** Tells of each key that another browser tab stores or removes. A phone app has its storage to itself. */
export const onStorageChange = () => () => {};

/** Opens the app's page in the system settings. Resolves to false where there is no such page. */
export const openSettings = () => Linking.openSettings().then(() => true);

/** A tap that can be felt through gloves. Devices without a motor refuse, which is fine. */
export const buzz = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});

/** Asks before the page is closed, until the returned function is called. A phone app has no such moment. */
export const warnBeforeClosing = () => () => {};

/** Matches what the system draws, such as pickers and the ground behind the keyboard, to the app's own mode. */
export function describePage({ mode, background }) {
	Appearance.setColorScheme(mode);
	SystemUI.setBackgroundColorAsync(background);
}
