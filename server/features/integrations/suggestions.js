const asWritten = (name) => name.trim().toLowerCase();

/** "Room 007", "#7" and "7" are all "7". A wing's letter stays, so "A7" is not "7". */
const asNumber = (name) =>
	asWritten(name)
		.replace(/^(room|chambre|habitación|hab|no|nº)\b\.?/, "")
		.replace(/[\s#-]/g, "")
		.replace(/^0+(?=\d)/, "");

/** The items that share their key with no other, by that key. */
function uniqueBy(items, keyOf) {
	const found = new Map();
	for (const item of items) found.set(keyOf(item), found.has(keyOf(item)) ? null : item);
	return found;
}

/**
 * Pairs the provider's unmapped rooms with our unmapped rooms of the same number, as a Map of their id to ours.
 * A number that could mean two rooms is not suggested.
 */
export function suggestRooms(theirs, ours) {
	const mapped = new Set(ours.map((room) => room.external_id));
	const suggestions = new Map();
	for (const keyOf of [asWritten, asNumber]) {
		const taken = new Set(suggestions.values());
		const free = ours.filter((room) => room.external_id === null && !taken.has(room.id));
		const open = theirs.filter(({ external_id }) => !mapped.has(external_id) && !suggestions.has(external_id));
		const rooms = uniqueBy(free, (room) => keyOf(room.number));
		for (const [key, remote] of uniqueBy(open, ({ name }) => keyOf(name))) {
			if (remote && rooms.get(key)) suggestions.set(remote.external_id, rooms.get(key).id);
		}
	}
	return suggestions;
}
