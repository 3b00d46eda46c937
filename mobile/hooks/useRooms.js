import { useCallback } from "react";
import { refreshRooms, useRoomStore } from "@/stores/rooms";
import { useRefresh } from "./useRefresh";

const NO_ROOMS = [];

const useFreshRooms = (propertyId) => useRefresh(useCallback(() => refreshRooms(propertyId), [propertyId]));

/** A property's rooms in natural order, from the cache at once and then live. It fits PagedList's `list`. */
export function useRooms(propertyId) {
	const board = useRoomStore((state) => state.boards[propertyId]);
	return { items: board ?? NO_ROOMS, loaded: Boolean(board), ...useFreshRooms(propertyId) };
}

/** One of a property's rooms, live. `loaded` with no `room` means that the cached property has none such. */
export function useRoom(propertyId, id) {
	const room = useRoomStore((state) => state.boards[propertyId]?.find((other) => other.id === id));
	const loaded = useRoomStore((state) => propertyId in state.boards);
	return { room, loaded, ...useFreshRooms(propertyId) };
}
