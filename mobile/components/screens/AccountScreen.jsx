import { router } from "expo-router";
import { profileSchema } from "@rules/accounts";
import { NameField } from "@/components/accounts/AuthFields";
import { PasswordForm } from "@/components/accounts/PasswordForm";
import { Card, DangerButton, ListRow, Screen, Section, Submit } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { deleteAccount } from "@/services/session";
import { rename, useAccount } from "@/stores/account";
import { toast } from "@/stores/overlays";

/** Needs no property, so that someone who has lost them all can still reach it. */
export function AccountScreen() {
	const t = useT();
	const me = useAccount((state) => state.me);
	if (!me) return null;
	return (
		<Screen title={t("menu.account")} subtitle={me.email} back="/settings">
			<NameForm name={me.name} />
			<Section title={t("auth.password")}>
				<Card>
					<PasswordForm />
				</Card>
			</Section>
			<Section title={t("account.organisations")}>
				<Card flush>
					{me.members.map(({ id, organisation_name, role }) => (
						<ListRow key={id} icon="business-outline" title={organisation_name} subtitle={t(`roles.${role}`)} />
					))}
					<ListRow
						icon="add"
						title={t("account.createOrganisation")}
						onPress={() => router.push("/organisations/new")}
					/>
				</Card>
			</Section>
			<DeleteAccount />
		</Screen>
	);
}

function NameForm({ name }) {
	const t = useT();
	const form = useForm({
		schema: profileSchema,
		defaults: { name },
		async onSubmit(fields) {
			await rename(fields.name);
			form.reset(fields);
			toast(t("account.nameSaved"));
		},
	});
	useLeaveGuard(form.dirty);
	return (
		<Card>
			<NameField control={form.control} />
			<Submit form={form} variant="secondary" title={t("account.saveName")} />
		</Card>
	);
}

function DeleteAccount() {
	const t = useT();
	const deletion = useConfirmedAction(
		{
			title: t("account.deleteTitle"),
			message: `${t("account.whatGoes")}\n\n${t("account.whatStays", { former: t("formerStaff") })}`,
			action: t("account.deleteAction"),
		},
		() => deleteAccount().then(() => toast(t("account.deleted"))),
	);
	return (
		<>
			<DangerButton action={deletion} icon="trash-outline" title={t("account.delete")} />
		</>
	);
}
