import { LIMITS } from "@rules/limits";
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

export function EmailField({ control, autoComplete = "email" }) {
	const t = useT();
	return (
		<Field
			control={control}
			name="email"
			label={t("auth.email")}
			inputMode="email"
			autoComplete={autoComplete}
			{...VERBATIM}
		/>
	);
}

export function NameField({ control }) {
	const t = useT();
	return <Field control={control} name="name" label={t("auth.name")} autoComplete="name" autoCapitalize="words" />;
}

/** A form's last field, whose Enter key sends it. `isNew` is for a password that is being chosen. */
export function PasswordField({ control, submit, label, isNew }) {
	const t = useT();
	return (
		<Field
			control={control}
			name="password"
			label={label ?? t("auth.password")}
			hint={isNew ? t("auth.passwordHint", { limit: LIMITS.passwordMin }) : undefined}
			secret
			autoComplete={isNew ? "new-password" : "current-password"}
			enterKeyHint="go"
			onSubmitEditing={() => submit()}
		/>
	);
}
