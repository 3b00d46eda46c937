import sql from "sql-template-tag";
import { z } from "zod";
import { inviteSchema } from "../../../rules/accounts.js";
import { deleteRow } from "../../platform/database/statements.js";
import { idParams, listOf, NO_CONTENT, pageOf } from "../../platform/http/schemas.js";
import { hashToken, newToken } from "../../platform/tokens.js";
import { inviteLetter, languageOf, linkTo } from "../accounts/letters.js";
import { administeredOrganisation } from "../accounts/queries.js";
import { Invite, organisationQuery } from "./schemas.js";

const SentInvite = Invite.extend({
	token: z.string(),
	url: z.string(),
	delivery: z.enum(["sent", "outbox", "failed"]),
});

const COLUMNS = sql`i.id, i.org_id, i.email, i.role, i.property_ids, i.expires_at`;

async function listInvites(tx, { org_id, ...page }) {
	const orgId = await administeredOrganisation(tx, org_id);
	return pageOf(
		await tx.rows(sql`select ${COLUMNS} from invites i where org_id = ${orgId} and expires_at > now() order by email`),
		page,
	);
}

/** Gives the invitation, with the best guess at a newcomer's language: their first property's, or else the Admin's. */
async function saveInvite(tx, { org_id, email, role, property_ids }, token) {
	const orgId = await administeredOrganisation(tx, org_id);
	const { id } = await tx.one(
		sql`select invite(${orgId}, ${email}, ${role}, ${property_ids}, ${hashToken(token)}) as id`,
	);
	return tx.one(sql`
		select ${COLUMNS}, o.name as organisation, coalesce(p.default_language, admin.language) as language
		from invites i
		join organisations o on o.id = i.org_id
		join members admin on admin.org_id = i.org_id
		left join properties p on p.id = ${property_ids[0] ?? null}
		where i.id = ${id}`);
}

/** The Admin gets the link whatever becomes of the mail. */
async function sendInvite({ db, config, mailer }, { userId, body }) {
	const token = newToken();
	const url = linkTo(config, "invite", token);
	const { organisation, ...invite } = await db.asUser(userId, (tx) => saveInvite(tx, body, token));
	const language = (await languageOf(db.owner, invite.email)) ?? invite.language;
	const taken = await mailer.send(inviteLetter({ to: invite.email, language, url, organisation }));
	const destination = config.smtpUrl ? "sent" : "outbox";
	return { ...invite, token, url, delivery: taken ? destination : "failed" };
}

export async function inviteRoutes(app) {
	app.get("/invites", {
		schema: {
			summary: "The invitations that are waiting",
			querystring: organisationQuery,
			response: { 200: listOf(Invite) },
		},
		handler: (request) => request.read((tx) => listInvites(tx, request.query)),
	});

	app.post("/invites", {
		schema: { summary: "Invite someone by e-mail", body: inviteSchema, response: { 201: SentInvite } },
		handler: (request) => sendInvite(app, request),
	});

	app.delete("/invites/:id", {
		schema: { summary: "Revoke an invitation", params: idParams, response: NO_CONTENT },
		handler: (request) => request.write((tx) => deleteRow(tx, "invites", request.params.id)),
	});
}
