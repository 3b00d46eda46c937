import { ErrorNote, Text } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { useOnline } from "@/stores/connection";

/** Why a list inside a screen did not load. Offline that is no fault: the banner says so, and it loads on reconnecting. */
export function LoadFailure({ list }) {
	const t = useT();
	if (useOnline()) return <ErrorNote error={list.error} onRetry={list.refresh} />;
	return list.error && !list.loaded ? <Text tone="muted">{t("offline.notLoaded")}</Text> : null;
}
