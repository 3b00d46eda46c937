/** Each status's colour, as a tone of the palette. */
export const STATUS_TONES = { occupied: "info", turning: "warning", inspection: "review", ready: "success" };

/** The tone that fills a tile. The light theme's warning shade is dark, for text, and would tint it beige. */
export const STATUS_FILLS = { ...STATUS_TONES, turning: "highlight" };

/** How each row of the transition table is drawn, by `from to`. Which rows exist, and for whom, the server says. */
export const MOVE_BUTTONS = {
	"occupied turning": { name: "startTurnover", icon: "log-out-outline" },
	"turning inspection": { name: "sendToInspection", icon: "eye-outline" },
	"inspection ready": { name: "pass", icon: "checkmark" },
	"inspection turning": { name: "fail", icon: "close", variant: "danger" },
	"ready occupied": { name: "checkIn", icon: "log-in-outline" },
};
