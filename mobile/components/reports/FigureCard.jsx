import { View } from "react-native";
import { Card, Icon, Stack, Text } from "@/components/ui";
import { tinted } from "@/constants/tokens";
import { makeStyles, useTheme } from "@/hooks/useTheme";

/** One figure, with a `detail` that says what it was made from. A null `value` means that there was nothing to count. */
export function FigureCard({ icon, tone, title, value, detail }) {
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<Card role="group" aria-label={title} stripe={tone} style={styles.card}>
			<View style={[styles.emblem, tinted(colors[tone])]}>
				<Icon name={icon} tone={tone} />
			</View>
			<Stack gap={null}>
				<Text variant="figure">{value ?? "—"}</Text>
				<Text bold>{title}</Text>
				<Text variant="small" tone="muted">
					{detail}
				</Text>
			</Stack>
		</Card>
	);
}

const useStyles = makeStyles(({ radius, type }) => ({
	// Two to a row on a phone, and one where the text is large.
	card: { flexGrow: 1, flexBasis: type.body * 10 },
	emblem: {
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.sm,
		borderWidth: 1,
	},
}));
