export const errors = {
	link_expired: [404, "This link has expired or was already used"],
	too_many_links: [429, "Too many links were sent to this address. Use the latest, or wait 15 minutes"],
	mail_failed: [503, "The e-mail could not be sent. Try again later, or sign in with a password"],
	sign_in_to_join: [401, "This address already has an account. Sign in to it to accept the invitation"],
	invite_for_another: [403, "This invitation is for another account. Sign in to that one to accept it"],
	already_member: [409, "This person is already in the team"],
	last_admin: [409, "An organisation needs an Admin. Make someone else an Admin first"],
};

export const fieldErrors = {
	unknown_property: "names a property that is not in this organisation",
	not_current: "is not your current password",
};
