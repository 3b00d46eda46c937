import { io } from "socket.io-client";

/** Resolves to a socket on a server's stream, whose `heard` gathers `[event, payload]`. A refusal rejects. */
export function connectSocket(url, token) {
	const socket = io(url, { path: "/stream", auth: { token }, transports: ["websocket"], reconnection: false });
	socket.heard = [];
	socket.onAny((event, payload) => socket.heard.push([event, payload]));
	return new Promise((resolve, reject) => socket.once("connect", () => resolve(socket)).once("connect_error", reject));
}
