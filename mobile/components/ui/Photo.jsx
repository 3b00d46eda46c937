import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { usePhotoSource } from "@/hooks/usePhotoSource";
import { makeStyles } from "@/hooks/useTheme";
import { Icon } from "./Icon";

/**
 * A photo kept on the device, or the id of one on the server, where `size="thumb"` fetches less.
 * With no `label` it is decoration.
 */
export function Photo({ photo, size, label, fit = "cover", style }) {
	const styles = useStyles();
	const { source, failed } = usePhotoSource(photo, size);
	return (
		<View aria-hidden={!label} style={[styles.frame, style]}>
			{failed && <Icon name="image-outline" size={28} />}
			{source && (
				<Image source={source} accessibilityLabel={label ?? ""} contentFit={fit} style={StyleSheet.absoluteFill} />
			)}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius }) => ({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.raised,
		borderRadius: radius.md,
		overflow: "hidden",
	},
}));
