export default {
	settings: {
		language: "Idioma",
		theme: "Tema",
		dark: "Oscuro",
		light: "Claro",
		textSize: "Tamaño del texto",
		sizes: {
			normal: "Normal",
			large: "Grande",
			largest: "Máximo",
		},
		signOut: "Cerrar sesión",
		unsentTitle: "¿Cerrar sesión con trabajo sin guardar?",
		unsentMessage:
			"Parte de tu trabajo no ha llegado al servidor. Quedará en este dispositivo, oculto para los demás, hasta que vuelvas a entrar aquí.",
	},
};
