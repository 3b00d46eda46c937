import { router } from "expo-router";
import { WithTeam } from "@/components/team/WithTeam";
import { Button, Card, ErrorNote, IconButton, ListRow, Screen, Section } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useT } from "@/hooks/useT";
import { useAccount, useMember } from "@/stores/account";
import { revokeInvite } from "@/stores/team";

export function TeamScreen({ property }) {
	return <WithTeam orgId={property.org_id}>{(team) => <Team {...team} />}</WithTeam>;
}

function Team({ members, invites }) {
	const t = useT();
	const { organisation_name } = useMember();
	const properties = useAccount((state) => state.properties);

	function describe({ role, property_ids }) {
		const names = properties.filter(({ id }) => property_ids.includes(id)).map(({ name }) => name);
		const access = role === "admin" ? t("team.allProperties") : names.join(", ") || t("team.noProperties");
		return `${t(`roles.${role}`)} · ${access}`;
	}

	const invite = (
		<Button icon="person-add-outline" title={t("team.invite")} onPress={() => router.push("/team/invite")} />
	);
	return (
		<Screen title={t("menu.team")} subtitle={organisation_name} back="/settings" footer={invite}>
			{invites.length > 0 && (
				<Section title={t("team.invited")}>
					<Card flush>
						{invites.map((each) => (
							<InviteRow key={each.id} invite={each} subtitle={describe(each)} />
						))}
					</Card>
				</Section>
			)}
			<Section title={t("team.members")}>
				<Card flush>
					{members.map((member) => (
						<ListRow
							key={member.id}
							icon="person-outline"
							title={member.name}
							subtitle={describe(member)}
							onPress={() => router.push(`/team/${member.id}`)}
						/>
					))}
				</Card>
			</Section>
		</Screen>
	);
}

function InviteRow({ invite, subtitle }) {
	const t = useT();
	const { email } = invite;
	const { run, busy, error } = useConfirmedAction(
		{ title: t("team.revokeTitle"), message: t("team.revokeMessage", { email }), action: t("team.revoke") },
		(key) => revokeInvite(invite, key),
	);
	const revoke = (
		<IconButton
			icon="close-circle-outline"
			tone="danger"
			label={t("team.revokeFor", { email })}
			disabled={busy}
			onPress={run}
		/>
	);
	return (
		<>
			<ListRow icon="mail-outline" title={email} subtitle={subtitle} trailing={revoke} />
			<ErrorNote error={error} />
		</>
	);
}
