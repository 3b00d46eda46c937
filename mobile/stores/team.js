import { teamService } from "@/services/team";
import { createUserStore } from "./userStore";

/** `{ members, invites }` for each organisation that the user runs, by its id. */
export const useTeams = createUserStore("teams", {});

export async function refreshTeam(orgId) {
	const [members, invites] = await Promise.all([teamService.members(orgId), teamService.invites(orgId)]);
	useTeams.setState({ [orgId]: { members, invites } });
}

const editList = (orgId, list, edit) =>
	useTeams.setState(({ [orgId]: team }) => ({ [orgId]: { ...team, [list]: edit(team[list]) } }));

export async function changeMember({ id, org_id }, access) {
	const saved = await teamService.changeMember(id, access);
	editList(org_id, "members", (members) => members.map((member) => (member.id === id ? saved : member)));
}

export async function revokeInvite({ id, org_id }, key) {
	await teamService.revoke(id, key);
	editList(org_id, "invites", (invites) => invites.filter((invite) => invite.id !== id));
}
