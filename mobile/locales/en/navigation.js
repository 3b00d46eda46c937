export default {
	tabs: {
		board: "Board",
		tasks: "My tasks",
		inspection: "Inspection",
		orders: "Orders",
		equipment: "Assets",
		scan: "Scan",
		schedules: "PM schedules",
		reports: "Reports",
		settings: "Settings",
		more: "More",
	},
	menu: {
		rooms: "Rooms setup",
		team: "Team",
		account: "My account",
		notifications: "Notifications",
		notificationRules: "Notification rules",
		integrations: "Integrations",
	},
};
