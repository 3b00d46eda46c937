import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { AssetPicker } from "./AssetPicker";
import { PriorityPicker } from "./PriorityPicker";
import { RoomPicker } from "./RoomPicker";

export const NO_FILTERS = { priority: "", room_id: null, asset_id: null };

export function OrderFilters({ control, propertyId }) {
	const t = useT();
	const shared = { control, propertyId, placeholder: t("orders.any") };
	return (
		<Row wrap>
			<View style={styles.filter}>
				<PriorityPicker {...shared} />
			</View>
			<View style={styles.filter}>
				<RoomPicker {...shared} name="room_id" />
			</View>
			<View style={styles.filter}>
				<AssetPicker {...shared} name="asset_id" label={t("orders.fields.asset")} optional />
			</View>
		</Row>
	);
}

const styles = StyleSheet.create({ filter: { flexGrow: 1, flexBasis: 140 } });
