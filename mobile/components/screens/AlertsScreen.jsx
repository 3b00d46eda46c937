import { useState } from "react";
import { AlertCard } from "@/components/alerts/AlertCard";
import { PermissionNote } from "@/components/alerts/PermissionNote";
import { Button, EmptyState, PagedList, Screen, Tray } from "@/components/ui";
import { WIDTHS } from "@/constants/tokens";
import { useNewAlerts } from "@/hooks/useNewAlerts";
import { useRecordList } from "@/hooks/useRecords";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { useMember } from "@/stores/account";
import { alerts, markAllRead, useUnread } from "@/stores/alerts";
import { useNotificationPermission } from "@/stores/notificationPermission";
import { toast } from "@/stores/overlays";

const QUERIES = { all: {}, unread: { unread: true } };

/** The user's alerts from all of their properties. */
export function AlertsScreen() {
	const t = useT();
	const [filter, setFilter] = useState("all");
	const list = useRecordList(alerts, QUERIES[filter]);
	const anyUnread = useUnread(({ count }) => count > 0);
	const wantsPush = useMember()?.push_enabled;
	const canAsk = useNotificationPermission(({ permission }) => permission === "undetermined");
	useNewAlerts(list.refresh);

	const readAll = () => markAllRead().then(list.refresh, (error) => toast(errorText(t, error), "danger"));
	const footer = anyUnread && (
		<Button variant="secondary" icon="checkmark-done" title={t("alerts.readAll")} onPress={readAll} />
	);
	const empty = (
		<EmptyState icon="notifications-outline" title={t(`alerts.empty.${filter}`)} message={t("alerts.emptyMessage")} />
	);

	return (
		<Screen title={t("alerts.title")} back="/" footer={footer} scroll={false}>
			{wantsPush && canAsk && <PermissionNote />}
			<Tray
				label={t("common.show")}
				options={Object.keys(QUERIES).map((value) => ({ value, label: t(`alerts.filters.${value}`) }))}
				value={filter}
				onChange={setFilter}
			/>
			<PagedList
				list={list}
				empty={empty}
				itemWidth={WIDTHS.page}
				renderItem={(alert) => <AlertCard alert={alert} />}
			/>
		</Screen>
	);
}
