/**
 * Each tab's icon, by its route in app/(app)/(tabs).
 * The assets' route is "equipment", because the web export and Metro both serve files under /assets.
 */
export const TAB_ICONS = {
	board: "grid",
	tasks: "checkbox",
	inspection: "eye",
	orders: "construct",
	equipment: "cube",
	scan: "scan",
	schedules: "repeat",
	reports: "stats-chart",
	settings: "settings",
};

const MANAGING = ["board", "orders", "equipment", "scan", "inspection", "schedules", "reports"];

/** What each role has before Settings, most used first. A role opens on its first. */
export const TABS_OF_ROLE = {
	admin: MANAGING,
	manager: MANAGING,
	inspector: ["board", "inspection", "orders"],
	housekeeper: ["board", "tasks", "orders"],
	technician: ["tasks", "orders", "equipment", "scan", "schedules", "board"],
};
