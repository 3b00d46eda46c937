import { defineConfig } from "vitest/config";

// Time-outs only catch a hang. They are long because tests start real databases, models and browsers.
const patient = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
	test: {
		projects: [
			{
				test: {
					...patient,
					name: "server",
					include: ["{server,rules}/**/*.test.js"],
					exclude: ["server/labels/**", "server/trials/**"],
					expect: { poll: { timeout: 20_000 } },
				},
			},
			{
				test: {
					name: "trials",
					include: ["server/trials/*.test.js"],
					testTimeout: 900_000,
					hookTimeout: 120_000,
					expect: { poll: { timeout: 60_000 } },
				},
			},
			{ test: { ...patient, name: "labels", include: ["{server/labels,bench}/**/*.test.js"] } },
			{ test: { ...patient, name: "simulation", include: ["e2e/simulation/*.test.js"] } },
			{ test: { ...patient, name: "browser", include: ["e2e/*.test.js"], expect: { poll: { timeout: 20_000 } } } },
		],
	},
});
