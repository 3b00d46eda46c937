import { useCallback } from "react";
import { RuleCard } from "@/components/alerts/RuleCard";
import { ErrorState, Screen, Skeleton, Text } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { useMember } from "@/stores/account";
import { refreshRules, useNotificationRules } from "@/stores/notificationRules";

export function NotificationRulesScreen() {
	const t = useT();
	const { org_id, organisation_name } = useMember();
	const rules = useNotificationRules((state) => state[org_id]);
	const { error, refresh } = useRefresh(useCallback(() => refreshRules(org_id), [org_id]));
	const placeholder = error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton />;
	return (
		<Screen title={t("menu.notificationRules")} subtitle={organisation_name} back="/settings">
			<Text tone="muted">{t("notificationRules.intro")}</Text>
			{rules?.map((rule) => <RuleCard key={rule.id} rule={rule} />) ?? placeholder}
		</Screen>
	);
}
