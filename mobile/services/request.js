import { currentSession } from "@/stores/session";
import { checkConnection, setOnline } from "./connection";
import { ApiError, isUnanswered, send } from "./http";
import { endSession } from "./session";

/**
 * Calls the API as the signed-in user, and resolves to the reply or rejects with an ApiError.
 *
 * Options: `query`, `body` (JSON or FormData), `key` (the Idempotency-Key), `signal`, `timeout` (15 s), `as: "blob"`.
 */
export async function request(method, path, options) {
	const session = currentSession();
	if (!session) throw new ApiError("cancelled");

	const { reply, error } = await send(session, method, path, options).then(
		(reply) => ({ reply }),
		(error) => ({ error }),
	);
	// A reply that outlives its session must not reach the next user's stores.
	if (currentSession() !== session) throw new ApiError("cancelled");

	if (!error) {
		setOnline(true);
		return reply;
	}
	if (error.code === "not_signed_in") await endSession({ expired: true });
	else if (isUnanswered(error)) checkConnection();
	throw error;
}
