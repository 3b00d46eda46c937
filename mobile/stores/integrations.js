import { integrationService } from "@/services/integrations";
import { createUserStore } from "./userStore";

const SHOWN = { limit: 50 };
const NO_ITEMS = { items: [], next_cursor: null };

/** For each property, its integration with a page of `writes` and of `conflicts`, or null if it has none. */
export const useIntegrations = createUserStore("integrations", {});

/** Rises with each change made here, so that a reply from before it is not shown after it. */
let changes = 0;

function save(propertyId, integration) {
	changes += 1;
	useIntegrations.setState((state) => ({
		[propertyId]: integration && { writes: NO_ITEMS, conflicts: NO_ITEMS, ...state[propertyId], ...integration },
	}));
}

async function load(propertyId) {
	const [integration] = (await integrationService.list({ property_id: propertyId, limit: 1 })).items;
	if (!integration || integration.status === "disconnected") return null;
	const [writes, conflicts] = await Promise.all([
		integrationService.writes(integration.id, SHOWN),
		integrationService.conflicts(integration.id, SHOWN),
	]);
	return { ...integration, writes, conflicts };
}

export async function refreshIntegration(propertyId) {
	const before = changes;
	const integration = await load(propertyId);
	if (changes === before) useIntegrations.setState({ [propertyId]: integration });
}

export const connectSystem = async (fields, key) =>
	save(fields.property_id, await integrationService.connect(fields, key));

export const replaceCredentials = async ({ id, property_id }, credentials) =>
	save(property_id, await integrationService.replaceCredentials(id, credentials));

export const syncNow = async ({ id, property_id }) => save(property_id, await integrationService.sync(id));

export const retrySync = async ({ id, property_id }) => save(property_id, await integrationService.retry(id));

export async function disconnectSystem({ id, property_id }, key) {
	await integrationService.disconnect(id, key);
	save(property_id, null);
}
