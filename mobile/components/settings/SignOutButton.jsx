import { Button } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { signOut } from "@/services/session";
import { chooseProperty } from "@/stores/account";
import { confirm } from "@/stores/overlays";
import { useChanges } from "@/stores/queue";
import { useScanDrafts } from "@/stores/scanDrafts";

/** Signs out, after a warning if there is work that the server does not have yet. */
export function SignOutButton() {
	const t = useT();
	const hasDrafts = useScanDrafts((state) => Object.keys(state.drafts).length > 0);
	const unsent = useChanges().length > 0 || hasDrafts;

	async function leave() {
		const warning = {
			title: t("settings.unsentTitle"),
			message: t("settings.unsentMessage"),
			action: t("settings.signOut"),
			danger: true,
		};
		if (unsent && !(await confirm(warning))) return;
		// So that the next sign-in starts at the property picker.
		chooseProperty(null);
		await signOut();
	}

	return <Button variant="secondary" icon="log-out-outline" title={t("settings.signOut")} onPress={leave} />;
}
