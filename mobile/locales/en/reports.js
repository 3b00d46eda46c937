export default {
	"reports": {
		"scope": "Properties",
		"thisProperty": "This property",
		"allProperties": "All properties",
		"period": "Period",
		"lastDays": {
			"one": "Today",
			"other": "%{count} days"
		},
		"chooseDates": "Dates…",
		"from": "From",
		"to": "To",
		"turnover": "Turnover time",
		"medianOf": {
			"one": "From 1 turnover",
			"other": "Median of %{count} turnovers"
		},
		"minutes": "%{minutes} min",
		"noTurnovers": "No room was made ready in this period",
		"firstPass": "Passed first time",
		"ofInspected": "%{part} of %{whole} inspected",
		"openOrders": "Open work orders",
		"rightNow": "Right now",
		"pmOnTime": "PM done on time",
		"ofDue": "%{part} of %{whole} due",
		"perDay": "Turnovers per day",
		"roomsByStatus": "Rooms by status, now",
		"byPriority": "Open orders by priority",
		"byAge": "Open orders by age",
		"ages": {
			"under_a_day": "Under a day",
			"under_a_week": "1 to 6 days",
			"under_a_month": "7 to 29 days",
			"older": "30 days or more"
		}
	},
	"fieldErrors": {
		"before_start": "Choose a day on or after the first one",
		"range_too_many_days": "A report covers at most %{limit} days"
	}
};
