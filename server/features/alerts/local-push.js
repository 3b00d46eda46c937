import sql from "sql-template-tag";

/**
 * The local PushService, which uses no vendor. It logs, and passes the message over the stream to the member's running
 * apps, which raise the system notification. A vendor's would send to the member's rows in `device_tokens`.
 */
export const localPushService = (db, log) => ({
	async send(memberId, title, body, data) {
		const message = JSON.stringify({ title, body, data });
		await db.owner.query(sql`select announce(${[`member:${memberId}`]}, 'push', ${message})`);
		// The body is left out: it holds what people typed, which may name someone.
		log.info({ member: memberId, alert: data.id }, `Local push: ${title}`);
	},
});
