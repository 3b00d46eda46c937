export const errors = {
	invalid_input: [400, "Some of the input is not valid"],
	nothing_to_change: [400, "The request names no field that can be changed"],
	not_signed_in: [401, "Sign in to continue"],
	not_allowed: [403, "Not allowed"],
	not_found: [404, "Not found"],
	too_large: [413, "The request is too large: the limit is 256 KB of JSON or a 20 MB photo"],
	too_many_requests: [429, "Too many requests. Wait a minute and try again"],
	idempotency_key_reused: [409, "This Idempotency-Key was already used for a different call"],
	server_error: [500, "The server could not finish the request"],
	unavailable: [503, "The database is busy or cannot be reached. Try again shortly"],

	// Accounts
	wrong_password: [401, "Wrong e-mail address or password"],
	email_taken: [409, "This e-mail address already has an account"],
	too_many_sign_ins: [429, "Too many failed sign-ins. Wait 15 minutes and try again"],
	organisation_required: [400, "You belong to several organisations: say which one with org_id"],

	// Photos
	photo_required: [400, 'Send the image as the multipart file "photo"'],
	empty_file: [400, "The file is empty"],
	not_an_image: [415, "The file is not a JPEG, PNG, WebP or HEIC image"],
	image_damaged: [400, "The image is damaged or cut off"],
	image_too_large: [413, "The image has more than 100 megapixels"],
	photo_limit: [409, "The limit is 5 photos"],

	// Label scans
	unreadable_label: [422, "No equipment label could be read in the photo"],
	reader_busy: [429, "Too many scans are waiting. Try again in a moment"],
	reader_failed: [500, "The label reader failed"],
};

export const fieldErrors = {
	required: "is required",
	invalid: "is not valid",
	too_long: "must have at most {limit} characters",
	too_many: "must have at most {limit} entries",
	invalid_email: "is not an e-mail address",
	password_too_short: "must have at least {limit} characters",
	invalid_time_zone: "is not a time zone such as Europe/Paris",
};
