import { Field } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { FIXED_SERVER } from "@/services/device";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

/** The server's address, which only a phone has to ask for. */
export function ServerField({ control }) {
	const t = useT();
	if (FIXED_SERVER) return null;
	return (
		<Field
			control={control}
			name="server"
			label={t("auth.server")}
			hint={t("auth.serverHint")}
			inputMode="url"
			{...VERBATIM}
		/>
	);
}

export function EmailField({ control }) {
	const t = useT();
	return (
		<Field
			control={control}
			name="email"
			label={t("auth.email")}
			inputMode="email"
			autoComplete="email"
			{...VERBATIM}
		/>
	);
}
