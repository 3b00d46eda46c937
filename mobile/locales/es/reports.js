export default {
	"reports": {
		"scope": "Establecimientos",
		"thisProperty": "Este establecimiento",
		"allProperties": "Todos los establecimientos",
		"period": "Periodo",
		"lastDays": {
			"one": "Hoy",
			"other": "%{count} días"
		},
		"chooseDates": "Fechas…",
		"from": "Desde",
		"to": "Hasta",
		"turnover": "Tiempo de preparación",
		"medianOf": {
			"one": "De 1 habitación",
			"other": "Mediana de %{count} habitaciones"
		},
		"minutes": "%{minutes} min",
		"noTurnovers": "No se preparó ninguna habitación en este periodo",
		"firstPass": "Aprobadas a la primera",
		"ofInspected": "%{part} de %{whole} inspeccionadas",
		"openOrders": "Órdenes abiertas",
		"rightNow": "Ahora mismo",
		"pmOnTime": "Preventivo a tiempo",
		"ofDue": "%{part} de %{whole} previstas",
		"perDay": "Habitaciones preparadas por día",
		"roomsByStatus": "Habitaciones por estado, ahora",
		"byPriority": "Órdenes abiertas por prioridad",
		"byAge": "Órdenes abiertas por antigüedad",
		"ages": {
			"under_a_day": "Menos de un día",
			"under_a_week": "De 1 a 6 días",
			"under_a_month": "De 7 a 29 días",
			"older": "30 días o más"
		}
	},
	"fieldErrors": {
		"before_start": "Elige un día igual o posterior al primero",
		"range_too_many_days": "Un informe abarca como máximo %{limit} días"
	}
};
