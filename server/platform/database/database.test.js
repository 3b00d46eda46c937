import sql from "sql-template-tag";
import { expect, test, vi } from "vitest";
import { ON_POSTGRES } from "../../testing/database.js";
import { useServer } from "../../testing/server.js";

const server = useServer();

test("every table has row security", async () => {
	const tables = await server.db.owner.rows(`
		select relname, relrowsecurity from pg_class where relnamespace::regnamespace::text in ('public', 'pgboss') and relkind in ('r', 'p')`);
	expect(tables.length).toBeGreaterThan(5);
	expect(tables.filter((table) => !table.relrowsecurity)).toEqual([]);
});

test("every security-definer function fixes its search path", async () => {
	const loose = await server.db.owner.rows(`
		select proname from pg_proc where pronamespace = 'public'::regnamespace and prosecdef and proconfig is null`);
	expect(loose).toEqual([]);
});

test("values have the same types on both engines", async () => {
	const row = await server.db.owner.one(sql`
		select 5::int8 as count, 1510.5::numeric as hours, ${["a,b", "c"]}::text[] as list, ${{ a: 1 }}::jsonb as json,
			'2030-01-01 12:00+02'::timestamptz as time, '2030-01-01'::date as day, ${Buffer.from([0, 255])}::bytea as bytes`);
	expect(row).toEqual({
		count: 5,
		hours: 1510.5,
		list: ["a,b", "c"],
		json: { a: 1 },
		time: "2030-01-01T10:00:00.000Z",
		day: "2030-01-01",
		bytes: Buffer.from([0, 255]),
	});
});

test("a large value goes in and comes back whole", async () => {
	const text = "é".repeat(3_000_000);
	expect((await server.db.owner.one(sql`select ${text}::text as text`)).text === text).toBe(true);
});

test("simultaneous transactions, some failing, each see only their own user", async () => {
	const users = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
	const turns = Array.from({ length: 3000 }, (_, turn) => ({ user: users[turn % 3], fails: turn % 2 === 0 }));
	const seen = await Promise.all(
		turns.map(({ user, fails }) =>
			server.db
				.asUser(user.userId, async (tx) => {
					if (fails) await tx.query(sql`select refuse(${"not_allowed"})`);
					return (await tx.rows("select email from users")).map((row) => row.email).join();
				})
				.catch((error) => error.code),
		),
	);
	expect(seen).toEqual(turns.map(({ user, fails }) => (fails ? "not_allowed" : user.email)));
});

test("a notification is heard after its commit, and never after a rollback", async () => {
	const onMessage = vi.fn();
	await server.db.listen("test_channel", { onMessage });
	await expect(server.db.asOwner((tx) => tx.query("notify test_channel, 'lost'; select 1 / 0"))).rejects.toThrow();
	await server.db.asOwner((tx) => tx.query("notify test_channel, 'kept'"));
	await expect.poll(() => onMessage.mock.calls).toEqual([["kept"]]);
});

test.runIf(ON_POSTGRES)("the loser of a deadlock is told to try again", async () => {
	let holders = 0;
	const lockBoth = (first, second) =>
		server.db.asOwner(async (tx) => {
			await tx.query(sql`select pg_advisory_xact_lock(${first})`);
			holders += 1;
			await vi.waitUntil(() => holders === 2, 20_000);
			await tx.query(sql`select pg_advisory_xact_lock(${second})`);
		});
	const results = await Promise.allSettled([lockBoth(1, 2), lockBoth(2, 1)]);
	expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["unavailable"]);
});
