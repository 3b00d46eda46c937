import { useEffect, useState } from "react";
import { keptSource, releaseSource, storedSource } from "@/services/photoSources";
import { useConnection } from "@/stores/connection";

/** `{ source, failed }` for a kept photo or the id of a stored one. One that failed is tried again on reconnecting. */
export function usePhotoSource(photo, size) {
	const [loaded, setLoaded] = useState(null);
	const [attempt, setAttempt] = useState(0);
	const current = loaded?.photo === photo ? loaded : {};

	useEffect(() => {
		let wanted = true;
		const loading = typeof photo === "string" ? storedSource(photo, size) : keptSource(photo);
		loading.then(
			(source) => wanted && setLoaded({ photo, source }),
			() => wanted && setLoaded({ photo, failed: true }),
		);
		return () => {
			wanted = false;
			loading.then(releaseSource, () => {});
		};
	}, [photo, size, attempt]);

	useEffect(() => {
		if (current.failed) return useConnection.subscribe(({ online }) => online && setAttempt((count) => count + 1));
	}, [current.failed]);

	return current;
}
