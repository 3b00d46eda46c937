export default {
	settings: {
		language: "Language",
		theme: "Theme",
		dark: "Dark",
		light: "Light",
		textSize: "Text size",
		sizes: {
			normal: "Normal",
			large: "Large",
			largest: "Largest",
		},
		signOut: "Sign out",
		unsentTitle: "Sign out with unsaved work?",
		unsentMessage:
			"Some of your work has not reached the server. It stays on this device, hidden from others, until you sign in here again.",
	},
};
