import sql from "sql-template-tag";
import { z } from "zod";
import { id, PRESENT } from "../../../rules/fields.js";
import { credentialsSchema, newIntegrationSchema, PROVIDER_IDS } from "../../../rules/integrations.js";
import { ROOM_STATUSES } from "../../../rules/rooms.js";
import { ADAPTERS } from "../../hms/adapters/index.js";
import { insertRow } from "../../platform/database/statements.js";
import { parseInput } from "../../platform/errors.js";
import { idParams, listOf, NO_CONTENT, pagesOf, propertyPageQuery, timestamp } from "../../platform/http/schemas.js";
import { listConflicts, listIntegrations, listWrites, loadIntegration, requireAdmin } from "./queries.js";

const roomStatus = z.enum(ROOM_STATUSES);
const maybeText = z.string().nullable();

const Integration = z.object({
	id,
	property_id: id,
	provider: z.enum(PROVIDER_IDS),
	hotel_code: z.string(),
	credentials_ref: maybeText,
	status: z.enum(["connected", "error", "disconnected"]),
	last_sync_at: timestamp.nullable(),
	last_error: maybeText,
	last_error_detail: maybeText,
	needs_credentials: z.boolean(),
	syncing: z.boolean(),
	subscribed: z.boolean(),
	webhook_url: maybeText.describe("For a provider whose support staff register the address"),
	room_count: z.number(),
	mapped_count: z.number(),
	failed_count: z.number(),
	created_at: timestamp,
});

const Write = z.object({
	room_id: id,
	room_number: z.string(),
	status: roomStatus,
	held: z.boolean(),
	attempts: z.number(),
	next_attempt_at: timestamp.nullable(),
	error: maybeText,
	error_detail: maybeText,
});

const Conflict = z.object({
	id,
	room_id: id,
	room_number: z.string(),
	winner: z.enum(["app", "hms"]),
	reason: z.enum(["later", "dirtier", "check_in", "check_out"]),
	app_status: roomStatus,
	hms_status: roomStatus,
	at: timestamp,
});

/** Which fields are right depends on the saved provider, so the route's own schema cannot check them. */
function parseCredentials(provider, body) {
	return parseInput(z.object({ credentials: credentialsSchema(provider) }), body).credentials;
}

/** Calls to a provider are made between transactions, never inside one, and only once the caller is known to be an Admin. */
export async function integrationRoutes(app, { engine }) {
	function withWebhook(integration) {
		const isShown = ADAPTERS[integration.provider].sharesWebhook && integration.status !== "disconnected";
		return { ...integration, webhook_url: isShown ? engine.webhooks.urlOf(integration) : null };
	}
	const load = async (tx, integrationId) => withWebhook(await loadIntegration(tx, integrationId));

	/** Runs one of the database's actions on the integration in the path, and gives the integration. */
	const act = (request, statement) =>
		request.write(async (tx) => {
			await tx.query(statement);
			return request.params.id;
		}, load);

	async function tryCredentials(request) {
		await request.read((tx) => requireAdmin(tx, request.body.property_id));
		return engine.tryCredentials(request.body);
	}

	async function tryNewCredentials(request) {
		const { property_id, provider } = await request.read((tx) => loadIntegration(tx, request.params.id));
		return engine.tryCredentials({ property_id, provider, credentials: parseCredentials(provider, request.body) });
	}

	const one = { params: idParams, response: { 200: Integration } };

	app.get("/integrations", {
		schema: { summary: "List integrations", querystring: propertyPageQuery, response: { 200: listOf(Integration) } },
		async handler(request) {
			const page = await request.read((tx) => listIntegrations(tx, request.query));
			return { ...page, items: page.items.map(withWebhook) };
		},
	});

	app.post("/integrations/test", {
		schema: {
			summary: "Try credentials without saving them",
			body: newIntegrationSchema,
			response: { 200: z.object({ room_count: z.number() }) },
		},
		handler: async (request) => ({ room_count: (await tryCredentials(request)).count }),
	});

	app.post("/integrations", {
		schema: {
			summary: "Connect a hotel system, if its credentials work",
			body: newIntegrationSchema,
			response: { 201: Integration },
		},
		handler(request) {
			const { property_id, provider } = request.body;
			const save = (tx, { hotel, sealed }) =>
				insertRow(tx, "integrations", { property_id, provider, hotel_code: hotel, credentials: sealed });
			return request.writeAfter(() => tryCredentials(request), save, load);
		},
	});

	app.get("/integrations/:id", {
		schema: { summary: "One integration", ...one },
		handler: (request) => request.read((tx) => load(tx, request.params.id)),
	});

	app.patch("/integrations/:id", {
		schema: {
			summary: "Replace the credentials, if the new ones work",
			body: z.object({ credentials: z.looseObject({}, PRESENT) }),
			...one,
		},
		handler(request) {
			async function save(tx, { hotel, sealed }) {
				await tx.query(sql`select replace_credentials(${request.params.id}, ${sealed}, ${hotel})`);
				return request.params.id;
			}
			return request.writeAfter(() => tryNewCredentials(request), save, load);
		},
	});

	app.post("/integrations/:id/sync", {
		schema: { summary: "Start a sync now", ...one },
		handler: (request) => act(request, sql`select sync_integration(${request.params.id}, false)`),
	});

	app.post("/integrations/:id/retry", {
		schema: { summary: "Start a sync now, and give failed changes a new set of attempts", ...one },
		handler: (request) => act(request, sql`select sync_integration(${request.params.id}, true)`),
	});

	app.delete("/integrations/:id", {
		schema: {
			summary: "Disconnect, and forget the credentials and the mapping",
			params: idParams,
			response: NO_CONTENT,
		},
		async handler(request) {
			const { id: integrationId } = request.params;
			await engine.disconnect(integrationId, () => act(request, sql`select disconnect_integration(${integrationId})`));
		},
	});

	app.get("/integrations/:id/writes", {
		schema: { summary: "Changes that the hotel system has not had yet", ...pagesOf(Write) },
		handler: (request) => request.read((tx) => listWrites(tx, request.params.id, request.query)),
	});

	app.get("/integrations/:id/conflicts", {
		schema: { summary: "Changes that lost to the other side's, newest first", ...pagesOf(Conflict) },
		handler: (request) => request.read((tx) => listConflicts(tx, request.params.id, request.query)),
	});
}
