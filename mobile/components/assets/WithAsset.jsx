import { useLocalSearchParams } from "expo-router";
import { ErrorState, Screen, Skeleton } from "@/components/ui";
import { useRecord } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { assets } from "@/stores/assets";

/** Renders `children(asset)` for the asset that the route names, once it is known. */
export function WithAsset({ children }) {
	const t = useT();
	const { id } = useLocalSearchParams();
	const { record, error, refresh } = useRecord(assets, id);
	if (record) return children(record);
	return (
		<Screen title={t("assets.one")} back="/equipment">
			{error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton count={2} />}
		</Screen>
	);
}
