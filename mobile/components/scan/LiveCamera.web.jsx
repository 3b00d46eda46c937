import { useEffect, useImperativeHandle, useRef } from "react";

// expo-camera's web build cannot ask for a size and gets 640 × 480, too coarse for a serial number.
const WANTED = {
	video: { facingMode: "environment", width: { ideal: 2560 }, height: { ideal: 1920 }, resizeMode: "none" },
};

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

export function LiveCamera({ ref, torch, onReady, onError }) {
	const video = useRef(null);
	const track = () => video.current.srcObject?.getVideoTracks()[0];
	const hasTorch = () => Boolean(track()?.getCapabilities?.().torch);

	useEffect(() => {
		const element = video.current;
		let wanted = true;
		navigator.mediaDevices.getUserMedia(WANTED).then(
			(stream) => (wanted ? (element.srcObject = stream) : stop(stream)),
			(error) => wanted && onError(error),
		);
		return () => {
			wanted = false;
			if (element.srcObject) stop(element.srcObject);
		};
	}, [onError]);

	useEffect(() => {
		// A torch that refuses leaves the camera usable.
		track()
			?.applyConstraints({ advanced: [{ torch }] })
			.catch(() => {});
	}, [torch]);

	useImperativeHandle(ref, () => ({ shoot: () => createImageBitmap(video.current) }));

	return (
		<video
			ref={video}
			autoPlay
			muted
			playsInline
			aria-hidden
			onPlaying={() => onReady({ hasTorch: hasTorch() })}
			style={FILL}
		/>
	);
}
