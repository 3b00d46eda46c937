/**
 * What the queue carries. A change is one POST of `body` to `path`, with its `id` as the Idempotency-Key, and:
 *
 * - `kind`: "move", "order", "asset" or "photo"
 * - `shown`: what screens need to describe it before the server has it
 * - `after`: the id of a change that it builds on, and so waits for and is refused with
 * - `photos`: kept photos to attach once the record exists; `photo`: the one that a photo's change uploads
 * - `error`: why it was refused
 */

const RECORDS = {
	order: { path: "/work-orders", link: "work_order_id" },
	asset: { path: "/assets", link: "asset_id" },
};

/**
 * A move of `room` as the user sees it, through `withMoves`. Its version is fixed now and never taken from a reply:
 * a repeated key is answered with the room as it is by then, which may be someone else's doing.
 */
export const moveChange = (id, room, { to, note }) => ({
	id,
	kind: "move",
	path: `/rooms/${room.id}/transition`,
	body: { to, note, version: room.version },
	after: room.lastMoveId,
	shown: { id: room.id, property_id: room.property_id, number: room.number, from: room.status },
});

/** A new order or asset. It is saved under the change's id, so a list knows it even if the reply is lost. */
export const recordChange = (id, kind, body, { photos = [], shown } = {}) => ({
	id,
	kind,
	path: RECORDS[kind].path,
	body: { ...body, id },
	photos,
	shown,
});

/** A kept photo for an order or asset that the server has. */
export const photoChange = (photo, kind, record) => ({
	id: photo.id,
	kind: "photo",
	path: "/photos",
	body: { [RECORDS[kind].link]: record.id },
	photo,
	shown: { kind, id: record.id, name: record.title ?? record.name },
});

/** The uploads that follow from a change once it is saved as `record`. */
export const uploadsAfter = ({ id, kind, photos = [], queuedAt }, record) =>
	photos.map((photo, index) => ({ ...photoChange(photo, kind, record), after: id, queuedAt: queuedAt + index }));

export const photosOf = ({ photo, photos = [] }) => (photo ? [photo] : photos);

export const isPending = (change) => !change.error;

function withMove(room, { id, body, shown, queuedAt }) {
	// The server is past this move: either it is saved and its reply is still due, or it is about to be refused.
	if (body.version !== room.version || shown.from !== room.status) return { ...room, pending: true };
	return {
		...room,
		pending: true,
		lastMoveId: id,
		status: body.to,
		version: room.version + 1,
		status_changed_at: new Date(queuedAt).toISOString(),
		failure_note: body.note ?? null,
	};
}

/** Rooms as they will be once the pending moves are saved. A room with none stays the same object. */
export function withMoves(rooms, changes) {
	const moves = new Map();
	for (const change of changes) {
		if (change.kind !== "move" || !isPending(change)) continue;
		moves.set(change.shown.id, [...(moves.get(change.shown.id) ?? []), change]);
	}
	return moves.size ? rooms.map((room) => moves.get(room.id)?.reduce(withMove, room) ?? room) : rooms;
}

/** A new order or asset in the shape of a saved one, with its kept photos. */
export const asRecord = ({ body, shown, photos, queuedAt }) => ({
	...body,
	...shown,
	pending: true,
	photo_ids: photos,
	created_at: new Date(queuedAt).toISOString(),
});
