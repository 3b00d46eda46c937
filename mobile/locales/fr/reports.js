export default {
	"reports": {
		"scope": "Établissements",
		"thisProperty": "Cet établissement",
		"allProperties": "Tous les établissements",
		"period": "Période",
		"lastDays": {
			"one": "Aujourd’hui",
			"other": "%{count} jours"
		},
		"chooseDates": "Dates…",
		"from": "Du",
		"to": "Au",
		"turnover": "Temps de remise en état",
		"medianOf": {
			"one": "Sur 1 chambre",
			"other": "Médiane sur %{count} chambres"
		},
		"minutes": "%{minutes} min",
		"noTurnovers": "Aucune chambre remise en état sur la période",
		"firstPass": "Validées du premier coup",
		"ofInspected": "%{part} sur %{whole} inspectées",
		"openOrders": "Ordres en cours",
		"rightNow": "En ce moment",
		"pmOnTime": "Préventif à l’heure",
		"ofDue": "%{part} sur %{whole} à faire",
		"perDay": "Remises en état par jour",
		"roomsByStatus": "Chambres par statut, en ce moment",
		"byPriority": "Ordres en cours par priorité",
		"byAge": "Ordres en cours par ancienneté",
		"ages": {
			"under_a_day": "Moins d’un jour",
			"under_a_week": "De 1 à 6 jours",
			"under_a_month": "De 7 à 29 jours",
			"older": "30 jours ou plus"
		}
	},
	"fieldErrors": {
		"before_start": "Choisissez un jour égal ou postérieur au premier",
		"range_too_many_days": "Un rapport couvre au plus %{limit} jours"
	}
};
