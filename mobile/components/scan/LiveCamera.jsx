import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

const SETTLE_MS = 400;

/** The back camera's picture. `ref.shoot()` gives a photo for `keepPhoto`; `onReady` says whether there is a torch. */
export function LiveCamera({ ref, torch, onReady, onError }) {
	const camera = useRef(null);

	useImperativeHandle(ref, () => ({
		async shoot() {
			const take = () => camera.current.takePictureAsync({ quality: 0.95, shutterSound: false });
			// Some phones report that they are ready a moment before they are.
			return take().catch(() => new Promise((resolve) => setTimeout(resolve, SETTLE_MS)).then(take));
		},
	}));

	return (
		<CameraView
			ref={camera}
			facing="back"
			enableTorch={torch}
			onCameraReady={() => onReady({ hasTorch: true })}
			onMountError={onError}
			style={StyleSheet.absoluteFill}
		/>
	);
}
