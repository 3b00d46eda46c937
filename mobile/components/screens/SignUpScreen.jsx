import { signUpSchema } from "@rules/accounts";
import { AuthCard } from "@/components/accounts/AuthCard";
import { EmailField, NameField, PasswordField, ServerField } from "@/components/accounts/AuthFields";
import { Button, Field, Submit } from "@/components/ui";
import { useAuthForm } from "@/hooks/useAuthForm";
import { useT } from "@/hooks/useT";
import { goBack } from "@/utils/navigation";

export function SignUpScreen() {
	const t = useT();
	const form = useAuthForm({
		path: "/auth/signup",
		schema: signUpSchema,
		defaults: { name: "", organisation_name: "", email: "", password: "" },
		errorFields: { email_taken: "email" },
	});
	const { control, submit } = form;
	return (
		<AuthCard title={t("auth.signUp")} message={t("auth.signUpIntro")}>
			<ServerField control={control} />
			<NameField control={control} />
			<Field control={control} name="organisation_name" label={t("auth.organisation")} autoCapitalize="words" />
			<EmailField control={control} />
			<PasswordField control={control} submit={submit} isNew />
			<Submit form={form} title={t("auth.signUp")} />
			<Button variant="quiet" title={t("auth.toSignIn")} onPress={() => goBack("/sign-in")} />
		</AuthCard>
	);
}
