import { router } from "expo-router";
import { signInSchema } from "@rules/accounts";
import { AuthCard } from "@/components/accounts/AuthCard";
import { EmailField, PasswordField, ServerField } from "@/components/accounts/AuthFields";
import { Button, Note, Submit } from "@/components/ui";
import { useAuthForm } from "@/hooks/useAuthForm";
import { useT } from "@/hooks/useT";
import { useSession } from "@/stores/session";

export function SignInScreen() {
	const t = useT();
	const expired = useSession((state) => state.expired);
	const form = useAuthForm({ path: "/auth/login", schema: signInSchema, defaults: { email: "", password: "" } });
	return (
		<AuthCard title={t("auth.signIn")}>
			{expired && <Note message={t("auth.expired")} />}
			<ServerField control={form.control} />
			<EmailField control={form.control} />
			<PasswordField control={form.control} submit={form.submit} />
			<Submit form={form} title={t("auth.signIn")} />
			<Button
				variant="secondary"
				icon="mail-outline"
				title={t("links.ask")}
				onPress={() => router.push("/magic-link")}
			/>
			<Button variant="quiet" title={t("auth.toSignUp")} onPress={() => router.push("/sign-up")} />
		</AuthCard>
	);
}
