import { useCallback, useMemo } from "react";
import { withMoves } from "@/queue/changes";
import { useChanges } from "@/stores/queue";
import { refreshRooms, useRoomStore } from "@/stores/rooms";
import { useRefresh } from "./useRefresh";

const NO_ROOMS = [];

const useFreshRooms = (propertyId) => useRefresh(useCallback(() => refreshRooms(propertyId), [propertyId]));

/** A property's rooms in natural order, from the cache at once and then live, with pending moves. It fits PagedList's `list`. */
export function useRooms(propertyId) {
	const board = useRoomStore((state) => state.boards[propertyId]);
	const changes = useChanges();
	const items = useMemo(() => withMoves(board ?? NO_ROOMS, changes), [board, changes]);
	return { items, loaded: Boolean(board), ...useFreshRooms(propertyId) };
}

/** One of a property's rooms, live. `loaded` with no `room` means that the cached property has none such. */
export function useRoom(propertyId, id) {
	const known = useRoomStore((state) => state.boards[propertyId]?.find((other) => other.id === id));
	const changes = useChanges();
	const room = useMemo(() => known && withMoves([known], changes)[0], [known, changes]);
	const loaded = useRoomStore((state) => propertyId in state.boards);
	return { room, loaded, ...useFreshRooms(propertyId) };
}
