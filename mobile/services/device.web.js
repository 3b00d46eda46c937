import AsyncStorage from "@react-native-async-storage/async-storage";

export const FIXED_SERVER = window.location.origin;

export const secrets = { get: AsyncStorage.getItem, set: AsyncStorage.setItem, remove: AsyncStorage.removeItem };

function listen(events, listener) {
	events.forEach((event) => window.addEventListener(event, listener));
	return () => events.forEach((event) => window.removeEventListener(event, listener));
}

export const onNetworkChange = (listener) => listen(["online", "offline"], listener);

export const onStorageChange = (listener) => listen(["storage"], ({ key }) => key && listener(key));

export const openSettings = async () => false;

export const buzz = () => {};

export const warnBeforeClosing = () => listen(["beforeunload"], (event) => event.preventDefault());

export function describePage({ language, mode, background }) {
	document.documentElement.lang = language;
	Object.assign(document.documentElement.style, { colorScheme: mode, backgroundColor: background });
}
