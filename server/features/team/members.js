import sql from "sql-template-tag";
import { accessSchema } from "../../../rules/accounts.js";
import { AppError } from "../../platform/errors.js";
import { idParams, listOf, NO_CONTENT, pageOf } from "../../platform/http/schemas.js";
import { administeredOrganisation } from "../accounts/queries.js";
import { organisationQuery, TeamMember } from "./schemas.js";

async function listMembers(tx, { org_id, ...page }) {
	const orgId = await administeredOrganisation(tx, org_id);
	return pageOf(
		await tx.rows(sql`select * from administered_members() where org_id = ${orgId} order by folded(name), id`),
		page,
	);
}

/** An Admin who has just stepped down can still read their own membership. */
async function loadMember(tx, memberId) {
	const member = await tx.first(sql`select * from administered_members() where id = ${memberId}`);
	return member ?? tx.one(sql`select m.*, u.name, u.email from members m, users u where m.id = ${memberId}`);
}

async function changeMember(tx, memberId, { role = null, property_ids = null }) {
	if (!role && !property_ids) throw new AppError("nothing_to_change");
	await tx.query(sql`select change_member(${memberId}, ${role}, ${property_ids})`);
	return memberId;
}

async function removeMember(tx, memberId) {
	await tx.query(sql`select remove_member(${memberId})`);
	return memberId;
}

export async function memberRoutes(app) {
	app.get("/members", {
		schema: {
			summary: "An organisation's team, for its Admins",
			querystring: organisationQuery,
			response: { 200: listOf(TeamMember) },
		},
		handler: (request) => request.read((tx) => listMembers(tx, request.query)),
	});

	app.patch("/members/:id", {
		schema: {
			summary: "Change a member's role or properties",
			params: idParams,
			body: accessSchema.partial(),
			response: { 200: TeamMember },
		},
		handler: (request) => request.write((tx) => changeMember(tx, request.params.id, request.body), loadMember),
	});

	app.delete("/members/:id", {
		schema: { summary: "Remove a member from the organisation", params: idParams, response: NO_CONTENT },
		handler: (request) => request.write((tx) => removeMember(tx, request.params.id)),
	});
}
