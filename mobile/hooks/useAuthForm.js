import { FIXED_SERVER } from "@/services/device";
import { authenticate } from "@/services/session";
import { usePreferences } from "@/stores/preferences";
import { serverAddress } from "@/utils/serverAddress";
import { useForm } from "./useForm";

/** A form that signs the user in by posting to `path`, on the server that its ServerField names. */
export function useAuthForm({ path, schema, defaults, errorFields }) {
	return useForm({
		schema: schema.extend({ server: serverAddress }),
		defaults: { server: FIXED_SERVER ?? usePreferences.getState().server, ...defaults },
		errorFields: { ...errorFields, ...(!FIXED_SERVER && { wrong_server: "server" }) },
		onSubmit: ({ server, ...body }) =>
			authenticate(server, path, { ...body, language: usePreferences.getState().language }),
	});
}
