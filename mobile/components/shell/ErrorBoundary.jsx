import { Button, EmptyState, Screen } from "@/components/ui";
import { useT } from "@/hooks/useT";

/** What expo-router shows in place of a screen that throws. */
export function ErrorBoundary({ retry }) {
	const t = useT();
	return (
		<Screen>
			<EmptyState icon="bug-outline" tone="danger" title={t("errors.unknown")} message={t("common.crashed")}>
				<Button icon="refresh" title={t("common.tryAgain")} onPress={retry} />
			</EmptyState>
		</Screen>
	);
}
