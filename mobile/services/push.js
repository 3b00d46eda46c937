import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { newId } from "@/utils/newId";
import { request } from "./request";
import { onStream } from "./stream";

const TOKEN_KEY = "device-token";

/** Names this device, whoever is signed in. With a push vendor, this is where its token is fetched. */
export async function deviceToken() {
	const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${newId()}`;
	await AsyncStorage.setItem(TOKEN_KEY, token);
	return token;
}

/** The local PushService, which uses no vendor: messages come over the stream, so only while the app runs. */
export const pushService = {
	register: (token) => request("POST", "/device-tokens", { body: { token, platform: Platform.OS } }),
	/** Signing out needs no such call: the server drops a token with its sign-in. */
	unregister: () => request("DELETE", "/device-tokens"),
	/** Calls `handler({ title, body, data })` for each message, until the returned function is called. */
	onReceive: (handler) => onStream("push", handler),
};
