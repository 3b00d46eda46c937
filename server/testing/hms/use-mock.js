import { afterAll, beforeAll } from "vitest";
import { useServer } from "../server.js";
import { syncedHotel } from "./connected.js";
import { startMock } from "./index.js";

/** The mock, and a real server whose calls to hotel systems all go to it, for the tests of one file. */
export async function useMockedServer(env) {
	const mock = await startMock();
	afterAll(mock.close);
	const server = useServer({ HMS_MOCK_URL: mock.url, ...env });
	// Tests count calls, so polls run only when a test asks for one.
	beforeAll(() => server.db.owner.query("delete from pgboss.schedule where name = 'hms-poll'"));
	return { mock, server, connect: (provider, options) => syncedHotel(server, mock, provider, options) };
}

export const OUTAGE = () => ({ status: 503 });

/** Whether a call changes a room's status, with any of the providers. */
export const isWrite = ({ method, path }) => method === "PUT" || /resources\/update|postHousekeepingStatus/.test(path);

/** An `intercept` that handles only the calls that `matches` picks. */
export const only = (matches, intercept) => (call, answer) => (matches(call) ? intercept(call, answer) : answer());

export const startDirty = (hotel) => hotel.change("101", { condition: "dirty" });
