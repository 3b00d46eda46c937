import { Server } from "socket.io";
import sql from "sql-template-tag";
import { AppError } from "../../platform/errors.js";
import { hashToken } from "../../platform/tokens.js";

const LONGEST_TIMER_MS = 2 ** 31 - 1;

/** What a token may hear, and for how long, as `{ audiences, expires_at }`. */
const findAccess = (owner, token) =>
	owner.first(sql`
		select audiences_of(user_id) || ('sign-in:' || id) as audiences, expires_at
		from sign_ins where token_hash = ${hashToken(token)} and expires_at > now()`);

/**
 * Live updates: socket.io at /stream, with the sign-in token in the handshake's `auth.token`. The database says who
 * may hear what (see the stream migration), and each server process passes its messages on to the sockets that it holds.
 */
export async function stream(app) {
	// Sockets only listen, so nothing larger than a handshake is read. As with calls, no cookie is involved.
	const io = new Server(app.server, {
		path: "/stream",
		serveClient: false,
		maxHttpBufferSize: 4096,
		cors: { origin: "*" },
	});
	let accessChanges = 0;

	/** A socket that is still shaking hands would miss a change of access, so its own is read again after any. */
	async function admit(socket) {
		const { token } = socket.handshake.auth;
		let access, changesSeen;
		do {
			changesSeen = accessChanges;
			access = typeof token === "string" && (await findAccess(app.db.owner, token));
			if (!access) throw new AppError("not_signed_in");
		} while (changesSeen !== accessChanges);
		socket.data = access;
	}

	io.use((socket, next) =>
		admit(socket).then(next, (error) => next(new Error(error instanceof AppError ? error.code : "server_error"))),
	);

	io.on("connection", (socket) => {
		socket.join(socket.data.audiences);
		const lasts = Math.min(Date.parse(socket.data.expires_at) - Date.now(), LONGEST_TIMER_MS);
		const expiry = setTimeout(() => socket.disconnect(true), lasts).unref();
		socket.once("disconnect", () => clearTimeout(expiry));
	});

	function pass({ to, event, payload, join }) {
		if (event) return io.to(to).emit(event, payload);
		accessChanges += 1;
		if (join) io.in(to).socketsJoin(join);
		else io.in(to).disconnectSockets(true);
	}

	await app.db.listen("stream", {
		// Deferred, in order, so that the first message after a gap cannot overtake `onGap`.
		onMessage: (text) => setImmediate(pass, JSON.parse(text)),
		// The messages missed may have ended someone's access. Everyone connects again, and reloads as after any gap.
		onGap() {
			accessChanges += 1;
			io.disconnectSockets(true);
		},
	});

	closeWithServer(app, io);
}

/** Open sockets would keep the HTTP server from closing, and a phone out of range never answers a polite close. */
function closeWithServer(app, io) {
	const upgraded = new Set();
	app.server.on("upgrade", (_request, connection) => {
		upgraded.add(connection);
		connection.once("close", () => upgraded.delete(connection));
	});
	app.addHook("preClose", async () => {
		io.engine.close();
		upgraded.forEach((connection) => connection.destroy());
	});
}
