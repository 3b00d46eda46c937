import { useEffect, useState } from "react";
import { assetService } from "@/services/assets";
import { useOnline } from "@/stores/connection";
import { useDebounced } from "./useDebounced";

/** Another asset of the property with this serial number, if there is one. */
export function useSerialTwin(propertyId, typed, exceptId) {
	const serial = useDebounced(typed.trim());
	const online = useOnline();
	const [found, setFound] = useState(null);

	useEffect(() => {
		if (!serial || !online) return;
		let wanted = true;
		assetService.list({ property_id: propertyId, serial, limit: 2 }).then(
			({ items }) => wanted && setFound({ serial, items }),
			// The warning is a courtesy: saving does not depend on it.
			() => {},
		);
		return () => {
			wanted = false;
		};
	}, [propertyId, serial, online]);

	return found?.serial === typed.trim() ? found.items.find(({ id }) => id !== exceptId) : undefined;
}
