import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";
import { tinted, TOUCH } from "@/constants/tokens";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

const TONES = { primary: "onAccent", secondary: "text", danger: "danger", quiet: "accent" };

/** `variant` is "primary" (one per screen), "secondary", "danger" or "quiet". `grow` shares a row with its neighbours. */
export function Button({ title, icon, variant = "primary", busy, disabled, grow, style, ...props }) {
	const styles = useStyles();
	const { colors } = useTheme();
	const tone = TONES[variant];
	return (
		<Tap
			label={title}
			disabled={disabled || busy}
			aria-busy={busy}
			style={[styles.button, styles[variant], grow && styles.grow, style]}
			{...props}
		>
			{variant === "primary" && (
				<LinearGradient
					colors={[colors.accentStart, colors.accentEnd]}
					end={{ x: 1, y: 1 }}
					style={StyleSheet.absoluteFill}
				/>
			)}
			{busy ? <ActivityIndicator color={colors[tone]} aria-hidden /> : icon && <Icon name={icon} tone={tone} />}
			<Text bold centred tone={tone}>
				{title}
			</Text>
		</Tap>
	);
}

/** A button with no text, so `label` is its only name. `onMedia` suits it to lie over a photo or the camera. */
export function IconButton({ icon, onMedia, tone = onMedia ? "onMedia" : "text", style, ...props }) {
	const styles = useStyles();
	return (
		<Tap style={[styles.iconButton, onMedia && styles.onMedia, style]} {...props}>
			<Icon name={icon} size={22} tone={tone} />
		</Tap>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	button: {
		minHeight: 48,
		flexDirection: "row",
		flexShrink: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.xs,
		borderRadius: radius.md,
		overflow: "hidden",
	},
	primary: { backgroundColor: colors.accent },
	secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
	danger: { ...tinted(colors.danger), borderWidth: 1 },
	quiet: { minHeight: TOUCH, paddingHorizontal: space.sm },
	grow: { flexGrow: 1, alignSelf: "stretch" },
	iconButton: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
	onMedia: { width: 52, height: 52, backgroundColor: colors.scrim },
}));
