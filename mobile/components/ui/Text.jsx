import { Text as NativeText } from "react-native";
import { makeStyles, useTheme } from "@/hooks/useTheme";

/** `variant` is a size of the type scale, and `tone` a colour of the palette. */
export function Text({ variant = "body", tone = "text", bold, centred, style, ...props }) {
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<NativeText
			maxFontSizeMultiplier={1.5}
			style={[styles[variant], { color: colors[tone] }, bold && styles.bold, centred && styles.centred, style]}
			{...props}
		/>
	);
}

const useStyles = makeStyles(({ type }) => {
	const sized = (size, fontWeight) => ({
		fontSize: size,
		lineHeight: Math.round(size * 1.35),
		fontWeight,
		flexShrink: 1,
	});
	return {
		tiny: sized(type.tiny, "600"),
		small: sized(type.small, "400"),
		body: sized(type.body, "400"),
		large: sized(type.large, "700"),
		heading: sized(type.heading, "700"),
		title: sized(type.title, "700"),
		figure: sized(type.figure, "700"),
		bold: { fontWeight: "600" },
		centred: { textAlign: "center" },
	};
});
