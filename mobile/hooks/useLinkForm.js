import { usePreferences } from "@/stores/preferences";
import { authenticate } from "@/services/session";
import { useForm } from "./useForm";

/** A form that posts an e-mailed link's token to `path` with its own fields, and signs in with the answer. */
export function useLinkForm({ server, token, finish }, { path, schema, defaults }) {
	return useForm({
		schema,
		defaults,
		async onSubmit(fields) {
			await authenticate(server, path, { ...fields, token, language: usePreferences.getState().language });
			finish();
		},
	});
}
