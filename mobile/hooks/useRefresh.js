import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { onGap } from "@/services/stream";
import { useConnection } from "@/stores/connection";

/**
 * Runs `load` whenever the screen comes into view, `load` changes, the connection returns or the stream has had a
 * gap, and every 15 s while the stream is down. `load` must be stable.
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
			const stops = [useConnection.subscribe(({ online }) => online && refresh()), onGap(refresh)];
			return () => stops.forEach((stop) => stop());
		}, [refresh]),
	);

	return { error: failure?.load === load ? failure.error : null, refresh };
}
