import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { launch, pass, restart, screen, signIn, tap, type, valueOf } from "@/testing/app";
import { phone } from "@/testing/phone";
import { callsTo, refusal, server, silence } from "@/testing/server";

const CREATE = "POST /work-orders";

beforeEach(async () => {
	await signIn();
	await launch("/orders");
	await tap("Create work order");
	await type("Title", "Leak");
	await tap("Add photo");
});

test("an order leads to its detail, and its photo follows", async () => {
	await tap("Save");
	expect(screen).toHavePathname(`/orders/${server.orders[0].id}`);
	expect(server.photos).toMatchObject([{ record_id: server.orders[0].id }]);
	expect(phone.files.size).toBe(0);
});

test("a prompt refusal shows beside its field, and the form keeps its text and photo", async () => {
	const create = server.routes[CREATE];
	server.routes[CREATE] = () => refusal(400, "invalid_input", { fields: [{ field: "title", code: "invalid" }] });
	await tap("Save");
	expect(screen.getByText("This is not valid")).toBeOnTheScreen();
	expect(screen.queryByText(/^Not saved/)).toBeNull();
	expect(valueOf("Title")).toBe("Leak");

	server.routes[CREATE] = create;
	await tap("Save");
	expect([server.orders.length, server.photos.length]).toEqual([1, 1]);
});

test("a slow server leaves the order pending, through a restart, until it answers", async () => {
	const create = server.routes[CREATE];
	server.routes[CREATE] = silence;
	await tap("Save");
	await pass(3000);
	expect(screen.getByText("Pending")).toBeOnTheScreen();

	await restart("/orders");
	await tap("Leak, Medium, Open, Pending, Unassigned");
	server.routes[CREATE] = create;
	await pass(20_000);
	expect(screen).toHavePathname(`/orders/${server.orders[0].id}`);
	expect([server.orders.length, server.photos.length]).toEqual([1, 1]);
});

test("an order refused later is edited and sent again, and no photo is left on the device", async () => {
	const create = server.routes[CREATE];
	await tap("Add photo");
	server.down = true;
	await tap("Save");
	server.routes[CREATE] = () => refusal(403, "not_allowed");
	server.down = false;
	await pass(5000);

	await tap("Edit and send again");
	expect(screen.getByText("Not allowed")).toBeOnTheScreen();
	expect(valueOf("Title")).toBe("Leak");
	await tap("Remove photo 1");
	server.routes[CREATE] = create;
	await tap("Save");
	expect(screen).toHavePathname(`/orders/${server.orders[0].id}`);
	expect([server.orders.length, server.photos.length, phone.files.size]).toEqual([1, 1, 0]);
	expect(screen.queryByText(/^Not saved/)).toBeNull();
});

test("an order that the device cannot store stays in its form", async () => {
	jest.spyOn(AsyncStorage, "setItem").mockRejectedValueOnce(new Error("The disk is full"));
	await tap("Save");
	expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
	expect(valueOf("Title")).toBe("Leak");
	expect(callsTo(CREATE)).toEqual([]);
});
