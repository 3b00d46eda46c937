import { ruleService } from "@/services/alerts";
import { createUserStore } from "./userStore";

/** The rules of each organisation that the user runs, by its id. */
export const useNotificationRules = createUserStore("notification-rules", {});

export const refreshRules = async (orgId) => useNotificationRules.setState({ [orgId]: await ruleService.list(orgId) });

export async function changeRule({ id, org_id }, changes) {
	const saved = await ruleService.update(id, changes);
	useNotificationRules.setState(({ [org_id]: rules }) => ({
		[org_id]: rules.map((rule) => (rule.id === id ? saved : rule)),
	}));
}
