import { assetService } from "@/services/assets";
import { compareNaturally, hasWords } from "@/utils/search";
import { createRecordStore } from "./recordStore";

const searchedTexts = (asset) => [asset.name, asset.manufacturer, asset.model, asset.serial, asset.location];

export const assets = createRecordStore({
	name: "assets",
	kind: "asset",
	service: assetService,
	matches: (asset, { property_id, q }) =>
		asset.property_id === property_id && (!q || hasWords(searchedTexts(asset), q)),
	compare: (a, b) => compareNaturally(a.name, b.name),
});

export const updateAsset = async (id, fields) => assets.put(await assetService.update(id, fields));
