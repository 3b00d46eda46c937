import { useState } from "react";
import { View } from "react-native";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import { Photo } from "./Photo";
import { PhotoViewer } from "./PhotoViewer";
import { Tap } from "./Tap";

/** A Photo that opens full screen when tapped. `style` gives its size. */
export function ZoomablePhoto({ photo, size, label, fit, style }) {
	const t = useT();
	const styles = useStyles();
	const [open, setOpen] = useState(false);
	return (
		<>
			<Tap label={t("common.enlarge")} onPress={() => setOpen(true)} style={style}>
				<Photo photo={photo} size={size} label={label} fit={fit} style={styles.photo} />
				<View style={styles.corner}>
					<Icon name="expand" size={16} tone="onMedia" />
				</View>
			</Tap>
			{open && <PhotoViewer photo={photo} label={label} onClose={() => setOpen(false)} />}
		</>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	photo: { flex: 1 },
	corner: {
		position: "absolute",
		right: space.sm,
		bottom: space.sm,
		padding: 6,
		borderRadius: radius.sm,
		backgroundColor: colors.scrim,
	},
}));
