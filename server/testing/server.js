import { afterAll, beforeAll } from "vitest";
import { hashPassword } from "../features/accounts/passwords.js";
import { startSignIn } from "../features/accounts/sign-ins.js";
import { startServer } from "../index.js";
import { readConfig } from "../platform/config.js";
import { insertRow } from "../platform/database/statements.js";
import { apiClient, newEmail, openHotel, PASSWORD, signedInClient, signUp } from "./client.js";
import { createTestDatabase } from "./database.js";

const passwordHash = await hashPassword(PASSWORD);

/** Gives a property a member in this role, and signs them in. */
async function hire({ db, url }, property, role, { name = `The ${role}`, language } = {}) {
	const { token } = await db.asOwner(async (tx) => {
		const userId = await insertRow(tx, "users", { email: newEmail(), name, password_hash: passwordHash });
		await insertRow(tx, "members", {
			user_id: userId,
			org_id: property.org_id,
			role,
			language,
			property_ids: [property.id],
		});
		return startSignIn(tx, userId);
	});
	return signedInClient(url, token);
}

/**
 * Runs the real server for the tests of one file, on an empty database of the engine under test.
 * The object is filled in before the first test. Pass `LABEL_READER: ""` for the real model.
 */
export function useServer(env = {}) {
	const server = {
		signUp: (fields) => signUp(server.url, fields),
		openHotel: (fields) => openHotel(server.url, fields),
		hire: (property, role, fields) => hire(server, property, role, fields),
		/** Runs one statement as this user, with no route in between, and gives its rows. */
		sqlAs: (user, statement) => server.db.asUser(user.userId, (tx) => tx.rows(statement)),
	};
	let database;
	beforeAll(async () => {
		database = await createTestDatabase();
		const settings = { PORT: "0", DATA_DIR: "memory", LOG_LEVEL: "error", LABEL_READER: "stand-in", ...database.env };
		Object.assign(server, await startServer(readConfig({ ...settings, ...env })));
		server.anonymous = apiClient(server.url);
	});
	afterAll(async () => {
		await server.close?.();
		await database.drop();
	});
	return server;
}
