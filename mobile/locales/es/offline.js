export default {
	offline: {
		pending: "Pendiente",
		queued: "Guardado en este dispositivo",
		waiting: "Guardado en este dispositivo. Se enviará en cuanto haya conexión con el servidor.",
		waitingCount: {
			one: "%{count} cambio pendiente de envío",
			other: "%{count} cambios pendientes de envío",
		},
		notLoaded: "Se cargará cuando vuelva la conexión",
		unsent: "Sin enviar",
		gone: "Esto ya no está pendiente de envío",
		refused: "No se guardó: %{change}",
		moreRefused: {
			one: "%{count} cambio más no se guardó",
			other: "%{count} cambios más no se guardaron",
		},
		resend: "Editar y reenviar",
		dismiss: "Quitar",
		dismissTitle: "¿Descartar este cambio?",
		dismissMessage: "Su texto y sus fotos se borrarán de este dispositivo.",
		photoOf: "Foto de %{name}",
		place: "Lugar",
	},
};
