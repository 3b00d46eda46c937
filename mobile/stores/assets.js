import { assetService } from "@/services/assets";
import { compareNaturally, hasWords } from "@/utils/search";
import { createRecordStore } from "./recordStore";

const searchedTexts = (asset) => [asset.name, asset.manufacturer, asset.model, asset.serial, asset.location];

export const assets = createRecordStore({
	name: "assets",
	service: assetService,
	matches: (asset, { property_id, q }) =>
		asset.property_id === property_id && (!q || hasWords(searchedTexts(asset), q)),
	compare: (a, b) => compareNaturally(a.name, b.name),
});

export const updateAsset = async (id, fields) => assets.put(await assetService.update(id, fields));

/**
 * Creates an asset at most once for `key`. If an earlier try was saved and only its reply was lost, the server answers
 * with that record, so a retry goes on to send whatever the user has changed since.
 */
export async function createAsset({ property_id, scan_confidence, ...fields }, { key, retry }) {
	const asset = await assetService.create({ property_id, scan_confidence, ...fields }, key);
	return retry ? updateAsset(asset.id, fields) : assets.put(asset);
}
