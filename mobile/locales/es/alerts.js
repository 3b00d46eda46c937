export default {
	alerts: {
		title: "Avisos",
		bell: "Avisos, %{unread} sin leer",
		new: "Nuevo",
		readAll: "Marcar todo como leído",
		filters: { all: "Todos", unread: "Sin leer" },
		empty: { all: "Aún no hay avisos", unread: "Estás al día" },
		emptyMessage: "Aquí aparecen las novedades de tus habitaciones y órdenes de trabajo.",
	},
	notifications: {
		channels: { push: "Push", sms: "SMS" },
		push: "Notificaciones push",
		pushHint: "Llegan mientras Hotel Ops está abierto. La lista de avisos los guarda todos igualmente.",
		permission: {
			undetermined: "Permite las notificaciones en este dispositivo para ver los avisos en cuanto lleguen.",
			denied: "Las notificaciones están bloqueadas en los ajustes del dispositivo. Tus avisos siguen en la campana.",
			unavailable: "Este dispositivo no puede mostrar notificaciones aquí. Tus avisos siguen en la campana.",
		},
		allow: "Permitir notificaciones",
		phone: "Número de teléfono",
		phoneHint: "Solo tú puedes verlo. Si es del extranjero, empieza con + y el prefijo del país.",
		consent: "Acepto recibir avisos por SMS en este número",
		consented: "Aceptaste los SMS en el %{phone} el %{moment}. Desmarca la casilla y guarda para dejar de recibirlos.",
		smsOn: "Guardado. Avisos por SMS activados",
		smsOff: "Guardado. Avisos por SMS desactivados",
	},
	notificationRules: {
		intro:
			"Elige quién recibe cada aviso y cómo. Los cambios se guardan al momento. Los SMS solo llegan a quien los aceptó.",
		roles: "Roles a los que avisar",
		channels: "Además de la lista de avisos, enviar por",
		events: {
			wo_created: "Nueva orden de trabajo",
			wo_assigned: "Trabajo asignado",
			wo_updated: "Orden de trabajo actualizada",
			inspection_requested: "Inspección solicitada",
			room_status_changed: "Cambio de estado de una habitación",
		},
		hints: {
			wo_created: "Nadie recibe avisos de una orden que no puede ver.",
			wo_assigned: "Siempre se avisa a quien recibe una orden o una habitación.",
			wo_updated: "Siempre se avisa a la persona asignada y a quien la creó.",
			inspection_requested: "Cuando una habitación pasa a Inspección.",
			room_status_changed: "Siempre se avisa a quien tiene asignada la habitación.",
		},
	},
	fieldErrors: {
		invalid_phone: "Este número de teléfono no es válido",
		country_code_required: "Empieza con + y el prefijo del país",
		phone_for_consent: "Escribe un número para recibir SMS",
	},
};
