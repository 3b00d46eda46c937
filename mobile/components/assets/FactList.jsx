import { StyleSheet } from "react-native";
import { Card, Row, Text } from "@/components/ui";
import { useT } from "@/hooks/useT";

/** `[label, value]` pairs in a card. The values can be selected, to copy a serial number into an order. */
export function FactList({ facts }) {
	const t = useT();
	return (
		<Card>
			{facts.map(([label, value], index) => (
				<Row key={index} wrap gap="xs" style={styles.fact}>
					<Text tone="muted">{label}</Text>
					{value ? (
						<Text bold selectable>
							{value}
						</Text>
					) : (
						<Text tone="muted" aria-label={t("assets.notRecorded")}>
							—
						</Text>
					)}
				</Row>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({ fact: { justifyContent: "space-between" } });
