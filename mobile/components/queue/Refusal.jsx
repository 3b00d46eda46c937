import { Button, Note } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { confirm, toast } from "@/stores/overlays";
import { dismiss } from "@/stores/queueActions";
import { reasonOf, titleOf } from "@/utils/changeText";

/** A refused change with its reason, and the button that dismisses it. Its children are further buttons. */
export function Refusal({ change, onDismissed, children }) {
	const t = useT();

	async function forget() {
		const question = {
			title: t("offline.dismissTitle"),
			message: t("offline.dismissMessage"),
			action: t("common.discard"),
			danger: true,
		};
		if (change.kind !== "move" && !(await confirm(question))) return;
		await dismiss(change).then(onDismissed, (error) => toast(errorText(t, error), "danger"));
	}

	return (
		<Note tone="danger" title={reasonOf(t, change)} message={t("offline.refused", { change: titleOf(t, change) })}>
			{children}
			<Button variant="secondary" title={t("offline.dismiss")} onPress={forget} />
		</Note>
	);
}
