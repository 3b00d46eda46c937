import sql from "sql-template-tag";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { allDelivered, staffedHotel } from "../../testing/alerts.js";
import { useServer } from "../../testing/server.js";
import { connectSocket } from "../../testing/stream.js";
import { sendDueDeliveries } from "./deliveries.js";

const CONSENT = { phone: "+33612345678", sms_consent: true };
const PATIENCE = { timeout: 30_000 };

describe("with the local services", () => {
	const server = useServer();

	async function pushesTo(member) {
		const socket = await connectSocket(server.url, member.token);
		onTestFinished(() => socket.close());
		return () => socket.heard.filter(([event]) => event === "push").map(([, message]) => message);
	}

	test("a French inspector gets French from a Spanish housekeeper's action, in the list, by push and by SMS", async () => {
		const hotel = await staffedHotel(server, { housekeeper: "es", inspector: "fr" });
		await hotel.setRule("inspection_requested", ["inspector"], ["push", "sms"]);
		await hotel.inspector.patch("/me", CONSENT);
		const pushes = await pushesTo(hotel.inspector);
		await hotel.move(hotel.housekeeper, "inspection");

		const words = { title: "Chambre 101 à inspecter", body: "Harbour Inn" };
		await expect.poll(pushes, PATIENCE).toMatchObject([{ ...words, data: { room_id: hotel.room.id } }]);
		await allDelivered(server);
		expect((await hotel.inspector.get("/alerts")).items).toMatchObject([words]);
		expect((await hotel.inspector.get("/sms-messages")).items).toMatchObject([
			{ phone: CONSENT.phone, body: "Hotel Ops: Chambre 101 à inspecter\nHarbour Inn" },
		]);
		expect((await hotel.admin.get("/sms-messages")).items).toEqual([]);
	});

	test("a device belongs to whoever last signed in on it, until they sign out", async () => {
		const { inspector, technician } = await staffedHotel(server);
		const owners = () => server.db.owner.rows("select member_id from device_tokens");
		for (const member of [inspector, technician, technician]) {
			await member.post("/device-tokens", { token: "shared-phone", platform: "android" });
			expect(await owners()).toEqual([{ member_id: member.memberId }]);
		}
		await inspector.delete("/device-tokens");
		expect(await owners()).toHaveLength(1);
		await technician.post("/auth/logout");
		expect(await owners()).toEqual([]);
	});
});

describe("with the jobs stopped", () => {
	const server = useServer();
	let hotel, services;
	beforeEach(async () => {
		await server.app.jobs.close();
		await server.db.owner.query("delete from alert_deliveries");
		hotel = await staffedHotel(server);
		await hotel.technician.patch("/me", CONSENT);
		services = { push: { send: vi.fn() }, sms: { send: vi.fn() } };
	});

	const sweep = () => sendDueDeliveries(server.db, services, server.app.log);
	const assign = () => hotel.report(hotel.admin, { assignee_id: hotel.technician.memberId });
	const sentTo = (channel, { memberId }) => services[channel].send.mock.calls.filter(([to]) => to === memberId);
	const waiting = () => server.db.owner.rows("select channel from alert_deliveries");

	test("a routine status change makes no delivery and no job, but a failed room is pushed to its housekeeper", async () => {
		const { room, manager, inspector, housekeeper } = hotel;
		const jobs = () => server.db.owner.one("select count(*) from pgboss.job where name = 'alert-deliveries'");
		await server.db.owner.query(sql`update rooms set status = 'inspection' where id = ${room.id}`);
		const before = await jobs();
		await hotel.move(inspector, "ready");
		expect(await manager.get("/alerts/unread")).toEqual({ count: 1 });
		expect([await waiting(), await jobs()]).toEqual([[], before]);

		await server.db.owner.query(
			sql`update rooms set status = 'inspection', assigned_to = ${housekeeper.memberId} where id = ${room.id}`,
		);
		await hotel.move(inspector, "turning", "Dust");
		await sweep();
		expect(sentTo("push", housekeeper).at(-1)[1]).toBe("Room 101 failed inspection");
		expect(sentTo("push", manager)).toEqual([]);
	});

	test.each([
		["consent is withdrawn", { sms_consent: false }],
		["the number changes", { phone: "+33687654321" }],
	])("an SMS queued before %s is not sent", async (_when, change) => {
		await assign();
		expect(await waiting()).toContainEqual({ channel: "sms" });
		await hotel.technician.patch("/me", change);
		await sweep();
		expect(services.sms.send).not.toHaveBeenCalled();
		expect(sentTo("push", hotel.technician)).toHaveLength(1);
		expect(await waiting()).toEqual([]);
	});

	test("switching push off stops it, and leaves SMS and the list", async () => {
		await assign();
		await hotel.technician.patch("/me", { push_enabled: false });
		await assign();
		await sweep();
		expect(sentTo("push", hotel.technician)).toEqual([]);
		expect(sentTo("sms", hotel.technician)).toHaveLength(2);
		expect(await hotel.technician.get("/alerts/unread")).toEqual({ count: 2 });
	});

	test("nothing is sent about an order that has left its recipient's sight meanwhile", async () => {
		const order = await assign();
		await hotel.admin.patch(`/work-orders/${order.id}`, { assignee_id: null });
		await sweep();
		expect([...sentTo("push", hotel.technician), ...sentTo("sms", hotel.technician)]).toEqual([]);
	});

	test("simultaneous senders send each delivery once", async () => {
		for (let count = 0; count < 15; count += 1) await assign();
		await Promise.all([sweep(), sweep(), sweep()]);
		expect(sentTo("push", hotel.technician)).toHaveLength(15);
		expect(sentTo("sms", hotel.technician)).toHaveLength(15);
	});

	test("a failing service is tried five times, each when due, and holds up no other", async () => {
		services.sms.send.mockRejectedValue(new Error("Down"));
		await assign();
		await sweep();
		await sweep();
		expect(services.sms.send).toHaveBeenCalledTimes(1);
		for (let round = 0; round < 6; round += 1) {
			await server.db.owner.query("update alert_deliveries set due_at = now()");
			await sweep();
		}
		expect(services.sms.send).toHaveBeenCalledTimes(5);
		expect(sentTo("push", hotel.technician)).toHaveLength(1);
	});
});

test("a server that is stopping claims no more deliveries", async () => {
	const owner = { rows: vi.fn(), query: vi.fn() };
	await sendDueDeliveries({ owner }, {}, console, AbortSignal.abort());
	expect([...owner.rows.mock.calls, ...owner.query.mock.calls]).toEqual([]);
});
