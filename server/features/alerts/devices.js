import sql from "sql-template-tag";
import { deviceSchema } from "../../../rules/alerts.js";
import { NO_CONTENT } from "../../platform/http/schemas.js";

export async function deviceRoutes(app) {
	app.post("/device-tokens", {
		schema: {
			summary: "Register this sign-in's device for push, taking it from any other user",
			body: deviceSchema,
			response: NO_CONTENT,
		},
		async handler(request) {
			const { token, platform } = request.body;
			await request.write(async (tx) => {
				await tx.query(sql`select register_device(${request.signInId}, ${token}, ${platform})`);
				return request.signInId;
			});
		},
	});

	app.delete("/device-tokens", {
		schema: { summary: "Unregister this sign-in's device", response: NO_CONTENT },
		async handler(request) {
			await request.write(async (tx) => {
				await tx.query(sql`delete from device_tokens where sign_in_id = ${request.signInId}`);
				return request.signInId;
			});
		},
	});
}
