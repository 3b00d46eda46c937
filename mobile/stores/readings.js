import { readingService } from "@/services/readings";
import { assets } from "./assets";
import { createRecordStore } from "./recordStore";
import { schedules } from "./schedules";

export const readings = createRecordStore({
	name: "readings",
	service: readingService,
	matches: (reading, { asset_id }) => reading.asset_id === asset_id,
	compare: (a, b) => b.at.localeCompare(a.at),
});

export const readingsOf = (asset) => ({ asset_id: asset.id, limit: 5 });

/** A change to the meter also changes its log and its schedules. The change is saved even if those fail to load. */
async function showMeter(asset) {
	await Promise.allSettled([readings.refreshList(readingsOf(asset)), schedules.refreshList({ asset_id: asset.id })]);
	assets.put(asset);
}

export const addReading = async (assetId, fields, key) => showMeter(await readingService.create(assetId, fields, key));

export const voidReading = async (reading) => showMeter(await readingService.void(reading));
