import { useMemo } from "react";
import { asRecord, isPending } from "@/queue/changes";
import { useChanges } from "@/stores/queue";

/** The new records of a kind that the server does not have yet, latest first. */
export function usePendingRecords(kind) {
	const changes = useChanges();
	return useMemo(
		() =>
			changes
				.filter((change) => change.kind === kind && isPending(change))
				.map(asRecord)
				.reverse(),
		[changes, kind],
	);
}

/** The uploads of a saved record that are pending or were refused. */
export const useUploads = (recordId) => useChanges().filter(({ photo, shown }) => photo && shown.id === recordId);
