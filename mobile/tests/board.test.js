import { beforeEach, expect, test } from "@jest/globals";
import { act } from "@testing-library/react-native";
import { launch, pass, restart, screen, signIn, tap, type } from "@/testing/app";
import { addRoom, refusal, server } from "@/testing/server";
import { stream } from "@/testing/socket";

const tile = (name) => screen.getByRole("button", { name });

let room;
beforeEach(() => {
	room = addRoom("101", { assigned_to: "me" });
	addRoom("102", { status: "inspection" });
});

async function openBoard(role) {
	server.role = role;
	await signIn();
	await launch();
}

test("a housekeeper's Board opens on their own rooms, and follows the stream", async () => {
	await openBoard("housekeeper");
	expect(tile("Room 101, Turning")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /^Room 102/ })).toBeNull();

	await act(() => stream.send("room", { ...room, status: "ready", version: 2, revision: 2 }));
	expect(tile("Room 101, Ready")).toBeOnTheScreen();
});

test("a cold start offline shows the Board with its pending move, which is sent when the server is back", async () => {
	await openBoard("housekeeper");
	server.down = true;
	await tap("Room 101, Turning");
	await tap("Send to inspection");
	await restart();
	expect(screen.getByText(/^Offline.*1 change is waiting/)).toBeOnTheScreen();
	expect(tile("Room 101, Pending, Inspection")).toBeOnTheScreen();

	server.down = false;
	await pass(5000);
	expect(tile("Room 101, Inspection")).toBeOnTheScreen();
	expect(server.moves).toMatchObject([{ to: "inspection", version: 1 }]);
});

test("a stale move says so, and the room is refreshed", async () => {
	await openBoard("manager");
	await tap("Room 101, Turning");
	Object.assign(room, { status: "ready", version: 3, revision: 3 });
	await tap("Send to inspection");
	expect(screen.getByText("Room changed by someone else")).toBeOnTheScreen();
	expect(screen.getByText("Ready")).toBeOnTheScreen();

	await tap("Dismiss");
	expect(screen.queryByText("Room changed by someone else")).toBeNull();
});

test("a refused Fail keeps its note", async () => {
	server.routes["POST /rooms/:id/transition"] = () => refusal(403, "not_allowed");
	await openBoard("inspector");
	await tap("Room 102, Inspection");
	await tap("Fail");
	await type("Note", "mirror smudged");
	await tap("Fail");
	expect(screen.getByText("Not allowed")).toBeOnTheScreen();
	await tap("Show");
	expect(screen.getByText("mirror smudged")).toBeOnTheScreen();
});
