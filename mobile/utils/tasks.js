/** A room that is turning needs cleaning now, and an occupied one will. The others need nothing from a housekeeper. */
const ROOM_RANKS = { turning: 1, occupied: 3, inspection: 4, ready: 5 };

const waitingSince = (room) => (room.status === "turning" ? Date.parse(room.status_changed_at) : 0);

/**
 * One person's work as `{ id, room }` and `{ id, order }`, most pressing first: urgent orders, rooms to clean with the
 * longest wait first, other orders, then the remaining rooms. Ties keep the order in which they came.
 */
export function arrangeTasks(rooms, orders) {
	return [
		...orders.map((order) => ({ id: order.id, order, rank: order.priority === "urgent" ? 0 : 2, since: 0 })),
		...rooms.map((room) => ({ id: room.id, room, rank: ROOM_RANKS[room.status], since: waitingSince(room) })),
	].sort((a, b) => a.rank - b.rank || a.since - b.since);
}
