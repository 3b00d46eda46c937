import { useEffect, useRef, useState } from "react";
import { dropPhoto } from "@/services/photoFiles";

/**
 * The kept photos of a form. They are deleted from the device when it closes, unless `handOver` was called
 * and `takeBack` was not. The `queued` ones that it opens with are the queue's, as if handed over.
 */
export function useDraftPhotos(queued = []) {
	const [photos, setPhotos] = useState(queued);
	const owned = useRef(new Set());

	useEffect(() => {
		const left = owned.current;
		return () => left.forEach(dropPhoto);
	}, []);

	return {
		photos,
		dirty: photos.length !== queued.length || photos.some((photo) => !queued.includes(photo)),
		add(photo) {
			owned.current.add(photo);
			setPhotos((before) => [...before, photo]);
		},
		remove: (photo) => setPhotos((before) => before.filter((other) => other !== photo)),
		handOver: () => photos.forEach((photo) => owned.current.delete(photo)),
		takeBack: () => photos.forEach((photo) => owned.current.add(photo)),
	};
}
