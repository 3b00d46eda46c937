import { signUpSchema } from "@rules/accounts";
import { LIMITS } from "@rules/limits";
import { AuthCard } from "@/components/accounts/AuthCard";
import { EmailField, ServerField } from "@/components/accounts/AuthFields";
import { Button, ErrorNote, Field } from "@/components/ui";
import { useAuthForm } from "@/hooks/useAuthForm";
import { useT } from "@/hooks/useT";
import { isUnanswered } from "@/services/http";
import { goBack } from "@/utils/navigation";

export function SignUpScreen() {
	const t = useT();
	const { control, submit, busy, error } = useAuthForm({
		path: "/auth/signup",
		schema: signUpSchema,
		defaults: { name: "", organisation_name: "", email: "", password: "" },
		errorFields: { email_taken: "email" },
	});
	return (
		<AuthCard title={t("auth.signUp")} message={t("auth.signUpIntro")}>
			<ServerField control={control} />
			<Field control={control} name="name" label={t("auth.name")} autoComplete="name" autoCapitalize="words" />
			<Field control={control} name="organisation_name" label={t("auth.organisation")} autoCapitalize="words" />
			<EmailField control={control} />
			<Field
				control={control}
				name="password"
				label={t("auth.password")}
				hint={t("auth.passwordHint", { limit: LIMITS.passwordMin })}
				secret
				autoComplete="new-password"
				enterKeyHint="go"
				onSubmitEditing={() => submit()}
			/>
			<ErrorNote error={error} onRetry={isUnanswered(error) ? submit : undefined} />
			<Button title={t("auth.signUp")} busy={busy} onPress={submit} />
			<Button variant="quiet" title={t("auth.toSignIn")} onPress={() => goBack("/sign-in")} />
		</AuthCard>
	);
}
