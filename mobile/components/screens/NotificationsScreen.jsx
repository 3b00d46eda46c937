import { PermissionNote } from "@/components/alerts/PermissionNote";
import { SmsForm } from "@/components/alerts/SmsForm";
import { Card, ErrorNote, Screen, Section, Switch, Text } from "@/components/ui";
import { useInstantChange } from "@/hooks/useInstantChange";
import { useT } from "@/hooks/useT";
import { changeNotifications, useMember } from "@/stores/account";

/** The user's own choice of push and SMS. */
export function NotificationsScreen({ property }) {
	const t = useT();
	const member = useMember();
	const { shown, change, error } = useInstantChange(member, changeNotifications);
	return (
		<Screen title={t("menu.notifications")} back="/settings">
			<Card>
				<Switch
					label={t("notifications.push")}
					value={shown.push_enabled}
					onChange={(push_enabled) => change({ push_enabled })}
				/>
				<Text variant="small" tone="muted">
					{t("notifications.pushHint")}
				</Text>
				<ErrorNote error={error} title={t("common.saveFailed")} />
				{shown.push_enabled && <PermissionNote />}
			</Card>
			<Section title={t("notifications.channels.sms")}>
				<SmsForm member={member} timeZone={property.time_zone} />
			</Section>
		</Screen>
	);
}
