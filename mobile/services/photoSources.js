/** Image sources for kept photos and for those on the server. */
import { currentSession, ownerOf } from "@/stores/session";
import { photoPart } from "./photoFiles";

export const keptSource = async (photo) => ({ uri: (await photoPart(photo)).uri });

export async function storedSource(id, size) {
	const session = currentSession();
	return {
		uri: `${session.server}/photos/${id}${size ? `?size=${size}` : ""}`,
		headers: { Authorization: `Bearer ${session.token}` },
		cacheKey: `${ownerOf(session)}/${id}/${size}`,
	};
}

export const releaseSource = () => {};
