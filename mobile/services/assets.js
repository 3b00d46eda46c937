import { photoForm } from "./photos";
import { request } from "./request";

const SCAN_TIMEOUT_MS = 30_000;

const pathOf = (id) => `/assets/${encodeURIComponent(id)}`;

export const assetService = {
	list: (query) => request("GET", "/assets", { query }),
	get: (id) => request("GET", pathOf(id)),
	update: (id, body) => request("PATCH", pathOf(id), { body }),
	scan: async (photo, signal) =>
		request("POST", "/assets/scan", { body: await photoForm(photo), signal, timeout: SCAN_TIMEOUT_MS }),
};
