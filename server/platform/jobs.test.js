import { expect, onTestFinished, test, vi } from "vitest";
import { useServer } from "../testing/server.js";
import { createJobs } from "./jobs.js";

const server = useServer();

test("a job runs only if its transaction commits", async () => {
	const handler = vi.fn();
	const jobs = createJobs(server.db, server.app.log);
	jobs.define("greet", handler);
	await jobs.start();
	onTestFinished(jobs.close);

	await expect(
		server.db.asOwner((tx) => tx.query(`select enqueue('greet', '{"n": 1}'); select 1 / 0`)),
	).rejects.toThrow();
	await server.db.asOwner((tx) => tx.query(`select enqueue('greet', '{"n": 2}')`));
	await expect.poll(() => handler.mock.calls).toEqual([[{ n: 2 }]]);
});

test("the daily upkeep also runs at start", async () => {
	await expect
		.poll(() => server.db.owner.rows("select state from pgboss.job where name = 'upkeep'"))
		.toContainEqual({ state: "completed" });
});

test("users cannot add jobs", async () => {
	await expect(server.sqlAs(await server.signUp(), "select enqueue('upkeep')")).rejects.toThrow("Not allowed");
});
