import { z } from "zod";
import { id, oneOf } from "../../../rules/fields.js";
import { newOrderSchema, ORDER_STATUSES, orderChangesSchema, PRIORITIES } from "../../../rules/work-orders.js";
import { idParams, listOf, propertyPageQuery, timestamp, wholeList } from "../../platform/http/schemas.js";
import { refuseTakenId, withChosenId } from "../assets/routes.js";
import { changeOrder, createOrder, listOrders, loadOrder, openTitles } from "./queries.js";

const optionalString = z.string().nullable();

const WorkOrder = z.object({
	id,
	property_id: id,
	room_id: id.nullable(),
	room_number: optionalString,
	area: optionalString,
	asset_id: id.nullable(),
	asset_name: optionalString,
	pm_schedule_id: id.nullable(),
	title: z.string(),
	description: optionalString,
	priority: z.enum(PRIORITIES),
	priority_auto_raised: z.boolean(),
	status: z.enum(ORDER_STATUSES),
	assignee_id: id.nullable(),
	assignee_name: optionalString,
	due_at: timestamp.nullable(),
	created_by: id.nullable(),
	created_by_name: optionalString,
	resolution: optionalString,
	created_at: timestamp,
	completed_at: timestamp.nullable(),
	closed_at: timestamp.nullable(),
	photo_ids: z.array(id),
});

const filters = z.object({
	state: oneOf(["open", "closed"]),
	status: oneOf(ORDER_STATUSES),
	priority: oneOf(PRIORITIES),
	room_id: id,
	asset_id: id,
	assignee_id: id,
});

export async function orderRoutes(app) {
	app.get("/work-orders", {
		schema: {
			summary: "List work orders: open ones most pressing first, otherwise latest first",
			querystring: propertyPageQuery.extend(filters.partial().shape),
			response: { 200: listOf(WorkOrder) },
		},
		handler: (request) => request.read((tx) => listOrders(tx, request.query)),
	});

	app.post("/work-orders", {
		schema: { summary: "Create a work order", body: withChosenId(newOrderSchema), response: { 201: WorkOrder } },
		handler: (request) => request.write((tx) => createOrder(tx, request.body).catch(refuseTakenId), loadOrder),
	});

	app.get("/work-orders/:id", {
		schema: { summary: "One work order", params: idParams, response: { 200: WorkOrder } },
		handler: (request) => request.read((tx) => loadOrder(tx, request.params.id)),
	});

	app.patch("/work-orders/:id", {
		schema: {
			summary: "Edit, reassign or move on a work order",
			params: idParams,
			body: orderChangesSchema,
			response: { 200: WorkOrder },
		},
		handler(request) {
			let changed;
			return request.write(
				async (tx) => (changed = await changeOrder(tx, request.params.id, request.body)).id,
				(tx, orderId) => changed ?? loadOrder(tx, orderId),
			);
		},
	});

	app.get("/rooms/:id/open-orders", {
		schema: {
			summary: "The titles of a room's open work orders, for all but technicians",
			params: idParams,
			response: { 200: listOf(WorkOrder.pick({ id: true, title: true })) },
		},
		handler: async (request) => wholeList(await request.read((tx) => openTitles(tx, request.params.id))),
	});
}
