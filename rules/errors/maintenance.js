export const errors = {
	not_latest_reading: [409, "Only the latest reading can be voided"],
	schedule_has_open_order: [409, "This PM schedule already has an open work order"],
};

export const fieldErrors = {
	not_a_number: "must be a number, zero or more",
	ambiguous_number: "could be thousands or decimals",
	whole_number: "must be a whole number",
	above_zero: "must be greater than zero",
	at_most: "must be at most {limit}",
	reading_lower: "is lower than the last reading: set meter_replaced if the meter is new",
	before_start: "is before the start of the range",
	range_too_many_days: "must be within {limit} days of the start of the range",
};
