import { linkSignUpSchema } from "@rules/accounts";
import { NameField } from "@/components/accounts/AuthFields";
import { IncomingLink } from "@/components/accounts/IncomingLink";
import { Field, Submit, Text } from "@/components/ui";
import { NO_FIELDS } from "@/hooks/useForm";
import { useLinkForm } from "@/hooks/useLinkForm";
import { useT } from "@/hooks/useT";

/** Where a magic link leads. Only a tap uses it up, so a mail scanner that opens the page does no harm. */
export function LinkScreen() {
	const t = useT();
	return <IncomingLink screen="link" title={t("links.title")} previewPath="/auth/magic-link/preview" Form={LinkForm} />;
}

function LinkForm({ link }) {
	const t = useT();
	const isNew = !link.has_account;
	const form = useLinkForm(link, {
		path: "/auth/magic-link/accept",
		schema: isNew ? linkSignUpSchema : NO_FIELDS,
		defaults: { name: "", organisation_name: "" },
	});
	return (
		<>
			<Text>{t(isNew ? "links.signUpAs" : "links.signInAs", { email: link.email })}</Text>
			{isNew && (
				<>
					<NameField control={form.control} />
					<Field
						control={form.control}
						name="organisation_name"
						label={t("auth.organisation")}
						hint={t("links.organisationHint")}
						autoCapitalize="words"
					/>
				</>
			)}
			<Submit form={form} title={t(isNew ? "auth.signUp" : "auth.signIn")} />
		</>
	);
}
