export default {
	"meter": {
		"title": "Compteur horaire",
		"hours": "%{hours} h",
		"none": "Aucun relevé pour l’instant",
		"add": "Ajouter un relevé",
		"field": "Heures au compteur",
		"last": "Dernier relevé : %{hours} h",
		"replaced": "Compteur remplacé",
		"saved": "Relevé enregistré",
		"jumpTitle": "Ce relevé est-il exact ?",
		"jump": "Il ajoute %{run} h, alors que %{passed} h seulement se sont écoulées depuis le dernier relevé.",
		"correct": "Corriger",
		"saveAnyway": "Enregistrer quand même",
		"earlier": "Voir les relevés précédents",
		"void": "Annuler",
		"voidReading": "Annuler le relevé",
		"keep": "Le garder",
		"voidTitle": "Annuler le relevé de %{hours} h ?",
		"voidMessage": "Le compteur et ses plans reviennent au relevé précédent. L’ordre de travail qu’il a déclenché est annulé, sauf s’il est commencé.",
		"voided": "Annulé"
	},
	"schedules": {
		"title": "Plans préventifs",
		"add": "Ajouter un plan",
		"addFirst": "Créer votre premier plan",
		"new": "Nouveau plan préventif",
		"edit": "Modifier le plan préventif",
		"saved": "Plan enregistré",
		"empty": "Aucun plan préventif",
		"emptyHint": "Un responsable en crée un pour un équipement : il déclenche un ordre de travail selon les jours ou les heures de marche.",
		"noneOnAsset": "Cet équipement n’a aucun plan.",
		"more": "Voir plus de plans",
		"task": "Titre de la tâche",
		"trigger": "Type de déclenchement",
		"triggers": {
			"calendar": "Calendrier",
			"hours": "Heures de marche"
		},
		"intervalDays": "Intervalle en jours",
		"intervalHours": "Intervalle en heures",
		"hoursHint": "Un nouveau plan compte à partir du relevé actuel de l’équipement.",
		"nextDue": "Prochaine échéance",
		"assignee": "Intervenant par défaut",
		"activeField": "Actif : créer les ordres à l’échéance",
		"states": {
			"active": "Actif",
			"paused": "En pause",
			"waiting": "Ordre en cours"
		},
		"everyDays": {
			"one": "Tous les jours",
			"other": "Tous les %{count} jours"
		},
		"everyHours": "Toutes les %{hours} heures de marche",
		"dueOn": "Échéance : %{date}",
		"dueAt": "Échéance à %{hours} h",
		"awaitingReading": "Démarre au premier relevé",
		"hourly": "Vérifiés toutes les heures",
		"run": "Vérifier",
		"raised": {
			"one": "1 ordre de travail créé",
			"other": "%{count} ordres de travail créés"
		},
		"nothingDue": "Aucun nouvel ordre à créer",
		"runFailed": "Plans en échec : %{failed}"
	},
	"errors": {
		"not_latest_reading": "Seul le dernier relevé peut être annulé",
		"schedule_has_open_order": "Ce plan a déjà un ordre de travail en cours"
	},
	"fieldErrors": {
		"not_a_number": "Saisissez un nombre comme 1510 ou 1510,5",
		"ambiguous_number": "Milliers ou décimales ? Écrivez par exemple 1510 ou 1510,5",
		"whole_number": "Saisissez un nombre entier",
		"above_zero": "La valeur doit être supérieure à zéro",
		"at_most": "Saisissez au plus %{limit}",
		"reading_lower": "C’est inférieur au dernier relevé. Si le compteur est neuf, cochez « Compteur remplacé ».",
	}
};
