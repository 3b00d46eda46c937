import DateTimePicker from "@react-native-community/datetimepicker";
import { DateTime } from "luxon";
import { useState } from "react";
import { Platform } from "react-native";
import { useT } from "@/hooks/useT";
import { useTheme } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { PickerButton } from "./PickerButton";

const MODES = {
	date: { stored: "yyyy-MM-dd", shown: DateTime.DATE_MED },
	time: { stored: "HH:mm", shown: DateTime.TIME_SIMPLE },
};

/**
 * Picks a day ("2027-01-06") or a time ("09:00"), by `mode`, in the platform's own picker. Neither has a time zone,
 * so the picker runs in UTC, where no hour is ever skipped or repeated.
 */
export function DateInput({ mode, label, value, invalid, onChange }) {
	const t = useT();
	const theme = useTheme();
	const [draft, setDraft] = useState(null);
	const { stored, shown } = MODES[mode];
	const locale = t("dates.locale");
	const current = value
		? DateTime.fromFormat(value, stored, { zone: "utc", locale })
		: DateTime.now().toUTC(0, { keepLocalTime: true });

	function finish(date) {
		setDraft(null);
		if (date) onChange(DateTime.fromJSDate(date, { zone: "utc", locale: "en" }).toFormat(stored));
	}

	const picker = { mode, value: draft, timeZoneName: "UTC" };
	return (
		<>
			<PickerButton
				label={label}
				text={value ? current.toLocaleString(shown) : undefined}
				placeholder={t("common.none")}
				invalid={invalid}
				onPress={() => setDraft(current.toJSDate())}
			/>
			{draft && Platform.OS === "android" && (
				<DateTimePicker {...picker} onChange={({ type }, date) => finish(type === "set" && date)} />
			)}
			{draft && Platform.OS === "ios" && (
				<Dialog
					title={label}
					onClose={() => finish()}
					actions={<Button grow title={t("common.done")} onPress={() => finish(draft)} />}
				>
					<DateTimePicker
						{...picker}
						display="spinner"
						locale={locale}
						themeVariant={theme.mode}
						onChange={(_event, date) => setDraft(date)}
					/>
				</Dialog>
			)}
		</>
	);
}
