import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

export default [
	// The app has its own configuration, with Expo's rules.
	{ ignores: ["mobile/", "web/"] },
	js.configs.recommended,
	{
		languageOptions: { ecmaVersion: "latest", sourceType: "module", globals: globals.node },
		plugins: { import: importPlugin },
		settings: { "import/ignore": ["node_modules"] },
		rules: {
			eqeqeq: ["error", "smart"],
			"no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
			"prefer-const": "error",
			// With no type checker, these are what catch a misspelled import.
			"import/named": "error",
			"import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
			"import/no-duplicates": "error",
		},
	},
	// Functions handed to the page run in the browser.
	{ files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
];
