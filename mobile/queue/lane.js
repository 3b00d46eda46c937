const RETRY_MS = [1000, 2000, 5000, 10_000, 30_000];

/**
 * Runs `pass` on each `flush`, never two at a time. While it gives false or fails, it is run again after a growing
 * delay. `flush` resolves when there is no more to do for now.
 */
export function createLane(pass) {
	let running, wanted, timer, stopped;
	let failures = 0;

	async function run() {
		let finished;
		while (wanted && !stopped) {
			wanted = false;
			finished = await pass().catch(() => false);
		}
		running = null;
		failures = finished ? 0 : failures + 1;
		if (!finished && !stopped) timer = setTimeout(flush, RETRY_MS[failures - 1] ?? RETRY_MS.at(-1));
	}

	async function flush() {
		if (stopped) return;
		clearTimeout(timer);
		wanted = true;
		await (running ??= run());
	}

	function stop() {
		stopped = true;
		clearTimeout(timer);
	}

	return { flush, stop };
}
