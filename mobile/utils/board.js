import { ROOM_STATUSES } from "@rules/rooms";

/** The moves that a member may make from a room's status. The database enforces the same. */
export function movesFor(transitions, room, member) {
	if (member.role === "housekeeper" && room.assigned_to && room.assigned_to !== member.id) return [];
	return transitions.filter(
		({ from, roles }) => from === room.status && (member.role === "admin" || roles.includes(member.role)),
	);
}

/** `scope` is "mine", "unassigned" or "all". */
export const inScope = (rooms, scope, member) =>
	scope === "all" ? rooms : rooms.filter((room) => room.assigned_to === (scope === "mine" ? member.id : null));

export function countByStatus(rooms) {
	const counts = Object.fromEntries(ROOM_STATUSES.map((status) => [status, 0]));
	for (const room of rooms) counts[room.status] += 1;
	return counts;
}

/** `[floor, rooms]` pairs, from the lowest floor up. */
function byFloor(rooms) {
	const floors = new Map();
	for (const room of rooms) {
		if (!floors.has(room.floor)) floors.set(room.floor, []);
		floors.get(room.floor).push(room);
	}
	return [...floors].sort(([a], [b]) => a - b);
}

/** The rooms in a status, the longest waiting first. */
export const waitingIn = (rooms, status) =>
	rooms.filter((room) => room.status === status).sort((a, b) => a.status_changed_at.localeCompare(b.status_changed_at));

/** The grid's lines, each with its `length` and `offset`: a floor's heading, then its rooms in rows of `columns`. */
export function gridLines(rooms, { columns, headingHeight, rowHeight }) {
	const lines = [];
	let offset = 0;
	function add(line, length) {
		lines.push({ ...line, length, offset });
		offset += length;
	}
	for (const [floor, onFloor] of byFloor(rooms)) {
		add({ key: String(floor), floor, count: onFloor.length }, headingHeight);
		for (let start = 0; start < onFloor.length; start += columns) {
			add({ key: `${floor} ${start}`, rooms: onFloor.slice(start, start + columns) }, rowHeight);
		}
	}
	return lines;
}
