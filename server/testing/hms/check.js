/**
 * `npm run check:hms -- FOLDER` puts each adapter through all that it does, against its mock, and holds every request
 * and reply to FOLDER/<provider>.openapi.json.
 */
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { PROVIDER_IDS } from "../../../rules/integrations.js";
import { openAccount } from "../../hms/adapters/index.js";
import { createTransport } from "../../hms/transport.js";
import { createContract } from "./contract.js";
import { roomNumbers, startMock } from "./index.js";

/** The settings that change what an adapter sends, beside the mock's usual ones. */
const VARIANTS = {
	opera: [{ uses_inspected: false, username: "integration", password: "resource owner" }],
	mews: [{ environment: "demo", enterprise_id: crypto.randomUUID() }],
	cloudbeds: [{ uses_inspected: false }],
	rms: [{ turning_status_id: "11", inspection_status_id: "12", ready_status_id: "13" }],
};

/** Calls that the providers' files leave out. Any other call that a file does not cover is a fault. */
const UNCOVERED = { apaleo: /^\/(connect\/token|v1\/subscriptions)/ };

async function exercise(mock, transport, provider, settings) {
	const hotel = mock.addHotel(provider, { numbers: roomNumbers(settings ? 5 : 1010), settings });
	hotel.checkIn("102");
	hotel.change("103", { blocked: true });
	hotel.change("104", { notABedroom: true });
	const account = openAccount(transport, { provider, credentials: hotel.credentials, timeZone: hotel.timeZone });

	const [room] = await account.readRooms();
	for (const status of ["turning", "inspection", "ready"]) await account.write(room, status);
	assert.equal(hotel.writes.length, 3);
	hotel.refusesWrites = true;
	await assert.rejects(account.write(room, "turning"), { code: "hms_refused" });

	if (account.webhooks) {
		await account.webhooks.add("https://hotel-ops.test/webhook");
		await account.webhooks.remove((await account.webhooks.list())[0].id);
	}
	hotel.rooms.length = 0;
	await assert.rejects(account.readRooms(), { code: "hms_no_rooms" });
}

async function checkProvider(provider, folder) {
	const check = createContract(JSON.parse(await readFile(resolve(folder, `${provider}.openapi.json`))));
	const exchanges = [];
	const mock = await startMock({ onExchange: (exchange) => exchanges.push(exchange) });
	const transport = createTransport({ mockUrl: mock.url });
	try {
		for (const settings of [undefined, ...(VARIANTS[provider] ?? [])])
			await exercise(mock, transport, provider, settings);
	} finally {
		await transport.close();
		await mock.close();
	}

	const results = exchanges.map((exchange) => ({ ...exchange, ...check(exchange) }));
	const covered = results.filter(({ operation }) => operation);
	const problems = results.flatMap(({ call, operation, problems: found }) => {
		if (!operation && !UNCOVERED[provider]?.test(call.path)) return [`${call.method} ${call.path} is not in the file`];
		return found.map((problem) => `${operation}: ${problem}`);
	});
	const operations = new Set(covered.map(({ operation }) => operation)).size;
	console.log(
		`${provider}: ${covered.length} exchanges checked on ${operations} operations, ` +
			`${results.length - covered.length} not covered, ${problems.length} problems`,
	);
	for (const problem of new Set(problems)) console.log(`  ${problem.slice(0, 500)}`);
	return problems.length === 0;
}

const [folder] = process.argv.slice(2);
if (!folder) {
	console.error("Name the folder that holds <provider>.openapi.json: npm run check:hms -- FOLDER");
	process.exit(2);
}
for (const provider of PROVIDER_IDS) {
	if (!(await checkProvider(provider, folder))) process.exitCode = 1;
}
