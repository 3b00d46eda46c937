import { useT } from "@/hooks/useT";
import { Dialog } from "./Dialog";
import { DialogActions } from "./DialogActions";
import { ErrorNote } from "./Note";

/** A dialog around a `form` from useForm. A stray tap beside it does not throw away what was typed. */
export function FormDialog({ form: { submit, busy, dirty, error }, action, variant, onClose, children, ...dialog }) {
	const t = useT();
	return (
		<Dialog
			actions={<DialogActions title={action} variant={variant} busy={busy} onPress={submit} onCancel={onClose} />}
			onClose={() => dirty || onClose()}
			{...dialog}
		>
			{children}
			<ErrorNote error={error} title={t("common.saveFailed")} />
		</Dialog>
	);
}
