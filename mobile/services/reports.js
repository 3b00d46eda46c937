import { request } from "./request";

export const reportService = { get: (query) => request("GET", "/reports", { query }) };
