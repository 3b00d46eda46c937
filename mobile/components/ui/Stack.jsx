import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/tokens";

/** Children one under another. `gap` is a step of the spacing scale, and `grow` takes the room that is left. */
export function Stack({ gap = "md", grow, style, ...props }) {
	return <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...props} />;
}

/** Children side by side, centred on one line unless `wrap` lets them flow onto more. */
export function Row({ gap = "sm", wrap, style, ...props }) {
	return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
	grow: { flex: 1, minWidth: 0 },
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
});
