import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Card, Detail, Icon, Photo, Stack, Text } from "@/components/ui";
import { makeStyles } from "@/hooks/useTheme";

export const AssetCard = memo(function AssetCard({ asset }) {
	const styles = useStyles();
	const [photoId] = asset.photo_ids;
	const make = [asset.manufacturer, asset.model].filter(Boolean).join(" · ");
	return (
		<Card
			label={[asset.name, make, asset.serial, asset.location].filter(Boolean).join(", ")}
			onPress={() => router.push(`/equipment/${asset.id}`)}
			style={styles.card}
		>
			{photoId ? (
				<Photo photo={photoId} size="thumb" style={styles.thumb} />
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
