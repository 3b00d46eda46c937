import { currentSession } from "@/stores/session";
import { ApiError } from "./http";
import { photoForm } from "./photos";
import { request } from "./request";

const UPLOAD_TIMEOUT_MS = 60_000;

/** Makes the call of a change that was queued in `session`, and never as anyone else. */
export async function sendChange(session, { id, path, body, photo }) {
	const content = photo ? { body: await photoForm(photo, body), timeout: UPLOAD_TIMEOUT_MS } : { body };
	if (currentSession() !== session) throw new ApiError("cancelled");
	return request("POST", path, { ...content, key: id });
}
