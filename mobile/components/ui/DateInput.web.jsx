import { View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { useInputStyles } from "./Field";

/** Stands for a date that is only partly typed, which a browser would otherwise report as none at all. */
const UNFINISHED = "unfinished";

/** The browser's own date or time field, since the phones' picker draws nothing on the web. */
export function DateInput({ mode, label, value, invalid, onChange }) {
	const { box } = useInputStyles();
	const { colors, radius, space, type } = useTheme();

	function report({ target }) {
		const typed = target.validity.badInput ? UNFINISHED : target.value;
		if (typed !== value) onChange(typed);
	}

	return (
		<View style={[box, invalid && { borderColor: colors.danger }]}>
			<input
				type={mode}
				aria-label={label}
				aria-invalid={invalid}
				max={mode === "date" ? "2999-12-31" : undefined}
				value={value === UNFINISHED ? "" : value}
				onChange={report}
				onBlur={report}
				style={{
					flex: 1,
					minWidth: 0,
					alignSelf: "stretch",
					padding: `0 ${space.md}px`,
					border: 0,
					borderRadius: radius.md,
					background: "none",
					color: colors.text,
					font: `${Math.max(16, type.body)}px system-ui, sans-serif`,
				}}
			/>
		</View>
	);
}
