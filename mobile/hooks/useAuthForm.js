import { FIXED_SERVER } from "@/services/device";
import { authenticate } from "@/services/session";
import { usePreferences } from "@/stores/preferences";
import { serverAddress } from "@/utils/serverAddress";
import { useForm } from "./useForm";

/** A form for the server that its ServerField names. `onSubmit(server, body)` gets the chosen language in the body. */
export function useServerForm({ schema, defaults, errorFields, onSubmit }) {
	return useForm({
		schema: schema.extend({ server: serverAddress }),
		defaults: { server: FIXED_SERVER ?? usePreferences.getState().server, ...defaults },
		errorFields: { ...errorFields, ...(!FIXED_SERVER && { wrong_server: "server" }) },
		onSubmit: ({ server, ...body }) => onSubmit(server, { ...body, language: usePreferences.getState().language }),
	});
}

/** One that signs the user in by posting to `path`. */
export const useAuthForm = ({ path, ...options }) =>
	useServerForm({ ...options, onSubmit: (server, body) => authenticate(server, path, body) });
