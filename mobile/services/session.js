import { usePreferences } from "@/stores/preferences";
import { currentSession, ownerOf, useSession } from "@/stores/session";
import { closeUserStores, openUserStores } from "@/stores/userStore";
import { secrets } from "./device";
import { checkServer, send } from "./http";

const SECRET = "session";

async function enter(session) {
	await openUserStores(ownerOf(session));
	useSession.setState({ session, expired: false });
}

/** Loads the saved preferences and session. It makes no call, so the app also starts offline. */
export async function restoreSession() {
	try {
		const [saved] = await Promise.all([secrets.get(SECRET), usePreferences.persist.rehydrate()]);
		if (saved) await enter(JSON.parse(saved));
	} finally {
		useSession.setState({ ready: true });
	}
}

/** Posts to one of the /auth routes that answer with a token, and signs in with it. */
export async function authenticate(server, path, body) {
	await checkServer(server);
	const { token } = await send({ server }, "POST", path, { body });
	const me = await send({ server, token }, "GET", "/me");
	const session = { server, token, userId: me.id };
	await secrets.set(SECRET, JSON.stringify(session));
	usePreferences.setState({ server });
	await enter(session);
}

/** Forgets the token. The user's cache and drafts stay on the device, closed, for when they return. */
export async function endSession({ expired = false } = {}) {
	useSession.setState({ session: null, expired });
	closeUserStores();
	await secrets.remove(SECRET);
}

export async function signOut() {
	// Signing out must work offline, where the server cannot be told.
	send(currentSession(), "POST", "/auth/logout").catch(() => {});
	await endSession();
}
