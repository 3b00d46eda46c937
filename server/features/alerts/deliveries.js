/** Sends the pushes and SMS that wait in `alert_deliveries`. Any number of server processes may do so at once. */
import sql from "sql-template-tag";
import { wordAlert, wordSms } from "./wording.js";

const BATCH = 20;
const MOST_ATTEMPTS = 5;

/**
 * Takes some due deliveries by putting their next try off, by 1, 2, 4 and then 8 minutes. Other processes pass them
 * over meanwhile, and one that fails or is cut off by a crash falls due again.
 */
const claimDue = (owner) =>
	owner.rows(sql`
		update alert_deliveries d set attempts = attempts + 1, due_at = now() + interval '1 minute' * 2 ^ attempts
		where id = any (array(
			select id from alert_deliveries where due_at <= now() order by due_at limit ${BATCH} for update skip locked
		))
		returning id, alert_id, channel, attempts, (select user_id from alerts where id = d.alert_id)`);

/**
 * The alert with its owner's number, if it should still go: they accept the channel at this moment, and it is under a
 * day old. It is read as its owner, so nothing goes out about what they can no longer see.
 */
const loadIfWanted = (db, { alert_id, channel, user_id }) =>
	db.asUser(user_id, (tx) =>
		tx.first(sql`
			select a.*, m.phone from alert_records a join members m on m.id = a.member_id
			where a.id = ${alert_id} and accepts_channel(m, ${channel}) and a.created_at > now() - interval '1 day'`),
	);

const SENDERS = {
	push(pushService, alert) {
		const { title, body } = wordAlert(alert);
		const { id, event, property_id, room_id, work_order_id } = alert;
		return pushService.send(alert.member_id, title, body, { id, event, property_id, room_id, work_order_id });
	},
	sms: (smsService, alert) => smsService.send(alert.member_id, alert.phone, wordSms(alert)),
};

async function deliver(db, services, log, delivery) {
	const { id, alert_id, channel, attempts } = delivery;
	try {
		const alert = await loadIfWanted(db, delivery);
		if (alert) await SENDERS[channel](services[channel], alert);
	} catch (error) {
		// Not the error's text: a vendor may quote the number.
		log.warn({ alert: alert_id, channel, attempts, code: error.code }, "An alert was not sent");
		if (attempts < MOST_ATTEMPTS) return;
	}
	await db.owner.query(sql`delete from alert_deliveries where id = ${id}`);
}

/** `services` has a PushService as `push` and an SmsService as `sms`. */
export async function sendDueDeliveries(db, services, log, closing) {
	for (let batch; !closing?.aborted && (batch = await claimDue(db.owner)).length > 0;) {
		for (const delivery of batch) await deliver(db, services, log, delivery);
	}
}
