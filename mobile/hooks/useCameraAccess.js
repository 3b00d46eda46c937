import { Camera } from "expo-camera";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

/**
 * Asks for the camera. `access` is "asking", "granted", "denied" or "unavailable". It is checked again when the user
 * comes back from the system's settings. Pass `fail` to the camera, for when it will not start.
 */
export function useCameraAccess() {
	const [access, setAccess] = useState("asking");

	useEffect(() => {
		const settle = ({ granted }) => setAccess(granted ? "granted" : "denied");
		Camera.requestCameraPermissionsAsync().then(settle);
		const listener = AppState.addEventListener(
			"change",
			(state) => state === "active" && Camera.getCameraPermissionsAsync().then(settle),
		);
		return () => listener.remove();
	}, []);

	return { access, fail: useCallback(() => setAccess("unavailable"), []) };
}
