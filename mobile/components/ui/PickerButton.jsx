import { useTheme } from "@/hooks/useTheme";
import { useInputStyles } from "./Field";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** Looks like a field, shows the current choice, and opens the dialog that changes it. */
export function PickerButton({ label, text, placeholder, invalid, onPress }) {
	const styles = useInputStyles();
	const { colors, space } = useTheme();
	const shown = text ?? placeholder;
	return (
		<Tap
			label={shown ? `${label}: ${shown}` : label}
			onPress={onPress}
			style={[styles.box, invalid && { borderColor: colors.danger }]}
		>
			<Row grow style={{ justifyContent: "space-between", paddingHorizontal: space.md }}>
				<Text tone={text ? "text" : "muted"} numberOfLines={1}>
					{shown}
				</Text>
				<Icon name="chevron-down" size={18} />
			</Row>
		</Tap>
	);
}
