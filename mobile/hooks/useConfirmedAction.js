import { confirm } from "@/stores/overlays";
import { NO_FIELDS, useForm } from "./useForm";

/** A step that cannot be undone: `run` asks the question, and then calls `action` with an Idempotency-Key. */
export function useConfirmedAction(question, action) {
	const { submit, busy, error } = useForm({
		schema: NO_FIELDS,
		defaults: {},
		onSubmit: (_values, { key }) => action(key),
	});
	async function run() {
		if (await confirm({ ...question, danger: true })) await submit();
	}
	return { run, busy, error };
}
