import { newcomerSchema, signInSchema } from "@rules/accounts";
import { NameField, PasswordField } from "@/components/accounts/AuthFields";
import { IncomingLink } from "@/components/accounts/IncomingLink";
import { Note, Submit, Text } from "@/components/ui";
import { NO_FIELDS, useForm } from "@/hooks/useForm";
import { useLinkForm } from "@/hooks/useLinkForm";
import { useT } from "@/hooks/useT";
import { authenticate } from "@/services/session";
import { acceptInvite } from "@/stores/account";
import { useSession } from "@/stores/session";

/** Where an invitation leads. */
export function JoinScreen() {
	const t = useT();
	return <IncomingLink screen="invite" title={t("join.title")} previewPath="/auth/invite/preview" Form={Invitation} />;
}

function Invitation({ link }) {
	const t = useT();
	const { server, email, organisation_name: organisation } = link;
	const signedIn = useSession(({ session }) => session?.server === server && session.email === email);
	const AccountStep = signedIn ? Accept : SignIn;
	return (
		<>
			<Text>{t("join.offer", { email, organisation, role: t(`roles.${link.role}`) })}</Text>
			{link.has_account ? <AccountStep link={link} /> : <Newcomer link={link} />}
		</>
	);
}

function Newcomer({ link }) {
	const t = useT();
	const form = useLinkForm(link, {
		path: "/auth/invite/accept",
		schema: newcomerSchema,
		defaults: { name: "", password: "" },
	});
	return (
		<>
			<NameField control={form.control} />
			<PasswordField control={form.control} submit={form.submit} isNew />
			<Submit form={form} title={t("join.accept")} />
		</>
	);
}

function SignIn({ link: { server, email } }) {
	const t = useT();
	const form = useForm({
		schema: signInSchema,
		defaults: { email, password: "" },
		onSubmit: (body) => authenticate(server, "/auth/login", body),
	});
	return (
		<>
			<Note message={t("join.signInFirst")} />
			<PasswordField control={form.control} submit={form.submit} />
			<Submit form={form} title={t("auth.signIn")} />
		</>
	);
}

function Accept({ link }) {
	const t = useT();
	const form = useForm({ schema: NO_FIELDS, defaults: {}, onSubmit: () => acceptInvite(link.token).then(link.finish) });
	return <Submit form={form} title={t("join.accept")} />;
}
