import { roomService } from "@/services/rooms";
import { onStream } from "@/services/stream";
import { createRecordStore } from "./recordStore";
import { currentSession } from "./session";
import { createUserStore } from "./userStore";

const KEPT_PROPERTIES = 3;
const SAVE_DELAY_MS = 5000;

/**
 * `boards` has every room of a property, in the server's natural order, by the property's id. `transitions` is the
 * database's table of moves. A room that has not changed stays the same object, so its tile is not drawn again.
 */
export const useRoomStore = createUserStore(
	"rooms",
	{ boards: {}, transitions: [] },
	({ boards, transitions }) => ({
		boards: Object.fromEntries(Object.entries(boards).slice(-KEPT_PROPERTIES)),
		transitions,
	}),
	SAVE_DELAY_MS,
);

/** Each room's history, newest first. */
export const roomEvents = createRecordStore({
	name: "roomEvents",
	service: { list: roomService.events },
	matches: (event, { room_id }) => event.room_id === room_id,
	compare: (a, b) => b.at.localeCompare(a.at),
});

const boardOf = (propertyId) => useRoomStore.getState().boards[propertyId];

/** The board that changed last goes last, which is how the latest ones are kept. */
const setBoard = (propertyId, rooms) =>
	useRoomStore.setState(({ boards: { [propertyId]: _old, ...others } }) => ({
		boards: { ...others, [propertyId]: rooms },
	}));

/** Replies and the stream overtake each other, so the copy at hand may be the newer. */
const newer = (known, heard) => (known?.revision >= heard.revision ? known : heard);

async function loadBoard(propertyId) {
	const [loaded, transitions] = await Promise.all([roomService.list(propertyId), roomService.transitions()]);
	if (JSON.stringify(transitions) !== JSON.stringify(useRoomStore.getState().transitions)) {
		useRoomStore.setState({ transitions });
	}
	const board = boardOf(propertyId);
	const known = new Map(board?.map((room) => [room.id, room]));
	const rooms = loaded.map((room) => newer(known.get(room.id), room));
	if (rooms.length !== board?.length || rooms.some((room, index) => room !== board[index])) setBoard(propertyId, rooms);
}

const loads = new Map();
const loadKey = (propertyId) => `${currentSession()?.token} ${propertyId}`;

/** Reloads a property's rooms. Calls made during a load share one more load after it, since its reply may be too old. */
export function refreshRooms(propertyId) {
	const key = loadKey(propertyId);
	const load = loads.get(key) ?? {};
	load.wanted = true;
	loads.set(key, load);

	async function loadWhileWanted() {
		try {
			while (load.wanted) {
				load.wanted = false;
				await loadBoard(propertyId);
			}
		} finally {
			loads.delete(key);
		}
	}
	return (load.done ??= loadWhileWanted());
}

/** Reloads rooms that are in use, behind the user's back. If that fails, so will the screen's own reload, which says so. */
export async function catchUp(propertyId) {
	if (boardOf(propertyId) || loads.has(loadKey(propertyId))) await refreshRooms(propertyId).catch(() => {});
}

/** Takes in a room from a reply or the stream. A new number needs a reload, for its place in the order. */
export async function putRoom(room) {
	const board = boardOf(room.property_id);
	const known = board?.find(({ id }) => id === room.id);
	if (newer(known, room) === known) return;
	if (known) {
		const rooms = board.map((other) => (other === known ? room : other));
		setBoard(room.property_id, rooms);
	}
	if (known?.number !== room.number) await catchUp(room.property_id);
}

onStream("room", putRoom);
onStream("rooms", ({ property_id }) => catchUp(property_id));

export const addRoom = async (fields, key) => putRoom(await roomService.create(fields, key));

/** Gives `{ items, skipped }`: the rooms added, and the numbers that were there already. */
export async function addRange(fields, key) {
	const outcome = await roomService.createRange(fields, key);
	await catchUp(fields.property_id);
	return outcome;
}

export const updateRoom = async (room, changes) => putRoom(await roomService.update(room.id, changes));

export async function deleteRoom(room) {
	await roomService.remove(room.id);
	const rooms = boardOf(room.property_id).filter(({ id }) => id !== room.id);
	setBoard(room.property_id, rooms);
}
