import { View } from "react-native";
import { makeStyles } from "@/hooks/useTheme";

/** Each corner is the top left one, mirrored into place. */
const CORNERS = [
	{ top: 0, left: 0 },
	{ top: 0, right: 0, transform: [{ scaleX: -1 }] },
	{ bottom: 0, left: 0, transform: [{ scaleY: -1 }] },
	{ bottom: 0, right: 0, transform: [{ scale: -1 }] },
];

export function FramingGuide() {
	const styles = useStyles();
	return (
		<View style={styles.area}>
			<View style={styles.guide}>
				{CORNERS.map((place, index) => (
					<View key={index} style={[styles.corner, place]} />
				))}
			</View>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius }) => ({
	area: { flex: 1, width: "100%", maxWidth: 720, justifyContent: "center", pointerEvents: "none" },
	guide: { flex: 1, maxHeight: 460 },
	corner: {
		position: "absolute",
		width: 40,
		height: 40,
		borderTopWidth: 4,
		borderLeftWidth: 4,
		borderTopLeftRadius: radius.lg,
		borderColor: colors.guide,
	},
}));
