import { organisationSchema } from "@rules/accounts";
import { Field, Screen, Submit } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { createOrganisation } from "@/stores/account";
import { goHome } from "@/utils/navigation";

export function NewOrganisationScreen() {
	const t = useT();
	const form = useForm({
		schema: organisationSchema,
		defaults: { name: "" },
		async onSubmit({ name }, { key }) {
			await createOrganisation(name, key);
			leave(goHome);
		},
	});
	const leave = useLeaveGuard(form.dirty);
	return (
		<Screen
			title={t("account.newOrganisation")}
			back="/properties"
			footer={<Submit form={form} title={t("account.createOrganisation")} />}
		>
			<Field
				control={form.control}
				name="name"
				label={t("properties.name")}
				hint={t("auth.signUpIntro")}
				autoCapitalize="words"
			/>
		</Screen>
	);
}
