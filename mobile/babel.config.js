module.exports = {
	// zustand's middleware uses import.meta, which blanks the web page unless it is transformed.
	presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
};
