import { z } from "zod";
import { AppError } from "../errors.js";

/** Route options for a multipart form with the file `photo`. The body holds its fields, and the file as a Buffer. */
export function photoUpload(fields, schema) {
	return {
		schema: {
			...schema,
			consumes: ["multipart/form-data"],
			body: z.object({ ...fields, photo: z.any().meta({ type: "string", format: "binary" }) }),
		},
		async preValidation(request) {
			if (!request.isMultipart()) throw new AppError("photo_required");
			request.body = await readParts(request);
			if (!Buffer.isBuffer(request.body.photo)) throw new AppError("photo_required");
		},
	};
}

async function readParts(request) {
	const entries = [];
	try {
		for await (const part of request.parts()) {
			entries.push([part.fieldname, part.type === "file" ? await part.toBuffer() : part.value]);
		}
	} catch (error) {
		if (error.code === "FST_REQ_FILE_TOO_LARGE") throw error;
		throw new AppError("invalid_input", { message: `The multipart form cannot be read: ${error.message}` });
	}
	return Object.fromEntries(entries);
}
