import { Modal, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { IconButton } from "./Button";
import { Photo } from "./Photo";
import { Row } from "./Stack";

const MAX_SCALE = 8;
const STEP = 2;

/** A photo over the whole screen. It zooms by pinch, double tap or buttons, since gloves rarely manage a pinch. */
export function PhotoViewer({ photo, label, onClose }) {
	const t = useT();
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();
	const { gesture, transform, zoomBy } = useZoom();
	return (
		<Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
			<GestureHandlerRootView style={styles.ground}>
				<GestureDetector gesture={gesture}>
					<View collapsable={false} style={styles.fill}>
						<Animated.View style={[styles.fill, transform]}>
							<Photo photo={photo} label={label} fit="contain" style={styles.photo} />
						</Animated.View>
					</View>
				</GestureDetector>
				<Row gap="lg" style={[styles.controls, { marginBottom: bottom }]}>
					<IconButton
						onMedia
						icon="remove"
						label={t("common.zoomOut")}
						onPress={() => zoomBy(1 / STEP)}
						style={styles.control}
					/>
					<IconButton
						onMedia
						icon="add"
						label={t("common.zoomIn")}
						onPress={() => zoomBy(STEP)}
						style={styles.control}
					/>
					<IconButton onMedia icon="close" label={t("common.close")} onPress={onClose} style={styles.control} />
				</Row>
			</GestureHandlerRootView>
		</Modal>
	);
}

function useZoom() {
	const { width, height } = useWindowDimensions();
	const view = useSharedValue({ scale: 1, x: 0, y: 0 });

	/** Zooms about the middle of the screen and shifts, keeping the photo's edges from coming inside it. */
	function move(factor, dx, dy) {
		"worklet";
		const before = view.get();
		const scale = Math.min(MAX_SCALE, Math.max(1, before.scale * factor));
		const place = (offset, shift, size) => {
			const slack = (size * (scale - 1)) / 2;
			return Math.min(slack, Math.max(-slack, (offset * scale) / before.scale + shift));
		};
		view.set({ scale, x: place(before.x, dx, width), y: place(before.y, dy, height) });
	}

	const gesture = Gesture.Simultaneous(
		Gesture.Pinch().onChange((event) => move(event.scaleChange, 0, 0)),
		Gesture.Pan().onChange((event) => move(1, event.changeX, event.changeY)),
		Gesture.Tap()
			.numberOfTaps(2)
			.maxDistance(20)
			.onStart((event) => move(view.get().scale > 1 ? 0 : 3, 2 * (width / 2 - event.x), 2 * (height / 2 - event.y))),
	);
	const transform = useAnimatedStyle(() => {
		const { scale, x, y } = view.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});
	return { gesture, transform, zoomBy: (factor) => move(factor, 0, 0) };
}

const useStyles = makeStyles(({ colors, space }) => ({
	ground: { flex: 1, backgroundColor: colors.ground, overflow: "hidden" },
	fill: { flex: 1 },
	photo: { flex: 1, backgroundColor: colors.ground, borderRadius: 0, pointerEvents: "none" },
	controls: { position: "absolute", bottom: space.xxl, alignSelf: "center" },
	control: { borderWidth: 1, borderColor: colors.outline },
}));
