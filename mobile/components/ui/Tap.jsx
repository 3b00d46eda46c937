import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "@/constants/tokens";

/** The base of everything that can be tapped: large enough for a thumb, and visibly pressed. */
export function Tap({ role = "button", label, disabled, onPress, style, ...props }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			style={({ pressed, hovered }) => [
				styles.target,
				style,
				hovered && styles.hovered,
				(pressed || disabled) && styles.dimmed,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH, minWidth: TOUCH },
	hovered: { opacity: 0.88 },
	dimmed: { opacity: 0.6 },
});
