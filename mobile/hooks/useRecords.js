import { useCallback, useMemo } from "react";
import { errorText } from "@/locales";
import { toast } from "@/stores/overlays";
import { listKey } from "@/stores/recordStore";
import { usePendingRecords } from "./usePending";
import { useRefresh } from "./useRefresh";
import { useT } from "./useT";

/**
 * One of a record store's lists, for PagedList. It opens from the cache and refreshes behind it.
 * A query that has not been loaded yet is answered from the records at hand, so searching also works offline.
 */
export function useRecordList(store, filters) {
	const t = useT();
	const key = listKey(filters);
	const query = useMemo(() => JSON.parse(key), [key]);
	const list = store.useStore((state) => state.lists[key]);
	const records = store.useStore((state) => state.records);
	const { error, refresh } = useRefresh(useCallback(() => store.refreshList(query), [store, query]));

	const pending = usePendingRecords(store.kind);

	const items = useMemo(() => {
		const saved = list ? list.ids.map((id) => records[id]) : store.select(Object.values(records), query);
		const waiting = store.select(pending, query);
		// After a lost reply the server lists a record that is still pending here, where its photos are.
		return [...waiting, ...saved.filter(({ id }) => !waiting.some((record) => record.id === id))];
	}, [list, records, pending, store, query]);
	const loadMore = () => store.loadMore(query).catch((failure) => toast(errorText(t, failure), "danger"));

	return { items, loaded: Boolean(list), hasMore: Boolean(list?.cursor), error, refresh, loadMore };
}

/** One record, from the cache at once and then from the server. */
export function useRecord(store, id) {
	const record = store.useStore((state) => state.records[id]);
	return { record, ...useRefresh(useCallback(() => store.refreshRecord(id), [store, id])) };
}
