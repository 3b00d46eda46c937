import sql from "sql-template-tag";
import { z } from "zod";
import { id } from "../../../rules/fields.js";
import { readingSchema } from "../../../rules/maintenance.js";
import { selectPage } from "../../platform/database/statements.js";
import { idParams, pagesOf, timestamp } from "../../platform/http/schemas.js";
import { loadAsset, MAINTAINERS, requireAssetRole } from "../assets/queries.js";
import { Asset } from "../assets/routes.js";

const Reading = z.object({
	id,
	asset_id: id,
	hours: z.number(),
	meter_replaced: z.boolean(),
	read_by: id.nullable(),
	read_by_name: z.string().nullable(),
	at: timestamp,
	voided_at: timestamp.nullable(),
});

async function listReadings(tx, assetId, page) {
	await requireAssetRole(tx, assetId, MAINTAINERS);
	const list = {
		columns: sql`*, member_name(read_by) as read_by_name`,
		from: sql`meter_readings`,
		filters: [sql`asset_id = ${assetId}`],
		order: ["position"],
		descending: true,
	};
	return selectPage(tx, list, page);
}

/** Runs a statement on the meter of the asset that the route names, and answers with that asset. */
const changeMeter = (request, statement) =>
	request.write((tx) => tx.query(statement).then(() => request.params.id), loadAsset);

export async function readingRoutes(app) {
	app.get("/assets/:id/readings", {
		schema: { summary: "An asset's hour readings, latest first", ...pagesOf(Reading) },
		handler: (request) => request.read((tx) => listReadings(tx, request.params.id, request.query)),
	});

	app.post("/assets/:id/readings", {
		schema: { summary: "Enter an hour reading", params: idParams, body: readingSchema, response: { 201: Asset } },
		handler(request) {
			const { hours, meter_replaced } = request.body;
			return changeMeter(request, sql`select record_reading(${request.params.id}, ${hours}, ${meter_replaced})`);
		},
	});

	app.post("/assets/:id/readings/:reading_id/void", {
		schema: {
			summary: "Void the latest reading, and undo what it did",
			params: idParams.extend({ reading_id: id }),
			response: { 200: Asset },
		},
		handler: (request) =>
			changeMeter(request, sql`select void_reading(${request.params.id}, ${request.params.reading_id})`),
	});
}
