import { useT } from "@/hooks/useT";
import { Button } from "./Button";

/** A dialog's way out, and then its action, which takes a Button's props. */
export function DialogActions({ cancel, onCancel, ...action }) {
	const t = useT();
	return (
		<>
			<Button grow variant="secondary" title={cancel ?? t("common.cancel")} onPress={onCancel} />
			<Button grow {...action} />
		</>
	);
}
