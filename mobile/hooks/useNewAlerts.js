import { useEffect } from "react";
import { onStream } from "@/services/stream";

const GATHER_MS = 500;

/** Calls `handler`, which must be stable, soon after alerts arrive or go out of sight: once for a whole burst. */
export function useNewAlerts(handler) {
	useEffect(() => {
		let timer = null;
		function gather() {
			timer ??= setTimeout(() => {
				timer = null;
				handler();
			}, GATHER_MS);
		}
		const stops = ["alerts", "work_order_lost"].map((event) => onStream(event, gather));
		return () => {
			clearTimeout(timer);
			stops.forEach((stop) => stop());
		};
	}, [handler]);
}
