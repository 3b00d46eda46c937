import { z } from "zod";
import { LIMITS } from "../../../rules/limits.js";
import { AppError } from "../errors.js";

/** The largest file, with room for the form's fields and boundaries. */
const LARGEST_FORM = LIMITS.uploadBytes + 64 * 1024;

/** The size of each upload that this process is receiving or has not yet answered, by its request. */
const inHand = new Map();

/** Uploads are held in memory, so one for which there is no room is refused before it is read. */
function admit(request) {
	const size = Number(request.headers["content-length"] ?? LARGEST_FORM);
	if (size > LARGEST_FORM) throw new AppError("too_large");
	const total = [...inHand.values()].reduce((sum, bytes) => sum + bytes, size);
	if (total > LIMITS.uploadBytesAtOnce) throw new AppError("too_many_requests");
	inHand.set(request, size);
}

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
			admit(request);
			request.body = await readParts(request);
			if (!Buffer.isBuffer(request.body.photo)) throw new AppError("photo_required");
		},
		// Unlike the connection's closing, this comes once the work is over, even if the caller hung up before.
		async onSend(request) {
			inHand.delete(request);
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
