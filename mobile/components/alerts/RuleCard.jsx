import { StyleSheet, View } from "react-native";
import { ROLES } from "@rules/accounts";
import { ALERT_CHANNELS } from "@rules/alerts";
import { Card, Checkbox, ErrorNote, FieldFrame, Row, Section, Text } from "@/components/ui";
import { SPACE } from "@/constants/tokens";
import { useInstantChange } from "@/hooks/useInstantChange";
import { useT } from "@/hooks/useT";
import { changeRule } from "@/stores/notificationRules";

/** One event's rule. Each tick is saved at once. */
export function RuleCard({ rule }) {
	const t = useT();
	const { shown, change, error } = useInstantChange(rule, (changes) => changeRule(rule, changes));
	const event = t(`notificationRules.events.${rule.event}`);

	const choices = (field, options, labelOf) => (
		<FieldFrame label={t(`notificationRules.${field}`)}>
			<Row wrap gap={null} role="group" aria-label={`${event}: ${t(`notificationRules.${field}`)}`}>
				{options.map((option) => (
					<View key={option} style={styles.choice}>
						<Checkbox
							label={labelOf(option)}
							value={shown[field].includes(option)}
							onChange={(ticked) =>
								change({ [field]: options.filter((each) => (each === option ? ticked : shown[field].includes(each))) })
							}
						/>
					</View>
				))}
			</Row>
		</FieldFrame>
	);

	return (
		<Section title={event}>
			<Card>
				<Text variant="small" tone="muted">
					{t(`notificationRules.hints.${rule.event}`)}
				</Text>
				{choices("roles", ROLES, (role) => t(`roles.${role}`))}
				{choices("channels", ALERT_CHANNELS, (channel) => t(`notifications.channels.${channel}`))}
				<ErrorNote error={error} title={t("common.saveFailed")} />
			</Card>
		</Section>
	);
}

const styles = StyleSheet.create({ choice: { minWidth: 140, maxWidth: "100%", paddingRight: SPACE.lg } });
