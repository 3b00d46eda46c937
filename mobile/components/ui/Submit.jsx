import { useT } from "@/hooks/useT";
import { isUnanswered } from "@/services/http";
import { Button } from "./Button";
import { ErrorNote } from "./Note";

/** The button that sends a form, under the reason why the last try failed. With no `title` it is Save. */
export function Submit({ form: { submit, busy, error }, title, ...button }) {
	const t = useT();
	return (
		<>
			<ErrorNote
				error={error}
				title={title ? undefined : t("common.saveFailed")}
				onRetry={isUnanswered(error) ? submit : undefined}
			/>
			<Button title={title ?? t("common.save")} busy={busy} onPress={submit} {...button} />
		</>
	);
}
