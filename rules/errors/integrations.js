export const errors = {
	already_connected: [409, "This property already has a hotel system. Disconnect it first"],
	hms_disconnected: [409, "This hotel system has been disconnected"],
	hms_other_hotel: [409, "These credentials are for another hotel. Disconnect first to change hotel"],
	room_mapped_twice: [409, "A room can be mapped to only one of the hotel system's rooms"],

	// Why a call to a hotel system failed. An integration's `last_error` is one of these too.
	hms_address_not_public: [422, "The hotel system's address must be public HTTPS"],
	hms_unreachable: [422, "The hotel system could not be reached"],
	hms_credentials_refused: [422, "The hotel system refused the credentials"],
	hms_credentials_lost: [422, "The saved credentials cannot be read with this server's key. Enter them again"],
	hms_rate_limited: [422, "The hotel system asked for fewer calls. Try again shortly"],
	hms_refused: [422, "The hotel system refused the request"],
	hms_bad_reply: [422, "The hotel system's reply was not understood"],
	hms_no_rooms: [422, "The hotel system listed no rooms for this hotel"],
};

export const fieldErrors = {
	not_https: "must be an address that starts with https://",
	digits_only: "must be up to 9 digits",
};
