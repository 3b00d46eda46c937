export default {
	tabs: {
		board: "Tableau",
		tasks: "Mes tâches",
		inspection: "Inspection",
		orders: "Travaux",
		equipment: "Équipements",
		scan: "Scanner",
		schedules: "Préventif",
		reports: "Rapports",
		settings: "Réglages",
		more: "Plus",
	},
	menu: {
		rooms: "Configurer les chambres",
		team: "Équipe",
		account: "Mon compte",
		notifications: "Notifications",
		notificationRules: "Règles de notification",
		integrations: "Intégrations",
	},
};
