import { reportService } from "@/services/reports";
import { listKey } from "./recordStore";
import { createUserStore } from "./userStore";

const KEPT_REPORTS = 6;

/** The latest few reports by their query, so that the screen opens at once and offline. */
export const useReports = createUserStore("reports", { reports: {} });

export async function refreshReport(query) {
	const key = listKey(query);
	const report = await reportService.get(query);
	useReports.setState(({ reports: { [key]: _old, ...others } }) => ({
		reports: Object.fromEntries([...Object.entries(others), [key, report]].slice(-KEPT_REPORTS)),
	}));
}
