import { AuthCard } from "@/components/accounts/AuthCard";
import { PasswordForm } from "@/components/accounts/PasswordForm";
import { SignOutButton } from "@/components/settings/SignOutButton";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { refreshAccount } from "@/stores/account";

/** Stands before the app once an account's first magic link has cleared its password. */
export function NewPasswordScreen() {
	const t = useT();
	// The password may have been set on another device since.
	useRefresh(refreshAccount);
	return (
		<AuthCard title={t("account.choosePassword")} message={t("account.choosePasswordWhy")}>
			<PasswordForm first />
			<SignOutButton />
		</AuthCard>
	);
}
