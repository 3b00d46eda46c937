import { router } from "expo-router";

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export const goBack = (fallback = "/") => (router.canGoBack() ? router.back() : router.replace(fallback));

/** Closes every open screen and shows the user's first tab. */
export function goHome() {
	if (router.canDismiss()) router.dismissAll();
	router.replace("/");
}

const RECORD_SCREENS = { order: "/orders", asset: "/equipment" };

/** The screen of an order or an asset, saved or pending. */
export const recordPath = (kind, { id, pending }) => `${pending ? "/unsent" : RECORD_SCREENS[kind]}/${id}`;
