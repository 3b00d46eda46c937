import sql from "sql-template-tag";
import { z } from "zod";
import { id, oneOf } from "../../../rules/fields.js";
import { LIMITS } from "../../../rules/limits.js";
import { insertRow } from "../../platform/database/statements.js";
import { AppError } from "../../platform/errors.js";
import { idParams, timestamp } from "../../platform/http/schemas.js";
import { photoUpload } from "../../platform/http/uploads.js";
import { shrinkToJpeg } from "../../platform/images.js";

const THUMBNAIL_EDGE = 320;

const Photo = z.object({
	id,
	work_order_id: id.nullable(),
	asset_id: id.nullable(),
	storage_path: z.string(),
	created_at: timestamp,
});

const loadPhoto = (tx, photoId) => tx.one(sql`select * from photos where id = ${photoId}`);

/** The property of the one record that a photo is for, if the user can see that record. */
function propertyOf(tx, { work_order_id, asset_id }) {
	if (Boolean(work_order_id) === Boolean(asset_id)) throw new AppError("photo_record_required");
	const table = work_order_id ? sql`work_orders` : sql`assets`;
	return tx.one(sql`select property_id from ${table} where id = ${work_order_id ?? asset_id}`);
}

export async function photoRoutes(app) {
	/** The file is stored before the row commits, so a photo that is listed can always be opened. */
	async function addPhoto(tx, { work_order_id, asset_id }, jpeg) {
		const { property_id } = await propertyOf(tx, { work_order_id, asset_id });
		const photo = await loadPhoto(tx, await insertRow(tx, "photos", { property_id, work_order_id, asset_id }));
		await app.photoStore.put(photo.storage_path, jpeg);
		return photo.id;
	}

	app.post("/photos", {
		...photoUpload(
			{ work_order_id: id.optional(), asset_id: id.optional() },
			{ summary: "Attach a photo to a record", response: { 201: Photo } },
		),
		handler(request) {
			const shrink = () => shrinkToJpeg(request.body.photo, LIMITS.photoEdge);
			return request.writeAfter(shrink, (tx, jpeg) => addPhoto(tx, request.body, jpeg), loadPhoto);
		},
	});

	app.post("/photos/preview", {
		...photoUpload({}, { summary: "Give a photo back as an upright JPEG, for a browser that cannot show it" }),
		handler: async ({ body }, reply) => reply.type("image/jpeg").send(await shrinkToJpeg(body.photo, LIMITS.photoEdge)),
	});

	app.get("/photos/:id", {
		schema: { summary: "The image", params: idParams, querystring: z.object({ size: oneOf(["thumb"]).optional() }) },
		async handler(request, reply) {
			const photo = await request.read((tx) => loadPhoto(tx, request.params.id));
			const jpeg = await app.photoStore.get(photo.storage_path);
			// Vary keeps a browser from showing its copy to the next user of a shared device.
			reply.type("image/jpeg").headers({ "cache-control": "private, max-age=86400", vary: "authorization" });
			return request.query.size ? shrinkToJpeg(jpeg, THUMBNAIL_EDGE) : jpeg;
		},
	});
}
