import sql from "sql-template-tag";
import { invalidInput } from "../../platform/errors.js";
import { readPhoneNumber } from "./phone-numbers.js";

async function setPhone(tx, typed) {
	const hotels = await tx.rows("select distinct time_zone from properties");
	const timeZones = hotels.map((hotel) => hotel.time_zone);
	await tx.query(sql`update members set phone = ${typed && readPhoneNumber(typed, timeZones)}`);
}

async function setConsent(tx, consents) {
	const { rowCount } = await tx.query(sql`update members set sms_consent = ${consents} where phone is not null`);
	if (consents && rowCount === 0) throw invalidInput([{ field: "phone", code: "phone_for_consent" }]);
}

/** Applies to all of the user's memberships. The number goes first, since a new one clears the consent to the old. */
export async function updateAlertPreferences(tx, { phone, sms_consent, push_enabled }) {
	if (phone !== undefined) await setPhone(tx, phone);
	if (sms_consent !== undefined) await setConsent(tx, sms_consent);
	if (push_enabled !== undefined) await tx.query(sql`update members set push_enabled = ${push_enabled}`);
}
