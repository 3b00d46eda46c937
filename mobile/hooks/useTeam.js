import { useCallback } from "react";
import { refreshTeam, useTeams } from "@/stores/team";
import { useRefresh } from "./useRefresh";

/** An organisation's `team`, which is undefined until first loaded, with the latest load's `error` and `refresh`. */
export function useTeam(orgId) {
	const loading = useRefresh(useCallback(() => refreshTeam(orgId), [orgId]));
	return { ...loading, team: useTeams((teams) => teams[orgId]) };
}
