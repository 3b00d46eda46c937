const TRANSFORMED = "(jest-)?react-native|@react-native|@react-navigation|expo|@expo|i18n-js|make-plural";

const project = (platform) => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	// The presets ask Babel for Metro's defaults; the app's own configuration needs the platform too.
	transform: {
		"\\.[jt]sx?$": [
			"babel-jest",
			{ configFile: require.resolve("./babel.config.js"), caller: { name: "metro", bundler: "metro", platform } },
		],
	},
	transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/$1",
		"^@rules/(.*)$": "<rootDir>/../rules/$1",
		"^zod$": "<rootDir>/node_modules/zod",
	},
	modulePaths: ["<rootDir>/node_modules"],
	setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
});

// The time limit allows for a cold cache, when the first test of a file compiles React Native.
module.exports = { projects: ["ios", "android"].map(project), testTimeout: 400_000, maxWorkers: 2 };
