import { z } from "zod";
import { assetChanges, newAssetSchema } from "../../../rules/assets.js";
import { id, optionalText } from "../../../rules/fields.js";
import { invalidInput } from "../../platform/errors.js";
import { idParams, listOf, propertyPageQuery, timestamp } from "../../platform/http/schemas.js";
import { changeAsset, createAsset, listAssets, loadAsset } from "./queries.js";

export const Asset = z.object({
	id,
	property_id: id,
	name: z.string(),
	manufacturer: z.string().nullable(),
	model: z.string().nullable(),
	serial: z.string().nullable(),
	specs: z.record(z.string(), z.string()),
	location: z.string().nullable(),
	hour_meter: z.number().nullable(),
	hour_meter_at: timestamp.nullable(),
	scan_confidence: z.number().nullable(),
	created_at: timestamp,
	photo_ids: z.array(id),
});

const AssetName = Asset.pick({ id: true, property_id: true, name: true });

/** The app chooses a new record's id, so that it knows the record in a list before it has had the reply. */
export const withChosenId = (schema) => schema.extend({ id: id.optional() });

export function refuseTakenId(error) {
	throw error.constraint?.endsWith("_pkey") ? invalidInput([{ field: "id", code: "invalid" }]) : error;
}

export async function assetRoutes(app) {
	app.get("/assets", {
		schema: {
			summary: "List or search assets. Housekeepers and inspectors get only their names",
			querystring: propertyPageQuery.extend({ q: optionalText(), serial: optionalText() }),
			response: { 200: listOf(z.union([Asset, AssetName])) },
		},
		handler: (request) => request.read((tx) => listAssets(tx, request.query)),
	});

	app.post("/assets", {
		schema: { summary: "Add an asset", body: withChosenId(newAssetSchema), response: { 201: Asset } },
		handler: (request) => request.write((tx) => createAsset(tx, request.body).catch(refuseTakenId), loadAsset),
	});

	app.get("/assets/:id", {
		schema: { summary: "One asset", params: idParams, response: { 200: Asset } },
		handler: (request) => request.read((tx) => loadAsset(tx, request.params.id)),
	});

	app.patch("/assets/:id", {
		schema: { summary: "Edit an asset", params: idParams, body: assetChanges.partial(), response: { 200: Asset } },
		handler: (request) => request.write((tx) => changeAsset(tx, request.params.id, request.body), loadAsset),
	});
}
