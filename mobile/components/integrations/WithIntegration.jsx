import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { ErrorState, Screen, Skeleton } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { refreshIntegration, useIntegrations } from "@/stores/integrations";

const WHILE_SYNCING_MS = 1000;
const AT_REST_MS = 10_000;

/** Calls `children(integration, { error, refresh })` once it is known whether the property has one, and keeps it fresh. */
export function WithIntegration({ property, children }) {
	const t = useT();
	const integration = useIntegrations((state) => state[property.id]);
	const loading = useRefresh(useCallback(() => refreshIntegration(property.id), [property.id]));
	const { error, refresh } = loading;

	const pause = integration && !error && (integration.syncing ? WHILE_SYNCING_MS : AT_REST_MS);
	useFocusEffect(
		useCallback(() => {
			if (!pause) return;
			const timer = setInterval(refresh, pause);
			return () => clearInterval(timer);
		}, [pause, refresh]),
	);

	if (integration !== undefined) return children(integration, loading);
	return (
		<Screen title={t("menu.integrations")} back="/settings">
			{error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton />}
		</Screen>
	);
}
