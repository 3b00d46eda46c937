import { requireSignIn } from "./accounts/sign-ins.js";
import { accountRoutes } from "./accounts/routes.js";
import { assetRoutes } from "./assets/routes.js";
import { photoRoutes } from "./photos/routes.js";
import { propertyRoutes } from "./properties/routes.js";
import { scanRoutes } from "./scans/routes.js";
import { upkeep } from "./upkeep.js";

/** The API. Each route needs a sign-in unless its schema says PUBLIC. */
export async function features(app) {
	requireSignIn(app);

	await app.register(accountRoutes);
	await app.register(propertyRoutes);
	await app.register(assetRoutes);
	await app.register(photoRoutes);
	await app.register(scanRoutes);
	await app.register(upkeep);
}
