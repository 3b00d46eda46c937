import { View } from "react-native";
import { Card, Row, Section, Stack, Text } from "@/components/ui";
import { useNumbers } from "@/hooks/useNumbers";
import { makeStyles, useTheme } from "@/hooks/useTheme";

/** `{ label, count, tone }` parts of a whole, each in words and as a bar of its share. */
export function Breakdown({ title, parts }) {
	const styles = useStyles();
	const { colors } = useTheme();
	const numbers = useNumbers();
	const total = parts.reduce((sum, part) => sum + part.count, 0);
	return (
		<Card role="group" aria-label={title} style={styles.card}>
			<Section title={title}>
				{parts.map(({ label, count, tone }) => (
					<Stack key={label} gap="xs" accessible>
						<Row style={styles.caption}>
							<Text tone="muted">{label}</Text>
							<Text bold style={styles.count}>
								{numbers.format(count)}
							</Text>
						</Row>
						<View style={styles.track}>
							<View style={{ width: `${total && (100 * count) / total}%`, backgroundColor: colors[tone] }} />
						</View>
					</Stack>
				))}
			</Section>
		</Card>
	);
}

const useStyles = makeStyles(({ colors, radius }) => ({
	card: { flexGrow: 1, flexBasis: 280 },
	caption: { justifyContent: "space-between" },
	count: { flexShrink: 0 },
	track: {
		height: 8,
		flexDirection: "row",
		overflow: "hidden",
		borderRadius: radius.pill,
		backgroundColor: colors.raised,
	},
}));
