import { beforeEach, expect, test } from "@jest/globals";
import { act } from "expo-router/testing-library";
import { Platform } from "react-native";
import { signOut } from "@/services/session";
import { launch, pass, screen, signIn, tap } from "@/testing/app";
import { phone } from "@/testing/phone";
import { callsTo, PROPERTY, refusal, server } from "@/testing/server";
import { stream } from "@/testing/socket";

const ALERT = {
	id: "id-alert",
	event: "wo_assigned",
	title: "Work order assigned to you",
	body: "Leak · Harbour Inn",
	property_id: PROPERTY.id,
	work_order_id: "id-order",
	created_at: "2026-06-15T12:00:00.000Z",
	unread: true,
};
const PUSH = { title: ALERT.title, body: ALERT.body, data: ALERT };

beforeEach(async () => {
	Object.assign(server.routes, {
		"GET /alerts": () => ({ items: [ALERT], next_cursor: null }),
		"GET /alerts/unread": () => ({ count: 100 }),
		"POST /alerts/:id/read": () => ({ ...ALERT, unread: false }),
		"GET /work-orders/:id": () => refusal(404, "not_found"),
	});
	await signIn();
});

async function receivePush() {
	act(() => stream.send("push", PUSH));
	await pass();
}

test("a push raises a system notification, which opens its order, and is cleared on signing out", async () => {
	await launch("/settings");
	await receivePush();
	expect(phone.notifications).toMatchObject([PUSH]);

	act(() => phone.tapNotification(PUSH));
	await pass();
	expect(screen).toHavePathname("/orders/id-order");
	expect(callsTo("POST /alerts/:id/read")).toHaveLength(1);

	await act(signOut);
	expect(phone.notifications).toEqual([]);
});

test("with notifications denied, a push is a toast and the list still works", async () => {
	phone.notificationsAllowed = false;
	await launch("/settings");
	await receivePush();
	expect(phone.notifications).toEqual([]);
	expect(screen.getByText(ALERT.title)).toBeTruthy();

	await tap("Alerts, 99+ unread");
	expect(await screen.findByText(ALERT.body)).toBeTruthy();
});

test("Expo Go notifies on iOS, and on Android, where it cannot, shows a toast", async () => {
	phone.inExpoGo = true;
	await launch("/settings");
	await receivePush();
	expect(phone.notifications).toHaveLength(Platform.OS === "ios" ? 1 : 0);
	expect(screen.queryAllByText(ALERT.title)).toHaveLength(Platform.OS === "ios" ? 0 : 1);
});

test("each user of a phone registers the same device token", async () => {
	await launch("/settings");
	await act(signOut);
	await act(() => signIn("alex@example.com"));
	await pass();
	const [first, second] = callsTo("POST /device-tokens");
	expect(first.body.platform).toBe(Platform.OS);
	expect(second).toMatchObject({ token: "alex@example.com", body: first.body });
});
