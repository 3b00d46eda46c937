import sql from "sql-template-tag";
import { deviceSchema } from "../../../rules/alerts.js";

export async function deviceRoutes(app) {
	app.post("/device-tokens", {
		schema: { summary: "Register this sign-in's device for push, taking it from any other user", body: deviceSchema },
		async handler(request, reply) {
			const { token, platform } = request.body;
			await request.write(async (tx) => {
				await tx.query(sql`select register_device(${request.signInId}, ${token}, ${platform})`);
				return request.signInId;
			});
			reply.code(204);
		},
	});

	app.delete("/device-tokens", {
		schema: { summary: "Unregister this sign-in's device" },
		async handler(request, reply) {
			await request.write(async (tx) => {
				await tx.query(sql`delete from device_tokens where sign_in_id = ${request.signInId}`);
				return request.signInId;
			});
			reply.code(204);
		},
	});
}
