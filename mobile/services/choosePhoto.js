import { keepPhoto } from "./photoFiles";
import { cameraAllowed, pickPhoto } from "./photoPicker";

/**
 * Resolves to a kept photo from the camera or the library, or to null if the user backs out. The library stands in for
 * a camera that is refused. `onPicked` is called once there is a photo to shrink.
 */
export async function choosePhoto({ camera, onPicked }) {
	const picked = await pickPhoto({ camera: camera && (await cameraAllowed()) });
	if (!picked) return null;
	onPicked();
	return keepPhoto(picked);
}
