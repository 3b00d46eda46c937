import { request } from "./request";

const pathOf = (assetId) => `/assets/${encodeURIComponent(assetId)}/readings`;

export const readingService = {
	list: ({ asset_id, ...query }) => request("GET", pathOf(asset_id), { query }),
	create: (assetId, body, key) => request("POST", pathOf(assetId), { body, key }),
	void: ({ asset_id, id }) => request("POST", `${pathOf(asset_id)}/${id}/void`),
};
