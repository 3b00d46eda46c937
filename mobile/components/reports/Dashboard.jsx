import { StyleSheet } from "react-native";
import { Row } from "@/components/ui";
import { STATUS_TONES } from "@/constants/rooms";
import { useNumbers } from "@/hooks/useNumbers";
import { useT } from "@/hooks/useT";
import { PRIORITY_TONES } from "@/utils/orders";
import { Breakdown } from "./Breakdown";
import { FigureCard } from "./FigureCard";
import { TurnoverChart } from "./TurnoverChart";

const AGE_TONES = { under_a_day: "success", under_a_week: "info", under_a_month: "warning", older: "danger" };

export function Dashboard({ report }) {
	const t = useT();
	const { rooms_by_status, turnovers, open_orders } = report;
	const parts = (counts, labels, tones) =>
		Object.entries(counts).map(([key, count]) => ({ label: t(`${labels}.${key}`), count, tone: tones[key] }));

	return (
		<>
			<Figures report={report} />
			<TurnoverChart days={turnovers.by_day} />
			<Row wrap gap="md" style={styles.cards}>
				<Breakdown title={t("reports.roomsByStatus")} parts={parts(rooms_by_status, "rooms.statuses", STATUS_TONES)} />
				<Breakdown
					title={t("reports.byPriority")}
					parts={parts(open_orders.by_priority, "orders.priorities", PRIORITY_TONES).reverse()}
				/>
				<Breakdown title={t("reports.byAge")} parts={parts(open_orders.by_age, "reports.ages", AGE_TONES)} />
			</Row>
		</>
	);
}

function Figures({ report: { turnovers, inspections, open_orders, pm } }) {
	const t = useT();
	const { format, percent } = useNumbers();
	const share = (part, whole, detail) => ({
		value: whole > 0 ? percent(part / whole) : null,
		detail: t(detail, { part: format(part), whole: format(whole) }),
	});
	const turnover =
		turnovers.count > 0
			? {
					value: t("reports.minutes", { minutes: format(Math.round(turnovers.median_minutes)) }),
					detail: t("reports.medianOf", { count: turnovers.count }),
				}
			: { value: null, detail: t("reports.noTurnovers") };

	return (
		<Row wrap gap="md" style={styles.cards}>
			<FigureCard icon="timer-outline" tone="accent" title={t("reports.turnover")} {...turnover} />
			<FigureCard
				icon="checkmark-done"
				tone="success"
				title={t("reports.firstPass")}
				{...share(inspections.passed_first_time, inspections.inspected, "reports.ofInspected")}
			/>
			<FigureCard
				icon="construct-outline"
				tone="info"
				title={t("reports.openOrders")}
				value={format(open_orders.count)}
				detail={t("reports.rightNow")}
			/>
			<FigureCard
				icon="repeat"
				tone="review"
				title={t("reports.pmOnTime")}
				{...share(pm.on_time, pm.due, "reports.ofDue")}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({ cards: { alignItems: "stretch" } });
