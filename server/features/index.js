import { backupRelay } from "../backup/relay.js";
import { accountRoutes } from "./accounts/routes.js";
import { requireSignIn } from "./accounts/sign-ins.js";
import { alerts } from "./alerts/index.js";
import { assetRoutes } from "./assets/routes.js";
import { integrations } from "./integrations/index.js";
import { maintenance } from "./maintenance/index.js";
import { photoRoutes } from "./photos/routes.js";
import { propertyRoutes } from "./properties/routes.js";
import { reports } from "./reports/index.js";
import { roomRoutes } from "./rooms/routes.js";
import { scanRoutes } from "./scans/routes.js";
import { stream } from "./stream/index.js";
import { team } from "./team/index.js";
import { upkeep } from "./upkeep.js";
import { workOrders } from "./work-orders/index.js";

const AREAS = [
	accountRoutes,
	propertyRoutes,
	assetRoutes,
	photoRoutes,
	scanRoutes,
	team,
	roomRoutes,
	stream,
	workOrders,
	maintenance,
	reports,
	alerts,
	integrations,
	upkeep,
	backupRelay,
];

/** The API and its jobs. Each route needs a sign-in unless its schema says PUBLIC. */
export async function features(app) {
	requireSignIn(app);
	for (const area of AREAS) await app.register(area);
}
