/** What an alert says, for the list, push and SMS alike. The terms are those of the app's own screens. */

const en = {
	room: (number) => `Room ${number}`,
	roomStatuses: { occupied: "Occupied", turning: "Turning", inspection: "Inspection", ready: "Ready" },
	priorities: { high: "High priority", urgent: "Urgent" },
	orderStatuses: {
		open: "Work order open again",
		in_progress: "Work order in progress",
		on_hold: "Work order on hold",
		completed: "Work order completed",
		cancelled: "Work order cancelled",
	},
	orderTitles: {
		order_yours: "Work order assigned to you",
		order_created: "New work order",
		order_assigned: "Work order assigned",
		order_unassigned: "Work order no longer assigned",
		order_comment: "New comment on a work order",
		order_edited: "Work order changed",
	},
	roomTitles: {
		room_failed: (room) => `${room} failed inspection`,
		room_inspection: (room) => `${room} is waiting for inspection`,
		room_yours: (room) => `${room} is assigned to you`,
		room_moved: (room) => `${room} changed status`,
	},
};

const es = {
	room: (number) => `Habitación ${number}`,
	roomStatuses: { occupied: "Ocupada", turning: "Limpieza", inspection: "Inspección", ready: "Lista" },
	priorities: { high: "Prioridad alta", urgent: "Urgente" },
	orderStatuses: {
		open: "Orden de trabajo abierta de nuevo",
		in_progress: "Orden de trabajo en curso",
		on_hold: "Orden de trabajo en espera",
		completed: "Orden de trabajo completada",
		cancelled: "Orden de trabajo cancelada",
	},
	orderTitles: {
		order_yours: "Se te ha asignado una orden de trabajo",
		order_created: "Nueva orden de trabajo",
		order_assigned: "Orden de trabajo asignada",
		order_unassigned: "Orden de trabajo sin asignar",
		order_comment: "Nuevo comentario en una orden de trabajo",
		order_edited: "Orden de trabajo modificada",
	},
	roomTitles: {
		room_failed: (room) => `${room}: no pasó la inspección`,
		room_inspection: (room) => `${room}: pendiente de inspección`,
		room_yours: (room) => `${room}: se te ha asignado`,
		room_moved: (room) => `${room}: cambio de estado`,
	},
};

const fr = {
	room: (number) => `Chambre ${number}`,
	roomStatuses: { occupied: "Occupée", turning: "Ménage", inspection: "Inspection", ready: "Prête" },
	priorities: { high: "Priorité haute", urgent: "Urgente" },
	orderStatuses: {
		open: "Intervention de nouveau ouverte",
		in_progress: "Intervention en cours",
		on_hold: "Intervention en attente",
		completed: "Intervention terminée",
		cancelled: "Intervention annulée",
	},
	orderTitles: {
		order_yours: "Une intervention vous est attribuée",
		order_created: "Nouvelle intervention",
		order_assigned: "Intervention attribuée",
		order_unassigned: "Intervention non attribuée",
		order_comment: "Nouveau commentaire sur une intervention",
		order_edited: "Intervention modifiée",
	},
	roomTitles: {
		room_failed: (room) => `${room} refusée à l’inspection`,
		room_inspection: (room) => `${room} à inspecter`,
		room_yours: (room) => `${room}\u00a0: elle vous est attribuée`,
		room_moved: (room) => `${room}\u00a0: changement d’état`,
	},
};

export const WORDING = { en, es, fr };

const NOTE_LENGTH = 200;

function shortened(text) {
	const characters = [...text];
	return characters.length > NOTE_LENGTH ? `${characters.slice(0, NOTE_LENGTH).join("")}…` : text;
}

function aboutRoom(words, { kind, facts, room_number }) {
	const move = facts.to && `${words.roomStatuses[facts.from]} → ${words.roomStatuses[facts.to]}`;
	return {
		title: words.roomTitles[kind](words.room(room_number)),
		details: [move, facts.note && shortened(facts.note)],
	};
}

function aboutOrder(words, { kind, facts, order_title, room_number }) {
	return {
		title: kind === "order_status" ? words.orderStatuses[facts.status] : words.orderTitles[kind],
		details: [order_title, room_number && words.room(room_number), words.priorities[facts.priority]],
	};
}

/** A row of `alert_records` as `{ title, body }`, in its owner's language. */
export function wordAlert(alert) {
	const { title, details } = (alert.room_id ? aboutRoom : aboutOrder)(WORDING[alert.language], alert);
	return { title, body: [...details, alert.property_name].filter(Boolean).join(" · ") };
}

export function wordSms(alert) {
	const { title, body } = wordAlert(alert);
	return `Hotel Ops: ${title}\n${body}`;
}
