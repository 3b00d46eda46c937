import { DateTime } from "luxon";
import { useState } from "react";
import { Platform, View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Card, Section, Text } from "@/components/ui";
import { useNumbers } from "@/hooks/useNumbers";
import { useT } from "@/hooks/useT";
import { useTheme } from "@/hooks/useTheme";

const HEIGHT = 220;

// On the web, text in a drawing does not inherit the app's typeface.
const FONT = Platform.select({ web: "system-ui, sans-serif" });

/** A bar for each `{ date, count }` day. A screen reader is told the days in words. */
export function TurnoverChart({ days }) {
	const t = useT();
	const numbers = useNumbers();
	const { colors, type } = useTheme();
	const [width, setWidth] = useState(0);

	const dayName = (date) =>
		DateTime.fromISO(date, { locale: numbers.language }).toLocaleString({ day: "numeric", month: "short" });
	const busyDays = days.filter((day) => day.count > 0);
	const theme = {
		background: colors.card,
		plotBackground: colors.card,
		grid: colors.border,
		axis: colors.border,
		text: colors.muted,
		mutedText: colors.muted,
		series: [colors.accent],
		typography: { fontFamily: FONT, axisLabelSize: type.tiny },
	};

	return (
		<Card>
			<Section title={t("reports.perDay")}>
				{busyDays.length === 0 ? (
					<Text tone="muted">{t("reports.noTurnovers")}</Text>
				) : (
					<View style={{ height: HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
						{width > 0 && (
							<BarChart
								data={days}
								xKey="date"
								yKey="count"
								width={width}
								height={HEIGHT}
								theme={theme}
								formatXLabel={dayName}
								formatYLabel={(count) => (Number.isInteger(count) ? numbers.format(count) : "")}
								accessibilityLabel={busyDays.map(({ date, count }) => `${dayName(date)}: ${count}`).join(", ")}
							/>
						)}
					</View>
				)}
			</Section>
		</Card>
	);
}
