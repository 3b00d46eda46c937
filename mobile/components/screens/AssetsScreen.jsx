import { router } from "expo-router";
import { useState } from "react";
import { LIMITS } from "@rules/limits";
import { AssetCard } from "@/components/assets/AssetCard";
import { AddButton, Button, Card, EmptyState, ListRow, PagedList, Screen, SearchInput } from "@/components/ui";
import { useDebounced } from "@/hooks/useDebounced";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { useLayout } from "@/hooks/useTheme";
import { assets } from "@/stores/assets";
import { useScanDrafts } from "@/stores/scanDrafts";

const openScan = () => router.navigate("/scan");

export function AssetsScreen({ property }) {
	const t = useT();
	const { wide } = useLayout();
	const [search, setSearch] = useState("");
	const q = useDebounced(search.trim());
	const list = useRecordList(assets, { property_id: property.id, q });
	const hasDraft = useScanDrafts((state) => property.id in state.drafts);

	const empty = q ? (
		<EmptyState icon="search" title={t("common.noMatches")} message={t("assets.searchHint")} />
	) : (
		<EmptyState icon="cube-outline" title={t("assets.empty")} message={t("assets.emptyHint")}>
			<Button icon="scan" title={t("scan.title")} onPress={openScan} />
		</EmptyState>
	);
	const add = <AddButton title={t("assets.add")} onPress={() => router.push("/equipment/new")} />;

	return (
		<Screen title={t("assets.title")} subtitle={!wide && property.name} actions={add} width="page" scroll={false}>
			<SearchInput label={t("assets.search")} value={search} onChangeText={setSearch} maxLength={LIMITS.name} />
			{hasDraft && (
				<Card flush stripe="warning">
					<ListRow icon="scan" title={t("scan.resume")} subtitle={t("scan.resumeHint")} onPress={openScan} />
				</Card>
			)}
			<PagedList list={list} empty={empty} renderItem={(asset) => <AssetCard asset={asset} />} />
		</Screen>
	);
}
