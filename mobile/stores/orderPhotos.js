import { dropPhoto } from "@/services/photoFiles";
import { isRefusedPhoto, uploadPhoto } from "@/services/photos";
import { orders } from "./orders";
import { createUserStore } from "./userStore";

/** Photos of saved orders that the server does not have yet, as `{ orderId, photo, error }`. They outlive a restart. */
export const useUnsentPhotos = createUserStore("orderPhotos", { unsent: [] });

const sending = new Set();

const rewrite = (change) => useUnsentPhotos.setState(({ unsent }) => ({ unsent: change(unsent) }));

const setError = (photo, error) =>
	rewrite((unsent) => unsent.map((entry) => (entry.photo.id === photo.id ? { ...entry, error } : entry)));

export function discardPhoto(photo) {
	rewrite((unsent) => unsent.filter((entry) => entry.photo.id !== photo.id));
	return dropPhoto(photo);
}

async function send({ orderId, photo }) {
	try {
		setError(photo, null);
		const { id } = await uploadPhoto(photo, { work_order_id: orderId });
		const order = orders.useStore.getState().records[orderId];
		if (order) orders.put({ ...order, photo_ids: [...new Set([...order.photo_ids, id])] });
		await discardPhoto(photo);
	} catch ({ code }) {
		setError(photo, { code });
	}
}

/** Sends an order's waiting photos in turn. It never rejects: a photo that fails stays, with the reason. */
export async function sendPhotos(orderId) {
	const isDue = (entry) =>
		entry.orderId === orderId && !sending.has(entry.photo.id) && !(entry.error && isRefusedPhoto(entry.error));
	const due = useUnsentPhotos.getState().unsent.filter(isDue);
	due.forEach(({ photo }) => sending.add(photo.id));
	for (const entry of due) {
		const stillWanted = useUnsentPhotos.getState().unsent.some(({ photo }) => photo.id === entry.photo.id);
		if (stillWanted) await send(entry);
		sending.delete(entry.photo.id);
	}
}

export function attachPhotos(orderId, photos) {
	rewrite((unsent) => [...unsent, ...photos.map((photo) => ({ orderId, photo }))]);
	return sendPhotos(orderId);
}
