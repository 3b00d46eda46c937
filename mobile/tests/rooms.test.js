import { afterEach, beforeEach, expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { authenticate, restoreSession } from "@/services/session";
import { openStream } from "@/services/stream";
import { refreshRooms, useRoomStore } from "@/stores/rooms";
import { currentSession } from "@/stores/session";
import { closeUserStores } from "@/stores/userStore";
import { ADDRESS, PROPERTY, server } from "@/testing/server";
import { stream } from "@/testing/socket";

const roomOf = (number, fields) => ({
	id: `id-${number}`,
	property_id: PROPERTY.id,
	number,
	status: "turning",
	version: 1,
	revision: 1,
	...fields,
});
const inspected = (revision) => roomOf("101", { status: "inspection", version: 2, revision });
const board = () => useRoomStore.getState().boards[PROPERTY.id];
const serve = (...items) => (server.routes["GET /rooms"] = () => ({ items }));

let closeStream;
beforeEach(async () => {
	await authenticate(ADDRESS, "/auth/login", { email: "sam@example.com", password: "right password" });
	closeStream = openStream(currentSession());
	serve(roomOf("101"), roomOf("102"));
	await refreshRooms(PROPERTY.id);
});
afterEach(() => {
	closeStream();
	closeUserStores();
});

test("an event replaces its own room, and an older reply does not undo it", async () => {
	const [, other] = board();
	stream.send("room", inspected(2));
	await refreshRooms(PROPERTY.id);
	expect(board()[0]).toEqual(inspected(2));
	expect(board()[1]).toBe(other);
});

test("a room added during a load is not lost to that load's reply", async () => {
	const loading = refreshRooms(PROPERTY.id);
	serve(roomOf("100"), roomOf("101"), roomOf("102"));
	stream.send("room", roomOf("100"));
	await loading;
	expect(board().map(({ number }) => number)).toEqual(["100", "101", "102"]);
});

test("a burst of events is saved once, and the rooms are there after a start with no server", async () => {
	AsyncStorage.setItem.mockClear();
	for (let revision = 2; revision <= 50; revision += 1) stream.send("room", inspected(revision));
	closeUserStores();
	expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);

	server.down = true;
	await restoreSession();
	expect(board()).toEqual([inspected(50), roomOf("102")]);
});
