export default {
	alerts: {
		title: "Alertes",
		bell: "Alertes, %{unread} à lire",
		new: "Nouveau",
		readAll: "Tout marquer comme lu",
		filters: { all: "Toutes", unread: "Non lues" },
		empty: { all: "Aucune alerte pour l’instant", unread: "Vous êtes à jour" },
		emptyMessage: "Les nouvelles de vos chambres et de vos interventions s’affichent ici.",
	},
	notifications: {
		channels: { push: "Push", sms: "SMS" },
		push: "Notifications push",
		pushHint: "Elles arrivent tant que Hotel Ops est ouvert. La liste garde toutes les alertes dans tous les cas.",
		permission: {
			undetermined: "Autorisez les notifications sur cet appareil pour voir les alertes dès leur arrivée.",
			denied: "Les notifications sont bloquées dans les réglages de l’appareil. Vos alertes restent sous la cloche.",
			unavailable: "Cet appareil ne peut pas afficher de notifications ici. Vos alertes restent sous la cloche.",
		},
		allow: "Autoriser",
		phone: "Numéro de téléphone",
		phoneHint: "Personne d’autre ne le voit. Pour un numéro étranger, commencez par + et l’indicatif du pays.",
		consent: "J’accepte de recevoir des alertes par SMS à ce numéro",
		consented: "Vous avez accepté les SMS au %{phone} le %{moment}. Décochez la case et enregistrez pour les arrêter.",
		smsOn: "Enregistré. Alertes par SMS activées",
		smsOff: "Enregistré. Alertes par SMS désactivées",
	},
	notificationRules: {
		intro:
			"Choisissez qui reçoit chaque alerte, et comment. Tout changement est enregistré aussitôt. Les SMS ne vont qu’aux personnes qui les ont acceptés.",
		roles: "Rôles à alerter",
		channels: "En plus de la liste, envoyer par",
		events: {
			wo_created: "Nouvelle intervention",
			wo_assigned: "Travail attribué",
			wo_updated: "Intervention mise à jour",
			inspection_requested: "Inspection demandée",
			room_status_changed: "Changement de statut d’une chambre",
		},
		hints: {
			wo_created: "Personne n’est averti d’une intervention sans avoir le droit de la voir.",
			wo_assigned: "La personne qui reçoit une intervention ou une chambre est toujours avertie.",
			wo_updated: "La personne qui en est chargée et celle qui l’a signalée sont toujours averties.",
			inspection_requested: "Quand une chambre passe en Inspection.",
			room_status_changed: "La personne chargée de la chambre est toujours avertie.",
		},
	},
	fieldErrors: {
		invalid_phone: "Ce numéro de téléphone n’est pas valide",
		country_code_required: "Commencez par + et l’indicatif du pays",
		phone_for_consent: "Saisissez un numéro pour recevoir des SMS",
	},
};
