import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useConnection } from "@/stores/connection";

/**
 * Runs `load` whenever the screen comes into view, `load` changes or the connection returns. `load` must be stable.
 * Returns the latest run's `error`, and `refresh` to run it again.
 */
export function useRefresh(load) {
	const [failure, setFailure] = useState(null);
	const latest = useRef(0);

	const refresh = useCallback(async () => {
		const run = ++latest.current;
		setFailure(null);
		try {
			await load();
		} catch (error) {
			if (run === latest.current) setFailure({ load, error });
		}
	}, [load]);

	useFocusEffect(
		useCallback(() => {
			refresh();
			return useConnection.subscribe(({ online }) => online && refresh());
		}, [refresh]),
	);

	return { error: failure?.load === load ? failure.error : null, refresh };
}
