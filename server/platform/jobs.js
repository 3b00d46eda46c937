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

	async function startQueue(name, { cron, concurrency, workerIds }) {
		await boss.createQueue(name);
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
			await boss.start();
			await db.listen("jobs", { onMessage: wake });
			for (const [name, queue] of queues) await startQueue(name, queue);
			await db.owner.query("select secure_job_tables()");
		},
		close: () => boss.stop({ timeout: 10_000 }),
	};
}
