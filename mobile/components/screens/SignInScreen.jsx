import { router } from "expo-router";
import { signInSchema } from "@rules/accounts";
import { AuthCard } from "@/components/accounts/AuthCard";
import { EmailField, ServerField } from "@/components/accounts/AuthFields";
import { Button, ErrorNote, Field, Note } from "@/components/ui";
import { useAuthForm } from "@/hooks/useAuthForm";
import { useT } from "@/hooks/useT";
import { isUnanswered } from "@/services/http";
import { useSession } from "@/stores/session";

export function SignInScreen() {
	const t = useT();
	const expired = useSession((state) => state.expired);
	const { control, submit, busy, error } = useAuthForm({
		path: "/auth/login",
		schema: signInSchema,
		defaults: { email: "", password: "" },
	});
	return (
		<AuthCard title={t("auth.signIn")}>
			{expired && <Note message={t("auth.expired")} />}
			<ServerField control={control} />
			<EmailField control={control} />
			<Field
				control={control}
				name="password"
				label={t("auth.password")}
				secret
				autoComplete="current-password"
				enterKeyHint="go"
				onSubmitEditing={() => submit()}
			/>
			<ErrorNote error={error} onRetry={isUnanswered(error) ? submit : undefined} />
			<Button title={t("auth.signIn")} busy={busy} onPress={submit} />
			<Button variant="quiet" title={t("auth.toSignUp")} onPress={() => router.push("/sign-up")} />
		</AuthCard>
	);
}
