export default {
	"meter": {
		"title": "Contador de horas",
		"hours": "%{hours} h",
		"none": "Aún no hay lecturas",
		"add": "Añadir lectura",
		"field": "Horas del contador",
		"last": "Última lectura: %{hours} h",
		"replaced": "Contador sustituido",
		"saved": "Lectura guardada",
		"jumpTitle": "¿Es correcta esta lectura?",
		"jump": "Suma %{run} h, pero solo han pasado %{passed} h desde la última lectura.",
		"correct": "Corregir",
		"saveAnyway": "Guardar igualmente",
		"earlier": "Ver lecturas anteriores",
		"void": "Anular",
		"voidReading": "Anular lectura",
		"keep": "Conservar",
		"voidTitle": "¿Anular la lectura de %{hours} h?",
		"voidMessage": "El contador y sus planes vuelven a la lectura anterior. Si generó una orden de trabajo, se cancela, salvo que ya haya empezado.",
		"voided": "Anulada"
	},
	"schedules": {
		"title": "Planes preventivos",
		"add": "Añadir plan",
		"addFirst": "Crea tu primer plan",
		"new": "Nuevo plan preventivo",
		"edit": "Editar plan preventivo",
		"saved": "Plan guardado",
		"empty": "Aún no hay planes preventivos",
		"emptyHint": "Un responsable lo crea para un equipo, y genera una orden de trabajo cada cierto número de días u horas de uso.",
		"noneOnAsset": "Este equipo no tiene ningún plan.",
		"more": "Ver más planes",
		"task": "Título de la tarea",
		"trigger": "Tipo de activación",
		"triggers": {
			"calendar": "Calendario",
			"hours": "Horas de uso"
		},
		"intervalDays": "Intervalo en días",
		"intervalHours": "Intervalo en horas",
		"hoursHint": "Un plan nuevo cuenta desde la lectura actual del equipo.",
		"nextDue": "Próximo vencimiento",
		"assignee": "Responsable por defecto",
		"activeField": "Activo: generar órdenes al vencer",
		"states": {
			"active": "Activo",
			"paused": "En pausa",
			"waiting": "Orden abierta"
		},
		"everyDays": {
			"one": "Cada día",
			"other": "Cada %{count} días"
		},
		"everyHours": "Cada %{hours} horas de uso",
		"dueOn": "Vence el %{date}",
		"dueAt": "Vence a las %{hours} h",
		"awaitingReading": "Empieza con la primera lectura",
		"hourly": "Se comprueban cada hora",
		"run": "Comprobar",
		"raised": {
			"one": "1 orden de trabajo creada",
			"other": "%{count} órdenes de trabajo creadas"
		},
		"nothingDue": "No toca ninguna orden nueva",
		"runFailed": "Planes que no se pudieron ejecutar: %{failed}"
	},
	"errors": {
		"not_latest_reading": "Solo se puede anular la última lectura",
		"schedule_has_open_order": "Este plan ya tiene una orden de trabajo abierta"
	},
	"fieldErrors": {
		"not_a_number": "Escribe un número como 1510 o 1510,5",
		"ambiguous_number": "Puede indicar miles o decimales. Escríbelo como 1510 o 1510,5",
		"whole_number": "Escribe un número entero",
		"above_zero": "Debe ser mayor que cero",
		"at_most": "Escribe como máximo %{limit}",
		"reading_lower": "Es menor que la última lectura. Si el contador es nuevo, marca «Contador sustituido».",
	}
};
