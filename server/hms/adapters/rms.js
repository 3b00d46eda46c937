import { DateTime } from "luxon";
import { z } from "zod";
import { readAllPages } from "./paging.js";
import { keepSignedIn } from "./sign-in.js";

const HOSTS = {
	australia: "https://restapi8.rmscloud.com",
	usa: "https://restapi13.rmscloud.com",
	europe: "https://restapi11.rmscloud.com",
	china: "https://restapi9.rmscloud.cn",
};
const PAGE_SIZE = 500;
const TOKEN_SECONDS = 24 * 3600;
const READS = { dirty: "turning", inspect: "inspection", clean: "ready" };
const SPELLINGS = { dirty: "vacantDirty", inspect: "vacantInspect", clean: "vacantClean" };
const EVENTS = {
	area: ["areaVacantClean", "areaVacantDirty", "areaVacantInspect", "areaOccupied", "areaMaintenance"],
	reservation: ["arrived", "departed"],
};

// Passwords go to this address next, so it must be one of RMS's own.
const RmsAddress = z.url({ protocol: /^https$/, hostname: /\.rmscloud\.(com|cn)$/ });
const Token = z.object({ token: z.string().min(1) });
const Area = z.object({
	id: z.number(),
	name: z.string(),
	inactive: z.boolean().nullish(),
	// Replies spell it as "Vacant Clean", "VacantClean", "vacantClean" or "Clean".
	cleanStatus: z.string().transform((text) => text.toLowerCase().replace(/\s|^vacant/g, "")),
	customCleanStatusId: z.number().nullish(),
	modifiedDate: z.string().nullish(),
});
const OneArea = z.union([Area, z.tuple([Area]).transform(([area]) => area)]);
const Stays = z.array(z.object({ areaId: z.number().nullish() }));
const Webhooks = z.array(z.object({ id: z.number(), endpoint: z.string() }));

function standardStatuses({ uses_inspected }) {
	const writes = { turning: "dirty", inspection: uses_inspected ? "inspect" : "dirty", ready: "clean" };
	return {
		writes,
		conditionOf: (area) => area.cleanStatus,
		statusOf: (area) => READS[area.cleanStatus],
		queryFor: (status) => ({ status: SPELLINGS[writes[status]] }),
	};
}

/** For a property that has replaced RMS's statuses with its own. */
function customStatuses({ turning_status_id, inspection_status_id, ready_status_id }) {
	const writes = { turning: turning_status_id, inspection: inspection_status_id, ready: ready_status_id };
	const conditionOf = (area) => String(area.customCleanStatusId || area.cleanStatus);
	return {
		writes,
		conditionOf,
		statusOf: (area) =>
			Object.keys(writes).find((status) => writes[status] === conditionOf(area)) ?? READS[area.cleanStatus],
		queryFor: (status) => ({ customCleanStatusId: writes[status] }),
	};
}

async function signIn(client, { region, client_id, client_password, agent_id, agent_password, module_type }) {
	const base = await client.call({ url: `${HOSTS[region]}/clienturl/${client_id}`, reply: RmsAddress });
	const { token } = await client.call({
		method: "POST",
		url: new URL("/authToken", base),
		json: {
			agentId: Number(agent_id),
			agentPassword: agent_password,
			clientId: Number(client_id),
			clientPassword: client_password,
			moduleType: [module_type],
		},
		reply: Token,
	});
	return { base, token: client.hide(token), seconds: TOKEN_SECONDS };
}

export const rms = {
	// RMS blocks a client for a minute after 30 calls on areas in 10 seconds.
	rateLimit: { calls: 25, perMs: 10_000 },
	reasonIn: (body) => body.message,

	open(client, credentials, { timeZone }) {
		const propertyId = Number(credentials.hotel_id);
		const { writes, conditionOf, statusOf, queryFor } = (
			credentials.ready_status_id ? customStatuses : standardStatuses
		)(credentials);
		const signedIn = keepSignedIn(() => signIn(client, credentials));
		const call = (path, request) =>
			signedIn(({ base, token }) =>
				client.call({ ...request, url: new URL(path, base), headers: { authtoken: token } }),
			);

		async function readRooms() {
			const areas = await readAllPages(
				(area) => area.id,
				async ({ offset }) => {
					const query = { propertyId, modelType: "full", limit: PAGE_SIZE, offset };
					const records = await call("/areas", { query, reply: z.array(Area) });
					return { records, more: records.length === PAGE_SIZE };
				},
			);
			// Staff can overwrite "occupied" by hand, and this list leaves out overdue guests, so either one counts.
			const stays = await call("/reservations/inHouse", { query: { propertyId, modelType: "lite" }, reply: Stays });
			const inHouse = new Set(stays.map((stay) => stay.areaId));

			return areas
				.filter((area) => area.id !== 0 && !area.inactive)
				.map((area) => {
					const blocked = area.cleanStatus === "maintenance";
					return {
						id: String(area.id),
						name: area.name,
						hotel: String(propertyId),
						occupied: inHouse.has(area.id) || area.cleanStatus === "occupied",
						blocked,
						condition: blocked ? area.cleanStatus : conditionOf(area),
						status: blocked ? null : (statusOf(area) ?? null),
						writes,
						// Turning a local time into an instant is slow, and only a conflict needs it.
						get changedAt() {
							return DateTime.fromSQL(area.modifiedDate ?? "", { zone: timeZone }).toMillis();
						},
					};
				});
		}

		/** The reply to a write is not documented, so the area is read back. */
		async function write({ id }, status) {
			const reply = await call(`/areas/${id}/cleanStatus`, { method: "PUT", query: queryFor(status) });
			if (reply?.success === false) throw client.failure("hms_refused", reply.message);
			const area = await call(`/areas/${id}`, { query: { modelType: "full" }, reply: OneArea });
			if (conditionOf(area) !== writes[status]) {
				throw client.failure("hms_refused", `the area is still ${area.cleanStatus}`);
			}
		}

		const webhooks = {
			async list() {
				const all = await call("/webhooks", { query: { propertyId, limit: PAGE_SIZE }, reply: Webhooks });
				return all.map(({ id, endpoint }) => ({ id, url: endpoint }));
			},
			async add(endpoint) {
				for (const [entityType, subActions] of Object.entries(EVENTS)) {
					for (const subAction of subActions) {
						const json = {
							endpoint,
							entityType,
							action: "statusModification",
							subAction,
							propertyId,
							modelType: "lite",
						};
						await call("/webhooks", { method: "POST", json });
					}
				}
			},
			remove: (id) => call(`/webhooks/${id}`, { method: "DELETE" }),
		};

		return { readRooms, write, webhooks };
	},
};
