import { useEffect, useRef, useState } from "react";
import { dropPhoto } from "@/services/photoFiles";

/**
 * The kept photos of a form. They are deleted from the device when it closes, unless `handOver` was called
 * and `takeBack` was not.
 */
export function useDraftPhotos() {
	const [photos, setPhotos] = useState([]);
	const owned = useRef(new Set());

	useEffect(() => {
		const left = owned.current;
		return () => left.forEach(dropPhoto);
	}, []);

	return {
		photos,
		add(photo) {
			owned.current.add(photo);
			setPhotos((before) => [...before, photo]);
		},
		remove: (photo) => setPhotos((before) => before.filter((other) => other !== photo)),
		handOver: () => photos.forEach((photo) => owned.current.delete(photo)),
		takeBack: () => photos.forEach((photo) => owned.current.add(photo)),
	};
}
