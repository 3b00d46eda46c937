import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";
import { translate } from "@/locales";
import { notify, startNotifier } from "@/services/notifier";
import { deviceToken, pushService } from "@/services/push";
import { useAccount } from "@/stores/account";
import { refreshUnread } from "@/stores/alerts";
import { checkPermission } from "@/stores/notificationPermission";
import { toast, useOverlays } from "@/stores/overlays";
import { useSession } from "@/stores/session";
import { openAlert } from "@/utils/alerts";
import { useNewAlerts } from "./useNewAlerts";
import { useRefresh } from "./useRefresh";

/** A push that the system will not show becomes a toast, unless that would cover the report of a failure. */
async function present(message) {
	if (!(await notify(message)) && useOverlays.getState().toast?.tone !== "danger") toast(message.title, "info");
}

/** Tells the server whether this device takes pushes, and again whenever the user's memberships that want them change. */
function useDeviceRegistration(session) {
	const wanted = useAccount(({ me }) => me?.members.filter((member) => member.push_enabled).length);
	const told = useRef(null);
	// Refreshing repeats a call that failed.
	useRefresh(
		useCallback(async () => {
			if (wanted === undefined || (told.current?.session === session && told.current.wanted === wanted)) return;
			await (wanted > 0 ? pushService.register(await deviceToken()) : pushService.unregister());
			told.current = { session, wanted };
		}, [session, wanted]),
	);
}

/** While someone is signed in, keeps their unread count fresh and shows their pushes. */
export function useAlertFeed() {
	const session = useSession((state) => state.session);
	useNewAlerts(useRefresh(refreshUnread).refresh);
	useDeviceRegistration(session);

	useEffect(() => {
		if (!session) return undefined;
		const stops = [
			startNotifier({ name: translate("alerts.title"), onOpen: openAlert }),
			pushService.onReceive(present),
		];
		const appState = AppState.addEventListener("change", (state) => state === "active" && checkPermission());
		checkPermission();
		return () => {
			appState.remove();
			stops.forEach((stop) => stop());
		};
	}, [session]);
}
