const PERMISSIONS = { granted: "granted", denied: "denied", default: "undetermined" };

const showing = new Set();
let openAlert;

export const ASKS_UNPROMPTED = false;

export const readPermission = async () =>
	window.isSecureContext && window.Notification ? PERMISSIONS[Notification.permission] : "unavailable";

export const askPermission = async () => PERMISSIONS[await Notification.requestPermission()];

export function startNotifier({ onOpen }) {
	openAlert = onOpen;
	return () => showing.forEach((notification) => notification.close());
}

/** The tag keeps several tabs to one notification. */
function show({ title, body, data }) {
	const notification = new Notification(title, { body, tag: data.id });
	showing.add(notification);
	notification.onclose = () => showing.delete(notification);
	notification.onclick = () => {
		window.focus();
		notification.close();
		openAlert(data);
	};
}

export async function notify(message) {
	if ((await readPermission()) !== "granted") return false;
	try {
		show(message);
		return true;
	} catch {
		// Browsers on phones notify only from a service worker.
		return false;
	}
}
