import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge, Card, Detail, Row, Stack, Text } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useNumbers } from "@/hooks/useNumbers";
import { useT } from "@/hooks/useT";
import { useProperty, useRole } from "@/stores/account";
import { formatMoment } from "@/utils/dates";
import { spoken } from "@/utils/spoken";

const TONES = { active: "success", waiting: "warning", paused: "muted" };

function stateOf({ active, open_order_id }) {
	if (!active) return "paused";
	return open_order_id ? "waiting" : "active";
}

/** How often a schedule falls due and when it next does, in words. */
function useTiming({ trigger, interval_days, next_due_at, interval_hours, last_generated_hours }) {
	const t = useT();
	const { format } = useNumbers();
	const { time_zone } = useProperty();
	if (trigger === "calendar") {
		return {
			every: t("schedules.everyDays", { count: interval_days }),
			next: t("schedules.dueOn", { date: formatMoment(t, next_due_at, time_zone) }),
		};
	}
	return {
		every: t("schedules.everyHours", { hours: format(interval_hours) }),
		next:
			last_generated_hours === null
				? t("schedules.awaitingReading")
				: t("schedules.dueAt", { hours: format(Math.max(0, last_generated_hours + interval_hours)) }),
	};
}

/** A manager taps it to edit the schedule, and a technician to open its asset, unless it is shown `onAsset` already. */
export const ScheduleCard = memo(function ScheduleCard({ schedule, onAsset }) {
	const t = useT();
	const { every, next } = useTiming(schedule);
	const manages = MANAGER_ROLES.includes(useRole());
	const state = stateOf(schedule);
	const stateName = t(`schedules.states.${state}`);
	const asset = !onAsset && schedule.asset_name;

	const target = manages ? `/schedules/${schedule.id}` : !onAsset && `/equipment/${schedule.asset_id}`;
	const link = target && {
		label: spoken(schedule.title, stateName, asset, every, next, schedule.default_assignee_name),
		onPress: () => router.push(target),
	};
	return (
		<Card stripe={TONES[state]} style={!onAsset && styles.fill} {...link}>
			<Row wrap style={styles.heading}>
				<Text variant="large" numberOfLines={2}>
					{schedule.title}
				</Text>
				<Badge tone={TONES[state]} label={stateName} />
			</Row>
			<Stack gap="xs">
				<Detail icon="cube-outline">{asset}</Detail>
				<Detail icon="repeat">{every}</Detail>
				<Detail icon={schedule.trigger === "calendar" ? "calendar-outline" : "speedometer-outline"}>{next}</Detail>
				<Detail icon="person-outline">{schedule.default_assignee_name}</Detail>
			</Stack>
		</Card>
	);
});

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, heading: { justifyContent: "space-between" } });
