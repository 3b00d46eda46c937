import { ROLES } from "@rules/accounts";

/** The screens that Settings leads to, in order. Those that have no tab belong here. */
export const SETTINGS_MENU = [
	{ href: "/properties", label: "properties.switch", icon: "business-outline", roles: ROLES },
];
