import { z } from "zod";
import { EQUIPMENT_KINDS, SCANNED_FIELDS } from "../../../rules/assets.js";
import { AppError } from "../../platform/errors.js";
import { photoUpload } from "../../platform/http/uploads.js";

const byField = (value) => z.partialRecord(z.enum(SCANNED_FIELDS), value).optional();

const Reading = z.object({
	manufacturer: z.string().nullable(),
	model: z.string().nullable(),
	serial: z.string().nullable(),
	specs: z.record(z.string(), z.string()),
	confidence: z.number(),
	field_confidence: byField(z.number()),
	kind: z.enum(EQUIPMENT_KINDS).nullish(),
	doubts: byField(z.object({ crop: z.string(), alternatives: z.array(z.string()) })),
});

/** Aborts when the caller hangs up before the reply is sent. */
function hangUpSignal(reply) {
	const controller = new AbortController();
	reply.raw.once("close", () => reply.raw.writableEnded || controller.abort(new AppError("invalid_input")));
	return controller.signal;
}

async function requireScanner(request) {
	const member = await request.read((tx) =>
		tx.first("select from members where role in ('admin', 'manager', 'technician')"),
	);
	if (!member) throw new AppError("not_allowed");
}

export async function scanRoutes(app) {
	app.post("/assets/scan", {
		...photoUpload({}, { summary: "Read an equipment label", response: { 200: Reading } }),
		onRequest: requireScanner,
		handler: ({ body }, reply) => app.labelReader.read(body.photo, { signal: hangUpSignal(reply) }),
	});
}
