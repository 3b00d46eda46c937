import { ROLES } from "@rules/accounts";
import { ASSET_ROLES } from "./roles";

/**
 * The tabs, in order. `name` is a route in app/(app)/(tabs), and a role opens on its first tab.
 * A phone has room for five per role.
 */
export const TABS = [
	// The route is not "assets": the web export and Metro both serve files under that path.
	{ name: "equipment", label: "assets.title", icon: "cube", roles: ASSET_ROLES },
	{ name: "scan", label: "scan.tab", icon: "scan", roles: ASSET_ROLES },
	{ name: "settings", label: "settings.title", icon: "settings", roles: ROLES },
];

export const tabsFor = (role) => TABS.filter((tab) => tab.roles.includes(role));
