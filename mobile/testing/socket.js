/** A stand-in for socket.io-client. It never connects: a test plays the server's events with `stream.send`. */
export const stream = {};

export function io() {
	return { on() {}, connect() {}, disconnect() {}, onAny: (handler) => (stream.send = handler) };
}
