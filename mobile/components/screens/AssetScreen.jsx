import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { SCANNED_FIELDS } from "@rules/assets";
import { FactList } from "@/components/assets/FactList";
import { WithAsset } from "@/components/assets/WithAsset";
import { AssetMeter } from "@/components/maintenance/AssetMeter";
import { AssetSchedules } from "@/components/maintenance/AssetSchedules";
import { AssetOrders } from "@/components/orders/AssetOrders";
import { IconButton, Screen, Section, ZoomablePhoto } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { orderedSpecs, specLabel } from "@/utils/assetForm";

export function AssetScreen() {
	return <WithAsset>{(asset) => <AssetDetail asset={asset} />}</WithAsset>;
}

function AssetDetail({ asset }) {
	const t = useT();
	const specs = orderedSpecs(asset.specs).map(([key, value]) => [specLabel(t, key), value]);
	const edit = (
		<IconButton
			icon="create-outline"
			label={t("common.edit")}
			onPress={() => router.push(`/equipment/${asset.id}/edit`)}
		/>
	);
	return (
		<Screen title={asset.name} back="/equipment" actions={edit}>
			{asset.photo_ids.map((id) => (
				<ZoomablePhoto key={id} photo={id} label={t("scan.photo")} fit="contain" style={styles.photo} />
			))}
			<FactList facts={[...SCANNED_FIELDS, "location"].map((field) => [t(`assets.${field}`), asset[field]])} />
			{specs.length > 0 && (
				<Section title={t("assets.specs")}>
					<FactList facts={specs} />
				</Section>
			)}
			<AssetMeter asset={asset} />
			<AssetSchedules asset={asset} />
			<AssetOrders asset={asset} />
		</Screen>
	);
}

const styles = StyleSheet.create({ photo: { width: "100%", aspectRatio: 3 / 2, maxHeight: 320 } });
