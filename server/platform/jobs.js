import PgBoss from "pg-boss";

/**
 * Background work, on pg-boss. Jobs are rows, so they survive a restart and are shared between processes.
 * Add one with SQL's `enqueue(queue, data, start_after)`, in the transaction that calls for it.
 */
export function createJobs(db, log) {
	const boss = new PgBoss({ db: { executeSql: db.owner.script } });
	boss.on("error", (error) => log.error(`Jobs: ${error.message}`));
	const queues = new Map();

	function wake(name) {
		for (const workerId of queues.get(name)?.workerIds ?? []) boss.notifyWorker(workerId);
	}

	async function run(name, job) {
		try {
			await queues.get(name).handler(job.data);
		} catch (error) {
			log.error({ queue: name, stack: error.stack }, error.message);
			throw new Error(error.message);
		} finally {
			// Left alone, a worker rests for its polling interval between jobs.
			wake(name);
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

	async function startQueue(name, { cron, concurrency, workerIds }) {
		while (workerIds.length < concurrency) {
			workerIds.push(await boss.work(name, { pollingIntervalSeconds: 5 }, ([job]) => run(name, job)));
		}
		if (!cron) return;
		await boss.schedule(name, cron);
		await db.owner.query("select enqueue($1)", [name]);
	}

	return {
		/**
		 * Names the handler of a queue. A job that throws or is cut off runs again, so a handler must be safe to repeat.
		 * With `cron` it also runs on that schedule (UTC), and once at each start to catch up.
		 */
		define(name, handler, { cron, concurrency = 1 } = {}) {
			queues.set(name, { handler, cron, concurrency, workerIds: [] });
		},
		async start() {
			// Two processes that create a queue at once deadlock.
			await db.takingTurns(createTables);
			await db.listen("jobs", { onMessage: wake });
			for (const [name, queue] of queues) await startQueue(name, queue);
		},
		close: () => boss.stop({ timeout: 10_000 }),
	};
}
