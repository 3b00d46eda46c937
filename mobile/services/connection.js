import { AppState } from "react-native";
import { useConnection } from "@/stores/connection";
import { usePreferences } from "@/stores/preferences";
import { currentSession } from "@/stores/session";
import { FIXED_SERVER, onNetworkChange } from "./device";
import { checkServer } from "./http";

const HEALTH_TIMEOUT_MS = 5000;
const RECHECK_MS = { online: 30_000, offline: 4000 };

let latestCheck = 0;

export function setOnline(online) {
	latestCheck += 1;
	if (useConnection.getState().online !== online) useConnection.setState({ online });
}

/** Asks the server whether it is there. Newer news, from another check or any reply, outranks the answer. */
export async function checkConnection() {
	const server = currentSession()?.server ?? FIXED_SERVER ?? usePreferences.getState().server;
	if (!server) return;
	const check = ++latestCheck;
	const online = await checkServer(server, HEALTH_TIMEOUT_MS).then(
		() => true,
		() => false,
	);
	if (check === latestCheck) setOnline(online);
}

/** Keeps the connection store true until the returned function is called. */
export function watchConnection() {
	let timer;
	let stopped = false;

	function schedule() {
		clearTimeout(timer);
		if (!stopped) timer = setTimeout(check, RECHECK_MS[useConnection.getState().online ? "online" : "offline"]);
	}
	function check() {
		if (AppState.currentState !== "background") checkConnection().then(schedule);
	}

	const appState = AppState.addEventListener("change", check);
	const stops = [onNetworkChange(check), useConnection.subscribe(schedule), () => appState.remove()];
	check();
	return () => {
		stopped = true;
		clearTimeout(timer);
		stops.forEach((stop) => stop());
	};
}
