import sql from "sql-template-tag";
import { z } from "zod";
import { LANGUAGES, propertySchema, ROLES } from "../../../rules/accounts.js";
import { id } from "../../../rules/fields.js";
import { insertRow, updateRow } from "../../platform/database/statements.js";
import { idParams, listOf, pageOf, shortListQuery, wholeList } from "../../platform/http/schemas.js";
import { administeredOrganisation } from "../accounts/queries.js";
import { requireRole } from "./access.js";

const Property = z.object({
	id,
	org_id: id,
	name: z.string(),
	time_zone: z.string(),
	default_language: z.enum(LANGUAGES),
});

const Colleague = z.object({ id, name: z.string(), role: z.enum(ROLES) });

const TIME_ZONES = [...new Set([...Intl.supportedValuesOf("timeZone"), "UTC"])];

const loadProperty = (tx, propertyId) => tx.one(sql`select * from properties where id = ${propertyId}`);

async function createProperty(tx, fields) {
	return insertRow(tx, "properties", { ...fields, org_id: await administeredOrganisation(tx, fields.org_id) });
}

const listProperties = async (tx, page) =>
	pageOf(await tx.rows("select * from properties order by natural_order(name), id"), page);

async function listColleagues(tx, { property_id, ...page }) {
	await requireRole(tx, property_id);
	return pageOf(await tx.rows(sql`select * from colleagues(${property_id}) order by folded(name), id`), page);
}

export async function propertyRoutes(app) {
	app.get("/properties", {
		schema: {
			summary: "The properties that the user can open",
			querystring: shortListQuery,
			response: { 200: listOf(Property) },
		},
		handler: (request) => request.read((tx) => listProperties(tx, request.query)),
	});

	app.post("/properties", {
		schema: { summary: "Create a property", body: propertySchema, response: { 201: Property } },
		handler: (request) => request.write((tx) => createProperty(tx, request.body), loadProperty),
	});

	app.patch("/properties/:id", {
		schema: {
			summary: "Change a property",
			params: idParams,
			body: propertySchema.omit({ org_id: true }).partial(),
			response: { 200: Property },
		},
		handler: (request) =>
			request.write((tx) => updateRow(tx, "properties", request.params.id, request.body), loadProperty),
	});

	app.get("/colleagues", {
		schema: {
			summary: "The staff of a property, by name and role",
			querystring: shortListQuery.extend({ property_id: id }),
			response: { 200: listOf(Colleague) },
		},
		handler: (request) => request.read((tx) => listColleagues(tx, request.query)),
	});

	app.get("/time-zones", {
		schema: { summary: "The time zones that a property can have", response: { 200: listOf(z.string()) } },
		handler: () => wholeList(TIME_ZONES),
	});
}
