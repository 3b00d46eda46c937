import { ROLES } from "@rules/accounts";
import { ADMIN_ROLES, MANAGER_ROLES } from "./roles";

/** The screens that Settings leads to, in order. */
export const SETTINGS_MENU = [
	{ href: "/properties", label: "properties.switch", icon: "business-outline", roles: ROLES },
	{ href: "/properties/edit", label: "properties.edit", icon: "create-outline", roles: ADMIN_ROLES },
	{ href: "/rooms", label: "menu.rooms", icon: "bed-outline", roles: MANAGER_ROLES },
	{ href: "/team", label: "menu.team", icon: "people-outline", roles: ADMIN_ROLES },
	{ href: "/integrations", label: "menu.integrations", icon: "swap-horizontal-outline", roles: ADMIN_ROLES },
	{ href: "/notification-rules", label: "menu.notificationRules", icon: "megaphone-outline", roles: ADMIN_ROLES },
	{ href: "/notifications", label: "menu.notifications", icon: "notifications-outline", roles: ROLES },
	{ href: "/account", label: "menu.account", icon: "person-outline", roles: ROLES },
];
