import { passwordChangeSchema } from "@rules/accounts";
import { Field, Submit } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useT } from "@/hooks/useT";
import { setPassword } from "@/stores/account";
import { toast } from "@/stores/overlays";
import { PasswordField } from "./AuthFields";

/** `first` is for an account that has no password, and so no current one to ask for. */
export function PasswordForm({ first }) {
	const t = useT();
	const form = useForm({
		schema: passwordChangeSchema,
		defaults: { current_password: "", password: "" },
		async onSubmit(fields) {
			await setPassword(fields);
			form.reset();
			toast(t("account.passwordSaved"));
		},
	});
	return (
		<>
			{!first && (
				<Field
					control={form.control}
					name="current_password"
					label={t("account.currentPassword")}
					hint={t("account.currentPasswordHint")}
					secret
					autoComplete="current-password"
				/>
			)}
			<PasswordField control={form.control} submit={form.submit} label={t("account.newPassword")} isNew />
			<Submit form={form} variant={first ? "primary" : "secondary"} title={t("account.savePassword")} />
		</>
	);
}
