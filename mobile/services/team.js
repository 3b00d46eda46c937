import { request } from "./request";

const list = async (path, org_id) => (await request("GET", path, { query: { org_id } })).items;

export const teamService = {
	members: (orgId) => list("/members", orgId),
	changeMember: (id, body) => request("PATCH", `/members/${id}`, { body }),
	removeMember: (id, key) => request("DELETE", `/members/${id}`, { key }),
	invites: (orgId) => list("/invites", orgId),
	invite: (body) => request("POST", "/invites", { body }),
	revoke: (id, key) => request("DELETE", `/invites/${id}`, { key }),
};
