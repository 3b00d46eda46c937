import { parseJson } from "../../hms/client.js";
import { WEBHOOK_PATH } from "../../hms/webhooks.js";
import { AppError } from "../../platform/errors.js";
import { PUBLIC } from "../../platform/http/index.js";

export async function webhookRoutes(app, { engine }) {
	// A delivery counts whatever its body is, and not every provider says what that is.
	app.removeAllContentTypeParsers();
	app.addContentTypeParser("*", { parseAs: "string" }, async (_request, text) => parseJson(text));

	app.post(`${WEBHOOK_PATH}/:addressee/:secret`, {
		schema: { ...PUBLIC, summary: "A hotel system's notice that something changed" },
		async onRequest({ params }) {
			if (!engine.webhooks.isSecret(params.addressee, params.secret)) throw new AppError("not_found");
		},
		async handler({ params, body }) {
			await engine.webhooks.receive(params.addressee, body);
			return {};
		},
	});
}
