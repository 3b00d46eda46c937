import { StyleSheet, View } from "react-native";
import { FieldFrame, Row, Stack, Tray } from "@/components/ui";
import { DateInput } from "@/components/ui/DateInput";
import { useT } from "@/hooks/useT";

const PRESET_DAYS = [1, 7, 30];

/**
 * The last so many `days`, or with null days the `range` of the user's own dates.
 * `problem` is what is wrong with those, as `{ field, code, limit }`.
 */
export function RangeChoice({ days, range, problem, onChange }) {
	const t = useT();
	const options = [
		...PRESET_DAYS.map((count) => ({ value: count, label: t("reports.lastDays", { count }) })),
		{ value: null, label: t("reports.chooseDates") },
	];

	function dateInput(end) {
		const error = problem?.field === end && { type: problem.code, limit: problem.limit };
		const label = t(`reports.${end}`);
		const change = (date) => onChange({ days, range: { ...range, [end]: date } });
		return (
			<View style={styles.date}>
				<FieldFrame label={label} error={error}>
					<DateInput mode="date" label={label} value={range[end]} invalid={Boolean(error)} onChange={change} />
				</FieldFrame>
			</View>
		);
	}

	return (
		<Stack>
			<Tray
				label={t("reports.period")}
				options={options}
				value={days}
				onChange={(chosen) => onChange({ days: chosen, range })}
			/>
			{days === null && (
				<Row wrap style={styles.dates}>
					{dateInput("from")}
					{dateInput("to")}
				</Row>
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({ dates: { alignItems: "flex-start" }, date: { flexGrow: 1, flexBasis: 180 } });
