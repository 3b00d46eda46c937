import { useCallback, useState } from "react";

/** A browser asks when the camera starts, and offers one only to HTTPS sites and localhost. */
export function useCameraAccess() {
	const [access, setAccess] = useState(navigator.mediaDevices ? "granted" : "unavailable");
	return {
		access,
		fail: useCallback((error) => setAccess(error.name === "NotAllowedError" ? "denied" : "unavailable"), []),
	};
}
