import { router } from "expo-router";
import { Button, ErrorNote, Section, Text } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { useRole } from "@/stores/account";
import { useOnline } from "@/stores/connection";
import { schedules } from "@/stores/schedules";
import { ScheduleCard } from "./ScheduleCard";

/** The PM schedules of one asset. */
export function AssetSchedules({ asset }) {
	const t = useT();
	const online = useOnline();
	const manages = MANAGER_ROLES.includes(useRole());
	const list = useRecordList(schedules, { asset_id: asset.id });
	const add = () => router.push({ pathname: "/schedules/new", params: { asset_id: asset.id } });

	return (
		<Section title={t("schedules.title")}>
			{online && <ErrorNote error={list.error} onRetry={list.refresh} />}
			{list.items.map((schedule) => (
				<ScheduleCard key={schedule.id} schedule={schedule} onAsset />
			))}
			{list.loaded && list.items.length === 0 && <Text tone="muted">{t("schedules.noneOnAsset")}</Text>}
			{list.hasMore && <Button variant="quiet" title={t("schedules.more")} onPress={list.loadMore} />}
			{manages && <Button variant="secondary" icon="add" title={t("schedules.add")} onPress={add} />}
		</Section>
	);
}
