export default {
	"meter": {
		"title": "Hour meter",
		"hours": "%{hours} h",
		"none": "No readings yet",
		"add": "Add reading",
		"field": "Hours on the meter",
		"last": "Last reading: %{hours} h",
		"replaced": "Meter replaced",
		"saved": "Reading saved",
		"jumpTitle": "Is this reading right?",
		"jump": "It adds %{run} h, but only %{passed} h have passed since the last reading.",
		"correct": "Correct it",
		"saveAnyway": "Save anyway",
		"earlier": "Show earlier readings",
		"void": "Void",
		"voidReading": "Void reading",
		"keep": "Keep it",
		"voidTitle": "Void the reading of %{hours} h?",
		"voidMessage": "The meter and its schedules go back to the reading before. A work order that it raised is cancelled, unless work has started.",
		"voided": "Voided"
	},
	"schedules": {
		"title": "PM schedules",
		"add": "Add schedule",
		"addFirst": "Create your first schedule",
		"new": "New PM schedule",
		"edit": "Edit PM schedule",
		"saved": "Schedule saved",
		"empty": "No PM schedules yet",
		"emptyHint": "A manager sets one up for an asset, and it raises a work order every so many days or running hours.",
		"noneOnAsset": "This asset has no schedule.",
		"more": "Show more schedules",
		"task": "Task title",
		"trigger": "Trigger type",
		"triggers": {
			"calendar": "Calendar",
			"hours": "Running hours"
		},
		"intervalDays": "Interval in days",
		"intervalHours": "Interval in hours",
		"hoursHint": "A new schedule counts from the asset's current reading.",
		"nextDue": "Next due date",
		"assignee": "Default assignee",
		"activeField": "Active: raise work orders when due",
		"states": {
			"active": "Active",
			"paused": "Paused",
			"waiting": "Order open"
		},
		"everyDays": {
			"one": "Every day",
			"other": "Every %{count} days"
		},
		"everyHours": "Every %{hours} running hours",
		"dueOn": "Next due %{date}",
		"dueAt": "Next due at %{hours} h",
		"awaitingReading": "Starts at the first reading",
		"hourly": "Checked every hour",
		"run": "Run now",
		"raised": {
			"one": "1 work order created",
			"other": "%{count} work orders created"
		},
		"nothingDue": "No new work order is due",
		"runFailed": "Schedules that could not be run: %{failed}"
	},
	"errors": {
		"not_latest_reading": "Only the latest reading can be voided",
		"schedule_has_open_order": "This PM schedule already has an open work order"
	},
	"fieldErrors": {
		"not_a_number": "Enter a number such as 1510 or 1510.5",
		"ambiguous_number": "This could mean thousands or decimals. Write it like 1510 or 1510.5",
		"whole_number": "Enter a whole number",
		"above_zero": "This must be greater than zero",
		"at_most": "Enter at most %{limit}",
		"reading_lower": "This is lower than the last reading. If the meter is new, tick “Meter replaced”.",
	}
};
