import { Redirect, useLocalSearchParams } from "expo-router";
import { accessSchema } from "@rules/accounts";
import { AccessFields } from "@/components/team/AccessFields";
import { WithTeam } from "@/components/team/WithTeam";
import { DangerButton, Screen, Submit } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { teamService } from "@/services/team";
import { refreshAccount, useMember } from "@/stores/account";
import { toast } from "@/stores/overlays";
import { changeMember } from "@/stores/team";
import { goBack, goHome } from "@/utils/navigation";

export function MemberScreen({ property }) {
	const { id } = useLocalSearchParams();
	return (
		<WithTeam orgId={property.org_id}>
			{({ members }) => {
				const member = members.find((each) => each.id === id);
				return member ? <MemberForm member={member} /> : <Redirect href="/team" />;
			}}
		</WithTeam>
	);
}

function MemberForm({ member }) {
	const t = useT();
	const { id, org_id, name, email, role, property_ids } = member;
	const isMe = useMember().id === id;

	/** Admins who change their own membership may no longer be allowed on the Team screen. */
	function finish(message) {
		toast(message);
		if (isMe) refreshAccount().catch(() => {});
		leave(isMe ? goHome : () => goBack("/team"));
	}

	const form = useForm({
		schema: accessSchema,
		defaults: { role, property_ids },
		onSubmit: (access) => changeMember(member, access).then(() => finish(t("team.saved"))),
	});
	const removal = useConfirmedAction(
		{
			title: t("team.removeTitle", { name }),
			message: t("team.removeMessage", { former: t("formerStaff") }),
			action: t("team.removeAction"),
		},
		// The list catches up when it comes back into view.
		(key) => teamService.removeMember(id, key).then(() => finish(t("team.removed", { name }))),
	);
	const leave = useLeaveGuard(form.dirty);

	return (
		<Screen title={name} subtitle={email} back="/team" footer={<Submit form={form} />}>
			<AccessFields control={form.control} orgId={org_id} />
			<DangerButton action={removal} icon="person-remove-outline" title={t("team.remove")} />
		</Screen>
	);
}
