import { useCallback } from "react";
import { listKey } from "@/stores/recordStore";
import { refreshReport, useReports } from "@/stores/reports";
import { useRefresh } from "./useRefresh";

/** The report for `{ property_id, from, to }`, from the cache at once and then from the server. */
export function useReport(query) {
	const key = listKey(query);
	const report = useReports((state) => state.reports[key]);
	return { report, ...useRefresh(useCallback(() => refreshReport(JSON.parse(key)), [key])) };
}
