export const errors = {};

export const fieldErrors = {
	invalid_phone: "is not a valid phone number",
	country_code_required: "must start with + and its country code",
	phone_for_consent: "is needed to agree to SMS",
};
