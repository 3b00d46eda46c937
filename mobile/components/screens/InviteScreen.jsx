import * as Clipboard from "expo-clipboard";
import { useState } from "react";
import { inviteSchema } from "@rules/accounts";
import { EmailField } from "@/components/accounts/AuthFields";
import { AccessFields } from "@/components/team/AccessFields";
import { Button, FieldFrame, Input, Note, Screen, Submit } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { teamService } from "@/services/team";
import { toast } from "@/stores/overlays";
import { goBack } from "@/utils/navigation";

export function InviteScreen({ property }) {
	const t = useT();
	const [invite, setInvite] = useState(null);
	const form = useForm({
		schema: inviteSchema,
		defaults: { email: "", role: "housekeeper", property_ids: [property.id], org_id: property.org_id },
		errorFields: { already_member: "email" },
		onSubmit: async (fields) => setInvite(await teamService.invite(fields)),
	});
	useLeaveGuard(form.dirty && !invite);

	if (invite) return <Invited {...invite} />;
	return (
		<Screen title={t("team.invite")} back="/team" footer={<Submit form={form} title={t("team.send")} />}>
			<EmailField control={form.control} autoComplete="off" />
			<AccessFields control={form.control} orgId={property.org_id} />
		</Screen>
	);
}

/** The link is shown this once: the server keeps only its hash. */
function Invited({ email, url, delivery }) {
	const t = useT();
	async function copy() {
		const copied = await Clipboard.setStringAsync(url).catch(() => false);
		toast(t(copied ? "team.copied" : "team.notCopied"), copied ? "success" : "danger");
	}
	return (
		<Screen
			title={t("team.invite")}
			back="/team"
			footer={<Button title={t("common.done")} onPress={() => goBack("/team")} />}
		>
			<Note tone={delivery === "sent" ? "success" : "warning"} message={t(`team.delivery.${delivery}`, { email })} />
			<FieldFrame label={t("team.link")} hint={t("team.linkHint")}>
				<Input label={t("team.link")} value={url} readOnly selectTextOnFocus />
			</FieldFrame>
			<Button variant="secondary" icon="copy-outline" title={t("team.copy")} onPress={copy} />
		</Screen>
	);
}
