import { Button } from "./Button";
import { ErrorNote } from "./Note";

/** The button of an `action` from useConfirmedAction, under the reason why the last try failed. */
export function DangerButton({ action: { run, busy, error }, ...button }) {
	return (
		<>
			<ErrorNote error={error} />
			<Button variant="danger" busy={busy} onPress={run} {...button} />
		</>
	);
}
