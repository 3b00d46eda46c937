import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useT } from "@/hooks/useT";
import { fromWallClock, toWallClock } from "@/utils/dates";
import { IconButton } from "./Button";
import { DateInput } from "./DateInput";
import { FieldFrame } from "./Field";
import { Row } from "./Stack";

/**
 * A form's instant, or null, picked as a day and a time in `timeZone` wherever the device is. The value is left
 * exactly as it came until the user changes it. `optional` offers to clear it.
 */
export function DateField({ control, name, label, timeZone, optional, defaultTime = "09:00" }) {
	const t = useT();
	const { field, fieldState } = useController({ control, name });
	const [clock, setClock] = useState(() => toWallClock(field.value, timeZone));

	function change(next) {
		setClock(next);
		// What is not yet a day and a time goes to the form as it is, for the schema to refuse.
		field.onChange(next.day ? (fromWallClock(next, timeZone) ?? next.day) : null);
	}

	return (
		<FieldFrame
			label={label}
			hint={clock.day && t("dates.zone", { zone: timeZone.replaceAll("_", " ") })}
			error={fieldState.error}
		>
			<Row wrap>
				<View style={styles.day}>
					<DateInput
						mode="date"
						label={label}
						value={clock.day}
						invalid={fieldState.invalid}
						onChange={(day) => change({ day, time: clock.time || defaultTime })}
					/>
				</View>
				{clock.day ? (
					<Row style={styles.time}>
						<View style={styles.fill}>
							<DateInput
								mode="time"
								label={t("dates.time")}
								value={clock.time}
								invalid={fieldState.invalid}
								onChange={(time) => change({ ...clock, time })}
							/>
						</View>
						{optional && (
							<IconButton
								icon="close-circle"
								tone="muted"
								label={t("dates.clear")}
								onPress={() => change(toWallClock(null))}
							/>
						)}
					</Row>
				) : null}
			</Row>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	day: { flexGrow: 1, flexBasis: 180 },
	time: { flexGrow: 1, flexBasis: 180 },
	fill: { flex: 1 },
});
