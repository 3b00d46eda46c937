import { View } from "react-native";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import { Row, Stack } from "./Stack";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** `stripe` is the tone of a status line along the top. `flush` drops the padding, for a group of ListRows. */
export function Card({ stripe, flush, onPress, style, children, ...props }) {
	const styles = useStyles();
	const { colors } = useTheme();
	const Frame = onPress ? Tap : View;
	return (
		<Frame {...(onPress && { onPress })} style={[styles.card, !flush && styles.padded, style]} {...props}>
			{stripe && <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />}
			{children}
		</Frame>
	);
}

/** A card's line of icon and detail. It draws nothing when there is no detail. */
export function Detail({ icon, children }) {
	if (!children) return null;
	return (
		<Row>
			<Icon name={icon} size={15} />
			<Text variant="small" tone="muted" numberOfLines={1}>
				{children}
			</Text>
		</Row>
	);
}

/** A titled part of a screen. */
export function Section({ title, children }) {
	return (
		<Stack gap="sm">
			<Text role="heading" aria-level={2} variant="large">
				{title}
			</Text>
			{children}
		</Stack>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	card: {
		backgroundColor: colors.card,
		borderColor: colors.border,
		borderWidth: 1,
		borderRadius: radius.lg,
		overflow: "hidden",
	},
	padded: { padding: space.lg, gap: space.md },
	stripe: { position: "absolute", top: 0, left: 0, right: 0, height: 3 },
}));
