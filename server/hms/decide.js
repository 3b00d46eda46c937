/**
 * What a read of the provider does to one room, and what becomes of that room's waiting write. Pure.
 *
 * `room` is our side: `{ status, seen, sent, waiting }`. `seen` is the provider's `{ occupied, condition }` at the last
 * read or write, and null before the first. `sent` is a condition that we tried to write without hearing back.
 * `waiting` is the time, in ms, of a change to `status` that the provider has not had yet, or null.
 * `remote` is an adapter's room.
 */

const DIRTIEST_FIRST = ["turning", "inspection", "ready"];

const NO_CHANGE = { moveTo: null, conflict: null };

/** The provider's time for a change if that falls between the last read and this one, or else the time first seen. */
export function timeOfChange(reportedAt, { lastReadAt, readAt }) {
	return reportedAt > lastReadAt && reportedAt <= readAt ? reportedAt : readAt;
}

/** Some providers store two of our statuses as one condition, so a room can agree without reading the same. */
function agrees(room, { status, condition, writes }) {
	return status === room.status || (writes[room.status] === condition && writes[status] === condition);
}

function providerWins(room, status, reason) {
	if (status === room.status) return NO_CHANGE;
	return { moveTo: status, conflict: room.waiting === null ? null : { winner: "hms", reason, status } };
}

function checkOut(room, remote) {
	// Some hotels do not mark a room dirty at check-out, and what it was during the stay says nothing.
	const cleanedSince = remote.condition !== room.seen.condition && remote.status;
	return providerWins(room, cleanedSince || "turning", "check_out");
}

function firstRead(room, remote) {
	if (remote.occupied) return providerWins(room, "occupied", "check_in");
	if (remote.status === null || agrees(room, remote)) return NO_CHANGE;
	return providerWins(room, remote.status, "later");
}

function cleanlinessChange(room, remote, changedAt) {
	// Only occupancy makes a check-out, also for a room that a manager marked Occupied.
	if (remote.status === null || room.status === "occupied" || agrees(room, remote)) return NO_CHANGE;
	if (room.waiting === null) return providerWins(room, remote.status);

	const lead = changedAt() - room.waiting;
	const reason = lead === 0 ? "dirtier" : "later";
	const isDirtier = DIRTIEST_FIRST.indexOf(remote.status) < DIRTIEST_FIRST.indexOf(room.status);
	if (lead > 0 || (lead === 0 && isDirtier)) return providerWins(room, remote.status, reason);
	return { moveTo: null, conflict: { winner: "app", reason, status: remote.status } };
}

function changeIn(room, remote, changedAt) {
	const { seen } = room;
	if (!seen) return firstRead(room, remote);
	if (remote.occupied) return seen.occupied ? NO_CHANGE : providerWins(room, "occupied", "check_in");
	if (seen.occupied) return checkOut(room, remote);
	if (remote.condition === seen.condition || remote.condition === room.sent) return NO_CHANGE;
	return cleanlinessChange(room, remote, changedAt);
}

function fateOfWrite(room, remote, { moveTo }) {
	if (room.waiting === null) return null;
	if (moveTo) return "drop";
	if (remote.occupied || remote.blocked || remote.status === null) return "hold";
	return remote.writes[room.status] === remote.condition ? "drop" : "send";
}

/**
 * Gives `{ seen, moveTo, conflict, write }`. `conflict` is `{ winner, reason, status }` with the provider's status, and
 * `write` is "send", "hold", "drop", or null if none waits. `changedAt()` gives the time of the provider's change.
 * With no `remote`, or one in a state that we do not know, nothing changes.
 */
export function decide(room, remote, changedAt) {
	const isUnderstood = remote && (remote.occupied || remote.blocked || remote.status !== null);
	if (!isUnderstood) return { ...NO_CHANGE, seen: room.seen, write: room.waiting === null ? null : "hold" };

	const change = changeIn(room, remote, changedAt);
	const seen = { occupied: remote.occupied, condition: remote.condition };
	return { ...change, seen, write: fateOfWrite(room, remote, change) };
}
