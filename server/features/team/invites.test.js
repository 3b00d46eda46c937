import sql from "sql-template-tag";
import { expect, test } from "vitest";
import { newEmail, PASSWORD, signedInClient } from "../../testing/client.js";
import { outboxFor } from "../../testing/mail.js";
import { useServer } from "../../testing/server.js";

const server = useServer();
const accept = ({ token }, client = server.anonymous, fields = { name: "Rosa", password: PASSWORD }) =>
	client.call("POST", "/auth/invite/accept", { token, ...fields });

async function openInvitation(email = newEmail()) {
	const { admin, property } = await server.openHotel({ default_language: "es" });
	const invite = await admin.post("/invites", { email, role: "housekeeper", property_ids: [property.id] });
	return { admin, property, invite };
}

test("an invitation reaches the outbox, survives a look and a bad form, and joins once", async () => {
	const email = newEmail();
	const { admin, property, invite } = await openInvitation(` ${email.toUpperCase()}`);
	expect(await outboxFor(server, email)).toEqual([expect.stringContaining(invite.url)]);
	expect(await server.anonymous.post("/auth/invite/preview", { token: invite.token })).toEqual({
		email,
		organisation_name: "Harbour Hotels",
		role: "housekeeper",
		has_account: false,
	});
	expect((await accept(invite, server.anonymous, { name: "Rosa" })).body.message).toBe("password is required");

	const replies = await Promise.all([accept(invite), accept(invite)]);
	expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
	const rosa = await signedInClient(server.url, replies.find(({ status }) => status === 200).body.token);
	expect((await rosa.get("/me")).members).toMatchObject([
		{ org_id: admin.orgId, role: "housekeeper", property_ids: [property.id], language: "es" },
	]);
	expect((await admin.get("/invites")).items).toEqual([]);
	await expect(admin.post("/invites", { email, role: "manager" })).rejects.toThrow("already_member");
});

test("an invitation lasts 7 days", async () => {
	const { invite } = await openInvitation();
	expect((Date.parse(invite.expires_at) - Date.now()) / 86_400_000).toBeCloseTo(7, 0);
	await server.db.owner.query(sql`update invites set expires_at = now() - interval '1 second' where id = ${invite.id}`);
	expect((await accept(invite)).body.code).toBe("link_expired");
});

test("an invitation ends when it is replaced or revoked, and its token is never shown again", async () => {
	const { admin, invite } = await openInvitation();
	const {
		token,
		url: _url,
		delivery: _delivery,
		...second
	} = await admin.post("/invites", { email: invite.email, role: "manager" });
	expect((await accept(invite)).status).toBe(404);
	expect((await admin.get("/invites")).items).toEqual([second]);
	await expect(server.sqlAs(admin, "select token_hash from invites")).rejects.toThrow("Not allowed");
	await admin.delete(`/invites/${second.id}`);
	expect((await accept({ token })).status).toBe(404);
});

test.each([
	["PATCH", { role: "manager" }],
	["DELETE", undefined],
])("a %s of its sender's Admin membership ends an invitation", async (method, body) => {
	const { admin, property, invite } = await openInvitation();
	await (await server.hire(property, "admin")).call(method, `/members/${admin.memberId}`, body);
	expect((await accept(invite)).body.code).toBe("link_expired");
});

test("signing up with an invited address does not join", async () => {
	const { admin, invite } = await openInvitation();
	await server.signUp({ email: invite.email });
	expect((await admin.get("/members")).items).toHaveLength(1);
});

test("the link never opens an existing account, whose owner joins by signing in", async () => {
	const owner = await server.signUp({ name: "Luc", language: "fr" });
	const { admin, invite } = await openInvitation(owner.email);
	expect(await outboxFor(server, owner.email)).toEqual([expect.stringContaining("Rejoignez")]);
	expect((await accept(invite)).body.code).toBe("sign_in_to_join");
	expect((await accept(invite, admin)).body.code).toBe("invite_for_another");

	expect((await accept(invite, owner, {})).status).toBe(200);
	expect(await owner.get("/me")).toMatchObject({
		name: "Luc",
		members: [{ role: "admin" }, { org_id: admin.orgId, role: "housekeeper", language: "fr" }],
	});
});
