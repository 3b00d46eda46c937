import { View } from "react-native";
import { tinted } from "@/constants/tokens";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { Text } from "./Text";

/** A status in words, with its colour as a dot and a tint. */
export function Badge({ label, tone = "muted" }) {
	const styles = useStyles();
	const colour = useTheme().colors[tone];
	return (
		<View style={[styles.badge, tinted(colour)]}>
			<View style={[styles.dot, { backgroundColor: colour }]} />
			<Text variant="tiny" tone={tone}>
				{label}
			</Text>
		</View>
	);
}

const useStyles = makeStyles(({ radius, space }) => ({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "flex-start",
		gap: 6,
		paddingHorizontal: space.sm,
		paddingVertical: 2,
		borderRadius: radius.pill,
		borderWidth: 1,
	},
	dot: { width: 6, height: 6, borderRadius: radius.pill },
}));
