import { inviteRoutes } from "./invites.js";
import { joiningRoutes } from "./joining.js";
import { memberRoutes } from "./members.js";

export async function team(app) {
	for (const routes of [memberRoutes, inviteRoutes, joiningRoutes]) await app.register(routes);
}
