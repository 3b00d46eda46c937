import { usePreferences } from "@/stores/preferences";
import { currentSession, ownerOf, useSession } from "@/stores/session";
import { closeUserStores, eraseUserStores, openUserStores } from "@/stores/userStore";
import { secrets } from "./device";
import { checkServer, send } from "./http";
import { dropPhotosOf } from "./photoFiles";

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
	const session = { server, token, userId: me.id, email: me.email };
	// A link can be opened while someone else is signed in.
	if (currentSession()) await signOut();
	await secrets.set(SECRET, JSON.stringify(session));
	usePreferences.setState({ server });
	await enter(session);
}

/** Asks for a magic link, and remembers the server, so that its link opens with no question. */
export async function requestLink(server, body) {
	await checkServer(server);
	await send({ server }, "POST", "/auth/magic-link", { body });
	usePreferences.setState({ server });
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

/** Deletes the account, and all that the device kept for it. */
export async function deleteAccount() {
	const session = currentSession();
	// Not by `request`, which would drop this reply if another call met the 401 first and ended the session.
	await send(session, "DELETE", "/me");
	await endSession();
	await Promise.all([eraseUserStores(ownerOf(session)), dropPhotosOf(ownerOf(session))]);
}
