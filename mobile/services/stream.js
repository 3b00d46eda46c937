import { AppState } from "react-native";
import { io } from "socket.io-client";
import { useConnection } from "@/stores/connection";

const POLL_MS = 15_000;

/** Not an event of the server's: it says that some may have been missed. */
const GAP = Symbol("gap");

const handlers = new Map();

/** Calls `handler(payload)` for each such event from the server, until the returned function is called. */
export function onStream(event, handler) {
	if (!handlers.has(event)) handlers.set(event, new Set());
	handlers.get(event).add(handler);
	return () => handlers.get(event).delete(handler);
}

/** Calls `handler` whenever what is on screen may be out of date: after any gap, and every 15 s while the stream is down. */
export const onGap = (handler) => onStream(GAP, handler);

const dispatch = (event, payload) => handlers.get(event)?.forEach((handler) => handler(payload));

/** Keeps the app's one socket open for this session, until the returned function is called. */
export function openStream({ server, token }) {
	const { origin, pathname } = new URL(`${server}/stream`);
	// WebSocket alone, since long polling would need every request to reach the same server process.
	const socket = io(origin, { path: pathname, auth: { token }, transports: ["websocket"], forceNew: true });
	const isInUse = () => AppState.currentState !== "background";

	socket.onAny(dispatch);
	socket.on("connect", () => dispatch(GAP));
	// The server drops a socket when its user's access changes, and refuses one whose sign-in has ended.
	// Either way the reload that follows brings the account up to date.
	socket.on("disconnect", (reason) => reason === "io server disconnect" && socket.connect());
	socket.on("connect_error", () => socket.active || dispatch(GAP));

	const poll = setInterval(() => {
		if (socket.connected || !isInUse() || !useConnection.getState().online) return;
		if (!socket.active) socket.connect();
		dispatch(GAP);
	}, POLL_MS);

	// A socket can be dead long before its heartbeat says so: after an outage, or when the phone has slept.
	const stopWatching = useConnection.subscribe(({ online }) => (online ? socket.connect() : socket.disconnect()));
	const appState = AppState.addEventListener("change", (state) => state === "active" && dispatch(GAP));

	return () => {
		clearInterval(poll);
		stopWatching();
		appState.remove();
		socket.disconnect();
	};
}
