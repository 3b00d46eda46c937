import { z } from "zod";

// Renews a one-hour token at 50 minutes.
const USABLE_SHARE = 5 / 6;

const OAuthToken = z.object({ access_token: z.string().min(1), expires_in: z.number().default(3600) });

/**
 * Gives `signedIn(work)`, which runs `work(session)` with a cached sign-in. `signIn` gives `{ seconds, ...session }`.
 * A token refused before its time is renewed once; a new one that is refused is not, as that can lock an account.
 */
export function keepSignedIn(signIn) {
	let session;
	let renewAt = 0;

	return async function signedIn(work) {
		if (Date.now() < renewAt) {
			try {
				return await work(session);
			} catch (error) {
				if (error.code !== "hms_credentials_refused") throw error;
				renewAt = 0;
			}
		}
		session = await signIn();
		renewAt = Date.now() + session.seconds * 1000 * USABLE_SHARE;
		return work(session);
	};
}

/** Gives a `call` that carries an OAuth 2 bearer token, which it gets from `url` with the client's id and secret. */
export function withOAuth(client, { client_id, client_secret }, { url, headers, form }) {
	const basic = client.hide(Buffer.from(`${client_id}:${client_secret}`).toString("base64"));
	const signedIn = keepSignedIn(async () => {
		const { access_token, expires_in } = await client.call({
			method: "POST",
			url,
			headers: { ...headers, authorization: `Basic ${basic}` },
			form,
			reply: OAuthToken,
			codes: { 400: "hms_credentials_refused" },
		});
		return { token: client.hide(access_token), seconds: expires_in };
	});
	return (request) =>
		signedIn(({ token }) =>
			client.call({ ...request, headers: { ...request.headers, authorization: `Bearer ${token}` } }),
		);
}
