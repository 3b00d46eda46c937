import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { PendingBadge } from "@/components/queue/PendingBadge";
import { Card, Detail, Icon, Photo, Stack, Text } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { recordPath } from "@/utils/navigation";
import { spoken } from "@/utils/spoken";

export const AssetCard = memo(function AssetCard({ asset }) {
	const t = useT();
	const styles = useStyles();
	const [photo] = asset.photo_ids;
	const make = [asset.manufacturer, asset.model].filter(Boolean).join(" · ");
	return (
		<Card
			label={spoken(asset.name, make, asset.serial, asset.location, asset.pending && t("offline.pending"))}
			onPress={() => router.push(recordPath("asset", asset))}
			style={styles.card}
		>
			{photo ? (
				<Photo photo={photo} size="thumb" style={styles.thumb} />
			) : (
				<View style={styles.thumb}>
					<Icon name="cube-outline" size={28} />
				</View>
			)}
			<Stack grow gap={null}>
				<Text variant="large" numberOfLines={2}>
					{asset.name}
				</Text>
				<Detail icon="pricetag-outline">{make}</Detail>
				<Detail icon="barcode-outline">{asset.serial}</Detail>
				<Detail icon="location-outline">{asset.location}</Detail>
				{asset.pending && <PendingBadge />}
			</Stack>
		</Card>
	);
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
	card: { flexGrow: 1, flexDirection: "row", alignItems: "center", padding: space.md },
	thumb: {
		width: 72,
		height: 72,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.md,
		backgroundColor: colors.raised,
	},
}));
