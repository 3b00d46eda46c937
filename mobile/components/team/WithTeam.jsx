import { ErrorState, Screen, Skeleton } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { useTeam } from "@/hooks/useTeam";

/** Gives an organisation's team to its child, once there is one to show. */
export function WithTeam({ orgId, children }) {
	const t = useT();
	const { team, error, refresh } = useTeam(orgId);
	if (team) return children(team);
	return (
		<Screen title={t("menu.team")} back="/settings">
			{error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton count={3} />}
		</Screen>
	);
}
