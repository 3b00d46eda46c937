import { router } from "expo-router";
import { useState } from "react";
import { ScheduleCard } from "@/components/maintenance/ScheduleCard";
import { AddButton, Button, EmptyState, PagedList, Row, Screen, Stack, Text } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { useLayout } from "@/hooks/useTheme";
import { errorText } from "@/locales";
import { useRole } from "@/stores/account";
import { toast } from "@/stores/overlays";
import { runSchedules, schedules } from "@/stores/schedules";

const openForm = () => router.push("/schedules/new");

export function SchedulesScreen({ property }) {
	const t = useT();
	const { wide } = useLayout();
	const manages = MANAGER_ROLES.includes(useRole());
	const list = useRecordList(schedules, { property_id: property.id });

	const empty = (
		<EmptyState icon="repeat" title={t("schedules.empty")} message={t("schedules.emptyHint")}>
			{manages && <Button icon="add" title={t("schedules.addFirst")} onPress={openForm} />}
		</EmptyState>
	);
	const add = manages && <AddButton title={t("schedules.add")} onPress={openForm} />;

	return (
		<Screen title={t("tabs.schedules")} subtitle={!wide && property.name} actions={add} width="page" scroll={false}>
			{manages && list.items.length > 0 && <RunNow propertyId={property.id} onRun={list.refresh} />}
			<PagedList list={list} empty={empty} renderItem={(schedule) => <ScheduleCard schedule={schedule} />} />
		</Screen>
	);
}

function RunNow({ propertyId, onRun }) {
	const t = useT();
	const [busy, setBusy] = useState(false);

	async function run() {
		setBusy(true);
		try {
			const { created, failed } = await runSchedules(propertyId);
			await onRun();
			if (failed) toast(t("schedules.runFailed", { failed }), "danger");
			else toast(created ? t("schedules.raised", { count: created }) : t("schedules.nothingDue"));
		} catch (error) {
			toast(errorText(t, error), "danger");
		}
		setBusy(false);
	}

	return (
		<Row>
			<Stack grow>
				<Text variant="small" tone="muted">
					{t("schedules.hourly")}
				</Text>
			</Stack>
			<Button variant="quiet" icon="play" title={t("schedules.run")} busy={busy} onPress={run} />
		</Row>
	);
}
