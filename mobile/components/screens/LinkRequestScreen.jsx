import { useState } from "react";
import { linkRequestSchema } from "@rules/accounts";
import { AuthCard } from "@/components/accounts/AuthCard";
import { EmailField, ServerField } from "@/components/accounts/AuthFields";
import { Button, Note, Submit } from "@/components/ui";
import { useServerForm } from "@/hooks/useAuthForm";
import { useT } from "@/hooks/useT";
import { requestLink } from "@/services/session";
import { goBack } from "@/utils/navigation";

export function LinkRequestScreen() {
	const t = useT();
	const [sentTo, setSentTo] = useState(null);
	const form = useServerForm({
		schema: linkRequestSchema,
		defaults: { email: "" },
		async onSubmit(server, body) {
			setSentTo(null);
			await requestLink(server, body);
			setSentTo(body.email);
		},
	});
	return (
		<AuthCard title={t("links.ask")} message={t("links.askIntro")}>
			<ServerField control={form.control} />
			<EmailField control={form.control} />
			{sentTo && <Note tone="success" title={t("links.sentTitle")} message={t("links.sent", { email: sentTo })} />}
			<Submit form={form} title={t("links.send")} />
			<Button variant="quiet" title={t("links.usePassword")} onPress={() => goBack("/sign-in")} />
		</AuthCard>
	);
}
