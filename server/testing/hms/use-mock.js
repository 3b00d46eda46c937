import { afterAll, beforeAll } from "vitest";
import { useServer } from "../server.js";
import { syncedHotel, waitUntil } from "./connected.js";
import { startMock } from "./index.js";

/** The mock, and a real server whose calls to hotel systems all go to it, for the tests of one file. */
export async function useMockedServer(env) {
	const mock = await startMock();
	afterAll(mock.close);
	const server = useServer({ HMS_MOCK_URL: mock.url, ...env });
	// Tests count calls, so polls run only when a test asks for one.
	beforeAll(() => server.db.owner.query("delete from pgboss.schedule where name = 'hms-poll'"));
	// A test may end just as it has woken a worker.
	const unfinished = "select from pgboss.job where name = 'hms-sync' and state < 'completed' and start_after <= now()";
	afterAll(() => waitUntil(async () => !(await server.db.owner.first(unfinished))));
	return { mock, server, connect: (provider, options) => syncedHotel(server, mock, provider, options) };
}

export const OUTAGE = () => ({ status: 503 });

/** Whether a call changes a room's status, with any of the providers. */
export const isWrite = ({ method, path }) => method === "PUT" || /resources\/update|postHousekeepingStatus/.test(path);

/** An `intercept` that handles only the calls that `matches` picks. */
export const only = (matches, intercept) => (call, answer) => (matches(call) ? intercept(call, answer) : answer());

export const startDirty = (hotel) => hotel.change("101", { condition: "dirty" });
