import { useState } from "react";
import { describeIssue } from "@rules/fields";
import { daysUpTo, DEFAULT_REPORT_DAYS, rangeSchema } from "@rules/reports";
import { Dashboard } from "@/components/reports/Dashboard";
import { RangeChoice } from "@/components/reports/RangeChoice";
import { ErrorNote, ErrorState, Screen, Skeleton, Tray } from "@/components/ui";
import { useReport } from "@/hooks/useReport";
import { useT } from "@/hooks/useT";
import { useAccount } from "@/stores/account";
import { useOnline } from "@/stores/connection";
import { toWallClock } from "@/utils/dates";

export function ReportsScreen({ property }) {
	const t = useT();
	const hasSeveral = useAccount((state) => state.properties.length > 1);
	const [scope, setScope] = useState("thisProperty");
	const [period, setPeriod] = useState({ days: DEFAULT_REPORT_DAYS });

	const today = toWallClock(new Date().toISOString(), property.time_zone).day;
	const range = period.days ? daysUpTo(today, period.days) : period.range;
	const [problem] = rangeSchema.safeParse(range).error?.issues.map(describeIssue) ?? [];
	const everywhere = scope === "allProperties";
	const scopes = ["thisProperty", "allProperties"].map((value) => ({ value, label: t(`reports.${value}`) }));

	return (
		<Screen title={t("tabs.reports")} subtitle={everywhere ? t("reports.allProperties") : property.name} width="page">
			{hasSeveral && <Tray label={t("reports.scope")} options={scopes} value={scope} onChange={setScope} />}
			<RangeChoice days={period.days} range={range} problem={problem} onChange={setPeriod} />
			{!problem && <Report query={{ property_id: everywhere ? undefined : property.id, ...range }} />}
		</Screen>
	);
}

function Report({ query }) {
	const online = useOnline();
	const { report, error, refresh } = useReport(query);
	if (!report) return error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton count={3} />;
	return (
		<>
			{online && <ErrorNote error={error} onRetry={refresh} />}
			<Dashboard report={report} />
		</>
	);
}
