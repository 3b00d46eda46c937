import { createUserStore } from "./userStore";

const KEPT_LISTS = 8;
const KEPT_PER_LIST = 200;
const KEPT_OTHERS = 100;

export const listKey = (query) => JSON.stringify(query);

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** What is worth having offline: the top of the latest lists, searches aside, and the latest other records. */
function worthKeeping({ records, lists }) {
	const kept = Object.entries(lists)
		.filter(([, list]) => !list.query.q)
		.slice(-KEPT_LISTS)
		.map(([key, list]) => [key, { query: list.query, ids: list.ids.slice(0, KEPT_PER_LIST), cursor: null }]);
	const ids = [...kept.flatMap(([, list]) => list.ids), ...Object.keys(records).slice(-KEPT_OTHERS)];
	return { records: byId(ids.map((id) => records[id])), lists: Object.fromEntries(kept) };
}

/**
 * A user's cache of one kind of record, with a paged list for each query. Screens read it through hooks/useRecords.
 *
 * `service` has `list(query)` and `get(id)`. `matches(record, query)` and `compare(a, b, query)` mirror the server's
 * filter and order, so that a saved record takes its place in every list without a call. `kind` is given for records
 * that the queue creates, whose pending ones lead each list.
 */
export function createRecordStore({ name, kind, service, matches, compare }) {
	const useStore = createUserStore(name, { records: {}, lists: {} }, worthKeeping);

	/** For each list being loaded, the changes made meanwhile, which its reply may be too old to show. */
	const loading = new Map();

	const select = (records, query) =>
		records.filter((record) => matches(record, query)).sort((a, b) => compare(a, b, query));

	/** The state with one record saved, or removed if `record` is null. */
	function withChange(state, [id, record]) {
		const { [id]: _old, ...records } = state.records;
		if (record) records[id] = record;

		const lists = Object.entries(state.lists).map(([key, list]) => {
			const ids = list.ids.filter((other) => other !== id);
			// A record that sorts after the last one loaded comes with a later page.
			if (record && matches(record, list.query) && (!list.cursor || compare(record, list.last, list.query) <= 0)) {
				const place = ids.findIndex((other) => compare(record, records[other], list.query) < 0);
				ids.splice(place < 0 ? ids.length : place, 0, id);
			}
			return [key, { ...list, ids }];
		});
		return { records, lists: Object.fromEntries(lists) };
	}

	function change(id, record) {
		loading.forEach((changes) => changes.push([id, record]));
		useStore.setState((state) => withChange(state, [id, record]));
		return record;
	}

	const put = (record) => change(record.id, record);
	const remove = (id) => change(id, null);

	/** Fetches pages from `cursor` until it has `atLeast` records. A later load of the same list replaces this one. */
	async function load(query, { before, cursor, atLeast }) {
		const key = listKey(query);
		const changes = [];
		const items = [];
		loading.set(key, changes);
		try {
			do {
				const page = await service.list({ ...query, cursor });
				items.push(...page.items);
				cursor = page.next_cursor;
			} while (cursor && items.length < atLeast);
			if (loading.get(key) !== changes) return;

			useStore.setState(({ records, lists: { [key]: _old, ...lists } }) => {
				const ids = [...new Set([...before, ...items.map((item) => item.id)])];
				const loaded = {
					records: { ...records, ...byId(items) },
					lists: { ...lists, [key]: { query, ids, cursor, last: items.at(-1) } },
				};
				return changes.reduce(withChange, loaded);
			});
		} finally {
			if (loading.get(key) === changes) loading.delete(key);
		}
	}

	const listOf = (query) => useStore.getState().lists[listKey(query)];

	/** Reloads as much of a list as was showing, so that the user keeps their place in it. */
	const refreshList = (query) => load(query, { before: [], atLeast: listOf(query)?.ids.length ?? 0 });

	async function loadMore(query) {
		const list = listOf(query);
		if (list?.cursor && !loading.has(listKey(query)))
			await load(query, { before: list.ids, cursor: list.cursor, atLeast: 0 });
	}

	/** The latest call for each record being fetched. Replies can pass each other, and only that one counts. */
	const fetching = new Map();

	async function refreshRecord(id) {
		const call = service.get(id);
		fetching.set(id, call);
		try {
			const record = await call;
			return fetching.get(id) === call ? put(record) : record;
		} catch (error) {
			if (error.code === "not_found") remove(id);
			throw error;
		} finally {
			if (fetching.get(id) === call) fetching.delete(id);
		}
	}

	return { kind, useStore, select, put, remove, refreshList, loadMore, refreshRecord };
}
