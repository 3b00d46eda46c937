const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const COLOUR = String.raw`/^(#[0-9a-f]{3,8}|(rgb|hsl)a?[(].*|white|black)$/i`;

module.exports = defineConfig([
	expo,
	{ ignores: ["dist", ".expo"] },
	{
		settings: { "import/resolver": { typescript: { project: `${__dirname}/jsconfig.json` } } },
		rules: {
			"import/named": "error",
			"no-restricted-imports": [
				"error",
				{
					name: "react-native",
					importNames: ["Alert"],
					message: "Alert does nothing on the web. Use confirm() from stores/overlays.",
				},
				{ name: "@expo/vector-icons", message: "This bundles every icon font. Use Icon from components/ui." },
			],
			"no-restricted-syntax": [
				"error",
				{ selector: `Literal[value=${COLOUR}]`, message: "Colours belong in constants/tokens.js." },
			],
		},
	},
	{ files: ["constants/tokens.js"], rules: { "no-restricted-syntax": "off" } },
	{ files: ["*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
