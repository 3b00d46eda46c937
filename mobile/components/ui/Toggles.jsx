import { Switch as NativeSwitch, Platform, StyleSheet } from "react-native";
import { SPACE, TOUCH } from "@/constants/tokens";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** A choice that applies when its form is saved. */
export function Checkbox({ label, value, onChange, disabled }) {
	return (
		<Tap
			role="checkbox"
			label={label}
			aria-checked={value}
			disabled={disabled}
			onPress={() => onChange(!value)}
			style={styles.checkbox}
		>
			<Icon name={value ? "checkbox" : "square-outline"} size={26} tone={value ? "accent" : "muted"} />
			<Text>{label}</Text>
		</Tap>
	);
}

/** A setting that applies at once. */
export function Switch({ label, value, onChange, disabled }) {
	const { colors } = useTheme();
	return (
		<Row style={styles.switch}>
			<Text>{label}</Text>
			<NativeSwitch
				aria-label={label}
				value={value}
				onValueChange={onChange}
				disabled={disabled}
				trackColor={{ false: colors.outline, true: colors.accent }}
				thumbColor={colors.onMedia}
				{...(Platform.OS === "web" && { activeThumbColor: colors.onMedia })}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	checkbox: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
	switch: { minHeight: TOUCH, justifyContent: "space-between" },
});
