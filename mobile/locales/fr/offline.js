export default {
	offline: {
		pending: "En attente",
		queued: "Enregistré sur cet appareil",
		waiting: "Enregistré sur cet appareil. L’envoi se fera dès que le serveur sera joignable.",
		waitingCount: {
			one: "%{count} modification en attente d’envoi",
			other: "%{count} modifications en attente d’envoi",
		},
		notLoaded: "Ceci se chargera au retour de la connexion",
		unsent: "Non envoyé",
		gone: "Ceci n’est plus en attente d’envoi",
		refused: "Non enregistré : %{change}",
		moreRefused: {
			one: "%{count} autre modification non enregistrée",
			other: "%{count} autres modifications non enregistrées",
		},
		resend: "Modifier et renvoyer",
		dismiss: "Ignorer",
		dismissTitle: "Abandonner cette modification ?",
		dismissMessage: "Son texte et ses photos seront supprimés de cet appareil.",
		photoOf: "Photo de %{name}",
		place: "Lieu",
	},
};
