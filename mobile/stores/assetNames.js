import { assetService } from "@/services/assets";
import { compareNaturally, hasWords } from "@/utils/search";
import { createRecordStore } from "./recordStore";

/** Assets to pick from. They are kept apart from whole assets, since some roles are told only the name. */
export const assetNames = createRecordStore({
	name: "assetNames",
	service: assetService,
	matches: (asset, { property_id, q }) => asset.property_id === property_id && hasWords([asset.name], q),
	compare: (a, b) => compareNaturally(a.name, b.name),
});
