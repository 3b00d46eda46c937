export default {
	settings: {
		language: "Langue",
		theme: "Thème",
		dark: "Sombre",
		light: "Clair",
		textSize: "Taille du texte",
		sizes: {
			normal: "Normale",
			large: "Grande",
			largest: "Maxi",
		},
		signOut: "Se déconnecter",
		unsentTitle: "Se déconnecter sans tout enregistrer ?",
		unsentMessage:
			"Une partie de votre travail n’a pas atteint le serveur. Elle reste sur cet appareil, à l’abri des autres, jusqu’à votre prochaine connexion ici.",
	},
};
