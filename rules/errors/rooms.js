export const errors = {
	stale_version: [409, "Room changed by someone else"],
	no_such_transition: [422, "A room cannot move from its current status to that one"],
	room_number_taken: [409, "This property already has a room with that number"],
};

export const fieldErrors = {
	not_a_housekeeper: "is not a housekeeper at this property",
	invalid_floor: "must be a whole number from -20 to 200",
	invalid_range: "must make a range of numbers such as 101–130 or A1–A12",
	range_backwards: "must not end below its start",
	range_too_large: "must make a range of at most 1,000 rooms",
};
