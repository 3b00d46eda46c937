/** The version of a stored change's shape. It is part of the key, so an app never misreads another version's. */
const FORMAT = 1;

const inOrder = (a, b) => a.queuedAt - b.queuedAt || a.id.localeCompare(b.id);

/**
 * One owner's changes in `storage`, which has AsyncStorage's methods. Each has a key of its own, so that a write is
 * all or nothing, and two browser tabs cannot overwrite each other's.
 */
export function openJournal(storage, owner) {
	const prefix = `${owner}/queue/v${FORMAT}/`;
	const holds = (key) => key.startsWith(prefix);
	let parsed = new Map();

	/** Every change, oldest first. One that is as it was stays the same object. */
	async function read() {
		const keys = (await storage.getAllKeys()).filter(holds);
		const texts = (await storage.multiGet(keys)).map(([, text]) => text).filter(Boolean);
		parsed = new Map(texts.map((text) => [text, parsed.get(text) ?? JSON.parse(text)]));
		return [...parsed.values()].sort(inOrder);
	}

	return {
		holds,
		read,
		write: (change) => storage.setItem(prefix + change.id, JSON.stringify(change)),
		remove: (change) => storage.removeItem(prefix + change.id),
	};
}
