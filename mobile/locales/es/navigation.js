export default {
	tabs: {
		board: "Tablero",
		tasks: "Mis tareas",
		inspection: "Inspección",
		orders: "Órdenes",
		equipment: "Equipos",
		scan: "Escanear",
		schedules: "Preventivo",
		reports: "Informes",
		settings: "Ajustes",
		more: "Más",
	},
	menu: {
		rooms: "Configurar habitaciones",
		team: "Equipo de trabajo",
		account: "Mi cuenta",
		notifications: "Notificaciones",
		notificationRules: "Reglas de notificación",
		integrations: "Integraciones",
	},
};
