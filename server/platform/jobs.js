import { EventEmitter, once } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";
import PgBoss from "pg-boss";

const POLL_MS = 5000;

/**
 * Background work, on pg-boss. Jobs are rows, so they survive a restart and are shared between processes.
 * Add one with SQL's `enqueue(queue, data, start_after)`, in the transaction that calls for it.
 *
 * Jobs are fetched here and not by pg-boss's `work`, which does not await marking a job as done: if the database is
 * away at that moment, the rejection ends the process.
 */
export function createJobs(db, log) {
	const queues = new Map();
	const wakeUps = new EventEmitter().setMaxListeners(0);
	const workers = [];
	const statements = new Set();
	const closing = new AbortController();

	function executeSql(text, values) {
		const statement = db.owner.script(text, values).finally(() => statements.delete(statement));
		statements.add(statement);
		return statement;
	}
	const report = (error) => log.error(`Jobs: ${error.message}`);
	const boss = new PgBoss({ db: { executeSql } }).on("error", report);

	/** Runs the queue's next job, and says whether there was one. */
	async function runNext(name) {
		const [job] = await boss.fetch(name);
		if (!job) return false;
		try {
			await queues.get(name).handler(job.data);
			await boss.complete(name, job.id);
		} catch (error) {
			log.error({ queue: name, stack: error.stack }, error.message);
			await boss.fail(name, job.id, { message: error.message });
		}
		return true;
	}

	async function work(name) {
		while (!closing.signal.aborted) {
			// Listening starts before the fetch, so that a job added during it is not left until the next poll.
			const rest = new AbortController();
			const woken = once(wakeUps, name, { signal: rest.signal }).catch(() => {});
			const poll = setTimeout(() => rest.abort(), POLL_MS);
			if (!(await runNext(name).catch(report))) await woken;
			clearTimeout(poll);
			rest.abort();
		}
	}

	/** pg-boss makes its tables at run time. Users have no grant on them, and get row security as a second lock. */
	async function createTables() {
		await boss.start();
		for (const name of queues.keys()) await boss.createQueue(name);
		const unsecured = await db.owner.rows(`
			select oid::regclass::text as name from pg_class
			where relnamespace = 'pgboss'::regnamespace and relkind in ('r', 'p') and not relrowsecurity`);
		for (const { name } of unsecured) await db.owner.query(`alter table ${name} enable row level security`);
	}

	async function startQueue(name, { cron, concurrency }) {
		if (cron) {
			await boss.schedule(name, cron);
			await db.owner.query("select enqueue($1)", [name]);
		}
		workers.push(...Array.from({ length: concurrency }, () => work(name)));
	}

	return {
		/** Aborts when the server is stopping. A handler with a long backlog leaves the rest for the next start. */
		closing: closing.signal,
		/**
		 * Names the handler of a queue. A job that throws or is cut off runs again, so a handler must be safe to repeat.
		 * With `cron` it also runs on that schedule (UTC), and once at each start to catch up.
		 */
		define(name, handler, { cron, concurrency = 1 } = {}) {
			queues.set(name, { handler, cron, concurrency });
		},
		async start() {
			// Two processes that create a queue at once deadlock.
			await db.takingTurns(createTables);
			await db.listen("jobs", { onMessage: (name) => wakeUps.emit(name) });
			for (const [name, queue] of queues) await startQueue(name, queue);
		},
		/** Lets the jobs under way finish, and pg-boss's own statements too. */
		async close() {
			closing.abort();
			for (const name of queues.keys()) wakeUps.emit(name);
			await Promise.all(workers);
			await boss.stop({ graceful: false });
			while (statements.size > 0) await Promise.allSettled(statements).then(nextTurn);
		},
	};
}
