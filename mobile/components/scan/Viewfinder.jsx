import { useRef, useState } from "react";
import { View } from "react-native";
import { IconButton, Row, Tap, Text } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { buzz } from "@/services/device";
import { FramingGuide } from "./FramingGuide";
import { LiveCamera } from "./LiveCamera";

/** The live picture with its guide, and the library, shutter and torch within a thumb's reach. */
export function Viewfinder({ allowed, busy, onShoot, onLibrary, onError }) {
	const t = useT();
	const styles = useStyles();
	const camera = useRef(null);
	const [ready, setReady] = useState(null);
	const [torch, setTorch] = useState(false);
	const [shooting, setShooting] = useState(false);

	async function shoot() {
		buzz();
		setShooting(true);
		await onShoot(camera.current.shoot);
		setShooting(false);
	}

	return (
		<View style={styles.frame}>
			{allowed && <LiveCamera ref={camera} torch={torch} onReady={setReady} onError={onError} />}
			<View style={styles.hint}>
				<Text variant="small" tone="onMedia" bold centred>
					{t("scan.frameHint")}
				</Text>
			</View>
			<FramingGuide />
			<Row gap="xxxl" style={styles.controls}>
				<IconButton onMedia icon="images-outline" label={t("scan.library")} disabled={busy} onPress={onLibrary} />
				<Tap label={t("scan.shoot")} disabled={!ready || shooting || busy} onPress={shoot} style={styles.shutter}>
					<View style={styles.shutterCore} />
				</Tap>
				<IconButton
					onMedia
					role="switch"
					aria-checked={torch}
					icon={torch ? "flashlight" : "flashlight-outline"}
					tone={torch ? "guide" : "onMedia"}
					label={t("scan.torch")}
					disabled={!ready?.hasTorch}
					onPress={() => setTorch(!torch)}
				/>
			</Row>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	frame: {
		flex: 1,
		alignItems: "center",
		gap: space.lg,
		padding: space.lg,
		marginBottom: space.sm,
		backgroundColor: colors.ground,
		borderRadius: radius.xl,
		overflow: "hidden",
	},
	hint: {
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.md,
		backgroundColor: colors.scrim,
	},
	controls: { justifyContent: "center" },
	shutter: {
		width: 76,
		height: 76,
		padding: space.xs,
		borderRadius: radius.pill,
		borderWidth: 4,
		borderColor: colors.onMedia,
		backgroundColor: colors.scrim,
	},
	shutterCore: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.guide },
}));
