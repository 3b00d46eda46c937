import { rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { PROVIDER_IDS } from "../../rules/integrations.js";
import { KEY_FILE } from "../platform/secrets.js";
import { apiClient, openHotel } from "../testing/client.js";
import { createTestDatabase } from "../testing/database.js";
import { connectHotel, waitUntil } from "../testing/hms/connected.js";
import { startMock } from "../testing/hms/index.js";
import { startDirty } from "../testing/hms/use-mock.js";
import { runCommand, scratchFolder } from "../testing/process.js";

/** The `hotel-ops` command on lasting data, with a hotel connected to each of these providers. */
async function runWithHotels(providers) {
	const [mock, database] = [await startMock(), await createTestDatabase()];
	onTestFinished(() => Promise.all([mock.close(), database.drop()]));
	const env = {
		...database.env,
		DATA_DIR: await scratchFolder(),
		HMS_MOCK_URL: mock.url,
		PUBLIC_URL: "https://hotel-ops.test",
		LOG_LEVEL: "debug",
	};
	const command = runCommand(env);
	const url = await command.ready;
	const hotels = await Promise.all(
		providers.map(async (provider) =>
			connectHotel({ ...(await openHotel(url)), mock }, provider, { prepare: startDirty }),
		),
	);
	return { env, command, url, hotels };
}

test("changes queued for each provider are sent after a restart, and no secret is ever logged", async () => {
	const { env, command, url, hotels } = await runWithHotels(PROVIDER_IDS);
	const webhookPaths = hotels.flatMap(({ hotel }) => hotel.webhooks.map((webhook) => new URL(webhook.url).pathname));
	for (const { hotel, admin, property, path } of hotels) {
		// A provider's error may quote the request.
		hotel.intercept = ({ headers, body }) => {
			const quote = JSON.stringify([headers.authorization, headers.authtoken, headers["x-api-key"], body]);
			const reasons = { detail: quote, Message: quote, message: quote, messages: [quote] };
			return { status: 429, headers: { "retry-after": "2" }, body: reasons };
		};
		const [{ id, version }] = (await admin.get(`/rooms?property_id=${property.id}`)).items;
		await admin.post(`/rooms/${id}/transition`, { to: "inspection", version });
		await waitUntil(async () => (await admin.get(path)).last_error_detail?.includes("•••"));
	}
	for (const path of webhookPaths) await apiClient(url).post(path, {});
	await command.stop("SIGTERM");

	for (const { hotel } of hotels) hotel.intercept = null;
	const restarted = runCommand(env);
	await waitUntil(() => hotels.every(({ hotel }) => hotel.writes.length > 0));
	for (const { hotel } of hotels) expect(hotel.writes).toEqual([["101", "cleaned"]]);

	const log = command.output() + restarted.output();
	const secrets = [...hotels.map(({ hotel }) => hotel.key), ...webhookPaths.map((path) => path.split("/").at(-1))];
	expect(log).toContain("HTTP 429");
	expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test("without its key, an integration asks for its credentials again and keeps its mapping", async () => {
	const { env, command, hotels } = await runWithHotels(["apaleo"]);
	const [{ hotel, path, admin: before }] = hotels;
	const [{ url: oldWebhook }] = hotel.webhooks;
	await command.stop("SIGTERM");
	expect((await stat(join(env.DATA_DIR, KEY_FILE))).mode & 0o777).toBe(0o600);
	await rm(join(env.DATA_DIR, KEY_FILE));

	const admin = apiClient(await runCommand(env).ready, before.token);
	await expect
		.poll(() => admin.get(path))
		.toMatchObject({ status: "error", last_error: "hms_credentials_lost", needs_credentials: true });

	await admin.patch(path, { credentials: hotel.credentials });
	await expect.poll(() => admin.get(path)).toMatchObject({ status: "connected", syncing: false, mapped_count: 3 });
	expect(hotel.webhooks.map(({ url }) => url === oldWebhook)).toEqual([false]);
});
